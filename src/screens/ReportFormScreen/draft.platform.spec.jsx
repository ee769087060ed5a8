import { rmSync } from 'node:fs'

import { screen, waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { snapToGrid } from '../../../rules/blur'
import { DAY } from '../../../rules/time'
import * as app from '../../../test/app'
import { phone } from '../../../test/phone/phone'

const goBack = () => (Platform.OS === 'android' ? phone.pressBack() : app.tap('Tilbage'))

const FIELD = { lat: 56.26341, lng: 8.48127, accuracy: 12 }
const HOME = { lat: 56.36027, lng: 8.61614, accuracy: 12 }

beforeEach(() => (phone.location.position = FIELD))

test('a draft comes back after the app is closed, with a photo that still matches and no exact position', async () => {
  await app.startReport('Aflivning')
  await app.tap('Én ulv mere')
  app.type('Noter', 'Ved hegnet')
  await app.pickPhoto(await app.photoTaken({ lat: 56.26789, lng: 8.48654 }))
  await app.restartApp()

  expect(app.storedText()).not.toMatch(/56\.26341|8\.48127|56\.2678|8\.4865/)
  await app.see('Ny aflivning')
  await app.see('Foto matcher')
  expect(screen.getByTestId('wolf-count')).toHaveTextContent('2')
  expect(screen.getByLabelText('Noter')).toHaveDisplayValue('Ved hegnet')

  expect(await app.sendAndRead()).toMatchObject({ verified: true, photoUrl: expect.any(String) })
  await waitFor(() => expect([phone.files(), app.storedKeys('draft')]).toEqual([[], []]))
})

test('the place in the form is saved, also after a new fix, the map and a swapped photo', async () => {
  await app.startReport()
  await app.takeFix()
  await app.tap(/^Skift sted/)
  await app.tap(/^Et andet sted/)
  await goBack()
  await app.pickPhoto(await app.photoTaken(HOME))
  await app.pickPhoto(await app.photoTaken(FIELD))
  await app.saveForLater()

  await phone.moveTo(HOME)
  await app.restartApp()
  await app.openTab('Indberet')
  await app.tap('Fortsæt kladde')
  expect(await app.sendAndRead()).toMatchObject({ ...snapToGrid(FIELD), verified: true })
})

test('a report begun with no signal is sent from home the next day, with its own place and time', async () => {
  await app.withFastClock(async () => {
    const seenAt = new Date().setHours(17, 20, 0, 0)
    jest.setSystemTime(seenAt)
    await phone.setOnline(false)
    await app.startReport()
    await app.tap('Indsend')
    await app.see(/^Vi fik ikke svar/)
    await app.closeApp()

    jest.setSystemTime(seenAt + DAY)
    await phone.moveTo(HOME)
    await phone.setOnline(true)
    await app.openApp()
    await app.see('Ingen observationer i perioden')
    await app.openTab('Indberet')
    await app.tap('Fortsæt kladde')

    await app.see(/^GPS ±12 m · for 2[34] timer siden$/)
    expect(await app.sendAndRead()).toMatchObject({
      ...snapToGrid(FIELD),
      observedAt: seenAt,
      placedByHand: false
    })
  })
})

test('a draft that is saved for later frees the app, and keeps its photo', async () => {
  await app.startReport('Aflivning')
  await app.pickPhoto(await app.photoTaken(FIELD))
  await app.saveForLater()
  await app.openTab('Info')
  await app.see('Mine koder')

  await app.openTab('Indberet')
  await app.tap('Fortsæt kladde')
  expect(await app.sendAndRead()).toMatchObject({ kind: 'kill', verified: true })
  await app.tap('Tilbage')
  expect(screen.queryByText('Fortsæt kladde')).toBeNull()
  expect(phone.files()).toEqual([])
})

test('the app opens on the map after a draft is saved for later, and a new report leaves it', async () => {
  await app.startReport()
  app.type('Noter', 'Til senere')
  await app.saveForLater()
  await app.restartApp()
  await app.see('Ingen observationer i perioden')

  await app.openForm()
  await app.takeFix()
  await app.send()
  await app.tap('Tilbage')
  await app.tap('Fortsæt kladde')
  expect(screen.getByLabelText('Noter')).toHaveDisplayValue('Til senere')
  expect(app.button('Indsend')).toBeEnabled()
})

test('a draft that the phone cannot store says so, and can still be continued', async () => {
  await app.startReport()
  phone.storage.failsWrites = true
  app.type('Noter', 'Vigtigt')
  await app.saveForLater()

  await app.see(/Den kunne ikke gemmes på telefonen/)
  await app.tap('Fortsæt kladde')
  expect(screen.getByLabelText('Noter')).toHaveDisplayValue('Vigtigt')
})

test('a draft whose photo is gone says so, and keeps the rest', async () => {
  await app.startReport('Aflivning')
  await app.pickPhoto(await app.photoTaken(FIELD))
  await app.closeApp()
  phone.files().forEach(file => rmSync(file))
  await app.openApp()

  await app.see(/Fotoet er ikke gemt\. Vælg det igen\.$/)
  await app.pickPhoto(await app.photoTaken(FIELD))
  expect((await app.sendAndRead()).verified).toBe(true)
})

test('discarding a draft removes its photo', async () => {
  await app.startReport()
  await app.pickPhoto(await app.photoTaken(FIELD))
  await goBack()
  await app.tap('Kassér')

  await waitFor(() => expect([phone.files(), app.storedKeys('draft')]).toEqual([[], []]))
})

test('a restored draft can be discarded for good', async () => {
  await app.startReport()
  await app.restartApp()
  await app.tap('Kassér kladden')
  await app.tap('Kassér')
  await app.restartApp()

  await app.see('Ingen observationer i perioden')
  expect(app.storedKeys('draft')).toEqual([])
})

test('a draft that has grown too old asks for a new time', async () => {
  const draft = {
    kind: 'sighting',
    observedAt: Date.now() - 35 * DAY,
    wolfCount: 1,
    notes: '',
    revision: 1
  }
  // As release 1.0 left it.
  phone.storage.clear()
  phone.storage.set('v1/draft/7b0e4c1e-58f4-4c8e-9a43-0d1f4e6a2b77', JSON.stringify(draft))
  await app.openApp()
  await app.openTab('Indberet')
  await app.tap('Fortsæt kladde')
  await app.takeFix()

  await app.see('Vælg et tidspunkt inden for de seneste 30 dage.')
  expect(app.button('Indsend')).toBeDisabled()
})

test('leaving asks first only when something would be lost', async () => {
  await app.openApp()
  await app.openForm()
  await goBack()
  await app.tap('Observation')
  app.type('Noter', 'Vigtigt')

  await goBack()
  await app.tap('Bliv her')
  expect(screen.getByLabelText('Noter')).toHaveDisplayValue('Vigtigt')

  await goBack()
  await app.tap('Kassér')
  await app.tap('Observation')
  expect(screen.getByLabelText('Noter')).toHaveDisplayValue('')
})

test('Back from the receipt does not return to the sent form', async () => {
  await app.startReport()
  await app.send()
  await goBack()

  await app.see('Hvad vil du indberette?')
  expect(screen.queryByText('Ny observation', { includeHiddenElements: true })).toBeNull()
})
