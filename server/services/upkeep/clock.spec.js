import { DAY, HOUR, MINUTE } from '../../../rules/time.js'
import { makePhoto } from '../../../test/photos.js'
import {
  bytesIn,
  expectOperatorError,
  outcome,
  photoFiles,
  startChores,
  tempFolder,
  testHost,
  times
} from '../../../test/server/fixtures.js'
import { openMemoryStore } from '../../storage/store.js'

let host
let photo
beforeAll(async () => (photo = await makePhoto()))
beforeEach(() => (host = testHost()))

// Returns the map after a report was sent on each of these days from today, by a right clock.
async function sendOnDays(...days) {
  const server = await host.start({ clockAhead: days[0] * DAY })
  for (const [turn, day] of days.entries()) {
    if (turn > 0) server.runFor((day - days[turn - 1]) * DAY)
    await server.report({ photo, notes: day, observedAt: server.clock.now() })
  }
  const map = await server.map()
  await server.stop()
  return map
}

const storedDays = server => server.store.reports.sent({}).map(({ notes }) => Number(notes))

it.each([31, 365, -365])('loses nothing to a start with the clock %d days off', async days => {
  const map = await sendOnDays(-179, -29, 0)
  const misled = await host.start({ clockAhead: days * DAY })
  const folder = tempFolder()
  await host.run(['backup', folder])
  await misled.stop()

  expect(await (await host.start()).map()).toEqual(map)
  expect([host.dataDir, folder].map(where => photoFiles(where).length)).toEqual([6, 6])
})

it('loses three days, and no more, to a clock that is a year ahead for three days', async () => {
  await sendOnDays(-175, -173, -25, -23, 0)
  const server = await host.start()
  server.clock.advance(365 * DAY)
  server.runFor(3 * DAY)
  expect(await server.map()).toEqual([])

  server.clock.advance(-365 * DAY)
  expect(storedDays(server)).toEqual([0, -23, -25, -173])
  expect((await server.map()).map(({ notes }) => notes)).toEqual(['0', '-23'])
})

it('catches up with a stop in as long as it lasted', async () => {
  await sendOnDays(-185, -170, -10)
  const server = await host.start()
  expect(storedDays(server)).toEqual([-10, -170, -185])

  server.runFor(3 * DAY)
  expect(storedDays(server)).toEqual([-10, -170])
  server.runFor(7 * DAY + MINUTE)
  expect(server.store.state.read().retentionTime).toBeGreaterThan(server.clock.now() - MINUTE)
})

it('unlinks tokens by the clock, though retention lags', async () => {
  const before = await host.start({ clockAhead: -31 * DAY })
  const { id } = await before.report({ observedAt: before.clock.now() })
  await before.install().flag(id)
  before.clock.advance(28 * DAY)
  await before.report({ kind: 'kill', photo, observedAt: before.clock.now() })
  await before.stop()

  const { moderation } = await host.start()
  expect(moderation.list({}).map(({ source }) => source)).toEqual([null, null])
  expect(moderation.show(id)).toMatchObject({ status: 'active', flags: [{ source: null }] })
})

it('still dismisses flags that a wrong clock has unlinked', async () => {
  const server = await host.start()
  const { id } = await server.report()
  await times(3, () => server.install().flag(id))
  await server.stop()
  await (await host.start({ clockAhead: 365 * DAY })).stop()

  const restarted = await host.start()
  expect(restarted.moderation.dismiss(id)).toBe(3)
  expect((await restarted.onMap(id)).status).toBe('active')
})

it('keeps what a clock that is behind has dated: a report, and a deletion', async () => {
  await sendOnDays(0)
  const misled = await host.start({ clockAhead: -365 * DAY })
  const [phone, observedAt] = [misled.install(), misled.clock.now()]
  const { code } = await misled.report({ observedAt })
  await phone.deleteByCode((await phone.report({ observedAt, key: 'the-form' })).body.code)
  await misled.stop()

  const server = await host.start()
  expect(outcome(await server.install(phone.token).report({ key: 'the-form' }))).toBe(
    '404 not_found'
  )
  expect(outcome(await server.install().deleteByCode(code))).toBe('200')
})

it('unlinks a kill that a clock ahead has dated, and moves no date', async () => {
  await sendOnDays(0)
  const misled = await host.start({ clockAhead: 60 * DAY })
  const phone = misled.install()
  await phone.report({ kind: 'kill', photo, observedAt: misled.clock.now() })
  const dates = ({ store }) =>
    store.reports.sent({}).map(({ createdAt, observedAt }) => [createdAt, observedAt])
  const before = dates(misled)
  await misled.stop()

  const server = await host.start()
  server.acceptClock()
  expect(dates(server)).toEqual(before)
  expect(bytesIn(host.dataDir).includes(server.keyring.hashToken(phone.token))).toBe(false)
})

it('dates reports rightly after a first start with the clock a year ahead', async () => {
  await (await host.start({ clockAhead: 365 * DAY })).stop()

  const server = await host.start()
  await server.report()
  expect(server.store.reports.firstCreatedAt()).toBeLessThanOrEqual(Date.now())
})

it('removes no report by --since for having been dated in the future', async () => {
  await sendOnDays(2)

  expect((await host.run(['remove', '--since', '45m', '--yes'])).stdout).toBe('No reports match.\n')
})

it('lists and exports all that is stored, also after a long stop', async () => {
  await sendOnDays(-200, -190)

  expect(JSON.parse((await host.run(['list', '--json'])).stdout)).toHaveLength(2)
  expect((await host.run(['export'])).stdout.match(/Canis lupus/g)).toHaveLength(2)
})

describe('accept-clock', () => {
  beforeEach(() => sendOnDays(-200, -190, -50, -25))

  it('says what it would erase, and erases nothing without a yes', async () => {
    const answer = await host.run(['accept-clock'], { input: 'n\n' })
    expect(answer.stdout).toMatch(
      /erases 2 of 4 reports, and takes 1 more off the map.*\n.*\[y\/N]/
    )
    expectOperatorError(answer, /Nothing was changed/)
    expect(photoFiles(host.dataDir)).toHaveLength(8)
  })

  it.each([
    ['up', ['--yes'], ''],
    ['down', [], 'y\n']
  ])('erases that, with the server %s', async (state, flags, input) => {
    if (state === 'up') await host.start()
    expect((await host.run(['accept-clock', ...flags], { input })).exitCode).toBe(0)
    expect(photoFiles(host.dataDir)).toHaveLength(4)
  })
})

it('counts the running time of the server, summed over restarts', () => {
  jest.useFakeTimers()
  const store = openMemoryStore()
  const start = Date.now()
  store.state.setRetentionTime(start)
  const hoursAdvanced = [0, HOUR, 0, 2 * HOUR].map(runningMs => {
    const stop = startChores(store)
    jest.advanceTimersByTime(runningMs)
    stop()
    jest.setSystemTime(Date.now() + 365 * DAY)
    return (store.state.read().retentionTime - start) / HOUR
  })
  jest.useRealTimers()
  expect(hoursAdvanced).toEqual([0, 2, 2, 6])
})
