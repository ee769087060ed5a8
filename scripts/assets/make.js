import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { CATALOGUE } from './catalogue.js'

for (const { file, make } of CATALOGUE) {
  const target = path.join(import.meta.dirname, '../..', file)
  await mkdir(path.dirname(target), { recursive: true })
  await writeFile(target, await make())
}

console.log(`Wrote ${CATALOGUE.length} files.`)
