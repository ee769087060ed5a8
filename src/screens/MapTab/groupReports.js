import { appearanceOf, APPEARANCES } from '../../../rules/status'
import { shapeOf } from '../../device/map'
import { MARKER_SIZE } from '../../styles'
import { project, unproject } from '../../tools/mercator'

// Lengths are in dp on the projected world, and `x` and `y` are a marker's centre.

// On iOS each marker is a view, and react-native-maps loses some when there are many (its issue
// 5207). One more, for the person's own position, makes 150.
const MAX_DRAWN = 149
// Reports in a cell this small would overlap anyway, so each cell starts as one group.
const CELL_SIZE = MARKER_SIZE
const LARGEST = shapeOf(2, APPEARANCES)
const GAP_STEP = 8

// Returns all `reports` as groups `{ lat, lng, reports, appearances }` whose markers do not overlap
// at that zoom. A group lies at the mean of its reports. The map's `size` matters only where such a
// map could show too many markers, and each then keeps a gap around it.
export function groupReports(reports, zoom, size) {
  const cells = sortIntoCells(reports, zoom)
  let groups = mergeOverlapping(cells, 0)
  for (let gap = GAP_STEP; couldOverfill(groups, size); gap += GAP_STEP) {
    groups = mergeOverlapping(cells, gap)
  }

  for (const group of groups) {
    const { lat, lng } = group.reports.length === 1 ? group.reports[0] : unproject(group, zoom)
    Object.assign(group, { lat, lng })
  }
  return groups
}

// The groups whose markers reach into a view, ordered by an `id` that is one of their reports'.
// On Android a marker that changes its place in the order is detached, and is then drawn blank.
export function groupsInView(groups, view, size) {
  const screen = { ...project(view, view.zoom), width: size.width, height: size.height }
  const leastId = (least, { id }) => (id < least ? id : least)
  return groups
    .filter(group => overlap(group, screen, 0))
    .map(group => ({ ...group, id: group.reports.reduce(leastId, group.reports[0].id) }))
    .sort((one, other) => (one.id < other.id ? -1 : 1))
}

const overlap = (one, other, gap) =>
  Math.abs(one.x - other.x) < (one.width + other.width) / 2 + gap &&
  Math.abs(one.y - other.y) < (one.height + other.height) / 2 + gap

const cellKey = (x, y, side) => Math.floor(x / side) * 2 ** 16 + Math.floor(y / side)

function makeGroup(reports, sumX, sumY, seen) {
  const appearances = APPEARANCES.filter(appearance => seen.includes(appearance))
  const { width, height } = shapeOf(reports.length, appearances)
  const [x, y] = [sumX / reports.length, sumY / reports.length]
  return { reports, appearances, sumX, sumY, x, y, width, height }
}

// The fullest cell comes first. Neither the cells nor their order depend on the order of the reports.
function sortIntoCells(reports, zoom) {
  const cells = new Map()
  for (const report of reports) {
    const { x, y } = project(report, zoom)
    const key = cellKey(x, y, CELL_SIZE)
    if (!cells.has(key)) cells.set(key, { reports: [], sumX: 0, sumY: 0 })
    const cell = cells.get(key)
    cell.reports.push(report)
    // With fewer digits the sums are exact, in whatever order they are added.
    cell.sumX += Math.fround(x)
    cell.sumY += Math.fround(y)
  }
  return [...cells.values()]
    .map(({ reports, sumX, sumY }) => makeGroup(reports, sumX, sumY, reports.map(appearanceOf)))
    .sort((a, b) => b.reports.length - a.reports.length || a.y - b.y || a.x - b.x)
}

// Places one group at a time. One that overlaps a placed group merges with the nearest such, and the
// result is placed anew. A grid keeps the search to the neighbourhood.
function mergeOverlapping(groups, gap) {
  const side = Math.max(LARGEST.width, LARGEST.height) + gap
  const grid = new Map()

  function nearestOverlapping(group) {
    const distanceTo = other => Math.hypot(group.x - other.x, group.y - other.y)
    let nearest
    for (let x = -side; x <= side; x += side) {
      for (let y = -side; y <= side; y += side) {
        grid.get(cellKey(group.x + x, group.y + y, side))?.forEach(other => {
          if (!overlap(group, other, gap)) return
          if (!nearest || distanceTo(other) < distanceTo(nearest)) nearest = other
        })
      }
    }
    return nearest
  }

  for (let group of groups) {
    for (let other; (other = nearestOverlapping(group)); group = merge(group, other)) {
      grid.get(cellKey(other.x, other.y, side)).delete(other)
    }
    const key = cellKey(group.x, group.y, side)
    grid.set(key, (grid.get(key) ?? new Set()).add(group))
  }
  return [...grid.values()].flatMap(placed => [...placed])
}

const merge = (one, other) =>
  makeGroup(
    one.reports.concat(other.reports),
    one.sumX + other.sumX,
    one.sumY + other.sumY,
    one.appearances.concat(other.appearances)
  )

// Whether a map of that size could show too many of the groups, wherever it is dragged. It always
// lies within five neighbouring columns that are a quarter of its width.
function couldOverfill(groups, size) {
  const [width, height] = [size.width + LARGEST.width, size.height + LARGEST.height]
  const strips = {}
  for (const { x, y } of [...groups].sort((a, b) => a.y - b.y)) {
    const column = Math.floor(x / (width / 4))
    for (let strip = column; strip < column + 5; strip++) {
      const above = (strips[strip] ??= [])
      if (above.length >= MAX_DRAWN && y - above.at(-MAX_DRAWN) < height) return true
      above.push(y)
    }
  }
  return false
}
