import { placeAndTimeOf } from '../../tools/exifValues'
import { AppError, rethrowAs } from '../../tools/errors'
import { readBytes, removeFile, sizeOf } from '../files'
import { chooseFromGallery } from './gallery'
import { inspectJpeg } from './jpeg'
import { readTags } from './readTags'
import { shrink } from './shrink'

// The file, and then its pixels, must fit in a modest phone's memory.
const MAX_BYTES = 30_000_000
const MAX_PIXELS = 65_000_000

const TARGET_BYTES = 400_000
const QUALITIES = [80, 65, 50]

// Resolves to `{ uri, exif }`, a copy with no metadata and what the original said, or to null.
export async function pickPhoto() {
  const original = await chooseFromGallery().catch(rethrowAs('unavailable'))
  if (!original) return null
  try {
    return await prepare(original).catch(rethrowAs('unreadable'))
  } finally {
    // The picker's copy holds the exact position.
    await removeFile(original)
  }
}

export const discardPhoto = photo => removeFile(photo.uri)

async function prepare(original) {
  if ((await sizeOf(original)) > MAX_BYTES) throw new AppError('too_large')
  const bytes = await readBytes(original)

  const jpeg = inspectJpeg(bytes)
  if (jpeg?.isCutOff) throw new AppError('unreadable')
  if (jpeg?.pixels > MAX_PIXELS) throw new AppError('too_large')

  const tags = await readTags(bytes)
  const saveAsJpeg = await shrink(original, tags.Orientation)
  return { uri: await saveSmall(saveAsJpeg, QUALITIES), exif: placeAndTimeOf(tags) }
}

// Foliage compresses badly, and each platform's encoder has its own scale of quality.
async function saveSmall(saveAsJpeg, [quality, ...lower]) {
  const uri = await saveAsJpeg(quality)
  if (lower.length === 0 || (await sizeOf(uri)) <= TARGET_BYTES) return uri
  await removeFile(uri)
  return saveSmall(saveAsJpeg, lower)
}
