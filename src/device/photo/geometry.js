import { PHOTO_LONGEST_SIDE } from '../../../rules/limits'

const MIRRORED = [2, 4, 5, 7]
const DEGREES = { 3: 180, 4: 180, 5: 270, 6: 90, 7: 90, 8: 270 }

// The `[width, height]` at which an image is sent. A small one is not enlarged.
export function fittedSize({ width, height }) {
  const scale = Math.min(1, PHOTO_LONGEST_SIDE / Math.max(width, height))
  return [width, height].map(side => Math.max(1, Math.round(side * scale)))
}

// What makes pixels with this EXIF orientation upright: first a mirror, then a clockwise turn.
export const turnFor = orientation => ({
  isMirrored: MIRRORED.includes(orientation),
  degrees: DEGREES[orientation] ?? 0
})
