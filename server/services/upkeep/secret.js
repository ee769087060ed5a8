import { randomBytes } from 'node:crypto'
import { existsSync, readFileSync, renameSync } from 'node:fs'
import { dirname } from 'node:path'

import { OperatorError } from '../../errors.js'
import { makePrivateFolder, replaceFile } from '../../storage/durableFiles.js'
import { createKeyring } from '../keyring.js'

const MIN_SECRET_LENGTH = 32

const randomSecret = () => randomBytes(32).toString('hex')

// One line of text, so that it can be kept in a password manager and pasted back.
const readSecret = file => (existsSync(file) ? readFileSync(file, 'utf8').trim() : null)

async function writeSecret(file, secret) {
  makePrivateFolder(dirname(file))
  // The file in its place is kept, since it may be the only copy of another database's secret.
  if (existsSync(file)) renameSync(file, `${file}.replaced-${randomBytes(4).toString('hex')}`)
  await replaceFile(file, `${secret}\n`)
}

export const secretAdvice = file =>
  `Keep a copy of ${file} apart from the backups. Without it no deletion code works.`

export const temporaryKeyring = () => createKeyring(randomSecret())

export function secretFits(store, file) {
  const secret = readSecret(file)
  return secret !== null && createKeyring(secret).check === store.state.read().secretCheck
}

// Makes a secret at the first start, but never in place of one that stored codes depend on.
export async function openKeyring(store, file, log) {
  if (store.reports.count() > 0 && !secretFits(store, file)) {
    const fault = readSecret(file) === null ? 'is missing' : 'is not the one these reports need'
    throw new OperatorError(
      `The secret ${file} ${fault}, so no deletion code would work. ` +
        'Put the right one back, or run "wolfmap reset-secret" if it is lost.'
    )
  }
  if (readSecret(file) === null) {
    await writeSecret(file, randomSecret())
    log({ notice: `Made a new secret. ${secretAdvice(file)}` })
  }
  return loadKeyring(store, file)
}

function loadKeyring(store, file) {
  const secret = readSecret(file)
  if (secret.length < MIN_SECRET_LENGTH) {
    throw new OperatorError(`The secret ${file} is too short. Remove it, and a new one is made.`)
  }
  const keyring = createKeyring(secret)
  if (!secretFits(store, file)) store.state.setSecretCheck(keyring.check)
  return keyring
}

export async function replaceSecret(store, file) {
  await writeSecret(file, randomSecret())
  loadKeyring(store, file)
  // No token hashes to these any more, so listing them as blocked would mislead.
  for (const { tokenHash } of store.tokens.blocked()) store.tokens.unblock(tokenHash)
}
