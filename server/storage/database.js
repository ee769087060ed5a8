import Database from 'better-sqlite3'

import { OperatorError } from '../OperatorError.js'
import { MIGRATIONS } from './migrations.js'

export function openDatabase(file) {
  const db = new Database(file)
  try {
    refuseNewer(db, file)
    db.pragma('journal_mode = WAL')
    db.pragma('synchronous = FULL')
    db.pragma('secure_delete = ON')
    // Otherwise a large sort could put rows in the system's temporary folder.
    db.pragma('temp_store = MEMORY')
    migrate(db)
    return db
  } catch (error) {
    db.close()
    throw error
  }
}

export const isDamageError = error => /^SQLITE_(NOTADB|CORRUPT)/.test(error.code)

const versionOf = db => db.pragma('user_version', { simple: true })

export function refuseNewer(db, file) {
  if (versionOf(db) <= MIGRATIONS.length) return
  throw new OperatorError(
    `${file} is from a newer release (format ${versionOf(db)}; ` +
      `this one reads up to ${MIGRATIONS.length}). Upgrade wolfmap.`
  )
}

function migrate(db) {
  const applyNext = db.transaction(() => {
    // Read under the write lock, since another process may be migrating too.
    const version = versionOf(db)
    if (version === MIGRATIONS.length) return
    db.exec(MIGRATIONS[version])
    db.pragma(`user_version = ${version + 1}`)
  })
  while (versionOf(db) < MIGRATIONS.length) applyNext.immediate()
}
