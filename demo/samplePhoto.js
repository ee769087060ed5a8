import { readFile } from 'node:fs/promises'

import sharp from 'sharp'

import { exifClock } from '../test/exifClock.js'
import { makePhoto } from '../test/photos.js'

const SIZE = { width: 1200, height: 800 }

// A drawing of a wolf, whose EXIF says that it was taken at this place and time.
export async function samplePhoto(position, takenAt) {
  return sharp(await makePhoto({ ...SIZE, ...position, ...exifClock(takenAt) }))
    .composite([{ input: await readFile(new URL('wolf.png', import.meta.url)) }])
    .keepExif()
    .toBuffer()
}
