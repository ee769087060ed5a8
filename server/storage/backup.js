import { existsSync, readdirSync, rmSync, statSync } from 'node:fs'
import { chmod, copyFile } from 'node:fs/promises'
import Database from 'better-sqlite3'

import { keepingCutoff } from '../../rules/limits.js'
import { OperatorError } from '../errors.js'
import { closeAfter, formatOf, isDamageError, openDatabase, refuseNewer } from './database.js'
import { backupIn, databaseIn, hasDatabase, LOCK_FILE, lockFolder } from './dataFolder.js'
import { moveIntoPlace, writePrivateFile } from './durableFiles.js'
import { photosIn, removePhotosExcept } from './photoFolder.js'

// These queries work on every format, since a backup is only migrated once it has been restored.
const sendsOf = db => db.prepare('SELECT sendHash, createdAt FROM reports').all()
const mapVersionOf = db => db.prepare('SELECT mapVersion FROM state').pluck().get()
const countOf = db => db.prepare('SELECT count(*) FROM reports').pluck().get()
const photoKeysOf = db =>
  db.prepare('SELECT photoKey FROM reports WHERE photoKey NOT NULL').pluck().all()

async function whileLocked(folder, work) {
  const unlock = lockFolder(folder)
  try {
    return await work()
  } finally {
    unlock()
  }
}

function checkIntegrity(db) {
  const finding = db.pragma('integrity_check(1)', { simple: true })
  if (finding !== 'ok') throw new Database.SqliteError(finding, 'SQLITE_CORRUPT')
}

// The folder holds a whole backup at every moment: the copy is checked, the new photos are added,
// the database is swapped, and only then do the old photos go. Returns the number of reports.
export async function writeBackup(store, folder, { now, force }) {
  refuseForeignFolder(folder)
  return whileLocked(folder, async () => {
    if (!force && existsSync(backupIn(folder))) await refuseStaleDatabase(store, folder)
    const draft = `${backupIn(folder)}.new`
    const photos = photosIn(folder)
    try {
      const { count, photoKeys } = await writeDraft(store, draft, photos, now)
      await moveIntoPlace(draft, backupIn(folder))
      removePhotosExcept(photos, photoKeys)
      store.state.setBackedUpAt(now)
      return count
    } catch (error) {
      if (!isDamageError(error)) throw error
      throw new OperatorError(
        `The live database is damaged, so the last backup in ${folder} is kept. Restore it.`
      )
    } finally {
      rmSync(draft, { force: true })
    }
  })
}

async function writeDraft(store, draft, photos, now) {
  await writePrivateFile(draft, '')
  store.copyTo(draft)
  return closeAfter(new Database(draft), async copy => {
    checkIntegrity(copy)
    copy.exec('PRAGMA journal_mode = MEMORY; PRAGMA temp_store = MEMORY; DELETE FROM rateCounters')
    copy.prepare('UPDATE state SET backedUpAt = ?').run(now)

    // A photo is missing if its report has been deleted since the copy was made.
    const missing = await photos.copyMissing(store.photos, photoKeysOf(copy))
    const remove = copy.prepare('DELETE FROM reports WHERE id = ?')
    for (const { id, photoKey } of copy.prepare('SELECT id, photoKey FROM reports').all()) {
      if (missing.has(photoKey) && !store.reports.byId(id)) remove.run(id)
    }
    copy.exec('VACUUM')
    return { count: countOf(copy), photoKeys: photoKeysOf(copy) }
  })
}

// Backing up removes photos, so it must never be aimed at a folder that holds anything else.
function refuseForeignFolder(folder) {
  if (!existsSync(folder)) return
  if (!statSync(folder).isDirectory()) throw new OperatorError(`${folder} is not a folder.`)
  const names = readdirSync(folder).filter(name => name !== 'lost+found')
  const isOurs = names.includes(LOCK_FILE) || existsSync(backupIn(folder))
  if (names.length === 0 || (isOurs && !existsSync(databaseIn(folder)))) return
  throw new OperatorError(`${folder} holds something other than a backup. Choose an empty folder.`)
}

// A stale copy, or a server that has started from nothing, must not replace the one good backup.
async function refuseStaleDatabase(store, folder) {
  const [backedUp, mapVersion] = await readBackup(
    folder,
    db => [sendsOf(db), mapVersionOf(db)],
    'Give --force to replace it.'
  )
  const stored = new Set(store.reports.sendHashes())
  const cutoff = keepingCutoff(store.state.read().retentionTime)
  const lost = backedUp.filter(
    ({ sendHash, createdAt }) =>
      !stored.has(sendHash) && createdAt > cutoff && !store.tombstones.has(sendHash)
  )
  // The version counts deletions and redactions too, which an older database would undo.
  if (lost.length === 0 && store.reports.mapVersion() >= mapVersion) return
  const fault =
    lost.length > 0
      ? `lacks ${lost.length} of the ${backedUp.length} reports in ${folder}, which were not deleted`
      : `is older than the backup in ${folder}`
  throw new OperatorError(
    `This database ${fault}. Check DATA_DIR. If it is the live one, and whole, give --force.`
  )
}

async function readBackup(folder, read, adviceIfDamaged = 'Nothing was changed.') {
  const file = backupIn(folder)
  try {
    return await closeAfter(new Database(file, { readonly: true }), db => {
      refuseNewer(db, file)
      return read(db)
    })
  } catch (error) {
    // An empty file opens, and gives SQLITE_ERROR for having no tables.
    if (!isDamageError(error) && error.code !== 'SQLITE_ERROR') throw error
    throw new OperatorError(`${file} is damaged. ${adviceIfDamaged}`)
  }
}

// Before format 3, a backup did not record when it was made.
const timeOf = db =>
  formatOf(db) < 3
    ? statSync(db.name).mtimeMs
    : db.prepare('SELECT backedUpAt FROM state').pluck().get()

// Returns the time of the backup.
export async function restoreBackup(folder, dataDir) {
  if (!existsSync(backupIn(folder))) throw new OperatorError(`There is no backup in ${folder}.`)
  const [photoKeys, time] = await readBackup(folder, db => {
    checkIntegrity(db)
    return [photoKeysOf(db), timeOf(db)]
  })

  await whileLocked(dataDir, async () => {
    const file = databaseIn(dataDir)
    if (hasDatabase(dataDir) && (await closeAfter(openDatabase(file), countOf)) > 0) {
      throw new OperatorError(
        `${dataDir} holds reports that a restore would destroy. Move wolfmap.sqlite* and photos away first.`
      )
    }
    // SQLite would apply another database's log to the restored one.
    for (const suffix of ['', '-wal', '-shm']) rmSync(file + suffix, { force: true })
    await photosIn(dataDir).copyMissing(photosIn(folder), photoKeys)
    await copyFile(backupIn(folder), `${file}.new`)
    await chmod(`${file}.new`, 0o600)
    await moveIntoPlace(`${file}.new`, file)
  })
  return time
}
