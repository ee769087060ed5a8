import { screen, waitFor } from '@testing-library/react-native'

import * as app from '../../test/app'
import { phone } from '../../test/phone/phone'

const DELETE = 'DELETE /reports'

async function openDeletion() {
  await app.openApp()
  await app.openDeletion()
}

test.each([
  ' k7m-2pq ',
  'K7M 2PQ\n',
  'k7m–2pq',
  '”K7M2PQ”.',
  '\u200bK7M\u00a02PQ',
  '\u202aK7M2PQ\u202c',
  '\u2068K7M2PQ\u2069'
])('takes the paste %j', async pasted => {
  await openDeletion()
  app.type('Slettekode', pasted)

  expect(screen.getByLabelText('Slettekode')).toHaveDisplayValue('K7M2PQ')
  expect(app.button('Slet rapport')).toBeEnabled()
})

test.each([
  ['K7M2P0', /aldrig I, L, O, 0 eller 1/],
  ['Her er K7M2PQ', /^Teksten er længere end en kode/]
])('says what is wrong with %j', async (typed, message) => {
  await openDeletion()
  app.type('Slettekode', typed)

  await app.see(message)
  expect(app.button('Slet rapport')).toBeDisabled()
})

test('a deletion asks first, and empties the phone’s cache of the report at once', async () => {
  const { code } = await app.reportByOther({ notes: 'Hemmeligt' })
  await openDeletion()
  await waitFor(() => expect(app.storedText()).toContain('Hemmeligt'))

  app.type('Slettekode', code)
  await app.tap('Slet rapport')
  await app.tap('Annullér')
  expect(await app.storedReports()).toHaveLength(1)

  await app.deleteByCode(code.toLowerCase())
  await app.see('Rapport slettet')
  expect(app.storedText()).not.toContain('Hemmeligt')
})

test('a network failure offers a retry', async () => {
  const { code } = await app.reportByOther()
  await openDeletion()
  phone.network.failNext(DELETE)
  await app.deleteByCode(code)

  await app.see(/^Vi fik ikke svar/)
  await app.tap('Prøv igen')
  await app.see('Rapport slettet')
})

test('a retry after a lost answer reads as success, and forgets the report', async () => {
  const { code } = await app.reportByOther({ notes: 'Hemmeligt' })
  await openDeletion()
  phone.network.dropNextAnswer(DELETE)
  await app.deleteByCode(code)
  await app.tap('Prøv igen')

  await app.see('Rapport slettet')
  await waitFor(() => expect(app.storedText()).not.toContain('Hemmeligt'))
})

test('a slow deletion holds up no other, and its outcome also shows on Info', async () => {
  const [slow, quick] = [await app.reportByOther(), await app.reportByOther()]
  await openDeletion()
  const release = phone.network.stallNext(DELETE)
  await app.deleteByCode(slow.code)
  await app.deleteByCode(quick.code)
  await app.see('Rapport slettet')
  await app.see('Sletter rapporten …')

  await app.tap('Tilbage')
  await app.tap('Tilbage')
  release()
  await waitFor(() => expect(screen.getAllByText('Rapport slettet')).toHaveLength(2))
  expect(await app.storedReports()).toEqual([])
})

test('after ten wrong codes the wait is named', async () => {
  await openDeletion()
  for (let guess = 0; guess < 10; guess++) await app.thisInstall().deleteByCode('AAAAAA')
  await app.deleteByCode('BBBBBB')

  await app.see(/^For mange forkerte koder\. Prøv igen (\d+\. \w+ )?kl\. \d\d\.\d\d\.$/)
})

test('a retry of a wrong code after a lost answer does not read as success', async () => {
  await openDeletion()
  phone.network.dropNextAnswer(DELETE)
  await app.deleteByCode('AAAAAA')
  await app.tap('Prøv igen')

  await app.see('Koden findes ikke')
})

test('each failure outlasts other deletions and a restart, until it succeeds or is dismissed', async () => {
  const [first, second, third] = await Promise.all([1, 2, 3].map(() => app.reportByOther()))
  await openDeletion()
  for (const { code } of [first, second]) {
    phone.network.failNext(DELETE)
    await app.deleteByCode(code)
    await app.see(`Sletning med kode ${code}`)
  }
  await app.deleteByCode(third.code)
  await app.see('Rapport slettet')
  expect(screen.getAllByText(/^Vi fik ikke svar/)).toHaveLength(2)

  await app.restartApp()
  await app.openTab('Info')
  expect(screen.getAllByText(/^Vi fik ikke svar/)).toHaveLength(2)
  expect(app.storedText()).not.toContain(third.code)
  await app.dismissNotice(`Sletning med kode ${second.code}`)
  await app.tap('Prøv igen')
  await app.see('Rapport slettet')
  expect(await app.storedReports()).toMatchObject([{ id: second.id }])
  expect(app.storedState().deletions.all).toEqual([])
})

test('a deletion that the app was closed on can be tried again, and then reads as success', async () => {
  const { code } = await app.reportByOther()
  await openDeletion()
  const { answered } = phone.network.delayNextAnswer(DELETE)
  await app.deleteByCode(code)
  await answered

  await app.restartApp()
  await app.openTab('Info')
  await app.tap('Prøv igen')
  await app.see('Rapport slettet')
})

test.each([
  ['after a whole code', 'K7AAAA', 'K7AAAA k7m-2pq'],
  ['after half a code', 'ABC', 'ABCK7M2PQ'],
  ['before it', 'ABC', 'K7M2PQABC'],
  ['inside it', 'ABC', 'AK7M2PQBC'],
  ['over a selection that it begins with', 'K7', 'K7M2PQ']
])('a paste %s replaces what is in the field', async (_, earlier, text) => {
  await openDeletion()
  app.type('Slettekode', earlier)
  app.type('Slettekode', text)

  expect(screen.getByLabelText('Slettekode')).toHaveDisplayValue('K7M2PQ')
})

test('a refused letter is explained until the code is whole', async () => {
  await openDeletion()
  for (const typed of ['K7', 'K7O', 'K7M', 'K7M2']) app.type('Slettekode', typed)
  expect(screen.getByText(/aldrig I, L, O/)).toBeTruthy()

  app.type('Slettekode', 'K7M2PQ')
  expect(screen.queryByText(/aldrig I, L, O/)).toBeNull()
})

test('a mistyped code is not kept, since it could give away the real one', async () => {
  await openDeletion()
  await app.deleteByCode('K7M2PQ')
  await app.see('Koden findes ikke')
  await app.closeApp()

  expect(app.storedText()).not.toContain('K7M2PQ')
})
