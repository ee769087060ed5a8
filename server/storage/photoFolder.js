import { existsSync, readdirSync, rmSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

import { makePrivateFolder, replaceFile, syncToDisk, writePrivateFile } from './durableFiles.js'

export const PHOTO_SIZES = ['full', 'small']

// A half-copied file is named like its photo, so that it goes when the photo does.
const DRAFT = 'draft'

const PHOTO_NAME = /^([0-9a-f-]{36})\.\w+\.jpg$/

const folderIn = parent => join(parent, 'photos')
const namesIn = parent => (existsSync(folderIn(parent)) ? readdirSync(folderIn(parent)) : [])

export const photoKeysIn = parent =>
  namesIn(parent).flatMap(name => PHOTO_NAME.exec(name)?.[1] ?? [])

export function removePhotosExcept(photos, keysInUse) {
  const inUse = new Set(keysInUse)
  for (const key of photos.keys()) if (!inUse.has(key)) photos.remove(key)
}

// The photos of a data folder or a backup.
export function photosIn(parent) {
  const folder = folderIn(parent)
  makePrivateFolder(folder)
  const nameOf = (key, size) => `${key}.${size}.jpg`
  const pathOf = (key, size) => join(folder, nameOf(key, size))

  return {
    pathOf,
    keys: () => photoKeysIn(parent),

    // Returns nothing if the report was deleted a moment ago.
    read: (key, size) =>
      readFile(pathOf(key, size)).catch(error => {
        if (error.code !== 'ENOENT') throw error
      }),

    async save(key, jpegs) {
      for (const size of PHOTO_SIZES) await writePrivateFile(pathOf(key, size), jpegs[size])
      await syncToDisk(folder)
    },

    // A photo never changes, so one that is already here is left alone. Returns the keys of those
    // that `other` lacks too.
    async copyMissing(other, keys) {
      const present = new Set(namesIn(parent))
      const lacking = new Set()
      for (const key of keys) {
        for (const size of PHOTO_SIZES.filter(size => !present.has(nameOf(key, size)))) {
          const jpeg = await other.read(key, size)
          if (jpeg) await replaceFile(pathOf(key, size), jpeg, pathOf(key, DRAFT))
          else lacking.add(key)
        }
      }
      return lacking
    },

    remove(key) {
      for (const size of [...PHOTO_SIZES, DRAFT]) rmSync(pathOf(key, size), { force: true })
    }
  }
}

export function photosInMemory() {
  const photos = new Map()
  return {
    pathOf: () => null,
    keys: () => [...photos.keys()],
    read: async (key, size) => photos.get(key)?.[size],
    save: async (key, jpegs) => photos.set(key, jpegs),
    remove: key => photos.delete(key)
  }
}
