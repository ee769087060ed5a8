import { readFile } from 'node:fs/promises'

import sharp from 'sharp'

import { exifClock, exifTags } from './exifTags.js'

const SKY = { width: 1200, height: 800, channels: 3, background: '#8fb9e0' }
const HEATH = { ...SKY, height: 400, background: '#4f7a45' }

// A drawing of a wolf, whose EXIF says that it was taken at this place and time.
export async function samplePhoto(position, takenAt) {
  return sharp({ create: SKY })
    .composite([
      { input: { create: HEATH }, gravity: 'south' },
      { input: await readFile(new URL('wolf.png', import.meta.url)) }
    ])
    .withExif(exifTags({ ...position, ...exifClock(takenAt) }))
    .jpeg()
    .toBuffer()
}
