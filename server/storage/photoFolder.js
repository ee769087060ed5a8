import { existsSync, readdirSync, rmSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

import { makePrivateFolder, replaceFile, syncToDisk, writePrivateFile } from './durableFiles.js'

export const PHOTO_SIZES = ['full', 'small']

// A half-copied file is named like its photo, so that it goes when the photo does.
const DRAFT = 'draft'

const PHOTO_NAME = /^([0-9a-f-]{36})\.\w+\.jpg$/

export function photoFolder(folder) {
  makePrivateFolder(folder)
  const pathOf = (key, size) => join(folder, `${key}.${size}.jpg`)

  return {
    pathOf,
    keys: () => readdirSync(folder).flatMap(name => PHOTO_NAME.exec(name)?.[1] ?? []),

    // Returns nothing if the report was deleted a moment ago.
    read: (key, size) =>
      readFile(pathOf(key, size)).catch(error => {
        if (error.code !== 'ENOENT') throw error
      }),

    async save(key, jpegs) {
      for (const size of PHOTO_SIZES) await writePrivateFile(pathOf(key, size), jpegs[size])
      await syncToDisk(folder)
    },

    // A photo never changes, so one that is already here is left alone.
    async copyFrom(other, key) {
      for (const size of PHOTO_SIZES.filter(size => !existsSync(pathOf(key, size)))) {
        const jpeg = await other.read(key, size)
        if (jpeg) await replaceFile(pathOf(key, size), jpeg, pathOf(key, DRAFT))
      }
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
