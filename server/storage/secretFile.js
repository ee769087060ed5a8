import { randomBytes } from 'node:crypto'
import { existsSync, readFileSync, renameSync } from 'node:fs'
import { dirname } from 'node:path'

import { makePrivateFolder, replaceFile } from './durableFiles.js'

export const randomSecret = () => randomBytes(32).toString('hex')

// One line of text, so that it can be kept in a password manager and pasted back.
export const readSecret = file => (existsSync(file) ? readFileSync(file, 'utf8').trim() : null)

export async function writeSecret(file, secret) {
  makePrivateFolder(dirname(file))
  // The file in its place is kept, since it may be the only copy of another database's secret.
  if (existsSync(file)) renameSync(file, `${file}.replaced-${randomBytes(4).toString('hex')}`)
  await replaceFile(file, `${secret}\n`)
}
