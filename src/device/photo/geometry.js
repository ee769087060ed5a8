import { PHOTO_LONGEST_SIDE } from '../../../rules/limits'

// Edits are a `crop` and a list of `boxes`. Each is `{ left, top, right, bottom }`, in fractions of
// the whole, upright photo.
export const WHOLE = { left: 0, top: 0, right: 1, bottom: 1 }
export const NO_EDITS = { crop: WHOLE, boxes: [] }

const MIRRORED = [2, 4, 5, 7]
const DEGREES = { 3: 180, 4: 180, 5: 270, 6: 90, 7: 90, 8: 270 }

// Works out in pixels how a decoded image becomes the photo that is sent. `orientation` is the EXIF
// orientation, if the decoder has not applied it. The steps are, in order:
// - cut out `area`, and shrink it to `size`
// - mirror it if `isMirrored`, and turn it `degrees` clockwise, which makes it `width` by `height`
// - fill the `boxes`
export function planRender(decoded, orientation, { crop, boxes }) {
  const isMirrored = MIRRORED.includes(orientation)
  const degrees = DEGREES[orientation] ?? 0
  const turned = ({ width, height }) =>
    degrees % 180 ? { width: height, height: width } : { width, height }

  const upright = turned(decoded)
  const cut = pixelsOf(crop, upright)
  const kept = fractionsOf(cut, upright)
  const result = shrunk(cut)

  return {
    area: pixelsOf(asStored(kept, degrees, isMirrored), decoded),
    size: turned(result),
    isMirrored,
    degrees,
    ...result,
    boxes: boxes
      .map(box => clip(relativeTo(kept, box)))
      .filter(({ left, top, right, bottom }) => left < right && top < bottom)
      .map(box => pixelsOf(box, result, Math.floor, Math.ceil))
  }
}

// The same rectangle, in fractions of `frame`.
export function relativeTo(frame, { left, top, right, bottom }) {
  const x = value => (value - frame.left) / (frame.right - frame.left)
  const y = value => (value - frame.top) / (frame.bottom - frame.top)
  return { left: x(left), top: y(top), right: x(right), bottom: y(bottom) }
}

const clip = ({ left, top, right, bottom }) => ({
  left: Math.max(left, 0),
  top: Math.max(top, 0),
  right: Math.min(right, 1),
  bottom: Math.min(bottom, 1)
})

// Always at least one pixel, and inside the image.
function pixelsOf(rect, { width, height }, roundStart = Math.round, roundEnd = Math.round) {
  const x = Math.min(roundStart(rect.left * width), width - 1)
  const y = Math.min(roundStart(rect.top * height), height - 1)
  return {
    x,
    y,
    width: Math.max(1, roundEnd(rect.right * width) - x),
    height: Math.max(1, roundEnd(rect.bottom * height) - y)
  }
}

const fractionsOf = ({ x, y, width, height }, image) => ({
  left: x / image.width,
  top: y / image.height,
  right: (x + width) / image.width,
  bottom: (y + height) / image.height
})

// Where a part of the upright photo lies before the mirror and the turn.
function asStored({ left, top, right, bottom }, degrees, isMirrored) {
  if (degrees > 0) {
    const turnedBack = { left: top, top: 1 - right, right: bottom, bottom: 1 - left }
    return asStored(turnedBack, degrees - 90, isMirrored)
  }
  return isMirrored
    ? { left: 1 - right, top, right: 1 - left, bottom }
    : { left, top, right, bottom }
}

// A small image is not enlarged.
function shrunk({ width, height }) {
  const scale = Math.min(1, PHOTO_LONGEST_SIDE / Math.max(width, height))
  const scaled = side => Math.max(1, Math.round(side * scale))
  return { width: scaled(width), height: scaled(height) }
}
