import { cpSync, readFileSync } from 'node:fs'
import Database from 'better-sqlite3'

import { isUpright } from '../../test/photos.js'
import { tempFolder, testServer, outcome } from '../../test/server/fixtures.js'
import { openDatabase } from './database.js'
import { MIGRATIONS } from './migrations.js'
import { databaseIn } from './store.js'

// A data folder as that release left it. Never write it again: add one for each new format.
const RELEASED = 'test/fixtures/release-1.0.0'
const ADDED_FIELDS = { placedByHand: false, covered: false, redacted: [] }

it('opens the data of release 1.0.0 with its map, photo, block, receipt and code', async () => {
  const { writtenAt, map, kill, blockedToken } = JSON.parse(readFileSync(`${RELEASED}.json`))
  const dataDir = tempFolder()
  cpSync(RELEASED, dataDir, { recursive: true })
  const server = await testServer({ dataDir, clockAhead: Date.parse(writtenAt) - Date.now() })

  expect(await server.map()).toEqual(map.map(report => ({ ...report, ...ADDED_FIELDS })))
  expect(await isUpright((await server.get(`/reports/${kill.receipt.id}/photo`)).body)).toBe(true)
  expect(outcome(await server.install(blockedToken).report())).toBe('403 blocked')
  expect((await server.install(kill.token).receipt(kill.key)).body).toMatchObject(kill.receipt)
  expect(outcome(await server.install().deleteByCode(kill.receipt.code))).toBe('200')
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
