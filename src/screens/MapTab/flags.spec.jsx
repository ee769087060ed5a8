import { act, fireEvent, screen } from '@testing-library/react-native'
import { Image, Platform } from 'react-native'

import { DAY } from '../../../rules/time'
import * as app from '../../../test/app'
import { phone } from '../../../test/phone/phone'
import { makePhoto } from '../../../test/photos'
import { JUTLAND } from '../../../test/server/install'

const DONE = 'Tak – markeret'
const OWN = 'Du kan ikke sætte spørgsmålstegn ved din egen rapport.'
const EXPLANATION = 'Flere brugere har sat spørgsmålstegn ved denne rapport.'

const flagsSent = id => app.requestCount(`POST /reports/${id}/flag`)
const flagCount = id => app.server.moderation.show(id).flagCount

async function openReport({ flags = 0, appearance = 'unverified', ...fields } = {}) {
  const report = await app.reportByOther(fields)
  await app.flagByOthers(report.id, flags)
  await app.openApp()
  await app.tapMarker(appearance)
  return report
}

// The marker as the native map gets it: an image on Android, a child view on iOS.
function drawnMarker() {
  const [marker] = screen.getAllByTestId(/^marker-[a-zA-Z]+$/, { includeHiddenElements: true })
  const { identifier, image, title } = marker.props
  const source = Platform.OS === 'android' ? image : marker.findByType(Image).props.source
  return { node: marker, key: identifier, picture: source.testUri.split('/').at(-1), title }
}

test.each([
  ['unverified', 'disputed', async () => ({})],
  [
    'verified',
    'disputed',
    async () => ({
      photo: await makePhoto(),
      exifLat: JUTLAND.lat,
      exifLng: JUTLAND.lng,
      exifTakenAt: Date.now()
    })
  ],
  ['kill', 'disputedKill', async () => ({ kind: 'kill', photo: await makePhoto() })]
])('the third flag makes a new %s marker %s, with no refresh', async (before, after, fields) => {
  await openReport({ flags: 2, appearance: before, ...(await fields()) })
  const old = drawnMarker()
  const listsFetched = app.requestCount('GET /reports')

  await app.flagOpenReport()
  await app.see(DONE)
  await app.see(EXPLANATION)

  const red = drawnMarker()
  expect([old.picture, red.picture]).toEqual([`${before}.png`, `${after}.png`])
  expect(red.key).not.toBe(old.key)
  expect(red.node === old.node).toBe(false)
  expect(red.title).toMatch(/omstridt$/)
  expect(app.requestCount('GET /reports')).toBe(listsFetched)
})

test('flagging explains itself and asks first, and a double tap sends once', async () => {
  const { id } = await openReport()
  await app.tap('Sæt spørgsmålstegn')
  await app.see(/Når 3 brugere har sat spørgsmålstegn.*Du kan ikke fortryde\.$/)
  await app.tap('Annullér')
  expect(flagsSent(id)).toBe(0)

  await app.tap('Sæt spørgsmålstegn')
  const confirm = await screen.findByRole('button', { name: 'Ja, markér', disabled: false })
  await act(async () => [1, 2].forEach(() => fireEvent.press(confirm)))
  await app.see(DONE)
  expect(flagsSent(id)).toBe(1)
})

test('a flag and its red marker are still there after a restart offline', async () => {
  await openReport({ flags: 2 })
  await app.flagOpenReport()
  await app.see(DONE)

  await phone.setOnline(false)
  await app.restartApp()
  await app.tapMarker('disputed')
  expect(app.button(DONE)).toBeDisabled()
})

test('one’s own report cannot be flagged, with or without its code on the phone', async () => {
  await app.startReport()
  await app.send()
  await app.tap('Se på kortet')
  await app.tapMarker('unverified')
  await app.see(OWN)
  expect(app.button('Sæt spørgsmålstegn')).toBeDisabled()

  phone.storage.delete(app.storedKeys('code')[0])
  await app.restartApp()
  await app.tapMarker('unverified')
  await app.flagOpenReport()
  await app.see(OWN)
  expect(app.button('Sæt spørgsmålstegn')).toBeDisabled()
})

test('a network failure records and queues nothing, and offers a retry', async () => {
  const { id } = await openReport()
  await phone.setOnline(false)
  await app.flagOpenReport()
  await app.see(/^Vi fik ikke svar/)

  await phone.setOnline(true)
  await app.returnToApp()
  expect([flagsSent(id), flagCount(id), app.storedKeys('flag')]).toEqual([1, 0, []])

  await app.tap('Prøv igen')
  await app.see(DONE)
  expect(flagCount(id)).toBe(1)
})

test('a flag that fails after its sheet was closed offers a retry when it is opened', async () => {
  const { id } = await openReport()
  const release = phone.network.stallNext(`POST /reports/${id}/flag`)
  await app.flagOpenReport()
  await app.tap('Luk')
  await app.tapMarker('unverified')
  expect(app.button('Sæt spørgsmålstegn')).toBeBusy()

  await app.tap('Luk')
  await app.server.stop()
  release()
  await app.tapMarker('unverified')
  await screen.findByRole('button', { name: 'Prøv igen' })
})

test('after a lost answer, a retry counts as done and finds the report red', async () => {
  const { id } = await openReport({ flags: 2 })
  phone.network.dropNextAnswer(`POST /reports/${id}/flag`)
  await app.flagOpenReport()
  await app.tap('Prøv igen')

  await app.see(DONE)
  await app.see(EXPLANATION)
  expect(flagCount(id)).toBe(3)
})

test('a report that has gone says so, and leaves the map', async () => {
  const { code } = await openReport()
  await app.someoneElse().deleteByCode(code)
  await app.flagOpenReport()

  await app.see('Rapporten findes ikke længere')
  await app.tap('Luk')
  await app.expectMarkers()
})

test('the 31st flag of a day names the wait', async () => {
  await openReport()
  for (let flagged = 0; flagged < 30; flagged++) {
    await app.thisInstall().flag((await app.reportByOther()).id)
  }
  await app.flagOpenReport()

  await app.see(/^Du har sat for mange spørgsmålstegn\. Prøv igen (\d+\. \w+ )?kl\. \d\d\.\d\d\.$/)
})

test('a blocked install is told so', async () => {
  await openReport()
  await app.server.blockToken(app.thisInstall().token)
  await app.flagOpenReport()

  await app.see('Indsendelse blokeret')
  expect(app.button('Sæt spørgsmålstegn')).toBeDisabled()
})

test('flags on reports that are long gone are dropped at launch', async () => {
  for (const days of [29, 61]) {
    phone.storage.set(`v1/flag/${days}`, JSON.stringify({ flaggedAt: Date.now() - days * DAY }))
  }
  await app.openApp()

  expect(app.storedKeys('flag')).toEqual(['v1/flag/29'])
})
