import { isWithin } from '../../../rules/geography'
import { appearanceOf, APPEARANCES } from '../../../rules/status'
import { shapeOf } from '../../device/map'
import { MARKER_SIZE } from '../../styles'
import { boundsOfView, project, unproject } from '../../tools/mercator'

import { distanceBetween, frameOf, isCovered, moveIntoSight, overlap } from './markerBoxes'

// On iOS each marker is a view, and react-native-maps loses some when there are many (its issue
// 5207). One more, for the person's own position, makes 150.
const MAX_GROUPS = 149
// Reports in a cell this small would overlap anyway, so each cell can start as one group.
const CELL_SIZE = MARKER_SIZE * 0.75
// How far a group may move from its `home` to avoid a merge, in dp.
const MAX_SHIFT = 16
// While there are too many groups, each keeps this much more room around it, in dp.
const GAP_STEP = 8

// Returns the reports in a view as groups `{ lat, lng, reports, appearances }` whose markers do not
// overlap each other or the `controls`, which are boxes `{ left, top, width, height }` on the screen.
// A report with room around it is a group of one, at its own position.
export function groupReports(reports, view, size, controls = []) {
  const frame = frameOf(view, size, controls)
  const bounds = boundsOfView(view, size)
  const inView = reports.filter(report => isWithin(report, bounds))
  const cells = sortIntoCells(inView, view.zoom)

  let boxes = removeOverlaps(
    cells.map(cell => toBox(cell, frame)),
    frame,
    0
  )
  for (let gap = GAP_STEP; boxes.length > MAX_GROUPS; gap += GAP_STEP) {
    boxes = removeOverlaps(boxes, frame, gap)
  }

  return boxes.map(({ x, y, isPinned, reports, appearances }) => {
    const { lat, lng } = isPinned ? reports[0] : unproject({ x, y }, view.zoom)
    return { lat, lng, reports, appearances }
  })
}

// The cells are fixed to the world, so that groups keep their members while the map is dragged.
function sortIntoCells(reports, zoom) {
  const cells = new Map()
  for (const report of reports) {
    const { x, y } = project(report, zoom)
    const key = Math.floor(x / CELL_SIZE) * 2 ** 16 + Math.floor(y / CELL_SIZE)
    if (!cells.has(key)) cells.set(key, { sumX: 0, sumY: 0, reports: [], seen: new Set() })
    const cell = cells.get(key)
    cell.sumX += x
    cell.sumY += y
    cell.reports.push(report)
    cell.seen.add(appearanceOf(report))
  }
  return [...cells.values()]
}

// The marker's box, as near the mean of its reports as it can be seen. A single report is pinned to
// its position, unless a control would cover it.
function toBox({ sumX, sumY, reports, seen }, frame) {
  const appearances = APPEARANCES.filter(appearance => seen.has(appearance))
  const { width, height } = shapeOf(reports.length, appearances)
  const atMean = { x: sumX / reports.length, y: sumY / reports.length, width, height }
  const isPinned = reports.length === 1 && !isCovered(atMean, frame)
  const home = isPinned ? atMean : moveIntoSight(atMean, frame)
  return { x: home.x, y: home.y, width, height, home, isPinned, sumX, sumY, reports, appearances }
}

// Parts or merges overlapping pairs, the closest first. A merged group is larger and has moved, so
// this repeats until nothing overlaps.
function removeOverlaps(boxes, frame, gap) {
  const pairs = overlappingPairs(boxes, gap)
  if (pairs.length === 0) return boxes

  const current = new Set(boxes)
  const replace = (old, box) => {
    old.forEach(each => current.delete(each))
    current.add(box)
  }
  const tryShifting = (box, obstacle) => {
    const isFree = spot => [...current].every(other => other === box || !overlap(spot, other, gap))
    const spot = spotsBeside(box, obstacle, frame, gap).find(isFree)
    if (spot) replace([box], spot)
    return Boolean(spot)
  }

  for (const { one, other } of pairs.sort((a, b) => a.distance - b.distance)) {
    if (!current.has(one) || !current.has(other)) continue
    if (!tryShifting(one, other) && !tryShifting(other, one)) {
      replace([one, other], merge(one, other, frame))
    }
  }
  return removeOverlaps([...current], frame, gap)
}

function overlappingPairs(boxes, gap) {
  const pairs = []
  boxes.forEach((one, index) => {
    for (let next = index + 1; next < boxes.length; next++) {
      const other = boxes[next]
      if (overlap(one, other, gap))
        pairs.push({ one, other, distance: distanceBetween(one, other) })
    }
  })
  return pairs
}

// Where a group would just clear `obstacle`, sideways or up and down.
function spotsBeside(box, obstacle, frame, gap) {
  if (box.isPinned) return []

  const clear = (axis, side) =>
    obstacle[axis] +
    Math.sign(box[axis] - obstacle[axis]) * ((box[side] + obstacle[side]) / 2 + gap + 1)
  return [
    { x: clear('x', 'width'), y: box.y },
    { x: box.x, y: clear('y', 'height') }
  ]
    .filter(spot => distanceBetween(spot, box.home) <= MAX_SHIFT)
    .map(spot => ({ ...box, ...moveIntoSight({ ...box, ...spot }, frame) }))
}

const merge = (one, other, frame) =>
  toBox(
    {
      sumX: one.sumX + other.sumX,
      sumY: one.sumY + other.sumY,
      reports: one.reports.concat(other.reports),
      seen: new Set([...one.appearances, ...other.appearances])
    },
    frame
  )
