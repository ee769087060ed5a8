import assert from 'node:assert/strict'
import path from 'node:path'

import { Linter } from 'eslint'

import { readText, ROOT, run } from './project.js'

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe'
}[process.platform]

// The lint rejects unknown globals. These built-ins pass it and work in Node, but Hermes may lack them.
const UNSAFE_BUILT_INS = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] }
]

const LINT = {
  languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
  rules: { 'no-restricted-properties': ['error', ...UNSAFE_BUILT_INS] }
}

export function checkBuiltIns(file) {
  const [problem] = new Linter().verify(readText(ROOT, file), LINT, { allowInlineConfig: false })
  assert.ok(!problem, `${file}:${problem?.line} may fail in Hermes: ${problem?.message}`)
}

export function compileToBytecode(file) {
  const hermesc = path.join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMESC)
  return run(hermesc, ['-emit-binary', '-O', '-w', '-out', `${file}.hbc`, file])
}
