import Database from 'better-sqlite3'

import { OperatorError } from '../errors.js'
import { MIGRATIONS } from './migrations.js'

// `lock` is called before a migration, and returns the function that unlocks.
export function openDatabase(file, lock) {
  const db = new Database(file)
  try {
    refuseNewer(db, file)
    db.pragma('journal_mode = WAL')
    db.pragma('synchronous = FULL')
    db.pragma('secure_delete = ON')
    // Otherwise a large sort could put rows in the system's temporary folder.
    db.pragma('temp_store = MEMORY')
    if (formatOf(db) < MIGRATIONS.length) migrate(db, lock?.())
    return db
  } catch (error) {
    db.close()
    throw error
  }
}

// For a database, or a store.
export async function closeAfter(opened, work) {
  try {
    return await work(opened)
  } finally {
    opened.close()
  }
}

// SQLite has no booleans, so those become 0 and 1.
function toParameters(input = []) {
  if (input?.constructor !== Object) return input
  const toSql = value => (typeof value === 'boolean' ? Number(value) : value)
  return Object.fromEntries(Object.entries(input).map(([name, value]) => [name, toSql(value)]))
}

// Each of these prepares SQL, and returns a function that runs it with one value or an object of
// named ones.
export function queriesOn(db) {
  const bind = (statement, method) => input => statement[method](toParameters(input))
  return {
    row: sql => bind(db.prepare(sql), 'get'),
    rows: sql => bind(db.prepare(sql), 'all'),
    value: sql => bind(db.prepare(sql).pluck(), 'get'),
    values: sql => bind(db.prepare(sql).pluck(), 'all'),
    run: sql => bind(db.prepare(sql), 'run')
  }
}

export const isDamageError = error => /^SQLITE_(NOTADB|CORRUPT)/.test(error.code)

const STORAGE_ERROR_CODE =
  /^(SQLITE_(FULL|IOERR|BUSY|READONLY|CANTOPEN)|E(NOSPC|DQUOT|FBIG|IO|ROFS|MFILE)$)/

// Whether the disk is at fault, so that trying again later can help.
export const isStorageError = error => STORAGE_ERROR_CODE.test(error.code)

export const formatOf = db => db.pragma('user_version', { simple: true })

export function refuseNewer(db, file) {
  if (formatOf(db) <= MIGRATIONS.length) return
  throw new OperatorError(
    `${file} is from a newer release (format ${formatOf(db)}; ` +
      `this one reads up to ${MIGRATIONS.length}). Upgrade wolfmap.`
  )
}

function migrate(db, unlock) {
  try {
    db.transaction(() => {
      for (const migration of MIGRATIONS.slice(formatOf(db))) db.exec(migration)
      db.pragma(`user_version = ${MIGRATIONS.length}`)
    }).immediate()
  } finally {
    unlock?.()
  }
}
