import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { DAY } from '../../../rules/time'
import * as app from '../../../test/app'
import { phone } from '../../../test/phone/phone'
import { makePhoto } from '../../../test/photos'
import { settings } from '../../device/settings'

const FLAG = 'Sæt spørgsmålstegn'
const WRONG = 'Virker forkert'
const OFFENSIVE = 'Stødende eller udpeger en person'
const NO_ANSWER = /^Vi fik ikke svar/
const UNCONFIRMED = 'Dit spørgsmålstegn blev ikke bekræftet.'
const DONE = 'Tak – markeret'
const EXPLANATION = 'Flere brugere har sat spørgsmålstegn ved denne rapport.'

const flagsSent = id => app.requestCount(`POST /reports/${id}/flag`)
const storedFlagIds = () =>
  Object.keys(app.storedState().flags).filter(id => !app.storedState().flags[id].failure)
const flagCount = id => app.server.moderation.show(id).flagCount

async function openReport({ flags = 0, ...fields } = {}) {
  const report = await app.reportByOther(fields)
  await app.flagByOthers(report.id, flags)
  await app.openApp()
  await app.tapMarker('unverified')
  return report
}

test('the first and second flag leave the marker as it is', async () => {
  await openReport({ flags: 1 })
  await app.flagOpenReport()
  await app.see(DONE)

  expect(app.drawnMarkers()).toMatchObject([{ appearances: ['unverified'] }])
  expect(screen.queryByText(EXPLANATION)).toBeNull()
  await app.see(/^Rapporten vises som før/)
})

test('a flag on one report leaves the next one free to flag', async () => {
  await app.reportByOther({ kind: 'kill', lat: 55.2, photo: await makePhoto() })
  await openReport()
  await app.flagOpenReport()
  await app.see(DONE)
  await app.tap('Luk')

  await app.tapMarker('kill')
  expect(app.button(FLAG)).toBeEnabled()
})

test('a flag that the phone cannot store still counts as done', async () => {
  const { id } = await openReport()
  phone.storage.failsWrites = true
  await app.flagOpenReport()

  await app.see(DONE)
  expect(flagCount(id)).toBe(1)
})

test('an offensive flag counts towards Disputed and covers the notes, unlike the other', async () => {
  const { id } = await openReport({ flags: 2, notes: 'Hr. Hansen' })
  expect(screen.getByText('Hr. Hansen')).toBeTruthy()
  await app.flagOpenReport(OFFENSIVE)

  await app.see(EXPLANATION)
  expect(flagCount(id)).toBe(3)
  expect(screen.queryByText('Hr. Hansen')).toBeNull()
  await app.see('Sendt til vurdering. Indholdet er dækket for alle imens.')
  await app.see('Indholdet er meldt af en bruger og afventer vurdering.')
})

test('an offensive flag on an approved report says that nothing was covered', async () => {
  const { id } = await openReport({ notes: 'Hr. Hansen' })
  await app.server.moderation.approve(id)
  await app.flagOpenReport(OFFENSIVE)

  await app.see(/^Sendt til vurdering\. Indholdet dækkes ikke/)
  expect(screen.getByText('Hr. Hansen')).toBeTruthy()
})

test('an offensive flag on a report with no notes or photo claims no cover', async () => {
  await openReport()
  await app.flagOpenReport(OFFENSIVE)

  await app.see('Sendt til vurdering hos dem, der driver Ulvekort.')
})

test('a flag for a wrong report covers nothing', async () => {
  await openReport({ notes: 'En hund' })
  await app.flagOpenReport()

  await app.see(DONE)
  expect(screen.getByText('En hund')).toBeTruthy()
})

test('flagging explains itself and asks for a reason first, and a double tap sends once', async () => {
  const { id } = await openReport()
  await app.tap(FLAG)
  await app.see(/Når 3 brugere har sat spørgsmålstegn.*Du kan ikke fortryde\.$/)
  await app.tap('Annullér')
  expect(flagsSent(id)).toBe(0)

  await app.tap(FLAG)
  expect(screen.queryByRole('radio', { name: /forkert|Stødende/, checked: true })).toBeNull()
  expect(app.button('Ja, markér')).toBeDisabled()
  await app.choose(WRONG)
  const confirm = await screen.findByRole('button', { name: 'Ja, markér', disabled: false })
  await act(async () => [1, 2].forEach(() => fireEvent.press(confirm)))
  await app.see(DONE)
  expect(flagsSent(id)).toBe(1)
})

test('a flag and its red marker are still there after a restart offline', async () => {
  await openReport({ flags: 2 })
  await app.flagOpenReport()
  await app.see('Rapporten vises som omstridt, med rød markør.')

  await phone.setOnline(false)
  await app.restartApp()
  await app.tapMarker('disputed')
  expect(app.button(DONE)).toBeDisabled()
})

