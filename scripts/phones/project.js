import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { promisify } from 'node:util'

import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom'

export const ROOT = path.join(import.meta.dirname, '../..')

export const readText = (...parts) => readFileSync(path.join(...parts), 'utf8')

export const readXml = (...parts) =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(readText(...parts), 'text/xml')

export const elements = (xml, tag) => [...xml.getElementsByTagName(tag)]

export const filesUnder = folder =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name))

export function assertExists(...parts) {
  const file = path.join(...parts)
  assert.ok(existsSync(file), `${file} is missing`)
}

export function assertSameMembers(what, actual, expected) {
  const differences = [
    ...expected.filter(item => !actual.includes(item)).map(item => `${item} is missing`),
    ...actual.filter(item => !expected.includes(item)).map(item => `${item} is not expected`)
  ]
  assert.ok(differences.length === 0, `${what}: ${differences.join(', ')}`)
}

export async function run(program, args) {
  try {
    const { stdout } = await promisify(execFile)(program, args, { cwd: ROOT, maxBuffer: Infinity })
    return stdout
  } catch (error) {
    // Codegen writes its errors to stdout.
    throw new Error(error.stderr || error.stdout || error.message, { cause: error })
  }
}

export const reactNative = (...args) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args])
