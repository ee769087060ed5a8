import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { DAY } from '../../../rules/time'
import * as app from '../../../test/app'
import { phone } from '../../../test/phone/phone'

const goBack = () => (Platform.OS === 'android' ? phone.pressBack() : app.tap('Tilbage'))

test('kind, time, count and notes come back after the app is killed, and nothing else', async () => {
  phone.location.position = { lat: 56.26341, lng: 8.48127, accuracy: 12 }
  await app.startReport('Aflivning')
  await app.tap(/^Skift tidspunkt/)
  await phone.chooseTime(new Date(Date.now() - 2 * DAY).setHours(7, 15, 0, 0))
  await app.tap('Én ulv mere')
  app.type('Noter', 'Ved hegnet')
  await app.pickPhoto(await app.photoTaken({ lat: 56.26789, lng: 8.48654 }))
  expect([...phone.storage].join()).not.toMatch(/56\.26|8\.48/)

  await app.restartApp()
  await app.see('Ny aflivning')
  await app.see(/^Hent kun positionen, hvis du stadig står/)
  await app.see(/kl\. 07\.15$/)
  expect(screen.getByTestId('wolf-count')).toHaveTextContent('2')
  expect(screen.getByLabelText('Noter')).toHaveDisplayValue('Ved hegnet')
  await app.see('Hent din GPS-position for at indsende.')
  expect(phone.files()).toEqual([])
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
  phone.storage.set('v1/draft/7b0e4c1e-58f4-4c8e-9a43-0d1f4e6a2b77', JSON.stringify(draft))
  await app.openApp()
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
