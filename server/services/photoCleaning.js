import pLimit from 'p-limit'
import sharp from 'sharp'

import { PHOTO_LONGEST_SIDE } from '../../rules/limits.js'
import { Refusal, unavailable } from './Refusal.js'

const MOST_PIXELS = 64_000_000
const SMALL_LONGEST_SIDE = 480
const MOST_WAITING = 64

// Left alone, sharp also renders SVG, TIFF and more.
sharp.block({ operation: ['VipsForeignLoad'] })
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map(type => `VipsForeignLoad${type}Buffer`) })
// Its cache would hold on to uploads, metadata and all.
sharp.cache(false)

const twoAtATime = pLimit(2)

// Gives `{ full, small }`: upright JPEGs that hold the upload's pixels and nothing else.
export async function cleanPhoto(upload) {
  const { width, height } = await readHeader(upload).catch(refuseUnreadable)
  if (width * height > MOST_PIXELS) throw new Refusal('too_large')
  if (twoAtATime.pendingCount >= MOST_WAITING) throw unavailable()
  return twoAtATime(() => redraw(upload).catch(refuseUnreadable))
}

function refuseUnreadable() {
  throw new Refusal('unreadable_photo')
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
