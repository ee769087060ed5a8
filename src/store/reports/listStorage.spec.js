import { randomUUID } from 'node:crypto'

import phoneV1 from '../../../test/app/storage-1.0.0.json'
import { phone } from '../../../test/phone/phone'

import { loadList, saveList } from './listStorage'
import { applyAnswer, EMPTY_LIST } from './reportList'

const newReport = (notes = null) => ({
  id: randomUUID(),
  kind: 'sighting',
  lat: 56.2635,
  lng: 8.48301,
  observedAt: 1799166000000,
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
  listed: Array.from({ length: count }, () => newReport(notes))
})

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {})
  await loadList()
})

test('30,000 reports open again, even with the longest notes', async () => {
  await saveList(listOf(30_000, '🐺'.repeat(500)))

  const { listed, cursor, confirmedAt } = await loadList()
  expect([listed.length, cursor, confirmedAt]).toEqual([30_000, 'first', 1799166000000])
})

test('one change rewrites one chunk, and no change rewrites none', async () => {
  await saveList(listOf(3000))
  const list = await loadList()
  const written = []
  phone.storage.beforeWrite = entries => written.push(...Object.keys(entries))

  const next = applyAnswer(list, { cursor: 'second', changed: [newReport()], removed: [] }, [], 1)
  await saveList(next)
  await saveList(applyAnswer(next, { cursor: 'second', changed: [], removed: [] }, [], 2))

  expect(written).toEqual([expect.stringMatching(/list\/\d+$/), 'v1/list/index', 'v1/list/index'])
  expect((await loadList()).listed).toHaveLength(3001)
})

test('a write that stops between chunk and index is noticed', async () => {
  const list = listOf(100)
  await saveList(list)
  const oldIndex = phone.storage.get('v1/list/index')
  await saveList({ ...list, cursor: 'second', listed: [newReport(), ...list.listed] })
  phone.storage.set('v1/list/index', oldIndex)

  expect(await loadList()).toBe(EMPTY_LIST)
  expect(phone.storage.size).toBe(0)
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

test('the list of release 1.0 opens, and moves into chunks', async () => {
  phone.storage.set('v1/reports', phoneV1.entries['v1/reports'])
  const list = await loadList()
  expect(list.listed).toMatchObject(JSON.parse(phoneV1.entries['v1/reports']).reports)

  await saveList(list)
  expect(phone.storage.has('v1/reports')).toBe(false)
  expect(await loadList()).toEqual(list)
})
