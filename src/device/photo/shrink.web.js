import { toRadians } from '../../../rules/geography'
import { AppError } from '../../tools/errors'
import { blobAt, keepBlob, readBytes } from '../files.web'
import { findWebpExif } from './chunks'
import { fittedSize, turnFor } from './geometry'
import { isJpeg } from './jpeg'

const END_MARKER = new Uint8Array([0xff, 0xd9])
// Bytes 4 to 12 of the file.
const HEIC_SIGNATURE = /^ftyp(hei|hev|mif1|msf1)/

export async function shrink(uri, orientation) {
  const blob = blobAt(uri)
  const bytes = await readBytes(uri)
  // Browsers turn a photo upright as they decode it, but disagree about WebP. So its EXIF is
  // hidden from them, and the turn is made here.
  const exif = findWebpExif(bytes)
  const parts = exif ? [blob.slice(0, exif.at), 'JUNK', blob.slice(exif.at + 4)] : [blob]
  // Browsers refuse a JPEG with no end marker, such as a Samsung panorama. A second one is ignored.
  const bitmap = await decode(new Blob(isJpeg(bytes) ? [...parts, END_MARKER] : parts))
  const canvas = drawSmall(bitmap, turnFor(exif && orientation))
  bitmap.close()

  return async quality =>
    keepBlob(await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 }))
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

function drawSmall(bitmap, { isMirrored, degrees }) {
  const [width, height] = fittedSize(bitmap)
  const canvas = new OffscreenCanvas(...(degrees % 180 ? [height, width] : [width, height]))
  const context = canvas.getContext('2d')
  context.fillStyle = 'white'
  context.fillRect(0, 0, canvas.width, canvas.height)

  context.translate(canvas.width / 2, canvas.height / 2)
  context.rotate(toRadians(degrees))
  context.scale(isMirrored ? -1 : 1, 1)
  context.imageSmoothingQuality = 'high'
  context.drawImage(bitmap, -width / 2, -height / 2, width, height)
  return canvas
}
