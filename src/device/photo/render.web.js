import { toRadians } from '../../../rules/geography'
import { AppError } from '../../tools/errors'
import { findWebpExif, isJpeg } from './formats'
import { planRender } from './geometry'

const END_MARKER = new Uint8Array([0xff, 0xd9])
// Bytes 4 to 12 of the file.
const HEIC_SIGNATURE = /^ftyp(hei|hev|mif1|msf1)/

// Decoding takes seconds for a HEIC, so an original's pixels are kept for as long as its bytes.
const bitmaps = new WeakMap()

export async function render({ bytes, orientation }, edits) {
  // Browsers turn a photo upright as they decode it, but disagree about WebP. So its EXIF is
  // hidden from them, and the turn is made here.
  const exif = findWebpExif(bytes)
  if (!bitmaps.has(bytes)) bitmaps.set(bytes, await decode(blobOf(bytes, exif)))
  const bitmap = bitmaps.get(bytes)
  const canvas = draw(bitmap, planRender(bitmap, exif && orientation, edits))

  async function toJpeg(quality) {
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 })
    return new Uint8Array(await blob.arrayBuffer())
  }
  return { width: canvas.width, height: canvas.height, toJpeg }
}

function blobOf(bytes, exif) {
  if (exif) return new Blob([bytes.subarray(0, exif.at), 'JUNK', bytes.subarray(exif.at + 4)])
  // Browsers refuse a JPEG with no end marker, such as a Samsung panorama. A second one is ignored.
  return new Blob(isJpeg(bytes) ? [bytes, END_MARKER] : [bytes])
}

async function decode(blob) {
  try {
    return await createImageBitmap(blob)
  } catch (error) {
    if (error.name !== 'InvalidStateError') throw error
    if (!HEIC_SIGNATURE.test(await blob.slice(4, 12).text())) throw new AppError('unreadable')
    // The decoder is several megabytes, so it is fetched only now.
    const { heicTo } = await import('heic-to/csp')
    return heicTo({ blob, type: 'bitmap' })
  }
}

const asArguments = ({ x, y, width, height }) => [x, y, width, height]

function draw(bitmap, { area, size, isMirrored, degrees, width, height, boxes }) {
  const canvas = new OffscreenCanvas(width, height)
  const context = canvas.getContext('2d')
  context.fillStyle = 'white'
  context.fillRect(0, 0, width, height)

  context.translate(width / 2, height / 2)
  context.rotate(toRadians(degrees))
  context.scale(isMirrored ? -1 : 1, 1)
  context.imageSmoothingQuality = 'high'
  const centred = { x: -size.width / 2, y: -size.height / 2, ...size }
  context.drawImage(bitmap, ...asArguments(area), ...asArguments(centred))

  context.resetTransform()
  context.fillStyle = 'black'
  for (const box of boxes) context.fillRect(...asArguments(box))
  return canvas
}