test('one’s own report offers no flag, and without its code gets the usual thanks and no count', async () => {
  await app.startReport()
  await app.send()
  await app.tap('Se på kortet')
  await app.tapMarker('unverified')
  await screen.findByRole('button', { name: 'Slet' })
  expect(screen.queryByText(FLAG)).toBeNull()

  const [{ code, reportId }] = app.savedCodes()
  phone.storage.delete(`v1/code/${code}`)
  await app.restartApp()
  await app.tapMarker('unverified')
  await app.flagOpenReport()
  await app.see(DONE)
  expect(flagCount(reportId)).toBe(0)
})

test('a network failure records and queues nothing, and another attempt asks again', async () => {
  const { id } = await openReport()
  await phone.setOnline(false)
  await app.flagOpenReport(OFFENSIVE)
  await app.see(NO_ANSWER)

  await phone.setOnline(true)
  await app.returnToApp()
  expect([flagsSent(id), flagCount(id), storedFlagIds()]).toEqual([1, 0, []])

  await app.tap(FLAG)
  expect(flagsSent(id)).toBe(1)
  expect(screen.getByRole('radio', { name: OFFENSIVE })).toBeChecked()
  await app.tap('Ja, markér')
  await app.see(DONE)
  expect(flagCount(id)).toBe(1)
  expect(screen.queryByText(NO_ANSWER)).toBeNull()
})

test('a flag that fails after its sheet was closed stays in view, through a restart, until dismissed', async () => {
  const { id } = await openReport()
  const release = phone.network.stallNext(`POST /reports/${id}/flag`)
  await app.flagOpenReport()
  await app.tap('Luk')
  await app.tapMarker('unverified')
  expect(app.button(FLAG)).toBeBusy()

  await app.tap('Luk')
  await app.server.stop()
  release()
  await app.see(UNCONFIRMED)
  await app.restartApp()
  await app.tap('Åbn rapporten')
  await app.see(NO_ANSWER)

  await phone.pressBack()
  await app.see(UNCONFIRMED)
  await app.dismissNotice(UNCONFIRMED)
  await app.restartApp()
  await app.tapMarker('unverified')
  expect([screen.queryByText(UNCONFIRMED), screen.queryByText(NO_ANSWER)]).toEqual([null, null])
})

test('each report has its own failure, also if the app was closed before the answer', async () => {
  await app.reportByOther({ kind: 'kill', lat: 55.2, photo: await makePhoto() })
  await openReport()
  phone.network.failNext('POST /reports')
  await app.flagOpenReport()
  await app.see(NO_ANSWER)
  await phone.pressBack()
  await app.tapMarker('kill')
  phone.network.stallNext('POST /reports')
  await app.flagOpenReport()

  await app.restartApp()
  expect(await screen.findAllByText(UNCONFIRMED)).toHaveLength(2)
  await app.tapMarker('kill')
  await app.flagOpenReport()
  await app.see(DONE)
  await app.tap('Luk')
  expect(await screen.findAllByText(UNCONFIRMED)).toHaveLength(1)
})

test('after a lost answer, a retry counts as done and finds the report red', async () => {
  const { id } = await openReport({ flags: 2 })
  phone.network.dropNextAnswer(`POST /reports/${id}/flag`)
  await app.flagOpenReport()
  await app.see(NO_ANSWER)
  await app.flagOpenReport()

  await app.see(DONE)
  await app.see(EXPLANATION)
  expect(flagCount(id)).toBe(3)
})

test('a retry that calls it offensive is told that the first reason stands', async () => {
  const { id } = await openReport({ notes: 'Et navn' })
  phone.network.dropNextAnswer(`POST /reports/${id}/flag`)
  await app.flagOpenReport()
  await app.see(NO_ANSWER)
  await app.flagOpenReport(OFFENSIVE)

  await app.see(/^Dit første forsøg var nået frem/)
})

test('a slow answer does not bring back a report that has since been removed', async () => {
  const { id } = await openReport()
  const { answered, release } = phone.network.delayNextAnswer(`POST /reports/${id}/flag`)
  await app.flagOpenReport()
  await answered
  app.server.moderation.remove(id)
  await app.returnToApp()
  await app.see('Rapporten findes ikke længere')

  release()
  await waitFor(() => expect(storedFlagIds()).toEqual([id]))
  await app.tap('Luk')
  expect(app.markers()).toEqual([])
})

test('a report that has gone says so, and leaves the map', async () => {
  const { code } = await openReport()
  await app.someoneElse().deleteByCode(code)
  await app.flagOpenReport()

  await app.see('Rapporten findes ikke længere')
  await app.tap('Luk')
  await app.expectMarkers()
})

