// What a person does on the map and in a report's sheet.
export class MapPage {
  constructor(phone) {
    this.phone = phone
  }

  async tapMarkerNearCentre(appearance) {
    const map = await this.phone.page.getByTestId('map').boundingBox()
    await this.phone.markers(appearance).first().waitFor()
    const centres = await this.phone
      .markers(appearance)
      .evaluateAll(markers =>
        markers
          .map(marker => marker.getBoundingClientRect())
          .map(box => [box.x + box.width / 2, box.y + box.height / 2])
      )
    const offCentre = ([x, y]) => Math.hypot(x - map.x - map.width / 2, y - map.y - map.height / 2)
    await this.phone.page.mouse.click(...centres.sort((a, b) => offCentre(a) - offCentre(b))[0])
  }

  async chooseType(name) {
    await this.phone.tap(/^Type: /)
    await this.phone.choose(name)
  }

  rows = () => this.phone.page.getByTestId('report-row')

  async flagOpenReport(reason = 'Virker forkert') {
    await this.phone.tap('Sæt spørgsmålstegn')
    await this.phone.choose(reason)
    await this.phone.tap('Ja, markér')
  }
}
