import sharp from 'sharp'

import { exifTags } from '../demo/exifTags.js'

const SKY = [70, 140, 230]
const GRASS = [40, 120, 50]
const SUN = [250, 220, 40]

// How a camera stores an upright scene under each EXIF orientation: mirrored first, then turned.
const STORED_AS = {
  1: { flop: false, angle: 0 },
  2: { flop: true, angle: 0 },
  3: { flop: false, angle: 180 },
  4: { flop: true, angle: 180 },
  5: { flop: true, angle: 270 },
  6: { flop: false, angle: 270 },
  7: { flop: true, angle: 90 },
  8: { flop: false, angle: 90 }
}

// A JPEG that, shown upright, is `width` by `height`: sky over grass, and the sun at top left.
// The other options are those of `exifTags`.
export async function makePhoto({ width = 800, height = 600, orientation = 1, ...exif } = {}) {
  const pixels = Buffer.from([SUN, SKY, GRASS, GRASS].flat())
  const scene = await sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } })
    .resize(width, height, { fit: 'fill', kernel: 'nearest' })
    .raw()
    .toBuffer()

  const { flop, angle } = STORED_AS[orientation]
  return sharp(scene, { raw: { width, height, channels: 3 } })
    .flop(flop)
    .rotate(angle)
    .withExif(exifTags(exif))
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer()
}

// Whether the pixels of a photo from `makePhoto`, with no help from EXIF, have the sun at top left.
export async function isUpright(jpeg) {
  const quarters = await sharp(jpeg).resize(2, 2, { fit: 'fill' }).raw().toBuffer()
  const shows = (quarter, colour) =>
    colour.every((level, channel) => Math.abs(quarters[3 * quarter + channel] - level) < 50)
  return shows(0, SUN) && shows(1, SKY)
}