test('the 31st flag of a day names the wait, and the message goes when the wait is over', async () => {
  await openReport()
  for (let flagged = 0; flagged < 30; flagged++) {
    await app.thisInstall().flag((await app.reportByOther()).id)
  }
  const message = /^Du har sat for mange spørgsmålstegn\. Prøv igen (\d+\. \w+ )?kl\. \d\d\.\d\d\.$/

  await app.withFastClock(async advance => {
    await app.flagOpenReport()
    await app.see(message)
    await advance(DAY)
    expect(screen.queryByText(message)).toBeNull()
  })
})

test('a blocked install is told so, and can flag once it is unblocked', async () => {
  await openReport()
  await app.server.blockToken(app.thisInstall().token)
  await app.flagOpenReport()

  await app.see('Indsendelse blokeret')

  await app.server.moderation.unblock(app.server.moderation.blocked()[0].source)
  await app.flagOpenReport()
  await app.see(DONE)
  expect(screen.queryByText('Indsendelse blokeret')).toBeNull()
})

test('while flags are paused the sheet says so, and records none', async () => {
  const { id } = await openReport()
  await app.server.moderation.pause('flags')
  await app.flagOpenReport()

  await app.see(/^Spørgsmålstegn er sat på pause/)
  expect([flagCount(id), storedFlagIds()]).toEqual([0, []])
})

describe('a complaint', () => {
  const COMPLAIN = 'Klag over rapporten'

  afterEach(() => jest.restoreAllMocks())

  async function complainTo(contact) {
    jest.replaceProperty(settings.operator, 'contact', contact)
    const { id } = await openReport()
    await app.tap(COMPLAIN)
    return `Klage til Ulvekort over rapport ${id.slice(0, 8).toUpperCase()}`
  }

  test.each([
    ['kontakt@ulvekort.example', 'kontakt@ulvekort.example'],
    [' mailto:ulv+klage&cc=x@ulvekort.example ', 'ulv%2Bklage%26cc%3Dx@ulvekort.example']
  ])('to %j opens a mail with the reference', async (contact, address) => {
    const subject = await complainTo(contact)

    await app.see(new RegExp(`og nævn reference ${subject.slice(-8)}\\.$`))
    expect(phone.openedUrls).toEqual([`mailto:${address}?subject=${encodeURIComponent(subject)}`])
    expect(phone.clipboard).toBe('')
  })

  test.each(['kontakt@ulvekort.example', 'Postboks 7, 7500 Holstebro', 'javascript:alert(1)'])(
    'to %j copies it and the reference, where no mail can be opened',
    async contact => {
      phone.hasMailApp = false
      const subject = await complainTo(contact)

      await app.see('Kontakt og reference er kopieret')
      expect([phone.clipboard, phone.openedUrls]).toEqual([`${contact}\n${subject}`, []])
      expect(screen.queryByText('Åbn siden')).toBeNull()
    }
  )

  test('to a web page copies the reference, and offers the page', async () => {
    const page = 'https://ulvekort.example/@klage'
    const subject = await complainTo(page)
    await app.tap('Åbn siden')

    expect([phone.clipboard, phone.openedUrls]).toEqual([`${page}\n${subject}`, [page]])
  })

  test('can be made of a hidden report, in its sheet and under Info', async () => {
    const reference = (await openReport()).id.slice(0, 8).toUpperCase()
    await app.tap('Skjul på denne telefon')
    await app.tap(COMPLAIN)
    await phone.pressBack()
    await app.openTab('Info')
    await app.see(new RegExp(`Reference: ${reference}`))
    await app.tap(COMPLAIN)

    expect(phone.openedUrls).toEqual(Array(2).fill(expect.stringContaining(reference)))
  })
})

test('a captive portal’s answer is not taken for a flag', async () => {
  await openReport()
  phone.network.answerNextWith({ status: 200, body: '{"status":"ok"}' }, 'POST /reports')
  await app.flagOpenReport()

  await app.see(NO_ANSWER)
  expect(storedFlagIds()).toEqual([])
})

test('flags on reports that are long gone are dropped, once the server has confirmed the clock', async () => {
  const flags = { recent: { at: Date.now() - 29 * DAY }, old: { at: Date.now() - 61 * DAY } }
  phone.storage.set(app.STATE_KEY, JSON.stringify({ flags }))
  phone.network.failNext('GET /reports')
  await app.openApp()
  await app.see('Rapporterne kunne ikke hentes')
  expect(storedFlagIds()).toEqual(['recent', 'old'])

  await app.tap('Prøv igen')
  await waitFor(() => expect(storedFlagIds()).toEqual(['recent']))
})
