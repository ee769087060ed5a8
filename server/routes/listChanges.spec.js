import { DAY } from '../../rules/time.js'
import { tempFolder, testServer, times } from '../../test/server/fixtures.js'
import { createMapLists } from '../services/list/mapLists.js'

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

it('has cursors that cannot be worked out from the list without the secret', async () => {
  expect(await witness()).not.toBe(await witness(await testServer()))
  expect(await witness()).toMatch(/^[0-9a-f]{32}$/)
})

it('answers with the whole list for a cursor that it did not hand out for this list', async () => {
  await server.report({ observedAt: Date.now() - 10 * DAY })
  const ofAnotherFilter = cursorOf(await server.get('/reports?days=7'))

  for (const cursor of ['', '0', Date.now(), ofAnotherFilter, await witness(await testServer())]) {
    expect((await ask(cursor)).body).toEqual(await server.map())
  }
})

it('lets go of a list with a deleted report, though nobody asks for it again', async () => {
  const { code } = await server.report()
  const lists = createMapLists({ ...server, now: server.clock.now })
  const list = await lists.listFor({ days: 2, type: 'all' })
  const version = server.store.reports.mapVersion()
  await server.install().deleteByCode(code)
  lists.dropOutdated()

  // A list that was still held would pass for current at its old version.
  jest.spyOn(server.store.reports, 'mapVersion').mockReturnValue(version)
  expect(await lists.listFor({ days: 2, type: 'all' })).not.toBe(list)
})

it('costs a phone nothing to restart with no change, and misses no change made meanwhile', async () => {
  const dataDir = tempFolder()
  server = await testServer({ dataDir })
  const [{ id }] = await times(2, () => server.report())
  const { headers } = await server.get('/reports?days=30')
  await server.stop()

  server = await testServer({ dataDir })
  expect((await ask(cursorOf({ headers }))).body).toEqual(NOTHING)
  expect((await server.get('/reports?days=30', { 'if-none-match': headers.etag })).status).toBe(304)
  server.moderation.remove(id)
  await server.stop()

  server = await testServer({ dataDir })
  expect((await ask(cursorOf({ headers }))).body).toHaveLength(1)
})

it('answers for a state that the list has been in twice', async () => {
  const { id } = await server.report()
  const cursor = await witness()
  await dispute(id)
  const disputed = await witness()
  server.moderation.dismiss(id)
  expect(await witness()).toBe(cursor)
  const added = await server.report()

  expect((await ask(cursor)).body.changed).toMatchObject([{ id: added.id }])
  expect((await ask(disputed)).body.changed).toHaveLength(2)
})

it('forgets a cursor after 200 changes', async () => {
  const cursor = await witness()
  await times(200, () => server.report())
  expect((await ask(cursor)).body.changed).toHaveLength(200)
  await server.report()
  expect((await ask(cursor)).body).toHaveLength(201)
})
