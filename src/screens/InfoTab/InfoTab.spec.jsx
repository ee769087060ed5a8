import { fireEvent, screen } from '@testing-library/react-native'

import { DAY } from '../../../rules/time'
import * as app from '../../../test/app'
import { phone } from '../../../test/phone/phone'

const DELETE = 'DELETE /reports'

test('Info can call 112, and its privacy policy has the rules’ numbers and the operator', async () => {
  await app.openApp()
  await app.openTab('Info')
  await app.tap('Ring 112')
  expect(phone.openedUrls).toEqual(['tel:112'])

  await app.tap(/^Privatlivspolitik/)
  await app.see(/afrundes til 500\sm.*op til 1\skm/)
  await app.see(/i op til 30 dage.*efter 180 dage/)
  await app.see(/Foreningen Ulvekort\s+kontakt@ulvekort\.example/)
})

describe('Mine koder', () => {
  let code

  beforeEach(async () => {
    await app.startReport()
    code = await app.send()
    await app.restartApp()
    await app.openTab('Info')
  })

  async function deleteSaved() {
    await app.tap(`Slet rapporten med koden ${code}`)
    await app.tap('Slet')
  }

  test('lists a code with its kind and date, copies it, and deletes its report', async () => {
    await app.see(/^Observation · \d+\. /)
    await app.tap(`Kopiér koden ${code}`)
    expect(phone.clipboard).toBe(code)

    await deleteSaved()
    await app.see('Rapport slettet')
    expect(screen.queryByText(code)).toBeNull()
    expect([app.savedCodes(), await app.storedReports()]).toEqual([[], []])
  })

  test('a double tap on a code’s bin cannot also confirm', async () => {
    fireEvent.press(await screen.findByRole('button', { name: /^Slet rapporten med koden/ }))

    expect(app.button('Slet')).toBeDisabled()
  })

  test('clears a code that the server says it does not know', async () => {
    await app.someoneElse().deleteByCode(code)
    await deleteSaved()

    await app.see('Koden findes ikke')
    expect(app.savedCodes()).toEqual([])
  })

  test.each([
    ['a web page’s 404', { status: 404, body: '<h1>Not found</h1>' }],
    ['the 404 of an unknown route', app.apiError(404, 'no_such_route')],
    ['a captive portal’s 200', { status: 200, body: '<h1>Log på</h1>' }],
    ['a server error', app.apiError(503, 'unavailable')]
  ])('keeps a code through %s', async (_, answer) => {
    phone.network.answerNextWith(answer, DELETE)
    await deleteSaved()

    await app.see(/^(Vi fik ikke svar|Noget gik galt|Serveren har problemer)/)
    expect(app.savedCodes()).toMatchObject([{ code }])
  })

  test('keeps a code whose report has left the map, and it still deletes', async () => {
    app.server.clock.advance(31 * DAY)
    await app.restartApp()
    await app.see('Ingen observationer i perioden')
    await app.openTab('Info')

    await deleteSaved()
    await app.see('Rapport slettet')
  })
})
