import { readFileSync } from 'node:fs'
import { join } from 'node:path'

const folder = process.env.PHOTOS_DIR

// Files from real cameras, which the project does not ship: those that the `expected.json` in
// PHOTOS_DIR lists, each with the values that exiftool read from it.
export const REAL_PHOTOS = Object.entries(
  folder ? JSON.parse(readFileSync(join(folder, 'expected.json'))) : {}
).map(([name, expected]) => ({ name, expected, read: () => readFileSync(join(folder, name)) }))
