import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import path from 'node:path'

import sharp from 'sharp'

import { CATALOGUE } from '../assets/catalogue.js'

import { assertExists } from './project.js'

// Pixels may differ between builds of the image library, so a picture is compared by its shape.
async function shapeOf(picture) {
  const { format, width, height, hasAlpha } = await sharp(picture).metadata()
  return { format, width, height, hasAlpha }
}

export async function checkArtwork(root) {
  CATALOGUE.forEach(({ file }) => assertExists(root, file))

  for (const { file, make } of CATALOGUE) {
    const comparable = file.endsWith('.png') ? shapeOf : Buffer.from
    assert.deepEqual(
      await comparable(await readFile(path.join(root, file))),
      await comparable(await make()),
      `${file} is not what npm run assets makes`
    )
  }
}
