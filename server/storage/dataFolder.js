import { existsSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import Database from 'better-sqlite3'

import { OperatorError } from '../errors.js'
import { makePrivateFolder } from './durableFiles.js'
import { photoKeysIn } from './photoFolder.js'

// SQLite takes a shorter file for a new database.
const MIN_DATABASE_BYTES = 512
const HEADROOM_BYTES = 2 ** 20
const DISK_FULL_CODES = ['SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', 'ENOSPC']

export const LOCK_FILE = 'wolfmap.lock'

export const databaseIn = folder => join(folder, 'wolfmap.sqlite')
export const backupIn = folder => join(folder, 'backup.sqlite')

export const hasDatabase = folder =>
  statSync(databaseIn(folder), { throwIfNoEntry: false })?.size >= MIN_DATABASE_BYTES

export const describeMissingDatabase = folder =>
  existsSync(databaseIn(folder))
    ? `The database ${databaseIn(folder)} is empty`
    : `There is no database in ${folder}`

// A new database in place of a lost one would show an empty map, and have every photo swept away
// as an orphan.
export function refuseLostDatabase({ dataDir, secretFile }) {
  if (hasDatabase(dataDir)) return
  const remnants = [
    existsSync(backupIn(dataDir)) && 'the backup',
    photoKeysIn(dataDir).length > 0 && 'the photos',
    existsSync(secretFile) && `the secret ${secretFile}`
  ].filter(Boolean)
  if (remnants.length === 0) return

  throw new OperatorError(
    `${describeMissingDatabase(dataDir)}, but there has been one. Check DATA_DIR, or run ` +
      `"wolfmap restore". To start from nothing, move away ${remnants.join(' and ')}.`
  )
}

// Returns the function that unlocks. The lock is SQLite's, which unlike a pid file cannot outlive
// its process.
export function lockFolder(folder, advice = 'Stop it first.') {
  makePrivateFolder(folder)
  const lock = new Database(join(folder, LOCK_FILE), { timeout: 0 })
  try {
    lock.pragma('journal_mode = MEMORY')
    lock.exec('BEGIN EXCLUSIVE')
  } catch (error) {
    lock.close()
    if (error.code !== 'SQLITE_BUSY') throw error
    throw new OperatorError(`Another wolfmap is using ${folder}. ${advice}`)
  }
  return () => lock.close()
}

// Opening the database takes disk space, and so does deleting a row. This spare file is
// deleted to make room for those when the disk is full.
export function headroomIn(folder) {
  const file = join(folder, 'headroom')
  return {
    keep() {
      if (statSync(file, { throwIfNoEntry: false })?.size === HEADROOM_BYTES) return
      writeFileSync(file, Buffer.alloc(HEADROOM_BYTES))
    },

    releaseIfFull(write) {
      try {
        return write()
      } catch (error) {
        if (!DISK_FULL_CODES.includes(error.code)) throw error
        rmSync(file, { force: true })
        return write()
      }
    }
  }
}
