import { screen } from '@testing-library/react-native'

import { snapToGrid } from '../rules/blur'
import { isCode } from '../rules/code'
import { metresBetween, travel } from '../rules/geography'
import { DAY, HOUR } from '../rules/time'
import * as app from '../test/app'
import { phone } from '../test/phone/phone'
import { makePhoto } from '../test/photos'

beforeEach(() => phone.storage.delete(app.STATE_KEY))

test('1. a fresh install shows the empty map and asks for no login', async () => {
  await app.openApp()

  await app.see('Ingen observationer i perioden')
  expect(screen.queryByText(/log ind|konto|adgangskode/i)).toBeNull()
  expect(phone.location.permission).toBe('unasked')
})

test('2. a sighting with no photo gives a code and a grey marker', async () => {
  await app.startReport()

  expect(isCode(await app.send())).toBe(true)
  await app.tap('Se på kortet')
  await app.expectMarkers('unverified')
})

test.each([
  ['3. a photo taken 300 m and 1 h away gives a green marker', 300, 'Foto matcher', 'verified'],
  ['4. a photo taken 10 km away gives a grey marker', 10_000, 'Foto matcher ikke', 'unverified']
])('%s', async (_, metres, preview, appearance) => {
  await app.startReport()
  await app.pickPhoto(
    await app.photoTaken(travel(phone.location.position, metres, 1), Date.now() - HOUR)
  )
  await app.see(preview)

  await app.tap('Indsend')
  if (appearance === 'unverified') await app.tap(/^Her, hvor jeg står/)
  await app.tap(/^Da fotoet blev taget/)
  await app.send('Jeg accepterer')
  expect(
    screen.getByTestId(`marker-icon-${appearance}`, { includeHiddenElements: true })
  ).toBeTruthy()
  await app.tap('Se på kortet')
  await app.expectMarkers(appearance)
})

test('5. a kill cannot be sent without a photo', async () => {
  await app.startReport('Aflivning')

  expect(app.button('Indsend')).toBeDisabled()
  await app.see('Et foto er påkrævet ved aflivning.')
})

test('6. a kill lands within 1 km of its grid point, with the kill icon', async () => {
  await app.startReport('Aflivning')
  await app.pickPhoto(await makePhoto())
  await app.tap('Indsend')
  await app.send('Jeg accepterer')
  await app.tap('Se på kortet')

  await app.expectMarkers('kill')
  const [stored] = await app.storedReports()
  const offset = metresBetween(stored, snapToGrid(phone.location.position))
  expect(offset).toBeGreaterThan(0)
  expect(offset).toBeLessThanOrEqual(1000)
  expect(phone.camera.center).toEqual({ latitude: stored.lat, longitude: stored.lng })
})

test('7. the third install to flag turns the marker red, and none flags twice', async () => {
  const { id } = await app.reportByOther()

  for (const appearance of ['unverified', 'unverified', 'disputed']) {
    phone.storage.clear()
    await app.openApp()
    await app.tapMarker('unverified')
    await app.flagOpenReport()
    await app.see('Tak – markeret')

    expect(app.button('Tak – markeret')).toBeDisabled()
    expect((await app.thisInstall().flag(id)).status).toBe(409)
    await app.tap('Luk')
    await app.expectMarkers(appearance)
    screen.unmount()
  }
})

test('8. a code deletes its report, once', async () => {
  const { code } = await app.reportByOther()
  await app.openApp()
  await app.expectMarkers('unverified')

  await app.openDeletion()
  await app.deleteByCode(code)
  await app.see('Rapport slettet')
  await app.deleteByCode(code)
  await app.see('Koden findes ikke')

  await app.tap('Tilbage')
  await app.tap('Tilbage')
  await app.openTab('Kort')
  await app.expectMarkers()
})

test('9. the sixth report within an hour is refused', async () => {
  await app.openApp()
  for (let sent = 0; sent < 5; sent++) {
    await app.openForm()
    await app.takeFix()
    await app.send()
    await app.tap('Tilbage')
  }

  await app.openForm()
  await app.takeFix()
  await app.tap('Indsend')
  await app.see(/^Du har sendt for mange rapporter\. Prøv igen (\d+\. \w+ )?kl\. \d\d\.\d\d\.$/)
  expect(await app.storedReports()).toHaveLength(5)
})

test('10. the filters for 2, 7 and 30 days show reports aged 1, 5 and 20 days', async () => {
  for (const [index, days] of [1, 5, 20].entries()) {
    await app.reportByOther({ lat: 55 + index, lng: 9, observedAt: Date.now() - days * DAY })
  }
  await app.openApp()

  for (const [days, count] of [
    [2, 1],
    [7, 2],
    [30, 3]
  ]) {
    await app.choose(`${days} dage`)
    await app.see(new RegExp(`^${count} rapport(er)? de seneste ${days} dage$`))
    expect(app.markers()).toHaveLength(count)
  }
})

test('11. the map stops at the capped zoom', async () => {
  await app.openApp()

  await phone.moveMap({ zoom: 20 })
  expect(phone.camera.zoom).toBe(13)
  expect(app.button('Zoom ind')).toBeDisabled()
})

test('12. without location the form explains why, and nothing can be sent', async () => {
  phone.location.answer = 'denied'
  await app.openApp()
  await app.openForm()
  await app.tap(/Hent GPS-position$/)

  await app.see(/^Vi skal bruge din position/)
  expect(app.button('Indsend')).toBeDisabled()
  await app.tap('Åbn indstillinger')
  expect(phone.openedSettings).toEqual(['app'])
})
