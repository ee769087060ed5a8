import Database from 'better-sqlite3'

import { DAY, HOUR } from '../../rules/time.js'
import { tempFolder, testHost, outcome } from '../../test/server/fixtures.js'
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

  server.store.state.update({ backedUpAt: Date.now() - DAY })
  expect(await status()).toEqual([2, '! backup     The last was 1d ago.'])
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

it('asks for a person when the disk is low, and while retention is held', async () => {
  await (await host.start({ clockAhead: -8 * DAY })).stop()
  expect(await status({ DISK_RESERVE_MB: '1000000000' })).toEqual([
    2,
    expect.stringContaining('MB free'),
    expect.stringContaining('accept-clock')
  ])
})

it('answers while another program is writing', async () => {
  await (await host.start()).stop()
  const writer = new Database(databaseIn(host.dataDir)).exec('BEGIN IMMEDIATE')
  const result = await status()
  writer.close()
  expect(result).toEqual([0])
})
