import { randomUUID } from 'node:crypto'

import { phone } from '../../test/phone/phone'

import { loadList, saveList } from './listStorage'
import { applyAnswer, EMPTY_LIST } from './reportList'

const newReport = (notes = null, age = 0) => ({
  id: randomUUID(),
  kind: 'sighting',
  lat: 56.2635,
  lng: 8.48301,
  observedAt: 1799166000000 - age,
  wolfCount: 1,
  verified: false,
  status: 'active',
  notes,
  photoUrl: null
})

const listOf = (count, notes) => ({
  ...EMPTY_LIST,
  cursor: 'first',
  confirmedAt: 1799166000000,
  listed: Array.from({ length: count }, (_, index) => newReport(notes, count - index))
})

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {})
  await loadList()
})

test('3,000 reports open again, with their cursor and age', async () => {
  await saveList(listOf(3000, 'Gik over marken mod åen. '.repeat(8)))

  const { listed, cursor, confirmedAt } = await loadList()
  expect([listed.length, cursor, confirmedAt]).toEqual([3000, 'first', 1799166000000])
})

test.each(['🐺', 'ø', '"', 'a'])(
  'of a list past Android’s limit with notes of %s, the newest open again with no cursor',
  async letter => {
    const list = listOf(5000, letter.repeat(500))
    await saveList(list)

    const { listed, cursor } = await loadList()
    expect(cursor).toBeNull()
    expect(listed.length).toBeGreaterThan(500)
    expect(listed).toEqual(list.listed.slice(-listed.length).reverse())
  }
)

test('a refresh that changes nothing rewrites only the time', async () => {
  await saveList(listOf(100))
  const list = await loadList()
  const written = []
  phone.storage.beforeWrite = entries => written.push(...Object.keys(entries))
  await saveList(applyAnswer(list, { cursor: 'first', changed: [], removed: [] }, [], 2))

  expect(written).toEqual(['v1/reportListTime'])
  expect(await loadList()).toMatchObject({ cursor: 'first', confirmedAt: 2 })
})

test('a failed write leaves no stale copy, and the next write is whole', async () => {
  const list = listOf(100)
  await saveList(list)
  phone.storage.beforeWrite = () => Promise.reject(new Error('database or disk is full'))
  const shorter = { ...list, listed: list.listed.slice(1) }
  await saveList(shorter)
  expect(phone.storage.size).toBe(0)

  phone.storage.beforeWrite = null
  await saveList(shorter)
  expect((await loadList()).listed).toHaveLength(99)
})
