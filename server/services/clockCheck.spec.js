import { DAY, HOUR, MINUTE } from '../../rules/time.js'
import { makePhoto } from '../../test/photos.js'
import {
  tempFolder,
  testHost,
  eventually,
  outcome,
  photoFiles,
  startChores
} from '../../test/server/fixtures.js'
import { openMemoryStore } from '../storage/store.js'

const WAITING = { warning: expect.stringMatching(/Retention is waiting.*accept-clock/) }

let host
beforeEach(() => (host = testHost()))

// Returns the map with one report, which was sent at that time.
async function sendAt(clockAhead) {
  const server = await host.start({ clockAhead })
  await server.report({ photo: await makePhoto(), observedAt: server.clock.now() })
  const map = await server.map()
  await server.stop()
  return map
}

it.each([31, 365, -365])('loses nothing to a start with the clock %d days off', async days => {
  const map = await sendAt(0)
  const misled = await host.start({ clockAhead: days * DAY })
  const folder = tempFolder()
  await host.run(['backup', folder])
  await misled.stop()

  const server = await host.start()
  expect([misled.logs, server.logs]).toEqual([[WAITING], []])
  expect(await server.map()).toEqual(map)
  expect([host.dataDir, folder].map(where => photoFiles(where).length)).toEqual([2, 2])
})

it('loses nothing to a jump while it runs', async () => {
  const map = await sendAt(0)
  const server = await host.start()
  server.clock.advance(365 * DAY)
  await eventually(() => expect(server.logs).toEqual([WAITING]))
  server.clock.advance(-365 * DAY)
  expect(await server.map()).toEqual(map)
})

it.each([365, -20, -365])(
  'corrects the times of a report sent with the clock %d days off, when it is back',
  async days => {
    await sendAt(0)
    await sendAt(days * DAY)
    const server = await host.start()

    const ages = server.moderation.list({}).map(report => Date.now() - Date.parse(report.createdAt))
    expect(await server.map({ days: 2 })).toHaveLength(2)
    expect(ages.filter(age => age < 0 || age > 2 * MINUTE)).toEqual([])
  }
)

it.each([10, -10])('moves no report when a jump of %d days is accepted', async days => {
  await sendAt(-days * DAY)
  const [sent] = await sendAt(0)
  await host.run(['accept-clock'])
  await sendAt(365 * DAY)

  const { moderation } = await host.start()
  expect(moderation.show(sent.id).observedAt).toBe(sent.observedAt)
})

it.each([365, -365])(
  'corrects only what a clock %d days off dated, when it follows a long stop',
  async days => {
    await sendAt(-10 * DAY)
    await sendAt(days * DAY)
    const before = await sendAt(0)
    await host.run(['accept-clock'])

    const server = await host.start()
    const rightlyDated = before.filter(report => Date.parse(report.observedAt) <= Date.now())
    expect(rightlyDated).toHaveLength(2)
    expect(await server.map()).toEqual(expect.arrayContaining(rightlyDated))
    expect(server.moderation.list({ since: Date.now() - HOUR, until: Date.now() })).toHaveLength(2)
  }
)

it('lists a corrected report on its new day only, so that deleting it takes it off', async () => {
  await sendAt(-10 * DAY)
  await sendAt(-20 * DAY)
  const server = await host.start()
  const [, misdated] = await server.map()
  server.acceptClock()
  server.moderation.remove(misdated.id)

  expect(await server.map()).toHaveLength(1)
})

describe.each([365, -365])('what is done with the clock %d days off', days => {
  // Returns what `steps` returns, and a server whose clock is right again.
  async function withWrongClock(steps) {
    await sendAt(0)
    const misled = await host.start({ clockAhead: days * DAY })
    const result = await steps(misled, { observedAt: misled.clock.now() })
    await misled.stop()
    return [result, await host.start()]
  }

  it('keeps a deletion and a block marked', async () => {
    const [token, server] = await withWrongClock(async (misled, fields) => {
      const phone = misled.install()
      await phone.deleteByCode((await phone.report({ ...fields, key: 'the-form' })).body.code)
      misled.blockToken(misled.install().token)
      return phone.token
    })

    expect(outcome(await server.install(token).report({ key: 'the-form' }))).toBe('404 not_found')
    expect(server.store.markLog.read().map(({ action }) => action)).toEqual(['delete', 'block'])
  })

  it('dates a flag and its source today', async () => {
    const [id, server] = await withWrongClock(async (misled, fields) => {
      const { id } = await misled.report(fields)
      await misled.install().flag(id)
      return id
    })

    const [flag] = server.moderation.show(id).flags
    server.moderation.block(flag.source)
    const [{ lastSeen }] = server.store.tokens.blocked()
    expect(Math.abs(Date.now() - Date.parse(flag.createdAt))).toBeLessThan(HOUR)
    expect(lastSeen).toBe(flag.createdAt.slice(0, 10))
  })
})

it.each(['up', 'down'])('erases at accept-clock, with the server %s', async state => {
  await sendAt(-200 * DAY)
  const server = await host.start()
  if (state === 'down') await server.stop()
  expect(photoFiles(host.dataDir)).toHaveLength(2)

  expect((await host.run(['accept-clock'])).exitCode).toBe(0)
  expect(photoFiles(host.dataDir)).toEqual([])
})

describe('with fake timers', () => {
  beforeEach(() => jest.useFakeTimers())
  afterEach(() => jest.useRealTimers())

  // Runs a server's housekeeping, and returns whether it has erased a counter of long ago.
  function runFor(store, ms) {
    store.counters.addFailedCode('hash', 1)
    const stop = startChores(store)
    jest.advanceTimersByTime(ms)
    stop()
    return store.counters.since(0).length === 0
  }

  it.each([
    [7 * DAY - MINUTE, true],
    [7 * DAY + MINUTE, false]
  ])('after a jump of %d ms, runs retention at once: %s', (jumpMs, hasRun) => {
    const store = openMemoryStore()
    runFor(store, 0)
    jest.setSystemTime(Date.now() + jumpMs)
    expect(runFor(store, 0)).toBe(hasRun)
  })

  it('waits for a day of running, summed over restarts, and not a day of the clock', () => {
    const store = openMemoryStore()
    runFor(store, 0)
    const results = [12 * HOUR, 11 * HOUR, HOUR + 2 * MINUTE, HOUR].map(runningMs => {
      jest.setSystemTime(Date.now() + 30 * DAY)
      return runFor(store, runningMs)
    })
    expect(results).toEqual([false, false, true, false])
  })
})
