import { randomInt, randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

import { Platform } from 'react-native'
import sharp from 'sharp'

import { folders } from './disk'

const isAndroid = Platform.OS === 'android'

async function imageOf(pipeline) {
  const { data, info } = await pipeline
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
  return new Image(data, info)
}

class Image {
  constructor(pixels, { width, height }) {
    Object.assign(this, { pixels, width, height, raw: { width, height, channels: 4 } })
  }

  open() {
    if (!this.pixels) throw new Error('Cannot use a recycled bitmap')
    return sharp(this.pixels, { raw: this.raw })
  }

  dispose() {
    this.pixels = null
  }

  async resizeAsync(width, height) {
    // Android hands back the same bitmap, so disposing of one disposes of both.
    if (isAndroid && width === this.width && height === this.height) return this
    return imageOf(this.open().resize(width, height, { fit: 'fill' }))
  }

  rotateAsync = degrees => imageOf(this.open().rotate(degrees))

  mirrorHorizontallyAsync = () => imageOf(this.open().flop())

  async renderIntoAsync(image, left, top, width, height) {
    const { pixels, raw } = await imageOf(image.open().resize(width, height, { fit: 'fill' }))
    return imageOf(this.open().composite([{ input: pixels, raw, left, top }]))
  }

  // Returns a path, not a URI.
  async saveToTemporaryFileAsync(format, quality = 100) {
    const name = isAndroid ? `nitro_image_${randomInt(2 ** 40)}` : randomUUID().toUpperCase()
    const path = join(folders.temporary, `${name}.${format}`)
    await this.open().flatten({ background: 'black' }).toFormat(format, { quality }).toFile(path)
    return path
  }
}

export const Images = {
  // Like the phones' decoders, it takes a cut-off file and no SVG. Android's ignores orientation.
  async loadFromFileAsync(path) {
    const source = sharp(await readFile(path), { failOn: 'none', autoOrient: !isAndroid })
    if ((await source.metadata()).format === 'svg') throw new Error('Failed to load Image')
    return imageOf(source)
  },

  createBlankImageAsync(width, height, _hasAlpha, { r, g, b, a = 1 }) {
    const background = { r: r * 255, g: g * 255, b: b * 255, alpha: a }
    return imageOf(sharp({ create: { width, height, channels: 4, background } }))
  }
}
