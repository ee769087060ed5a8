import { blobAt, keepBlob } from '../files.web'
import { fittedSize } from './fit'
import { HEIC_SIGNATURE } from './readTags'

// The browser and the HEIC decoder both turn a photo upright as they decode it.
export async function shrink(uri) {
  const bitmap = await decode(blobAt(uri))
  const size = fittedSize(bitmap)
  const canvas = new OffscreenCanvas(...size)
  const context = canvas.getContext('2d')
  context.fillStyle = 'white'
  context.fillRect(0, 0, ...size)
  context.imageSmoothingQuality = 'high'
  context.drawImage(bitmap, 0, 0, ...size)
  bitmap.close()

  return async quality =>
    keepBlob(await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 }))
}

async function decode(blob) {
  try {
    return await createImageBitmap(blob)
  } catch (error) {
    if (!HEIC_SIGNATURE.test(await blob.slice(4, 12).text())) throw error
    // The decoder is several megabytes, so it is fetched only now.
    const { heicTo } = await import('heic-to/csp')
    return heicTo({ blob, type: 'bitmap' })
  }
}
