import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import Database from 'better-sqlite3'

import { OperatorError } from '../OperatorError.js'
import { openDatabase, refuseNewer } from './database.js'
import { replaceFile } from './durableFiles.js'
import { LOCK_FILE, lockFolder } from './folderLock.js'
import { reportTable } from './reportTable.js'
import { backupIn, databaseIn, photosIn, removePhotosExcept } from './store.js'

// A database as bytes, opened in memory. SQLite opens none that is marked as using a write-ahead
// log, which bytes 18 and 19 of its header do.
const openImage = image => new Database(image.fill(1, 18, 20))

async function whileLocked(folder, work) {
  const unlock = lockFolder(folder)
  try {
    return await work()
  } finally {
    unlock()
  }
}

// The folder holds a whole backup at every moment: the new photos come first, then the database
// is swapped, and only then do the old photos go. Returns the number of reports.
export async function writeBackup(store, folder) {
  refuseForeignFolder(folder)
  return whileLocked(folder, async () => {
    const copy = openImage(store.image())
    refuseOtherDatabase(folder, copy)
    const photos = photosIn(folder)
    const reports = reportTable(copy)
    for (const { id, photoKey } of reports.kept(0)) {
      if (photoKey) await photos.copyFrom(store.photos, photoKey)
      // Deleted since the image was taken, and its photo with it.
      if (!store.reports.byId(id)) reports.remove(id)
    }

    copy.exec('PRAGMA temp_store = MEMORY; DELETE FROM rateCounters; VACUUM')
    await replaceFile(backupIn(folder), copy.serialize())
    removePhotosExcept(photos, reports.photoKeys())
    return reports.count()
  })
}

// Backing up removes photos, so it must never be aimed at a folder that holds anything else.
function refuseForeignFolder(folder) {
  const names = existsSync(folder) ? readdirSync(folder).filter(name => name !== 'lost+found') : []
  const isOurs = names.includes(LOCK_FILE) || existsSync(backupIn(folder))
  if (names.length === 0 || (isOurs && !existsSync(databaseIn(folder)))) return
  throw new OperatorError(`${folder} holds something other than a backup. Choose an empty folder.`)
}

const idOf = db => db.prepare('SELECT databaseId FROM state').pluck().get()

// After a loss the server starts on an empty database, and that must not replace the one good copy.
function refuseOtherDatabase(folder, copy) {
  if (!existsSync(backupIn(folder))) return
  if (idOf(inspect(readFileSync(backupIn(folder)), backupIn(folder))) === idOf(copy)) return
  throw new OperatorError(
    `${folder} holds the backup of another database. Restore it, or empty the folder to give it up.`
  )
}

export async function readBackup(folder, dataDir) {
  const file = backupIn(folder)
  if (!existsSync(file)) throw new OperatorError(`There is no backup in ${folder}.`)
  const image = await readFile(file)
  const photoKeys = reportTable(inspect(image, file)).photoKeys()

  await whileLocked(dataDir, async () => {
    clearEmptyDatabase(dataDir)
    const [from, to] = [folder, dataDir].map(photosIn)
    for (const key of photoKeys) await to.copyFrom(from, key)
    await replaceFile(databaseIn(dataDir), image)
  })
}

function inspect(image, file) {
  try {
    const copy = new Database(image)
    refuseNewer(copy, file)
    if (copy.pragma('integrity_check', { simple: true }) === 'ok' && idOf(copy)) return copy
  } catch (error) {
    if (error instanceof OperatorError) throw error
  }
  throw new OperatorError(`${file} is damaged. Nothing was changed.`)
}

function clearEmptyDatabase(dataDir) {
  const file = databaseIn(dataDir)
  const db = openDatabase(file)
  const count = reportTable(db).count()
  db.close()
  if (count > 0) {
    throw new OperatorError(
      `${dataDir} holds reports that a restore would destroy. Move it away first.`
    )
  }
  rmSync(file)
}
