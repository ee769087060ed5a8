import { createHash } from 'node:crypto'
import { statSync, symlinkSync } from 'node:fs'
import Database from 'better-sqlite3'

import { bytesIn, startChores, tempFolder } from '../../test/server/fixtures.js'
import { parseSettings } from '../settings.js'
import { openDatabase } from './database.js'
import { databaseIn } from './dataFolder.js'
import { openExclusive, openShared } from './store.js'

const BATCH = 400
const ROUNDS = 8

const digestOf = (...seed) => createHash('sha256').update(seed.join()).digest()
const numberOf = (...seed) => digestOf(...seed).readUInt32BE()

// Every text field carries the report's serial number, and sorts at random in its index. The
// longest notes need overflow pages.
function aReport(serial) {
  const tagged = field => `${digestOf(serial, field).toString('hex', 0, 12)}<${serial}>`
  const fields = ['id', 'codeHash', 'sendHash', 'tokenHash', 'ownerHash']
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

it('empties the log at once, and vacuums once a minute at most, but within a minute', () => {
  const dataDir = tempFolder()
  jest.useFakeTimers()
  const store = openExclusive(parseSettings({ DATA_DIR: dataDir }))
  const stop = startChores(store)
  function eraseAndWait(serial, seconds) {
    store.reports.add(aReport(serial))
    store.reports.remove(aReport(serial).id)
    jest.advanceTimersByTime(seconds * 1000)
    const { erasures, scrubbed } = store.state.read()
    return [erasures - scrubbed, serialsOnDisk(dataDir).size]
  }

  const left = [eraseAndWait(1, 2), eraseAndWait(2, 1), eraseAndWait(3, 50), eraseAndWait(4, 5)]
  stop()
  store.close()
  jest.useRealTimers()
  expect(left).toEqual([
    [0, 0],
    [1, 0],
    [2, 0],
    [0, 0]
  ])
})

it('does not let the log grow while a reader holds it up', () => {
  const dataDir = tempFolder()
  const store = openExclusive(parseSettings({ DATA_DIR: dataDir }))
  store.reports.add(aReport(1))
  const reader = new Database(databaseIn(dataDir)).exec('BEGIN; SELECT * FROM reports')
  store.reports.remove(aReport(1).id)
  const logSize = () => statSync(`${databaseIn(dataDir)}-wal`).size
  const before = logSize()

  expect([store.scrub(), store.scrub(), logSize()]).toEqual([false, false, before])
  reader.close()
  store.close()
})
