import { Platform } from 'react-native'
import sharp from 'sharp'

// Follows HybridImage.kt and NativeImage.swift, with the ways in which they differ.

const isAndroid = Platform.OS === 'android'

async function pixelsOf(pipeline) {
  const { data, info } = await pipeline
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
  return { data, width: info.width, height: info.height }
}

const open = ({ data, width, height }) => sharp(data, { raw: { width, height, channels: 4 } })

const imageOf = async pipeline => new Image(await pixelsOf(pipeline))

// The part of a rectangle that lies on `image`, or null.
function overlap(image, left, top, right, bottom) {
  const [x, y] = [Math.max(0, left), Math.max(0, top)]
  const [width, height] = [Math.min(image.width, right) - x, Math.min(image.height, bottom) - y]
  return width > 0 && height > 0 ? { left: x, top: y, width, height } : null
}

class Image {
  // A UIImage is `stored` pixels and an orientation, which together give those that are `drawn`.
  constructor(drawn, stored = drawn) {
    Object.assign(this, { drawn, stored, width: drawn.width, height: drawn.height })
  }

  open(pixels = this.drawn) {
    if (this.isDisposed) throw new Error('Cannot use a recycled bitmap')
    return open(pixels)
  }

  dispose() {
    this.isDisposed = true
  }

  async resizeAsync(width, height) {
    // Android hands back the same bitmap, so disposing of one disposes of both.
    if (isAndroid && width === this.width && height === this.height) return this
    return imageOf(this.open().resize(width, height, { fit: 'fill' }))
  }

  // iOS cuts from the stored pixels, and the result has no orientation. It trims a rectangle that
  // reaches past the edge, which Android refuses.
  async cropAsync(left, top, right, bottom) {
    const area = overlap(this.stored, left, top, right, bottom)
    const isTrimmed = area?.width !== right - left || area?.height !== bottom - top
    if (!area || (isAndroid && isTrimmed)) throw new Error('Failed to crop')
    return imageOf(this.open(this.stored).extract(area))
  }

  rotateAsync = degrees => imageOf(this.open().rotate(degrees))

  // iOS changes only the orientation.
  async mirrorHorizontallyAsync() {
    const mirrored = await pixelsOf(this.open().flop())
    return new Image(mirrored, isAndroid ? mirrored : this.stored)
  }

  // Android takes the last two numbers as right and bottom, and iOS as a size. Both draw on a copy.
  async renderIntoAsync(image, left, top, third, fourth) {
    const [right, bottom] = isAndroid ? [third, fourth] : [left + third, top + fourth]
    const area = overlap(this, left, top, right, bottom)
    if (!area) return imageOf(this.open())

    const scaled = image.open().resize(right - left, bottom - top, { fit: 'fill' })
    const visible = scaled.extract({ ...area, left: area.left - left, top: area.top - top })
    const { data, ...size } = await pixelsOf(visible)
    const layer = { input: data, raw: { ...size, channels: 4 }, left: area.left, top: area.top }
    return imageOf(this.open().composite([layer]))
  }

  async toEncodedImageDataAsync(imageFormat, quality = 100) {
    const flat = this.open().flatten({ background: 'black' })
    const { buffer } = new Uint8Array(await flat.toFormat(imageFormat, { quality }).toBuffer())
    return { buffer, width: this.width, height: this.height, imageFormat }
  }
}

export const Images = {
  // Like the phones' decoders, it takes a cut-off file and no SVG. Android's ignores orientation.
  async loadFromEncodedImageDataAsync({ buffer }) {
    const decode = autoOrient => sharp(Buffer.from(buffer), { failOn: 'none', autoOrient })
    const { format, orientation } = await decode(false).metadata()
    if (format === 'svg') throw new Error('Failed to decode EncodedImageData to an Image!')
    const stored = await pixelsOf(decode(false))
    return new Image(
      isAndroid || !(orientation > 1) ? stored : await pixelsOf(decode(true)),
      stored
    )
  },

  // Both take the colours as already multiplied by their alpha, which changes nothing at 0 or 255.
  async loadFromRawPixelDataAsync({ buffer, width, height, pixelFormat }) {
    if (pixelFormat !== 'RGBA') throw new Error('The double knows only RGBA')
    return imageOf(open({ data: Buffer.from(buffer), width, height }))
  },

  // Colours run from 0 to 1.
  createBlankImageAsync(width, height, hasAlpha, { r, g, b, a = 1 }) {
    if (isAndroid && !hasAlpha) throw new Error('On Android this would have 16-bit colour')
    const background = { r: r * 255, g: g * 255, b: b * 255, alpha: a }
    return imageOf(sharp({ create: { width, height, channels: 4, background } }))
  }
}
