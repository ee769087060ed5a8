import { fileURLToPath } from 'node:url'

import { JUTLAND } from '../../test/server/install.js'

import { PHONE } from './chromium.js'
import { MapPage } from './MapPage.js'

export const WEB_ROOT = fileURLToPath(new URL('../../web/dist', import.meta.url))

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
    await this.tap(/^Hent GPS-position/)
    await this.button('Hent GPS-position igen').waitFor()
  }

  async pickPhoto(buffer, name = 'ulv.jpg') {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap(/^(Vælg|Skift) foto$/)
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

  async answerHereAndNow() {
    const answers = this.control('radio', /^(Her|Da jeg startede rapporten)$/)
    await answers.first().waitFor()
    for (const answer of await answers.all()) await answer.click()
  }

  // Sends from here and now, if asked, and accepts the terms. Returns the receipt's code.
  async send(label = 'Indsend') {
    const code = this.page.getByTestId('code')
    const [questions, terms] = [this.button('Send'), this.button('Jeg accepterer')]
    await this.tap(label)
    await code.or(questions).or(terms).waitFor()

    if (await questions.isVisible()) {
      await this.answerHereAndNow()
      await questions.click()
      await code.or(terms).waitFor()
    }
    if (await terms.isVisible()) await terms.click()
    return code.innerText()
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
