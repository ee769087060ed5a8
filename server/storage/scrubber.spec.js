import { createHash } from 'node:crypto'
import { symlinkSync } from 'node:fs'
import Database from 'better-sqlite3'

import { tempFolder, bytesIn, startChores } from '../../test/server/fixtures.js'
import { parseSettings } from '../settings.js'
import { openDatabase } from './database.js'
import { databaseIn } from './dataFolder.js'
import { createScrubber } from './scrubber.js'
import { openExclusive, openShared } from './store.js'

const BATCH = 400
const ROUNDS = 8

const digestOf = (...seed) => createHash('sha256').update(seed.join()).digest()
const numberOf = (...seed) => digestOf(...seed).readUInt32BE()

// Every text field carries the report's serial number, and sorts at random in its index. The
// longest notes need overflow pages.
function aReport(serial) {
  const tagged = field => `${digestOf(serial, field).toString('hex', 0, 12)}<${serial}>`
  const fields = ['id', 'codeHash', 'sendHash', 'tokenHash', 'ownerMark']
  return {
    ...Object.fromEntries(fields.map(field => [field, tagged(field)])),
    ...{ kind: 'sighting', lat: 56, lng: 9, wolfCount: 1, codeDraw: 0, photoKey: null },
    ...{ observedAt: Date.now(), createdAt: Date.now(), verified: false, placedByHand: false },
    notes: `<${serial}>${'🐺'.repeat(serial % 50 === 0 ? 1200 : numberOf(serial) % 100)}<${serial}>`
  }
}

function serialsOnDisk(dataDir) {
  const tags = bytesIn(dataDir)
    .toString('latin1')
    .matchAll(/(?:[0-9a-f]{8}<(\d+)>|<(\d+)>\xf0\x9f)/g)
  return new Set([...tags].map(([, inHash, inNotes]) => Number(inHash ?? inNotes)))
}

// Adds and deletes reports at random, which makes SQLite split and merge pages. Two connections
// take turns, each with a cache of its own. Returns how many deleted reports each round left.
function churn(dataDir, scrub) {
  const settings = parseSettings({ DATA_DIR: dataDir })
  const stores = [openExclusive(settings), openShared(settings)]
  const live = new Map()
  let nextSerial = 0

  function addReports(store, count) {
    for (const end = nextSerial + count; nextSerial < end; nextSerial++) {
      live.set(nextSerial, aReport(nextSerial))
      store.reports.add(live.get(nextSerial))
    }
  }

  const leftBehind = Array.from({ length: ROUNDS }, (_, round) => {
    const [writing, scrubbing] = [stores[Math.floor(round / 2) % 2], stores[round % 2]]
    writing.transaction(() => {
      addReports(writing, BATCH)
      for (const [serial, { id }] of live) {
        if (numberOf(serial, round) % 3 > 0) continue
        writing.reports.remove(id)
        live.delete(serial)
      }
    })
    scrub(scrubbing)
    // A page that is written again from a cache must not bring its old bytes back.
    writing.transaction(() => addReports(writing, BATCH / 10))
    return [...serialsOnDisk(dataDir)].filter(serial => !live.has(serial)).length
  })

  for (const store of stores) store.close()
  return { leftBehind, live: [...live.values()] }
}

it('is needed, since SQLite alone leaves copies of rows that it has moved', () => {
  const dataDir = tempFolder()
  const { leftBehind } = churn(dataDir, () => {
    const db = new Database(databaseIn(dataDir))
    expect(db.pragma('wal_checkpoint(TRUNCATE)')).toMatchObject([{ busy: 0 }])
    db.close()
  })
  expect(Math.max(...leftBehind)).toBeGreaterThan(0)
})

it('leaves no byte of a deleted report, and every byte of the others', () => {
  const dataDir = tempFolder()
  const { leftBehind, live } = churn(dataDir, store => expect(store.scrub()).toBe(true))
  expect(leftBehind).toEqual(Array(ROUNDS).fill(0))

  const db = new Database(databaseIn(dataDir))
  const stored = db.prepare('SELECT id, codeHash, notes FROM reports ORDER BY rowid').all()
  expect(db.pragma('integrity_check', { simple: true })).toBe('ok')
  db.close()
  expect(stored).toEqual(live.map(({ id, codeHash, notes }) => ({ id, codeHash, notes })))
})

it('leaves a database whole after another program has turned auto_vacuum on', () => {
  const dataDir = tempFolder()
  const db = openDatabase(databaseIn(dataDir))
  db.exec('PRAGMA auto_vacuum = FULL; VACUUM').close()
  // Enough for a second pointer map, whose first bytes are those of a b-tree page.
  const store = openExclusive(parseSettings({ DATA_DIR: dataDir }))
  store.transaction(() => {
    for (let serial = 0; serial < 10_000; serial++)
      store.reports.add({ ...aReport(serial), notes: null })
  })
  expect(store.scrub()).toBe(true)
  store.close()

  const scrubbed = new Database(databaseIn(dataDir))
  expect(scrubbed.pragma('integrity_check', { simple: true })).toBe('ok')
  scrubbed.close()
})

it('scrubs a database that is reached through a symbolic link', () => {
  const [dataDir, elsewhere] = [tempFolder(), tempFolder()]
  openDatabase(databaseIn(elsewhere)).close()
  symlinkSync(databaseIn(elsewhere), databaseIn(dataDir))
  const store = openExclusive(parseSettings({ DATA_DIR: dataDir }))
  store.reports.add(aReport(1))
  store.reports.remove(aReport(1).id)

  expect([store.scrub(), serialsOnDisk(elsewhere).size]).toEqual([true, 0])
  store.close()
})

it('does not wait for a writer, and finishes when it has gone', () => {
  const dataDir = tempFolder()
  const store = openExclusive(parseSettings({ DATA_DIR: dataDir }))
  store.reports.add(aReport(1))
  store.reports.remove(aReport(1).id)
  const writer = new Database(databaseIn(dataDir)).exec('BEGIN IMMEDIATE')

  expect(store.scrub()).toBe(false)
  writer.close()
  expect([store.scrub(), serialsOnDisk(dataDir).size]).toEqual([true, 0])
  store.close()
})

it('leaves the file alone if another process writes just after the log was emptied', () => {
  const dataDir = tempFolder()
  const store = openExclusive(parseSettings({ DATA_DIR: dataDir }))
  const db = openDatabase(databaseIn(dataDir))
  const scrubber = createScrubber(db)
  const pragma = db.pragma.bind(db)
  jest.spyOn(db, 'pragma').mockImplementation((name, options) => {
    const result = pragma(name, options)
    if (name.startsWith('wal_checkpoint')) store.reports.add(aReport(1))
    return result
  })

  expect(scrubber.scrub()).toBe(false)
  for (const open of [db, scrubber, store]) open.close()
})

it('runs within five seconds of a deletion', () => {
  const dataDir = tempFolder()
  const store = openExclusive(parseSettings({ DATA_DIR: dataDir }))
  jest.useFakeTimers()
  const stop = startChores(store)
  store.reports.add(aReport(1))
  store.reports.remove(aReport(1).id)

  const before = serialsOnDisk(dataDir).size
  jest.advanceTimersByTime(4000)
  const after = serialsOnDisk(dataDir).size
  stop()
  store.close()
  jest.useRealTimers()
  expect([before, after]).toEqual([1, 0])
})
