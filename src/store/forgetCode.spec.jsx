import { mkdirSync, writeFileSync } from 'node:fs'

import { screen, waitFor } from '@testing-library/react-native'

import { DAY } from '../../rules/time'
import * as app from '../../test/app'
import { folders } from '../../test/phone/disk'
import { phone } from '../../test/phone/phone'
import { makePhoto } from '../../test/photos'
import { InfoTab } from '../screens/InfoTab'

const SEND = 'POST /reports'
const NO_CODES = /^Når du indsender en rapport/
// What differs between any two phones: the token, times, and the navigators' random keys.
const OWN_TO_EACH_PHONE = ['v1/token', 'v1/reportListTime', 'shownAt', 'key']

const comparable = value =>
  JSON.parse(
    JSON.stringify(value, (name, field) => (OWN_TO_EACH_PHONE.includes(name) ? undefined : field))
  )

const texts = () =>
  screen
    .getAllByText(/./)
    .map(({ props }) => props.children)
    .filter(text => typeof text === 'string')

// All that someone who is handed the phone, open on Info, can find in it.
async function inspect() {
  await app.see(NO_CODES)
  await waitFor(() => expect(phone.storage.get('v1/reportList')).toContain('"kill"'))
  await app.settle()
  const storage = comparable({
    ...Object.fromEntries(phone.storage),
    [app.STATE_KEY]: app.storedState()
  })
  const routes = JSON.stringify(
    screen.UNSAFE_getByType(InfoTab).props.navigation.getParent().getState()
  )
  const found = {
    storage,
    files: phone.files(),
    idsInRoutes: routes.match(/reportId|receipt/g),
    info: texts()
  }

  await app.openTab('Indberet')
  found.reportTab = texts()
  await app.openTab('Kort')
  await app.layOutMap()
  await app.expectMarkers('kill', 'unverified')
  found.map = { texts: texts(), camera: phone.camera, markers: app.drawnMarkers() }
  await app.tapMarker('kill')
  await app.flagOpenReport('Virker forkert')
  await app.see('Tak – markeret')
  return { ...found, sheet: texts() }
}

async function inspectStranger() {
  await app.closeApp()
  phone.storage.clear()
  phone.clearCache()
  await app.openApp()
  await app.expectMarkers('kill', 'unverified')
  await app.openTab('Info')
  return inspect()
}

async function fillKill() {
  await app.openApp()
  await app.see('Ingen observationer i perioden')
  await app.reportByOther({ lat: 55.2, observedAt: Date.now() - DAY })
  await app.returnToApp()
  await app.openForm('Aflivning')
  await app.takeFix()
  await app.pickPhoto(await makePhoto())
}

async function forget() {
  await app.tap(/^Glem koden/)
  await app.tap('Glem')
}

const HISTORIES = {
  async 'looked at it, and failed to delete it'() {
    await app.send()
    await app.tap('Se på kortet')
    await app.moveMapTo(phone.location.position, 12)
    await app.chooseType('Aflivninger')
    mkdirSync(`${folders.temporary}/image_cache`)
    writeFileSync(`${folders.temporary}/image_cache/photo`, 'The kill')
    await app.openTab('Info')
    await app.tap(/Aflivning · /)
    await app.tap('Luk')
    await app.openTab('Info')
    phone.network.failNext('DELETE')
    await app.tap(/^Slet rapporten med koden/)
    await app.tap('Slet')
    await app.see(/^Vi fik ikke svar/)
    await forget()
  },

  async 'forgot it under the privacy policy'() {
    await app.send()
    await app.tap('Se på kortet')
    await app.openDeletion()
    await forget()
  },

  async 'never opened its late receipt'() {
    phone.network.dropNextAnswer(SEND)
    await app.tap('Indsend')
    await app.tap('Offentliggør')
    await app.see(/^Vi fik ikke svar/)
    await app.saveForLater()
    await app.returnToApp()
    await app.see('Din rapport nåede frem')
    await app.restartApp()
    await app.see('Din rapport nåede frem')
    await app.openTab('Info')
    await forget()
  },

  async 'kept its attempt and draft by a fault, and forgot it offline'() {
    phone.storage.beforeWrite = entries => {
      if (Object.keys(entries)[0].startsWith('v1/code/'))
        phone.storage.failsWrites = key => /^v1\/(send|draft)\//.test(key)
    }
    await app.send()
    await app.tap('Se på kortet')
    await app.settle()
    await phone.setOnline(false)
    Object.assign(phone.storage, { failsWrites: false, beforeWrite: null })
    expect([...app.storedKeys('send'), ...app.storedKeys('draft')]).toHaveLength(2)
    await app.openTab('Info')
    await forget()
    await app.see(NO_CODES)
    await phone.setOnline(true)
    await app.restartApp()
    await app.see('2 rapporter de seneste 7 dage')
    await app.openTab('Info')
  }
}

test.each(Object.keys(HISTORIES))(
  'the phone is as a stranger’s, for one who sent a kill and %s',
  async history => {
    await fillKill()
    await HISTORIES[history]()

    const own = await inspect()
    expect(own).toEqual(await inspectStranger())
    expect(own.idsInRoutes).toBeNull()
  }
)

test('a report that no list has held yet leaves the phone with its code', async () => {
  await app.startReport()
  phone.network.stallNext('GET /reports')
  await app.send()
  await phone.setOnline(false)
  const [{ reportId }] = app.savedCodes()
  await app.tap('Se på kortet')
  await app.openTab('Info')
  await forget()

  await app.see(NO_CODES)
  expect(app.storedText()).not.toContain(reportId.slice(0, 8))
  await phone.setOnline(true)
  await app.openTab('Kort')
  await app.see('1 rapport de seneste 7 dage')
})

test.each(['v1/state', 'v1/send/', 'v1/code/'])(
  'a phone that cannot write %s says so, and keeps the code',
  async name => {
    await app.startReport()
    await app.send()
    const [{ sendKey }] = app.savedCodes()
    await app.tap('Se på kortet')
    await phone.setOnline(false)
    phone.storage.set(`v1/send/${sendKey}/sighting/1`, '{}')
    await app.openTab('Info')
    phone.storage.failsWrites = key => key.startsWith(name)
    await forget()

    await app.see(/^Appen kan ikke gemme på telefonen/)
    expect(app.savedCodes()).toHaveLength(1)
  }
)
