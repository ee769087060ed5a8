import { v4 as uuid } from 'react-native-uuid/dist/v4'

import { AppError, rethrowAs } from '../../tools/errors'
import { readBytes, readPhoto, removeFile, sizeOf, writePhoto } from '../files'
import { randomBytes } from '../random'
import { placeAndTimeOf } from './exifValues'
import { inspectJpeg } from './formats'
import { chooseFromGallery } from './gallery'
import { NO_EDITS } from './geometry'
import { readTags } from './readTags'
import { render } from './render'

export { dataUriOf, discardPhoto, photoUri, restorePhotos } from '../files'

// An original is `{ bytes, orientation, exif }`: the file that was picked, held in memory only.
// A photo is `{ id, width, height, exif }`: a small JPEG made from it, with no metadata, which stays
// in storage until it is discarded. `exif` is where and when the original says that it was taken.

// The file, and then its pixels, must fit in a modest phone's memory.
const MAX_BYTES = 30_000_000
const MAX_PIXELS = 65_000_000

const TARGET_BYTES = 400_000
const QUALITIES = [80, 65, 50]

// Resolves to null if the person picks nothing.
export async function pickOriginal() {
  const file = await chooseFromGallery().catch(rethrowAs('unavailable'))
  if (!file) return null
  try {
    return await readOriginal(file).catch(rethrowAs('unreadable'))
  } finally {
    // The picker's copy holds the exact position.
    await removeFile(file)
  }
}

async function readOriginal(file) {
  if ((await sizeOf(file)) > MAX_BYTES) throw new AppError('too_large')
  const bytes = await readBytes(file)

  const jpeg = inspectJpeg(bytes)
  if (jpeg?.isCutOff) throw new AppError('unreadable')
  if (jpeg?.pixels > MAX_PIXELS) throw new AppError('too_large')

  const tags = await readTags(bytes)
  return { bytes, orientation: tags.Orientation, exif: placeAndTimeOf(tags) }
}

// For editing a draft's photo, whose real original went when its form was closed.
export const asOriginal = async photo => ({
  bytes: await readPhoto(photo).catch(rethrowAs('photo_gone')),
  exif: photo.exif
})

export async function createPhoto(original, edits = NO_EDITS) {
  const { width, height, toJpeg } = await render(original, edits).catch(rethrowAs('unreadable'))
  const photo = { id: uuid({ random: randomBytes(16) }), width, height, exif: original.exif }
  await writePhoto(photo, await encodeSmall(toJpeg, QUALITIES)).catch(rethrowAs('storage'))
  return photo
}

// Foliage compresses badly, and each platform's encoder has its own scale of quality.
async function encodeSmall(toJpeg, [quality, ...lower]) {
  const jpeg = await toJpeg(quality)
  return lower.length === 0 || jpeg.length <= TARGET_BYTES ? jpeg : encodeSmall(toJpeg, lower)
}
