import sharp from 'sharp'

import { PHOTO_LONGEST_SIDE } from '../../../rules/limits.js'
import { ApiError } from '../../errors.js'
import { createQueue, createQueuePerKey } from './queues.js'

const MAX_PIXELS = 64_000_000
// Resizing holds whole rows in memory. The widest phone panoramas are under this.
const MAX_SIDE = 32_768
const SMALL_LONGEST_SIDE = 480
// Some formats are decoded whole, at up to 8 bytes a pixel. Two such would not fit in memory.
const HUGE_PIXELS = 16_000_000

// By default sharp also renders SVG, TIFF and more.
sharp.block({ operation: ['VipsForeignLoad'] })
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map(type => `VipsForeignLoad${type}Buffer`) })
// Its cache would keep uploads in memory, with their metadata.
sharp.cache(false)

// A network has one photo at a time in the shared queues, so it cannot crowd the others out.
const enqueueForNetwork = createQueuePerKey({ concurrency: 1, maxWaiting: 64 })
const enqueueHuge = createQueue({ concurrency: 1, maxWaiting: 2 })
const enqueue = createQueue({ concurrency: 2, maxWaiting: 64 })

// Returns `{ full, small }`: upright JPEGs that hold the upload's pixels and nothing else.
export async function cleanPhoto(upload, network) {
  const { width, height } = await readHeader(upload).catch(refuseUnreadable)
  if (width * height > MAX_PIXELS || Math.max(width, height) > MAX_SIDE) {
    throw new ApiError('too_large')
  }

  const clean = () => enqueue(() => redraw(upload).catch(refuseUnreadable))
  return enqueueForNetwork(network, width * height > HUGE_PIXELS ? () => enqueueHuge(clean) : clean)
}

// sharp reports a bad image with a plain Error. Any other class, such as TypeError, is a bug.
function refuseUnreadable(error) {
  throw error.name === 'Error' ? new ApiError('unreadable_photo') : error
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
