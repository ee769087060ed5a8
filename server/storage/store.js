import { statfsSync, writeFileSync } from 'node:fs'

import { OperatorError } from '../errors.js'
import { openDatabase, queriesOn } from './database.js'
import {
  databaseIn,
  describeMissingDatabase,
  hasDatabase,
  headroomIn,
  lockFolder,
  refuseLostDatabase
} from './dataFolder.js'
import { decisionTable } from './decisionTable.js'
import { flagTable } from './flagTable.js'
import { photosIn, photosInMemory } from './photoFolder.js'
import { reportTable } from './reportTable.js'
import { createScrubber } from './scrubber.js'
import { stateTable } from './stateTable.js'
import { counterTable, tokenTable } from './tokenTable.js'
import { tombstoneTable } from './tombstoneTable.js'

export function openMemoryStore() {
  const db = openDatabase(':memory:')
  return {
    ...tablesOf(db),
    photos: photosInMemory(),
    headroom: { keep() {}, releaseIfFull: write => write() },
    freeBytes: () => Infinity,
    scrubStep() {},
    scrub: () => true,
    close: () => db.close()
  }
}

// For the one process that may add and sweep photos. Makes the folder at the first start.
export function openExclusive(settings) {
  const { dataDir } = settings
  refuseLostDatabase(settings)
  const unlock = lockFolder(dataDir)
  try {
    // SQLite gives its other files the mode of this one.
    if (!hasDatabase(dataDir)) writeFileSync(databaseIn(dataDir), '', { mode: 0o600 })
    return openFolder(dataDir, { unlock })
  } catch (error) {
    unlock()
    throw error
  }
}

// For a command that works beside the server.
export function openShared({ dataDir }) {
  if (!hasDatabase(dataDir)) {
    throw new OperatorError(
      `${describeMissingDatabase(dataDir)}. Check DATA_DIR, or run "wolfmap restore".`
    )
  }
  const advice = 'It is an older release, so stop it before this one migrates the database.'
  return openFolder(dataDir, { lockToMigrate: () => lockFolder(dataDir, advice) })
}

function openFolder(dataDir, { unlock, lockToMigrate }) {
  const headroom = headroomIn(dataDir)
  const db = headroom.releaseIfFull(() => openDatabase(databaseIn(dataDir), lockToMigrate))

  return {
    ...tablesOf(db),
    photos: photosIn(dataDir),
    headroom,
    freeBytes() {
      const { bavail, bsize } = statfsSync(dataDir)
      return bavail * bsize
    },
    ...createScrubber(db),
    // Writes the database as it is at one moment to an empty file.
    copyTo: file => db.prepare('VACUUM INTO ?').run(file),
    close() {
      db.close()
      unlock?.()
    }
  }
}

function tablesOf(db) {
  const queries = queriesOn(db)
  const transaction = db.transaction(work => work())
  return {
    reports: reportTable(queries),
    flags: flagTable(queries),
    tokens: tokenTable(queries),
    counters: counterTable(queries),
    decisions: decisionTable(queries),
    tombstones: tombstoneTable(queries),
    state: stateTable(queries),
    // Takes the write lock first, so that what `work` reads still holds when it writes.
    transaction: work => transaction.immediate(work)
  }
}
