import { closeSync, existsSync, openSync, readdirSync, rmSync } from 'node:fs'
import { chmod, copyFile } from 'node:fs/promises'
import Database from 'better-sqlite3'

import { OperatorError } from '../OperatorError.js'
import { isDamageError, openDatabase, refuseNewer } from './database.js'
import { backupIn, databaseIn, hasDatabase } from './dataFolder.js'
import { moveIntoPlace, writePrivateFile } from './durableFiles.js'
import { LOCK_FILE, lockFolder } from './folderLock.js'
import { photosIn, removePhotosExcept } from './photoFolder.js'
import { zeroUnusedSpace } from './unusedSpace.js'

// These hold for every format, since a backup is only migrated once it has been restored.
const idOf = db => db.prepare('SELECT databaseId FROM state').pluck().get()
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

async function withDatabase(db, work) {
  try {
    return await work(db)
  } finally {
    db.close()
  }
}

function checkIntegrity(db) {
  const finding = db.pragma('integrity_check(1)', { simple: true })
  if (finding !== 'ok') throw new Database.SqliteError(finding, 'SQLITE_CORRUPT')
}

// The folder holds a whole backup at every moment: the copy is checked, the new photos are added,
// the database is swapped, and only then do the old photos go. Returns the number of reports.
export async function writeBackup(store, folder) {
  refuseForeignFolder(folder)
  return whileLocked(folder, async () => {
    await refuseOtherDatabase(store, folder)
    const draft = `${backupIn(folder)}.new`
    const photos = photosIn(folder)
    try {
      const { count, photoKeys } = await writeDraft(store, draft, photos)
      await moveIntoPlace(draft, backupIn(folder))
      removePhotosExcept(photos, photoKeys)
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

async function writeDraft(store, draft, photos) {
  await writePrivateFile(draft, '')
  store.copyTo(draft)
  const contents = await withDatabase(new Database(draft), async copy => {
    checkIntegrity(copy)
    copy.exec('PRAGMA journal_mode = MEMORY; PRAGMA secure_delete = ON; DELETE FROM rateCounters')
    // A photo is missing if its report has been deleted since the copy was made.
    const missing = await photos.copyMissing(store.photos, photoKeysOf(copy))
    const ids = copy
      .prepare('SELECT id FROM reports WHERE photoKey IN (SELECT value FROM json_each(?))')
      .pluck()
      .all(JSON.stringify([...missing]))
    const remove = copy.prepare('DELETE FROM reports WHERE id = ?')
    for (const id of ids) if (!store.reports.byId(id)) remove.run(id)

    return { count: countOf(copy), photoKeys: photoKeysOf(copy) }
  })

  const descriptor = openSync(draft, 'r+')
  zeroUnusedSpace(descriptor)
  closeSync(descriptor)
  return contents
}

// Backing up removes photos, so it must never be aimed at a folder that holds anything else.
function refuseForeignFolder(folder) {
  const names = existsSync(folder) ? readdirSync(folder).filter(name => name !== 'lost+found') : []
  const isOurs = names.includes(LOCK_FILE) || existsSync(backupIn(folder))
  if (names.length === 0 || (isOurs && !existsSync(databaseIn(folder)))) return
  throw new OperatorError(`${folder} holds something other than a backup. Choose an empty folder.`)
}

// A server that has started from nothing after a loss must not replace the one good copy.
async function refuseOtherDatabase(store, folder) {
  if (!existsSync(backupIn(folder))) return
  const id = await readBackup(folder, idOf, 'Empty the folder to make a new backup.')
  if (id === store.state.read().databaseId) return
  throw new OperatorError(
    `${folder} holds the backup of another database. Restore it, or empty the folder to give it up.`
  )
}

async function readBackup(folder, read, adviceIfDamaged = 'Nothing was changed.') {
  const file = backupIn(folder)
  try {
    return await withDatabase(new Database(file, { readonly: true }), db => {
      refuseNewer(db, file)
      return read(db)
    })
  } catch (error) {
    // An empty file opens, and gives SQLITE_ERROR for having no tables.
    if (!isDamageError(error) && error.code !== 'SQLITE_ERROR') throw error
    throw new OperatorError(`${file} is damaged. ${adviceIfDamaged}`)
  }
}

export async function restoreBackup(folder, dataDir) {
  if (!existsSync(backupIn(folder))) throw new OperatorError(`There is no backup in ${folder}.`)
  const photoKeys = await readBackup(folder, db => {
    checkIntegrity(db)
    return photoKeysOf(db)
  })

  await whileLocked(dataDir, async () => {
    const file = databaseIn(dataDir)
    if (hasDatabase(dataDir) && (await withDatabase(openDatabase(file), countOf)) > 0) {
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
}
