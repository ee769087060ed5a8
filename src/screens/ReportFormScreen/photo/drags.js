import { WHOLE } from '../../../device/photo/geometry'
import { clamp } from '../../../tools/numbers'

// What one drag of a finger does to the edits. A drag is `{ from, to, dp }`: two points, and the
// size of one dp, all as `{ x, y }` in fractions of the whole photo. The lengths below are in dp.

const TAP_SLOP = 6
const EDGE_REACH = 28
const SMALLEST_CROP = 40
const TAPPED_BOX = 48
// A stroke along a number plate, as with a marker pen, must cover something.
const THINNEST_BOX = 16

const AXES = [
  ['x', 'left', 'right'],
  ['y', 'top', 'bottom']
]

// Builds a rectangle from the `[start, end]` that `spanOf` gives along each axis.
function rectFrom(spanOf) {
  const [[left, right], [top, bottom]] = AXES.map(names => spanOf(...names))
  return { left, top, right, bottom }
}

export const isTap = ({ from, to, dp }) =>
  Math.hypot((to.x - from.x) / dp.x, (to.y - from.y) / dp.y) < TAP_SLOP

// The rectangle between the drag's ends, at least `smallest` each way, and within `bounds`.
const drawRect = ({ from, to, dp }, smallest, bounds) =>
  rectFrom((axis, start, end) => {
    const [a, b] = [from, to].map(point => clamp(point[axis], bounds[start], bounds[end]))
    const length = clamp(smallest * dp[axis], Math.abs(a - b), bounds[end] - bounds[start])
    const first = clamp((a + b - length) / 2, bounds[start], bounds[end] - length)
    return [first, first + length]
  })

const contains = (rect, point, margin = { x: 0, y: 0 }) =>
  AXES.every(
    ([axis, start, end]) =>
      point[axis] >= rect[start] - margin[axis] && point[axis] <= rect[end] + margin[axis]
  )

// A drag may start beside the photo, so that a box can reach its very edge.
export function dragBox(edits, drag) {
  const { crop, boxes } = edits
  const isBeside = AXES.some(([axis, start, end]) => {
    const ends = [drag.from[axis], drag.to[axis]]
    return Math.max(...ends) < crop[start] || Math.min(...ends) > crop[end]
  })
  if (isBeside) return edits
  const box = drawRect(drag, isTap(drag) ? TAPPED_BOX : THINNEST_BOX, crop)
  return { crop, boxes: [...boxes, box] }
}

// A drag from an edge or a corner resizes the frame, and one from inside moves it. Any other draws
// a new frame, as does one inside a frame that has no room to move.
export function dragCrop(edits, drag) {
  if (isTap(drag)) return edits
  const { crop } = edits
  const edges = edgesAt(crop, drag)
  const canMove = contains(crop, drag.from) && !isWhole(crop)

  if (edges.length > 0) return { ...edits, crop: resize(crop, edges, drag) }
  return { ...edits, crop: canMove ? move(crop, drag) : drawRect(drag, SMALLEST_CROP, WHOLE) }
}

const isWhole = ({ left, top, right, bottom }) => (right - left) * (bottom - top) > 0.99

function edgesAt(crop, { from, dp }) {
  const reach = { x: EDGE_REACH * dp.x, y: EDGE_REACH * dp.y }
  if (!contains(crop, from, reach)) return []

  return AXES.flatMap(([axis, start, end]) => {
    // The middle of a small frame is left for moving it.
    const inward = Math.min(reach[axis], (crop[end] - crop[start]) / 4)
    if (from[axis] < crop[start] + inward) return [start]
    return from[axis] > crop[end] - inward ? [end] : []
  })
}

const resize = (crop, edges, { from, to, dp }) =>
  rectFrom((axis, start, end) => {
    const shift = to[axis] - from[axis]
    const smallest = Math.min(SMALLEST_CROP * dp[axis], crop[end] - crop[start])
    return [
      edges.includes(start) ? clamp(crop[start] + shift, 0, crop[end] - smallest) : crop[start],
      edges.includes(end) ? clamp(crop[end] + shift, crop[start] + smallest, 1) : crop[end]
    ]
  })

const move = (crop, { from, to }) =>
  rectFrom((axis, start, end) => {
    const shift = clamp(to[axis] - from[axis], -crop[start], 1 - crop[end])
    return [crop[start] + shift, crop[end] + shift]
  })
