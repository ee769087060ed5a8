import { screen, waitFor } from '@testing-library/react-native'

import { DAY, MINUTE } from '../../rules/time'
import * as app from '../../test/app'
import { phone } from '../../test/phone/phone'

test('the code is saved before it shows, and can be copied', async () => {
  await app.startReport()
  const release = app.holdWrites('code')
  await app.tap('Indsend')
  await waitFor(async () => expect(await app.storedReports()).toHaveLength(1))
  await app.settle()
  expect(screen.queryByTestId('code')).toBeNull()
  expect(app.storedKeys('send')).toHaveLength(1)

  release()
  const code = (await screen.findByTestId('code')).props.children
  expect(app.savedCodes()).toMatchObject([{ code, kind: 'sighting' }])

  await app.see('Gem koden, hvis du vil kunne slette rapporten. Den kan ikke genskabes.')
  await app.tap('Kopiér kode')
  await app.see('Koden er kopieret')
  expect(phone.clipboard).toBe(code)
})

test('"Se på kortet" widens the filters that would hide the report, and centres on it', async () => {
  await app.openApp()
  await app.chooseType('Aflivninger')
  await app.openForm()
  await app.takeFix()
  await app.chooseTime(Date.now() - 10 * DAY)
  await app.send()
  await app.tap('Se på kortet')

  await app.see('1 rapport de seneste 30 dage')
  await app.expectMarkers('unverified')
  const [{ lat, lng }] = await app.storedReports()
  expect(phone.camera).toEqual({ center: { latitude: lat, longitude: lng }, zoom: 11 })
})

test('the marker needs no second call', async () => {
  await app.startReport()
  await app.settle()
  phone.network.stallNext('GET /reports')
  await app.send()
  await app.tap('Se på kortet')
  await app.expectMarkers('unverified')
  expect(phone.camera.zoom).toBe(11)
})

describe('a report at the oldest allowed time', () => {
  beforeEach(async () => {
    await app.startReport()
    await app.chooseTime(Date.now() - 30 * DAY + 3 * MINUTE)
  })

  test('is told when its marker goes', async () => {
    await app.send()

    await app.see(/^Kortet går kun 30 dage tilbage, så markøren forsvinder/)
  })

  test('is promised no marker if it is too old on arrival', async () => {
    app.server.clock.advance(5 * MINUTE)
    await app.send()

    await app.see(/^Rapporten er gemt, men vises ikke på kortet/)
    expect(screen.queryByText(/Din markør|Se på kortet/)).toBeNull()
  })
})
