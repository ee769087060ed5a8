import { PHOTO_LONGEST_SIDE } from '../../../rules/limits'

// The `[width, height]` at which an image is sent. A small one is not enlarged.
export function fittedSize({ width, height }) {
  const scale = Math.min(1, PHOTO_LONGEST_SIDE / Math.max(width, height))
  return [width, height].map(side => Math.max(1, Math.round(side * scale)))
}
