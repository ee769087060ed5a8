import { mkdirSync } from 'node:fs'
import { open, writeFile } from 'node:fs/promises'

export const makePrivateFolder = path => mkdirSync(path, { recursive: true, mode: 0o700 })

export const writePrivateFile = (path, content) =>
  writeFile(path, content, { mode: 0o600, flush: true })

// A new or renamed file survives a power cut only once its folder is synced too.
export async function syncToDisk(path) {
  const handle = await open(path)
  try {
    await handle.sync()
  } finally {
    await handle.close()
  }
}
