import Database from 'better-sqlite3'

import { DAY, HOUR, MINUTE } from '../../rules/time.js'
import { eventually, outcome, tempFolder, testHost, times } from '../../test/server/fixtures.js'
import { databaseIn } from '../storage/dataFolder.js'

let host
beforeEach(() => (host = testHost()))

// The exit code, and the lines that ask for a person.
async function status(env) {
  const { exitCode, stdout } = await host.run(['status'], { env: { DISK_RESERVE_MB: '0', ...env } })
  return [exitCode, ...(stdout.match(/^!.*/gm) ?? [])]
}

it('asks for a person while a report waits, or the last backup is old', async () => {
  const server = await host.start({ clockAhead: -4 * HOUR })
  expect(await status()).toEqual([0])
  const { id } = await server.report({ observedAt: server.clock.now() })
  await server.install().flag(id, 'offensive')

  expect(await status()).toEqual([
    2,
    '! review     1 report waiting, 1 flagged as offensive. The oldest has waited 4h.',
    '! backup     None has been made.'
  ])
  server.moderation.dismiss(id)
  await host.run(['backup', tempFolder()])
  expect(await status()).toEqual([0])

  server.store.state.setBackedUpAt(Date.now() - 14 * MINUTE)
  expect(await status()).toEqual([0])
  server.store.state.setBackedUpAt(Date.now() - 16 * MINUTE)
  expect(await status()).toEqual([2, '! backup     The last was 16m ago.'])
  server.store.state.setBackedUpAt(Date.now() + 365 * DAY)
  expect(await status()).toEqual([2, '! backup     The last is dated in the future.'])
})

it('asks for a person while something is paused', async () => {
  const server = await host.start()
  await host.run(['pause', 'reports', 'flags'])
  await host.run(['resume', 'flags'])
  expect(await status()).toEqual([2, expect.stringMatching(/pauses +New reports have [^.]*\.$/)])
  expect(outcome(await server.install().report())).toBe('503 paused')

  await host.run(['resume'])
  expect(await status()).toEqual([0])
})

it('asks for a person when the disk is low', async () => {
  await host.start()
  expect(await status({ DISK_RESERVE_MB: '1000000000' })).toEqual([
    2,
    expect.stringContaining('MB free')
  ])
})

it.each([
  [-47, [0]],
  [-49, [2, expect.stringMatching(/retention +2d behind the clock.*accept-clock/)]],
  [0.1, [0]],
  [0.5, [2, expect.stringMatching(/retention +(29|30)m ahead of the clock/)]],
  [49, [2, expect.stringMatching(/retention +2d ahead of the clock/)]]
])(
  'judges a retention time %d hours from the clock, until that is accepted',
  async (hours, expected) => {
    const server = await host.start({ clockAhead: hours * HOUR })
    server.acceptClock()
    await server.stop()
    expect(await status()).toEqual(expected)
    await host.run(['accept-clock', '--yes'])
    expect(await status()).toEqual([0])
  }
)

it('asks for a person when reports pour in, or are dated in the future', async () => {
  const server = await host.start()
  await times(30, () => server.report())
  expect(await status()).toEqual([0])
  await server.report()
  expect(await status()).toEqual([2, '! reports    31 in the last hour.'])

  server.runFor(MINUTE)
  server.moderation.remove((await server.map()).map(({ id }) => id))
  server.clock.advance(365 * DAY)
  await server.report({ observedAt: server.clock.now() })
  expect(await status()).toEqual([2, expect.stringContaining('1 dated in the future')])
})

it('asks for a person when the ceiling on failed codes is used up', async () => {
  const env = { ALL_FAILED_CODES_PER_HOUR: '4' }
  const server = await host.start({ env })
  await times(3, () => server.install().deleteByCode('AAAAAA'))
  expect(await status(env)).toEqual([0])
  await server.install().deleteByCode('AAAAAA')
  expect(await status(env)).toEqual([2, expect.stringMatching(/codes +4 failed in the last hour/)])
})

it('asks for a person when erasing has been held up for minutes', async () => {
  const server = await host.start()
  const { code } = await server.report()
  const reader = new Database(databaseIn(host.dataDir)).exec('BEGIN; SELECT * FROM reports')
  await server.install().deleteByCode(code)
  const later = {
    NODE_OPTIONS: `--import=data:text/javascript,Date.now=()=>${Date.now() + 3 * MINUTE}`
  }

  expect(await status()).toEqual([0])
  expect(await status(later)).toEqual([2, expect.stringMatching(/erasing +Held up for 3m/)])
  reader.close()
  await eventually(async () => expect(await status(later)).toEqual([0]))
})

it('answers while another program is writing', async () => {
  await (await host.start()).stop()
  const writer = new Database(databaseIn(host.dataDir)).exec('BEGIN IMMEDIATE')
  const result = await status()
  writer.close()
  expect(result).toEqual([0])
})
