import { DAY } from '../../../rules/time'
import * as app from '../../../test/app'
import { phone } from '../../../test/phone/phone'

test('the code is saved before it shows, and can be copied', async () => {
  await app.startReport()
  const code = await app.send()
  expect(app.savedCodes()).toMatchObject([{ code, kind: 'sighting' }])

  await app.see('Gem koden, hvis du vil kunne slette rapporten. Den kan ikke genskabes.')
  await app.tap('Kopiér kode')
  await app.see('Koden er kopieret')
  expect(phone.clipboard).toBe(code)
})

test('"Se på kortet" widens the filters that would hide the report, and centres on it', async () => {
  await app.openApp()
  await app.choose('Aflivninger')
  await app.openForm()
  await app.takeFix()
  await app.tap(/^Skift tidspunkt/)
  await phone.chooseTime(Date.now() - 10 * DAY)
  await app.send()
  await app.tap('Se på kortet')

  await app.see('1 rapport de seneste 30 dage')
  await app.expectMarkers('unverified')
  const [{ lat, lng }] = await app.storedReports()
  expect(phone.camera).toEqual({ center: { latitude: lat, longitude: lng }, zoom: 11 })
})

test('if the signal goes after sending, the map says that the report is on its way', async () => {
  await app.startReport()
  phone.network.failNext('GET /reports')
  await app.send()
  await phone.setOnline(false)
  await app.tap('Se på kortet')
  await app.see('Din rapport er sendt og vises, så snart kortet er opdateret.')

  await phone.setOnline(true)
  await app.expectMarkers('unverified')
  expect(phone.camera.zoom).toBe(11)
})
