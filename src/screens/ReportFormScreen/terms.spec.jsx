import { screen } from '@testing-library/react-native'

import * as app from '../../../test/app'
import { phone } from '../../../test/phone/phone'
import { makePhoto } from '../../../test/photos'

beforeEach(() => phone.storage.delete(app.STATE_KEY))

test.each([
  ['notes', () => app.type('Noter', 'Ved åen')],
  ['a photo', async () => app.pickPhoto(await makePhoto())]
])('a first report with %s waits for the terms, and the next does not', async (_, fill) => {
  await app.startReport()
  await fill()
  await app.tap('Indsend')
  await app.see('Det må du ikke sende')
  await app.tap('Annullér')
  expect(app.requestCount('POST /reports')).toBe(0)

  await app.tap('Indsend')
  const { notes, photoUrl } = await app.sendAndRead('Jeg accepterer')
  expect(notes ?? photoUrl).toBeTruthy()

  await app.restartApp()
  await app.openForm()
  await app.takeFix()
  await fill()
  await app.send()
})

test('the terms link to their whole text, and ask again on the way back', async () => {
  await app.startReport()
  app.type('Noter', 'Ved åen')
  await app.tap('Indsend')
  expect(screen.queryByText('Hvis vilkårene brydes')).toBeNull()
  await app.tap('Læs alle vilkårene')
  await app.see('Hvis vilkårene brydes')

  await app.tap('Tilbage')
  await app.send('Jeg accepterer')
})

test('a report with neither needs no terms', async () => {
  await app.startReport()
  app.type('Noter', ' \n')
  await app.send()

  await app.settle()
  expect(app.storedState().terms.isAccepted).toBe(false)
})
