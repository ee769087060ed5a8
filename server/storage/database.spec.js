import { cpSync, readFileSync, writeFileSync } from 'node:fs'
import Database from 'better-sqlite3'

import { DAY } from '../../rules/time.js'
import { isUpright } from '../../test/photos.js'
import { tempFolder, testHost, testServer, bytesIn, outcome } from '../../test/server/fixtures.js'
import { openDatabase } from './database.js'
import { databaseIn } from './dataFolder.js'
import { MIGRATIONS } from './migrations.js'

// As that release wrote them. Never write one again: add one for each new format.
const DATA_FOLDER = 'test/fixtures/release-1.0.0'
const BACKUP = 'test/fixtures/backup-1.0.0'
const ADDED_FIELDS = { placedByHand: false, covered: false, redacted: [] }

const factsOf = fixture => JSON.parse(readFileSync(`${fixture}.json`))

function copyOf(fixture) {
  const folder = tempFolder()
  cpSync(fixture, folder, { recursive: true })
  return folder
}

const serveAt = (dataDir, { writtenAt }, laterMs = 0) =>
  testServer({ dataDir, clockAhead: Date.parse(writtenAt) + laterMs - Date.now() })

async function expectWhole(dataDir, { map, kill, blockedToken, ...facts }) {
  const server = await serveAt(dataDir, facts)
  const sender = server.install(kill.token)

  expect(await server.map()).toEqual(map.map(report => ({ ...report, ...ADDED_FIELDS })))
  expect(await isUpright((await server.get(`/reports/${kill.receipt.id}/photo`)).body)).toBe(true)
  expect(server.moderation.awaitingReview()).toMatchObject([{ id: map[1].id, flagCount: 3 }])
  expect(outcome(await server.install(blockedToken).report())).toBe('403 blocked')
  expect((await sender.receipt(kill.key)).body).toMatchObject(kill.receipt)
  expect(outcome(await sender.flag(kill.receipt.id))).toBe('409 own_report')
  expect(outcome(await server.install().deleteByCode(kill.receipt.code))).toBe('200')
}

describe('what release 1.0.0 wrote', () => {
  it('opens with its map, photo, flags, block, receipt and code', () =>
    expectWhole(copyOf(DATA_FOLDER), factsOf(DATA_FOLDER)))

  it('restores from its backup with the same', async () => {
    const [host, facts] = [testHost(), factsOf(BACKUP)]
    // The command runs on the real clock, so it is set to the fixture's day.
    const NODE_OPTIONS = `--import=data:text/javascript,Date.now=()=>${Date.parse(facts.writtenAt)}`
    const { stdout } = await host.run(['restore', copyOf(BACKUP)], { env: { NODE_OPTIONS } })
    writeFileSync(host.secretFile, facts.secret)

    expect(stdout).toMatch(/restored to .*: 2\./)
    await expectWhole(host.dataDir, facts)
  })

  it("loses its kill's token after 48 hours", async () => {
    const [dataDir, facts] = [copyOf(DATA_FOLDER), factsOf(DATA_FOLDER)]
    const server = await serveAt(dataDir, facts, 2 * DAY)
    expect(bytesIn(dataDir).includes(server.keyring.hashToken(facts.kill.token))).toBe(false)
  })

  it('is kept through a first start with the clock a year ahead', async () => {
    const [dataDir, facts] = [copyOf(DATA_FOLDER), factsOf(DATA_FOLDER)]
    await (await serveAt(dataDir, facts, 365 * DAY)).stop()
    await expectWhole(dataDir, facts)
  })
})

it('syncs every commit through a write-ahead log', () => {
  const db = openDatabase(databaseIn(tempFolder()))
  const pragmas = ['journal_mode', 'synchronous'].map(name => db.pragma(name, { simple: true }))
  db.close()
  expect(pragmas).toEqual(['wal', 2])
})

it('refuses a newer database, and leaves it untouched', () => {
  const file = databaseIn(tempFolder())
  new Database(file).exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`).close()
  const before = readFileSync(file)

  expect(() => openDatabase(file)).toThrow(/newer release.*Upgrade/)
  expect(readFileSync(file)).toEqual(before)
})

it('leaves no half of a migration that fails', () => {
  const file = databaseIn(tempFolder())
  new Database(file).exec('CREATE TABLE state (inTheWay)').close()
  expect(() => openDatabase(file)).toThrow('already exists')

  const db = new Database(file)
  expect(db.prepare('SELECT name FROM sqlite_schema').pluck().all()).toEqual(['state'])
  db.close()
})
