import { fileURLToPath } from 'node:url'

import { JUTLAND } from '../../test/server/install.js'

import { PHONE } from './chromium.js'
import { MapPage } from './MapPage.js'

export const WEB_ROOT = fileURLToPath(new URL('../../web/dist', import.meta.url))

const NEXT_STEP = /^(Her, hvor jeg står, |Lige nu|Jeg accepterer|Offentliggør)/

// One install of the app in a browser of phone size, with the things that a person does on it.
export class Phone {
  static async open(browser, url, { position = JUTLAND, textScale, beforeLoad, ...options } = {}) {
    const permissions = ['clipboard-read', 'clipboard-write', ...(position ? ['geolocation'] : [])]
    const context = await browser.newContext({ ...PHONE, permissions, ...options })
    const phone = new Phone(await context.newPage(), url)

    if (position) await phone.moveTo(position)
    if (textScale) {
      const devtools = await context.newCDPSession(phone.page)
      await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } })
    }
    await beforeLoad?.(phone.page)
    await phone.page.goto(url)
    return phone
  }

  constructor(page, url) {
    this.page = page
    this.map = new MapPage(this)
    this.faults = []
    page.on('pageerror', error => this.faults.push(error.message))
    page.on('console', message => {
      // The browser itself logs each refusal and cut connection, which the tests cause on purpose.
      const isCallFailure = /\/(reports|receipt|health)\b/.test(message.location().url)
      if (message.type() === 'error' && !isCallFailure) this.faults.push(message.text())
    })
    page.on('request', request => {
      const isForeign = /^(http|ws)/.test(request.url()) && !request.url().startsWith(`${url}/`)
      if (isForeign) this.faults.push(`Contacted ${request.url()}`)
    })
  }

  moveTo({ lat, lng, accuracy = 12 }) {
    return this.page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy })
  }

  text = text => this.page.getByText(text).filter({ visible: true })
  control = (role, name) => this.page.getByRole(role, { name, exact: true })
  button = name => this.control('button', name)
  markers = (appearance = '[a-zA-Z]+') =>
    this.page.getByTestId(new RegExp(`^marker-${appearance}$`))

  tap = name => this.button(name).click()
  choose = name => this.control('radio', name).click()
  openTab = name => this.control('tab', name).click()

  async openForm(kind = 'Observation') {
    await this.openTab('Indberet')
    await this.tap(kind)
  }

  async takeFix() {
    await this.tap(/^Her, hvor jeg står/)
    await this.button(/^Skift sted/).waitFor()
  }

  async pickPhoto(buffer, name = 'ulv.jpg') {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap(/^(Vælg|Skift) foto/)
    ])
    await chooser.setFiles({ name, mimeType: '', buffer })
  }

  // Returns a list that each report is added to, as the form data that leaves the phone.
  async watchUploads() {
    const uploads = []
    await this.page.route('**/reports', async route => {
      const request = route.request()
      const body = new Response(request.postDataBuffer(), { headers: request.headers() })
      uploads.push(await body.formData())
      await route.continue()
    })
    return uploads
  }

  // Answers "here" and "now" if asked, accepts the terms and publishes. Returns the receipt's code.
  async send(label = 'Indsend') {
    const code = this.page.getByTestId('code')
    await this.tap(label)
    for (const name of [/^Her, hvor jeg står, /, /^Lige nu/, 'Jeg accepterer', 'Offentliggør']) {
      await code.or(this.button(NEXT_STEP)).waitFor()
      if (await this.button(name).isVisible()) await this.tap(name)
    }
    return code.innerText()
  }

  // Drags the place picker's map down by that many pixels.
  async dragPicker(pixels) {
    const { x, y, width, height } = await this.page.getByTestId('crosshair').boundingBox()
    const { mouse } = this.page
    await this.page.getByTestId('map').hover()
    await mouse.down()
    await mouse.move(x + width / 2, y + height / 2 + pixels, { steps: 10 })
    // A map that is let go while it moves glides on.
    await this.page.waitForTimeout(200)
    await mouse.up()
  }

  async report({ kind, photo } = {}) {
    await this.openForm(kind)
    await this.takeFix()
    if (photo) {
      await this.pickPhoto(photo)
      await this.button('Fjern foto').waitFor({ timeout: 60_000 })
    }
    return this.send()
  }

  async openDeletion() {
    await this.openTab('Info')
    await this.tap(/^Privatlivspolitik/)
    await this.tap(/^Slet en rapport/)
  }

  async deleteByCode(code) {
    await this.control('textbox', 'Slettekode').fill(code)
    await this.tap('Slet rapport')
    await this.tap('Slet')
  }
}
