import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import * as app from '../../../test/app'
import { phone } from '../../../test/phone/phone'

const SEND = 'POST /reports'
const NO_ANSWER = 'Vi fik ikke svar. Din rapport er her stadig. Prøv igen.'
const SERVER_ERROR = /^Serveren har problemer lige nu\. Din rapport er her stadig/

const answer = planned => () => phone.network.answerNextWith(planned, SEND)

test('a double tap sends once', async () => {
  await app.startReport()
  const sendButton = app.button('Indsend')
  await act(async () => [1, 2].forEach(() => fireEvent.press(sendButton)))

  await screen.findByTestId('code')
  expect(app.requestCount(SEND)).toBe(1)
})

test('an upload shows its progress and can be cancelled', async () => {
  await app.startReport()
  phone.network.stallNext(SEND)
  await app.tap('Indsend')
  await waitFor(() => expect(app.requestCount(SEND)).toBe(1))
  await act(async () => phone.network.moveUploads(0.505))
  await app.see('50 % sendt')

  await app.tap('Annullér')
  await app.see(/^Afsendelsen er afbrudt/)
  expect(await app.storedReports()).toEqual([])
  await app.send('Prøv igen')
})

test.each([
  ['no answer', () => phone.network.failNext(SEND), NO_ANSWER, 'Prøv igen'],
  ['a captive portal', () => phone.network.answerNextWithPortal(SEND), NO_ANSWER, 'Prøv igen'],
  ['a proxy’s 403', answer({ status: 403, body: '<h1>Forbidden</h1>' }), NO_ANSWER, 'Prøv igen'],
  ['JSON that is no receipt', answer({ status: 200, body: '{"ok":true}' }), NO_ANSWER, 'Prøv igen'],
  ['a proxy’s 502', answer({ status: 502, body: 'Bad gateway' }), SERVER_ERROR, 'Prøv igen'],
  ['a full server', answer(app.apiError(503, 'unavailable')), SERVER_ERROR, 'Prøv igen'],
  [
    'a rate limit',
    answer(app.apiError(429, 'rate_limited', { 'Retry-After': '700' })),
    /^Du har sendt for mange rapporter\. Prøv igen (\d+\. \w+ )?kl\. \d\d\.\d\d\.$/,
    'Prøv igen'
  ],
  [
    'outside Denmark',
    answer(app.apiError(400, 'outside_denmark')),
    /^Kun observationer/,
    'Indsend'
  ],
  [
    'an unreadable photo',
    answer(app.apiError(415, 'unreadable_photo')),
    /ikke læse fotoet/,
    'Indsend'
  ],
  ['an invalid field', answer(app.apiError(400, 'invalid')), 'Afvist.', 'Indsend']
])('%s has its message, and the form stays', async (_, arrange, message, nextStep) => {
  await app.startReport()
  app.type('Noter', 'Ved åen')
  arrange()
  await app.tap('Indsend')
  await app.see(message)
  expect(app.button('Gem til senere')).toBeEnabled()

  await app.send(nextStep)
  expect(await app.storedReports()).toMatchObject([{ notes: 'Ved åen' }])
  expect(screen.queryByText('Rapporten var allerede nået frem')).toBeNull()
})

test('a blocked install is told so, with no offer to retry', async () => {
  await app.startReport()
  await app.server.blockToken(app.thisInstall().token)
  await app.tap('Indsend')

  await app.see('Indsendelse blokeret')
  expect(screen.queryByRole('button', { name: 'Prøv igen' })).toBeNull()
})

test('a send that failed offline is not repeated when the network returns', async () => {
  await app.startReport()
  await phone.setOnline(false)
  await app.tap('Indsend')
  await app.see(NO_ANSWER)

  await phone.setOnline(true)
  await app.settle()
  await app.restartApp()
  await app.see('Din kladde er gendannet')

  expect(app.requestCount(SEND)).toBe(0)
  expect(await app.storedReports()).toEqual([])
})

test('nothing is sent by a phone that could not keep track of it', async () => {
  await app.startReport()
  phone.storage.failsWrites = true
  await app.tap('Indsend')

  await app.see(/^Appen kan ikke gemme på telefonen/)
  expect(app.requestCount(SEND)).toBe(0)
})

test('a limit that others have used up does not blame the person', async () => {
  await app.startReport()
  const body = JSON.stringify({ error: 'rate_limited', limit: 'shared' })
  phone.network.answerNextWith({ status: 429, headers: { 'retry-after': '60' }, body }, SEND)
  await app.tap('Indsend')

  await app.see(/^Serveren har fået for mange forsøg fra andre/)
})

test('a pause is explained, counts as not sent, and ends with the operator’s resume', async () => {
  await app.startReport()
  app.server.moderation.pause('reports')
  await app.tap('Indsend')
  await app.see(/^Nye rapporter er sat på pause/)
  expect(app.storedKeys('send')).toEqual([])
  await app.tap('Gem til senere')

  app.server.moderation.resume()
  await app.tap('Fortsæt kladde')
  await app.send()
})

test('the same form can be sent once the install is unblocked', async () => {
  await app.startReport()
  await app.server.blockToken(app.thisInstall().token)
  await app.tap('Indsend')
  await app.see('Indsendelse blokeret')

  app.server.moderation.unblock(app.server.moderation.blocked()[0].source)
  await app.send()
  expect(await app.storedReports()).toHaveLength(1)
})

test('a send is on record before it leaves the phone', async () => {
  await app.startReport()
  const release = app.holdWrites('send')
  await app.tap('Indsend')
  await app.settle()
  expect(app.requestCount(SEND)).toBe(0)

  release()
  await screen.findByTestId('code')
})

test('the fields are locked during a send, and leaving the form ends it', async () => {
  await app.startReport()
  const release = phone.network.stallNext(SEND)
  await app.tap('Indsend')
  await waitFor(() => expect(app.requestCount(SEND)).toBe(1))
  expect(screen.queryByRole('button', { name: 'Én ulv mere' })).toBeNull()

  await app.tap('Tilbage')
  await app.tap('Kassér')
  release()
  await app.settle()
  expect(await app.storedReports()).toEqual([])
})
