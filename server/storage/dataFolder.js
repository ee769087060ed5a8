import { hash } from 'node:crypto'
import { existsSync, realpathSync, statSync } from 'node:fs'
import { join } from 'node:path'

import { OperatorError } from '../OperatorError.js'
import { photoKeysIn } from './photoFolder.js'

// SQLite takes a shorter file for a new database.
const MIN_DATABASE_BYTES = 512

export const databaseIn = folder => join(folder, 'wolfmap.sqlite')
export const backupIn = folder => join(folder, 'backup.sqlite')

export const folderIdOf = folder => hash('sha256', realpathSync(folder)).slice(0, 8)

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
