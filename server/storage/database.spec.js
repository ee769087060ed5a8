import { copyFileSync, cpSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import Database from 'better-sqlite3'

import { DAY } from '../../rules/time.js'
import { isUpright } from '../../test/photos.js'
import {
  bytesIn,
  expectOperatorError,
  outcome,
  photoFiles,
  tempFolder,
  testHost,
  testServer
} from '../../test/server/fixtures.js'
import { openDatabase } from './database.js'
import { databaseIn, lockFolder } from './dataFolder.js'
import { MIGRATIONS } from './migrations.js'

// As each release wrote them. Never write one again: add one for each new format.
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

// A command runs on the real clock, so it is set to the fixture's day.
const onDayOf = ({ writtenAt }) => ({
  env: { NODE_OPTIONS: `--import=data:text/javascript,Date.now=()=>${Date.parse(writtenAt)}` }
})

async function expectWhole(dataDir, { map, kill, blockedToken, ...facts }) {
  const server = await serveAt(dataDir, facts)
  const sender = server.install(kill.token)

  expect(await server.map()).toEqual(map.map(report => ({ ...report, ...ADDED_FIELDS })))
  expect(await isUpright((await server.get(`/reports/${kill.receipt.id}/photo`)).body)).toBe(true)
  expect(server.moderation.awaitingReview()).toMatchObject([{ id: map[1].id, flagCount: 3 }])
  expect(outcome(await server.install(blockedToken).report())).toBe('403 blocked')
  expect((await sender.receipt(kill.key)).body).toMatchObject(kill.receipt)
  expect(outcome(await server.install().deleteByCode(kill.receipt.code))).toBe('200')
}

describe('what release 1.0.0 wrote', () => {
  it('opens with its map, photo, flags, block, receipt and code', () =>
    expectWhole(copyOf(DATA_FOLDER), factsOf(DATA_FOLDER)))

  it('restores from its backup with the same', async () => {
    const [host, facts] = [testHost(), factsOf(BACKUP)]
    const { stdout } = await host.run(['restore', copyOf(BACKUP)], onDayOf(facts))
    writeFileSync(host.secretFile, facts.secret)

    expect(stdout).toMatch(/restored to .*: 2\./)
    await expectWhole(host.dataDir, facts)
  })

  it("counts no flag from its kill's sender", async () => {
    const facts = factsOf(DATA_FOLDER)
    const server = await serveAt(copyOf(DATA_FOLDER), facts)
    await server.install(facts.kill.token).flag(facts.kill.receipt.id)
    expect(server.moderation.show(facts.kill.receipt.id).flags.at(-1).counted).toBe(false)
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

// It was stopped with reports paused, and with retention waiting after ten days without a server.
describe('what release 1.1.0 wrote', () => {
  const FOLDER = 'test/fixtures/release-1.1.0'
  const facts = factsOf(FOLDER)
  const { sends } = facts

  async function expectAllOfIt(host) {
    const exported = (await host.run(['export'], onDayOf(facts))).stdout.trim().split('\n')
    const datesAndPlaces = rows => rows.map(row => row.split(',', 3))
    expect(datesAndPlaces(exported)).toEqual(datesAndPlaces(facts.exported))

    const server = await serveAt(host.dataDir, facts)
    expect(await server.map()).toEqual(facts.map)
    expect(server.moderation.showAll(facts.shown.map(({ id }) => id))).toMatchObject(facts.shown)
    expect(server.moderation.awaitingReview().map(({ id }) => id)).toEqual(facts.awaitingReview)
    expect(photoFiles(host.dataDir)).toEqual(photoFiles(FOLDER))
    for (const { photoUrl } of facts.map.filter(report => report.photoUrl)) {
      expect(await isUpright((await server.get(photoUrl)).body)).toBe(true)
    }

    expect(outcome(await server.install().report())).toBe('503 paused')
    expect(outcome(await server.install(facts.blockedToken).report())).toBe('403 blocked')
    expect(outcome(await server.install(facts.flaggerToken).flag(sends.disputed.id))).toBe(
      '409 already_flagged'
    )

    const { deleted, removed, ...stored } = sends
    for (const { token, key, code } of [deleted, removed]) {
      expect(outcome(await server.install(token).report({ key }))).toBe('404 not_found')
      expect((await server.install().deleteByCode(code)).body.deleted).toBe(true)
    }
    for (const { token, key, id, code } of Object.values(stored)) {
      expect((await server.install(token).receipt(key)).body).toMatchObject({ id, code })
      expect((await server.install().deleteByCode(code)).body).toEqual({ id })
    }
  }

  it('opens with every report, photo, flag, decision, block, pause, receipt and code', () => {
    const host = testHost()
    cpSync(FOLDER, host.dataDir, { recursive: true })
    return expectAllOfIt(host)
  })

  it('is not migrated by a command while the server of that release runs', async () => {
    const host = testHost()
    cpSync(FOLDER, host.dataDir, { recursive: true })
    const stopOldServer = lockFolder(host.dataDir)
    for (const args of [['status'], ['backup', tempFolder()]]) {
      expectOperatorError(await host.run(args), /older release, so stop it/)
    }
    stopOldServer()

    expect(readFileSync(databaseIn(host.dataDir)).equals(readFileSync(databaseIn(FOLDER)))).toBe(
      true
    )
    expect((await host.run(['blocked'])).stdout).toContain('last seen')
  })

  it('goes on backing up over its last backup', async () => {
    const host = testHost()
    cpSync(FOLDER, host.dataDir, { recursive: true })
    await host.run(['remove', sends.upheld.id])
    const { stdout } = await host.run(['backup', copyOf('test/fixtures/backup-1.1.0')])
    expect(stdout).toMatch(/backed up to .*: 7\./)
  })

  it('restores from its backup with the same', async () => {
    const host = testHost()
    await host.run(['restore', copyOf('test/fixtures/backup-1.1.0')], onDayOf(facts))
    copyFileSync(join(FOLDER, 'secret'), host.secretFile)
    await expectAllOfIt(host)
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
