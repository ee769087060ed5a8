import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'

import { DAY } from '../../rules/time'
import * as app from '../../test/app'
import { phone } from '../../test/phone/phone'
import { startServer } from '../../test/server/startServer'
import { isClockSynced } from '../tools/serverClock'

const DELETE = 'DELETE /reports'

describe('Mine koder', () => {
  let code

  beforeEach(async () => {
    await app.startReport()
    app.type('Noter', 'Ved åen')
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

  test('a row follows its report as it is flagged, redacted and removed', async () => {
    const [{ reportId }] = app.savedCodes()
    await screen.findByRole('button', { name: 'Ikke verificeret' })
    await app.flagByOthers(reportId, 2)
    await app.someoneElse().flag(reportId, 'offensive')
    await app.returnToApp()
    const row = await screen.findByRole('button', { name: 'Omstridt' })
    expect(row).toHaveTextContent(/Meldt af en bruger og dækket/)
    expect(
      within(row).getByTestId('marker-icon-disputed', { includeHiddenElements: true })
    ).toBeTruthy()

    await app.server.moderation.redact(reportId, { notes: true })
    await app.returnToApp()
    await app.see(/^Noterne er fjernet/)

    await app.server.moderation.remove(reportId)
    phone.setClock(Date.now() + DAY)
    await app.returnToApp()
    await app.see('Vises ikke på kortet længere')
  })

  test('a row does not call its report gone on the word of an older list', async () => {
    await app.openForm()
    await app.takeFix()
    phone.network.stallNext('GET /reports')
    const second = await app.send()
    await phone.setOnline(false)
    phone.setClock(Date.now() + DAY)
    await app.restartApp()
    await app.openTab('Info')

    await app.see(second)
    expect(screen.queryByText('Vises ikke på kortet længere')).toBeNull()
  })

  test('a row opens its report, from Info and from the privacy policy', async () => {
    for (const reach of [() => {}, app.openDeletion]) {
      await reach()
      await app.tap(/^Observation · /)
      await screen.findByRole('button', { name: 'Slet' })
      await app.see('Ved åen')
      await app.tap('Luk')
    }
  })

  test('drops a code at the guess limit, if its report is already deleted', async () => {
    await app.someoneElse().deleteByCode(code)
    for (let guess = 0; guess < 10; guess++) await app.thisInstall().deleteByCode('AAAAAA')
    await deleteSaved()

    await app.see('Rapport slettet')
  })

  test('drops a code whose report the server knows to be deleted', async () => {
    await app.someoneElse().deleteByCode(code)
    await deleteSaved()

    await app.see('Rapport slettet')
    expect(app.savedCodes()).toEqual([])
  })

  test('keeps a code that another database does not know, and says whom to contact', async () => {
    const other = await startServer()
    phone.apiUrl = other.url
    await deleteSaved()

    await app.see('Koden findes ikke')
    await app.see(/Skriv til kontakt@ulvekort\.example for at få rapporten fjernet/)
    expect(app.savedCodes()).toMatchObject([{ code }])
    await other.stop()
  })

  test('forgets a code after a warning, and leaves its report', async () => {
    await app.tap(`Glem koden ${code}`)
    await app.see(/rapporten slettes ikke/)
    await app.tap('Annullér')
    expect(app.savedCodes()).toHaveLength(1)

    await app.tap(`Glem koden ${code}`)
    await app.tap('Glem')
    await app.see(/^Når du indsender en rapport/)
    expect(app.savedCodes()).toEqual([])
    expect(await app.storedReports()).toHaveLength(1)
  })

  test('a forgotten code takes its failed deletion with it', async () => {
    phone.network.failNext(DELETE)
    await deleteSaved()
    await app.see(`Sletning med kode ${code}`)
    await app.tap(`Glem koden ${code}`)
    await app.tap('Glem')

    await app.see(/^Når du indsender en rapport/)
    expect([screen.queryByText(new RegExp(code)), screen.queryByText('Prøv igen')]).toEqual([
      null,
      null
    ])
  })

  test('a deletion that fails after its sheet has closed says so on the map', async () => {
    await app.openTab('Kort')
    await app.tapMarker('unverified')
    const release = phone.network.stallNext(DELETE)
    await app.tap('Slet')
    fireEvent.press(screen.getAllByRole('button', { name: 'Slet' }).at(-1))
    await app.tap('Luk')
    await phone.setOnline(false)
    await app.server.stop()
    release()

    await app.see(/^Sletningen blev ikke bekræftet/)
    await app.tap('Åbn rapporten')
    await app.see(/^Vi fik ikke svar/)
    expect(app.button('Prøv igen')).toBeEnabled()
  })

  test.each([
    ['keeps a code for 179 days', 179, 179, 1],
    ['drops a code after 181 days', 181, 181, 0],
    ['keeps a code when only the phone’s clock has jumped', 400, 0, 1],
    ['keeps a code when only the server’s clock has jumped', 0, 400, 1]
  ])('%s', async (_, phoneDays, serverDays, count) => {
    await app.closeApp()
    await app.withFastClock(async () => {
      jest.setSystemTime(Date.now() + phoneDays * DAY)
      app.server.clock.advance((serverDays - phoneDays) * DAY)
      await app.openApp()
      await waitFor(() => expect(isClockSynced()).toBe(true))
      await app.openTab('Info')
      await app.settle()
    })

    expect(app.savedCodes()).toHaveLength(count)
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
