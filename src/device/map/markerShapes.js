import { MARKER_SIZE } from '../../styles'

// A group is drawn as a paw print: a pad with the count, and a toe for each appearance in it. Kills
// and disputed reports get larger toes, so that they stand out without colour. Lengths are in dp.
const PAD_SIZE = 34
export const PAD_BORDER = 1.5
const TOE_SIZES = { unverified: 21, verified: 21, kill: 27, disputed: 30, disputedKill: 30 }
// A marker's picture has a clear margin, so only this share of it is the symbol.
const SYMBOL_SHARE = 0.76
// How far a toe reaches in over the pad.
const TOE_INSET = 2
// A single toe straight above the pad would look like a head on a body.
const SINGLE_TOE_ANGLE = 0.7
const ROOM_FOR_NEW_TAG = 5

// By the number of digits.
const COUNT_FONT_SIZES = [16, 15, 13, 11]
const SMALLEST_FONT_SIZE = 9

export const countFontSize = count =>
  COUNT_FONT_SIZES[String(count).length - 1] ?? SMALLEST_FONT_SIZE

// A circle's box, placed by its centre.
const boxAround = (x, y, size) => ({
  position: 'absolute',
  left: x - size / 2,
  top: y - size / 2,
  width: size,
  height: size
})

// The toes lie side by side along the pad's upper edge. Positions are from the pad's centre.
function placeToes(appearances) {
  const toes = appearances.map(appearance => {
    const size = TOE_SIZES[appearance]
    const distance = PAD_SIZE / 2 + (size * SYMBOL_SHARE) / 2 - TOE_INSET
    return { size, distance, arc: (size * SYMBOL_SHARE) / distance }
  })
  const fullArc = toes.reduce((sum, { arc }) => sum + arc, 0)

  let start = (toes.length === 1 ? SINGLE_TOE_ANGLE : 0) - fullArc / 2
  return toes.map(({ size, distance, arc }) => {
    const angle = start + arc / 2
    start += arc
    return { x: distance * Math.sin(angle), y: -distance * Math.cos(angle), size }
  })
}

function pawShape(appearances) {
  const toes = placeToes(appearances)
  const halfWidth = Math.ceil(
    Math.max(MARKER_SIZE / 2, ...toes.map(({ x, size }) => Math.abs(x) + size / 2))
  )
  const padY = Math.ceil(Math.max(...toes.map(({ y, size }) => size / 2 - y)))
  return {
    width: 2 * halfWidth,
    height: padY + PAD_SIZE / 2 + ROOM_FOR_NEW_TAG,
    pad: boxAround(halfWidth, padY, PAD_SIZE),
    symbols: toes.map(({ x, y, size }) => boxAround(halfWidth + x, padY + y, size))
  }
}

const SINGLE = {
  width: MARKER_SIZE,
  height: MARKER_SIZE,
  symbols: [boxAround(MARKER_SIZE / 2, MARKER_SIZE / 2, MARKER_SIZE)]
}
const pawShapes = {}

// A marker's `width` and `height`, with the boxes of its `symbols` and, for a group, its `pad`.
export const shapeOf = (count, appearances) =>
  count === 1 ? SINGLE : (pawShapes[appearances] ??= pawShape(appearances))
