import pLimit from 'p-limit'
import sharp from 'sharp'

import { PHOTO_LONGEST_SIDE } from '../../rules/limits.js'
import { ApiError, unavailable } from './ApiError.js'

const MAX_PIXELS = 64_000_000
const SMALL_LONGEST_SIDE = 480
// Some formats are decoded whole, at up to 8 bytes a pixel. Two such would not fit in memory.
const HUGE_PIXELS = 16_000_000

// Left alone, sharp also renders SVG, TIFF and more.
sharp.block({ operation: ['VipsForeignLoad'] })
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map(type => `VipsForeignLoad${type}Buffer`) })
// Its cache would hold on to uploads, metadata and all.
sharp.cache(false)

// The lines are short, so that an upload is answered within minutes even at the back of one.
function createQueue({ concurrency, maxWaiting }) {
  const limit = pLimit(concurrency)
  return work => (limit.pendingCount < maxWaiting ? limit(work) : Promise.reject(unavailable()))
}

const enqueue = createQueue({ concurrency: 2, maxWaiting: 64 })
const enqueueHuge = createQueue({ concurrency: 1, maxWaiting: 2 })

// Returns `{ full, small }`: upright JPEGs that hold the upload's pixels and nothing else.
export async function cleanPhoto(upload) {
  const { width, height } = await readHeader(upload).catch(refuseUnreadable)
  if (width * height > MAX_PIXELS) throw new ApiError('too_large')

  const clean = () => enqueue(() => redraw(upload).catch(refuseUnreadable))
  return width * height > HUGE_PIXELS ? enqueueHuge(clean) : clean()
}

function refuseUnreadable() {
  throw new ApiError('unreadable_photo')
}

const readHeader = async upload => sharp(upload, { limitInputPixels: false }).metadata()

async function redraw(upload) {
  // The default level refuses ordinary Samsung and trail-camera files; 'none' takes cut-off ones.
  const upright = sharp(upload, { failOn: 'error', autoOrient: true })
  const full = await toJpeg(upright.flatten({ background: 'white' }), PHOTO_LONGEST_SIDE)
  return { full, small: await toJpeg(sharp(full), SMALL_LONGEST_SIDE) }
}

const toJpeg = (image, side) =>
  image.resize(side, side, { fit: 'inside', withoutEnlargement: true }).jpeg().toBuffer()
