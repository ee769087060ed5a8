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
export async function makePhoto({ width = 800, height = 600, ...options } = {}) {
  const pixels = Buffer.from([SUN, SKY, GRASS, GRASS].flat())
  const scene = await sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } })
    .resize(width, height, { fit: 'fill', kernel: 'nearest' })
    .raw()
    .toBuffer()
  return asFromCamera(scene, { width, height, ...options })
}

function asFromCamera(scene, { width, height, orientation = 1, ...exif }) {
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

const GRADIENT_BLUE = 230

// Like `makePhoto`, but each pixel tells where it is: red grows to the right, and green downwards.
export function makeGradient({ width = 800, height = 600, ...options } = {}) {
  const scene = Buffer.alloc(width * height * 3, GRADIENT_BLUE)
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += 3) {
      scene[at] = (255 * (x + 0.5)) / width
      scene[at + 1] = (255 * (y + 0.5)) / height
    }
  }
  return asFromCamera(scene, { width, height, ...options })
}

// JPEG smears colour over this many pixels on either side of an edge.
const SMEAR = 3
const RINGING = 24

// How many pixels of a photo from `makeGradient` are not what these edits should give: black in each
// box, and elsewhere the colour of their own place in the crop.
export async function countWrongPixels(jpeg, { crop, boxes }) {
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true })
  const step = {
    x: (crop.right - crop.left) / info.width,
    y: (crop.bottom - crop.top) / info.height
  }
  // In pixels, and negative outside the box.
  const depthIn = (box, x, y) =>
    Math.min(
      (x - box.left) / step.x,
      (box.right - x) / step.x,
      (y - box.top) / step.y,
      (box.bottom - y) / step.y
    )

  let wrong = 0
  for (let row = 0, at = 0; row < info.height; row++) {
    for (let column = 0; column < info.width; column++, at += 3) {
      const [x, y] = [crop.left + (column + 0.5) * step.x, crop.top + (row + 0.5) * step.y]
      const depth = boxes.reduce((most, box) => Math.max(most, depthIn(box, x, y)), -Infinity)
      const [red, green, blue] = [data[at], data[at + 1], data[at + 2]]
      const isBlack = 0.3 * red + 0.59 * green + 0.11 * blue < RINGING
      const margin = depth < -24 ? 8 : 2 * RINGING
      const isInPlace = Math.abs(red - 255 * x) < margin && Math.abs(green - 255 * y) < margin
      if (depth > 1 && !isBlack) wrong++
      if (depth < -SMEAR && !(isInPlace && blue > GRADIENT_BLUE / 2)) wrong++
    }
  }
  return wrong
}
