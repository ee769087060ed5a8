import { DAY } from '../../rules/time.js'
import { eventually, testServer, times } from '../../test/server/fixtures.js'
import { createChangeLog } from '../services/changeLog.js'

const NOTHING = { changed: [], removed: [] }

let server
beforeEach(async () => (server = await testServer()))

const cursorOf = ({ headers }) => headers['x-list-cursor']
const witness = async (from = server) => cursorOf(await from.get('/reports?days=30'))
const ask = cursor => server.get(`/reports?days=30&since=${cursor}`, { 'accept-encoding': 'gzip' })
const dispute = id => times(3, () => server.install().flag(id))

it('answers with what was added, changed and removed, and then with nothing', async () => {
  const [, flagged, deleted] = await times(3, () => server.report())
  const cursor = await witness()

  const added = await server.report()
  await dispute(flagged.id)
  await server.install().deleteByCode(deleted.code)

  const answer = await ask(cursor)
  const changed = await Promise.all([added.id, flagged.id].sort().map(server.onMap))
  expect(answer.body).toEqual({ changed, removed: [deleted.id] })
  expect((await ask(cursorOf(answer))).body).toEqual(NOTHING)
})

it('removes a report that has aged out', async () => {
  const { id } = await server.report({ observedAt: Date.now() - 29 * DAY })
  const cursor = await witness()
  server.clock.advance(2 * DAY)

  expect((await ask(cursor)).body).toEqual({ changed: [], removed: [id] })
})

it('says nothing of what came and went, even if others saw it', async () => {
  const { id } = await server.report()
  const cursor = await witness()

  const { code } = await server.report()
  await dispute(id)
  await witness()
  await server.install().deleteByCode(code)
  server.moderation.dismiss(id)

  expect((await ask(cursor)).body).toEqual(NOTHING)
})

it('lists changes by id, not in the order of sending', async () => {
  const cursor = await witness()
  const sent = []
  for (let count = 0; count < 12; count++) {
    sent.push((await server.report()).id)
    await witness()
  }

  expect((await ask(cursor)).body.changed.map(({ id }) => id)).toEqual(sent.sort())
})

it('has cursors that neither the list nor the number of changes gives away', async () => {
  expect(await witness()).not.toBe(await witness(await testServer()))
  expect(await witness()).toMatch(/^[\w-]{22}$/)
})

it('answers with the whole list for a cursor that it did not hand out with this filter', async () => {
  await server.report()
  const ofAnotherFilter = cursorOf(await server.get('/reports?days=7'))

  for (const cursor of ['', '0', Date.now(), ofAnotherFilter, await witness(await testServer())]) {
    expect((await ask(cursor)).body).toEqual(await server.map())
  }
})

it('drops a deleted report from a list that nobody asks for again', async () => {
  const { code } = await server.report()
  await server.get('/reports?days=2')
  const rebuilding = jest.spyOn(server.store.reports, 'shownOnDay')
  await server.install().deleteByCode(code)

  await eventually(() => expect(rebuilding).toHaveReturnedWith([]))
})

it('forgets a cursor after 5,000 changes', () => {
  const log = createChangeLog()
  const cursor = log.cursor()
  const add = count =>
    log.update([], new Map(Array.from({ length: count }, () => [Math.random(), '{}'])))

  add(5000)
  expect(JSON.parse(log.changesSince(cursor)).changed).toHaveLength(5000)
  add(1)
  expect(log.changesSince(cursor)).toBeNull()
})
