import { screen, waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { snapToGrid } from '../../../rules/blur'
import { travel } from '../../../rules/geography'
import { placeName } from '../../../rules/placeName'
import * as app from '../../../test/app'
import { phone } from '../../../test/phone/phone'

const HERE = 'Her, hvor jeg står. Hent GPS-position'
const REFUSED = 'Appen har ikke adgang til din position'

async function askForFix() {
  await app.openApp()
  await app.openForm()
  await app.tap(HERE)
}

test('one tap takes the fix, and the form names the place with its accuracy and age', async () => {
  await app.openApp()
  await app.openForm()
  await app.see('Vælg, hvor det skete.')
  expect(app.button('Indsend')).toBeDisabled()

  await app.takeFix()
  await app.see(placeName(phone.location.position))
  await app.see('GPS ±12 m · for få sekunder siden')
  expect(app.button('Indsend')).toBeEnabled()
})

test('a second report after moving 3 km takes a new fix', async () => {
  const first = phone.location.position
  const second = { ...first, ...travel(first, 3000, 2) }
  await app.startReport()
  await app.send()
  await app.tap('Tilbage')

  phone.location.lastKnown = first
  await phone.moveTo(second)
  await app.openForm()
  expect(app.button('Indsend')).toBeDisabled()
  await app.takeFix()
  await app.send()

  const stored = (await app.storedReports()).map(({ lat, lng }) => ({ lat, lng }))
  expect(stored).toEqual(expect.arrayContaining([first, second].map(snapToGrid)))
})

test('a search shows its progress, times out, and can be repeated', async () => {
  const { position } = phone.location
  phone.location.position = null
  await app.openApp()
  await app.openForm()

  await app.withFastClock(async advance => {
    await app.tap(HERE)
    await app.see('Finder din position …')
    await app.see('Vent, mens telefonen finder din position.')
    await advance(40_000)
    await app.see('Telefonen fandt ingen position')
  })

  await phone.moveTo(position)
  await app.takeFix()
  expect(screen.queryByText('Telefonen fandt ingen position')).toBeNull()
})

test('leaving the form ends its search', async () => {
  phone.location.position = null
  await askForFix()
  await waitFor(() => expect(phone.location.isWatched).toBe(true))

  await app.tap('Tilbage')
  await waitFor(() => expect(phone.location.isWatched).toBe(false))
})

test('with no satellite in sight a coarse fix comes within 10 s, and verifies by the usual rule', async () => {
  const coarse = { ...phone.location.position, accuracy: 1800 }
  // iOS blends the masts into every search.
  phone.location.byNetwork = coarse
  phone.location.position = Platform.select({ android: null, ios: coarse })
  await app.openApp()
  await app.openForm()

  await app.withFastClock(async advance => {
    await app.tap(HERE)
    await advance(10_000)
    expect(screen.getByText('Positionen er upræcis')).toBeTruthy()
  })
  await app.pickPhoto(await app.photoTaken(coarse))
  await app.see('Foto matcher')
  expect(screen.queryByText(/verificere/)).toBeNull()
  expect((await app.sendAndRead()).verified).toBe(true)
})

test('a fix outside Denmark is named at once and cannot be sent', async () => {
  phone.location.position = { lat: 53.55, lng: 9.99, accuracy: 10 }
  await askForFix()

  await app.see('Kun observationer i Danmark')
  expect(app.storedKeys('draft')).toEqual([])
  expect(app.button('Indsend')).toBeDisabled()
})

test('an approximate grant warns, links to the settings, and still sends', async () => {
  phone.location.answer = 'approximate'
  await app.startReport()

  await app.see('Positionen er upræcis')
  await app.tap('Åbn indstillinger')
  expect(phone.openedSettings).toEqual(['app'])
  await app.send()
})

test('a refusal also shows on the Report tab, until access is granted in the settings', async () => {
  phone.location.answer = 'denied'
  await askForFix()
  await app.see(REFUSED)
  await app.returnToApp()
  await app.tap('Tilbage')
  await app.see('Hvad vil du indberette?')
  await app.see(REFUSED)

  phone.location.permission = 'granted'
  await app.returnToApp()
  await waitFor(() => expect(screen.queryByText(REFUSED)).not.toBeOnTheScreen())
  await app.tap('Observation')
  await app.takeFix()
})

test('a blocked permission offers the settings, and no question that cannot be asked', async () => {
  phone.location.permission = 'blocked'
  await askForFix()

  await app.see(REFUSED)
  await app.see('Giv adgang til din position for at indsende.')
  expect(app.button('Åbn indstillinger')).toBeEnabled()
  expect(screen.queryByRole('button', { name: 'Giv adgang' })).toBeNull()
})

test('location services being off leads to the settings', async () => {
  Object.assign(phone.location, { permission: 'granted', servicesOn: false })
  await askForFix()

  await app.see(Platform.select({ android: /slået fra på telefonen/, ios: /lokalitetstjenester/ }))
  await app.tap('Åbn indstillinger')
  expect(phone.openedSettings).toEqual([Platform.select({ android: 'location', ios: 'app' })])
  expect(app.button('Indsend')).toBeDisabled()
})

test.each([
  ['in the settings', app.returnToApp],
  // iOS has no switch for it outside the settings.
  ...(Platform.OS === 'android' ? [['with the app open', () => app.tap('Hent GPS-position')]] : [])
])(
  'a report about another place can be sent once location is switched on %s',
  async (_, afterwards) => {
    Object.assign(phone.location, { permission: 'granted', servicesOn: false })
    await app.openApp()
    await app.openForm()
    await app.tap(/^Et andet sted/)
    await app.choosePlace({ lat: 55.8, lng: 9.2 })
    await app.see(/^Vi skal bruge din position/)
    expect(app.button('Indsend')).toBeDisabled()

    phone.location.servicesOn = true
    await afterwards()
    await app.tap('Indsend')
    await app.send(/^Lige nu/)
  }
)

test('a failed new fix leaves the old one in the form, and that one is sent', async () => {
  const { position } = phone.location
  await app.startReport()
  phone.location.position = null

  await app.withFastClock(async advance => {
    await app.tap(/^Skift sted/)
    await app.tap(HERE)
    await advance(40_000)
    await app.see('Telefonen fandt ingen position')
    await app.see(placeName(position))
  })
  await app.tap(/^Skift sted/)
  expect(await app.sendAndRead()).toMatchObject(snapToGrid(position))
})
