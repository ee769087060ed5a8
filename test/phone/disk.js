import { mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { Platform } from 'react-native'

// The space catches a URI that is used as a path without being decoded.
export const appFolder = mkdtempSync(join(tmpdir(), 'ulvekort phone-'))

const LAYOUT = Platform.select({
  android: { documents: 'files', cache: 'cache', temporary: 'cache' },
  ios: { documents: 'Documents', cache: 'Library/Caches', temporary: 'tmp' }
})

export const folders = Object.fromEntries(
  Object.entries(LAYOUT).map(([role, name]) => [role, join(appFolder, name)])
)

export const listFiles = () =>
  readdirSync(appFolder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name))

const excluded = new Set()

export const excludeFromBackup = folder => excluded.add(folder)

// iOS backs up Documents. Android's manifest turns backups off.
export const listBackedUpFiles = () =>
  listFiles().filter(
    file =>
      Platform.OS === 'ios' &&
      file.startsWith(folders.documents) &&
      ![...excluded].some(folder => file.startsWith(`${folder}/`))
  )

export function emptyDisk() {
  excluded.clear()
  for (const folder of Object.values(folders)) {
    rmSync(folder, { recursive: true, force: true })
    mkdirSync(folder, { recursive: true })
  }
}
