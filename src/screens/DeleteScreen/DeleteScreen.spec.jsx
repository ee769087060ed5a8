import { screen, waitFor } from '@testing-library/react-native'

import * as app from '../../../test/app'
import { phone } from '../../../test/phone/phone'

const DELETE = 'DELETE /reports'

async function openDeletion() {
  await app.openApp()
  await app.openDeletion()
}

test.each([' k7m-2pq ', 'K7M 2PQ\n', 'k7m–2pq', '\u200bK7M\u00a02PQ'])(
  'takes the paste %j',
  async pasted => {
    await openDeletion()
    app.type('Slettekode', pasted)

    expect(screen.getByLabelText('Slettekode')).toHaveDisplayValue('K7M2PQ')
    expect(app.button('Slet rapport')).toBeEnabled()
  }
)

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
  await waitFor(() => expect(phone.storage.get('v1/reports')).toContain('Hemmeligt'))

  app.type('Slettekode', code)
  await app.tap('Slet rapport')
  await app.tap('Annullér')
  expect(await app.storedReports()).toHaveLength(1)

  await app.deleteByCode(code.toLowerCase())
  await app.see('Rapport slettet')
  expect(phone.storage.get('v1/reports')).not.toContain('Hemmeligt')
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

test('a retry after a lost answer says that the report may be deleted, and forgets it', async () => {
  const { code } = await app.reportByOther({ notes: 'Hemmeligt' })
  await openDeletion()
  phone.network.dropNextAnswer(DELETE)
  await app.deleteByCode(code)
  await app.tap('Prøv igen')

  await app.see(/nåede dit forrige forsøg frem, og rapporten er slettet\.$/)
  await waitFor(() => expect(phone.storage.get('v1/reports')).not.toContain('Hemmeligt'))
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
