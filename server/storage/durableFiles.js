import { mkdirSync } from 'node:fs'
import { open, rename, writeFile } from 'node:fs/promises'
import { dirname } from 'node:path'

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

// Whatever happens, `path` is either as it was or the whole of `draft`.
export async function moveIntoPlace(draft, path) {
  await syncToDisk(draft)
  await rename(draft, path)
  await syncToDisk(dirname(path))
}

export async function replaceFile(path, content, draft = `${path}.new`) {
  await writePrivateFile(draft, content)
  await moveIntoPlace(draft, path)
}
