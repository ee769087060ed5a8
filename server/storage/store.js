import { statfsSync, writeFileSync } from 'node:fs'

import { OperatorError } from '../OperatorError.js'
import { counterTable } from './counterTable.js'
import { openDatabase } from './database.js'
import {
  databaseIn,
  describeMissingDatabase,
  folderIdOf,
  hasDatabase,
  refuseLostDatabase
} from './dataFolder.js'
import { decisionTable } from './decisionTable.js'
import { deletionMarkTable } from './deletionMarkTable.js'
import { flagTable } from './flagTable.js'
import { lockFolder } from './folderLock.js'
import { headroomIn, NO_HEADROOM } from './headroom.js'
import { markLog, NO_MARK_LOG } from './markLog.js'
import { photosIn, photosInMemory } from './photoFolder.js'
import { reportTable } from './reportTable.js'
import { createScrubber } from './scrubber.js'
import { stateTable } from './stateTable.js'
import { tokenTable } from './tokenTable.js'

export function openMemoryStore() {
  const db = openDatabase(':memory:')
  return {
    ...tablesOf(db),
    photos: photosInMemory(),
    headroom: NO_HEADROOM,
    markLog: NO_MARK_LOG,
    freeBytes: () => Infinity,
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
    return openFolder(settings, unlock)
  } catch (error) {
    unlock()
    throw error
  }
}

// For a command that works beside the server.
export function openShared(settings) {
  if (hasDatabase(settings.dataDir)) return openFolder(settings)
  throw new OperatorError(
    `${describeMissingDatabase(settings.dataDir)}. Check DATA_DIR, or run "wolfmap restore".`
  )
}

function openFolder({ dataDir, marksFile }, unlock) {
  const headroom = headroomIn(dataDir)
  const db = headroom.releaseIfFull(() => openDatabase(databaseIn(dataDir)))
  const scrubber = createScrubber(db)
  const tables = tablesOf(db)
  const folderId = folderIdOf(dataDir)
  // Asks first, so that a command that only reads needs no write lock.
  if (!tables.state.folderIds().includes(folderId)) {
    headroom.releaseIfFull(() => tables.state.addFolderId(folderId))
  }

  return {
    ...tables,
    photos: photosIn(dataDir),
    headroom,
    markLog: markLog(marksFile, folderId),
    freeBytes() {
      const { bavail, bsize } = statfsSync(dataDir)
      return bavail * bsize
    },
    scrub: scrubber.scrub,
    // Writes the database as it is at one moment to an empty file.
    copyTo: file => db.prepare('VACUUM INTO ?').run(file),
    close() {
      db.close()
      scrubber.close()
      unlock?.()
    }
  }
}

function tablesOf(db) {
  const transaction = db.transaction(work => work())
  return {
    reports: reportTable(db),
    flags: flagTable(db),
    tokens: tokenTable(db),
    counters: counterTable(db),
    decisions: decisionTable(db),
    deletionMarks: deletionMarkTable(db),
    state: stateTable(db),
    // Takes the write lock first, so that what `work` reads still holds when it writes.
    transaction: work => transaction.immediate(work)
  }
}

const STORAGE_ERROR_CODE =
  /^(SQLITE_(FULL|IOERR|BUSY|READONLY|CANTOPEN)|E(NOSPC|DQUOT|FBIG|IO|ROFS|MFILE)$)/

// Whether the disk is at fault, so that trying again later can help.
export const isStorageError = error => STORAGE_ERROR_CODE.test(error.code)
