import { existsSync, statfsSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { OperatorError } from '../OperatorError.js'
import { counterTable } from './counterTable.js'
import { openDatabase } from './database.js'
import { decisionTable } from './decisionTable.js'
import { deletionMarkTable } from './deletionMarkTable.js'
import { flagTable } from './flagTable.js'
import { lockFolder } from './folderLock.js'
import { headroomIn, NO_HEADROOM } from './headroom.js'
import { photoFolder, photosInMemory } from './photoFolder.js'
import { reportTable } from './reportTable.js'
import { createScrubber } from './scrubber.js'
import { stateTable } from './stateTable.js'
import { tokenTable } from './tokenTable.js'

export const databaseIn = folder => join(folder, 'wolfmap.sqlite')
export const backupIn = folder => join(folder, 'backup.sqlite')
export const photosIn = folder => photoFolder(join(folder, 'photos'))

export function removePhotosExcept(photos, keysInUse) {
  const inUse = new Set(keysInUse)
  for (const key of photos.keys()) if (!inUse.has(key)) photos.remove(key)
}

export const openMemoryStore = () =>
  assemble(openDatabase(':memory:'), {
    photos: photosInMemory(),
    headroom: NO_HEADROOM,
    spareBytes: () => Infinity
  })

// For the one process that may add and sweep photos. Makes the folder if need be.
export function openExclusive(dataDir) {
  const unlock = lockFolder(dataDir)
  try {
    if (!existsSync(databaseIn(dataDir))) startDatabase(dataDir)
    return openFolder(dataDir, unlock)
  } catch (error) {
    unlock()
    throw error
  }
}

function startDatabase(dataDir) {
  // A new database would take every photo for an orphan, and sweep it away.
  if (existsSync(backupIn(dataDir)) || photosIn(dataDir).keys().length > 0) {
    throw new OperatorError(
      `${dataDir} holds a backup or photos, but no database. Check DATA_DIR, or run "wolfmap restore".`
    )
  }
  // SQLite gives its other files the mode of this one.
  writeFileSync(databaseIn(dataDir), '', { mode: 0o600 })
}

// For a command that works beside the server.
export function openShared(dataDir) {
  if (!existsSync(databaseIn(dataDir))) {
    throw new OperatorError(
      `There is no database in ${dataDir}. Set DATA_DIR to the server's folder.`
    )
  }
  return openFolder(dataDir)
}

function openFolder(dataDir, onClose) {
  // What is free after setting aside the room that scrubbing needs: a second database.
  function spareBytes() {
    const { bavail, bsize } = statfsSync(dataDir)
    return bavail * bsize - statSync(databaseIn(dataDir)).size
  }
  const disk = { photos: photosIn(dataDir), headroom: headroomIn(dataDir), spareBytes }
  const db = disk.headroom.releaseIfFull(() => openDatabase(databaseIn(dataDir)))
  return assemble(db, disk, onClose)
}

function assemble(db, disk, onClose) {
  const transaction = db.transaction(work => work())

  return {
    reports: reportTable(db),
    flags: flagTable(db),
    tokens: tokenTable(db),
    counters: counterTable(db),
    decisions: decisionTable(db),
    deletionMarks: deletionMarkTable(db),
    state: stateTable(db),
    ...disk,
    scrub: createScrubber(db),
    // The whole database at one moment, as bytes.
    image: () => db.serialize(),
    // Takes the write lock first, so that what `work` reads still holds when it writes.
    transaction: work => transaction.immediate(work),
    close() {
      db.close()
      onClose?.()
    }
  }
}

const OUT_OF_ORDER =
  /^(SQLITE_(FULL|IOERR|BUSY|READONLY|CANTOPEN)|E(NOSPC|DQUOT|FBIG|IO|ROFS|MFILE)$)/

// Whether the disk is at fault, so that trying again later can help.
export const isStorageError = error => OUT_OF_ORDER.test(error.code)
