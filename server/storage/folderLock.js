import { join } from 'node:path'
import Database from 'better-sqlite3'

import { OperatorError } from '../OperatorError.js'
import { makePrivateFolder } from './durableFiles.js'

export const LOCK_FILE = 'wolfmap.lock'

// Returns the function that unlocks. The lock is SQLite's, which unlike a pid file cannot outlive
// its process.
export function lockFolder(folder) {
  makePrivateFolder(folder)
  const lock = new Database(join(folder, LOCK_FILE), { timeout: 0 })
  try {
    lock.pragma('journal_mode = MEMORY')
    lock.exec('BEGIN EXCLUSIVE')
  } catch (error) {
    lock.close()
    if (error.code !== 'SQLITE_BUSY') throw error
    throw new OperatorError(`Another wolfmap is using ${folder}. Stop it first.`)
  }
  return () => lock.close()
}
