import { screen } from '@testing-library/react-native'

import * as app from '../test/app'
import { phone } from '../test/phone/phone'

import * as dates from './tools/dates'

test('a crash offers a retry, which brings the draft back', async () => {
  await app.startReport()
  app.type('Noter', 'Ved åen')

  const breakage = jest.spyOn(dates, 'formatAge').mockImplementation(() => {
    throw new Error('Broken on purpose')
  })
  await app.tap('Én ulv mere')
  await app.see('Noget gik galt')
  expect(app.faults.splice(0).join()).toContain('Broken on purpose')

  expect(app.loggedErrors).toMatchObject([{ error: 'Error' }])

  breakage.mockRestore()
  await app.tap('Prøv igen')
  expect(await screen.findByLabelText('Noter')).toHaveDisplayValue('Ved åen')
})

test('a release build with no HTTPS address says so, and calls no one', async () => {
  jest.replaceProperty(global, '__DEV__', false)
  await app.openApp()
  jest.replaceProperty(global, '__DEV__', true)

  await app.see('Appen mangler en server')
  expect(phone.requests).toEqual([])
})
