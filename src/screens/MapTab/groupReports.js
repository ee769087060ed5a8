import { appearanceOf, APPEARANCES } from '../../../rules/status'
import { shapeOf } from '../../device/map'
import { MARKER_SIZE } from '../../styles'
import { project, unproject } from '../../tools/mercator'

// Lengths are in dp on the projected world, and `x` and `y` are a marker's centre.

// On iOS each marker is a view, and react-native-maps loses some when there are many (its issue
// 5207). One more, for the person's own position, makes 150.
const MAX_DRAWN = 149
const LARGEST = shapeOf(2, APPEARANCES)
const GAP_STEP = 8
const NONE = []

// Returns all `reports` as groups whose markers do not overlap at that zoom. A group lies at the mean
// of its reports. The map's `size` matters only where such a map could show too many markers, and
// each then keeps a gap around it.
export function groupReports(reports, zoom, size) {
  const cells = sortIntoCells(reports, zoom)
  let groups = mergeOverlapping(cells, 0)
  for (let gap = GAP_STEP; couldOverfill(groups, size); gap += GAP_STEP) {
    groups = mergeOverlapping(cells, gap)
  }
  return groups
}

// The groups whose markers reach into a view, as `{ id, lat, lng, reports, appearances }`. They are
// ordered by `id`, which is one of their reports'. On Android a marker that changes its place in the
// order is detached, and is then drawn blank.
export function groupsInView(groups, view, size) {
  const screen = { ...project(view, view.zoom), width: size.width, height: size.height }
  return groups
    .filter(group => overlap(group, screen, 0))
    .map(({ x, y, reports, appearances }) => {
      const { lat, lng } = reports.length === 1 ? reports[0] : unproject({ x, y }, view.zoom)
      const { id } = reports.reduce((first, report) => (report.id < first.id ? report : first))
      return { id, lat, lng, reports, appearances }
    })
    .sort((one, other) => (one.id < other.id ? -1 : 1))
}

const overlap = (one, other, gap) =>
  Math.abs(one.x - other.x) < (one.width + other.width) / 2 + gap &&
  Math.abs(one.y - other.y) < (one.height + other.height) / 2 + gap

const distance = (one, other) => Math.hypot(one.x - other.x, one.y - other.y)

const cellKey = (x, y, side) => Math.floor(x / side) * 2 ** 16 + Math.floor(y / side)

// `mix` has a bit for each appearance among the reports.
const mixes = []
function makeGroup({ reports, sumX, sumY, mix }) {
  const appearances = (mixes[mix] ??= APPEARANCES.filter((_, bit) => mix & (1 << bit)))
  const { width, height } = shapeOf(reports.length, appearances)
  const count = reports.length
  return { reports, sumX, sumY, mix, appearances, x: sumX / count, y: sumY / count, width, height }
}

const merge = (one, other) =>
  makeGroup({
    reports: one.reports.concat(other.reports),
    sumX: one.sumX + other.sumX,
    sumY: one.sumY + other.sumY,
    mix: one.mix | other.mix
  })

// Reports in a cell of a marker's size would overlap anyway, so each cell starts as one group. The
// fullest comes first, and nothing depends on the order of the reports.
function sortIntoCells(reports, zoom) {
  const cells = new Map()
  for (const report of reports) {
    const { x, y } = project(report, zoom)
    const key = cellKey(x, y, MARKER_SIZE)
    let cell = cells.get(key)
    if (!cell) cells.set(key, (cell = { reports: [], sumX: 0, sumY: 0, mix: 0 }))
    cell.reports.push(report)
    // With fewer digits the sums are exact, in whatever order they are added.
    cell.sumX += Math.fround(x)
    cell.sumY += Math.fround(y)
    cell.mix |= 1 << APPEARANCES.indexOf(appearanceOf(report))
  }
  return [...cells.values()]
    .map(makeGroup)
    .sort((a, b) => b.reports.length - a.reports.length || a.y - b.y || a.x - b.x)
}

// Places one group at a time. One that overlaps a placed group merges with the nearest such, and the
// result is placed anew. Only four cells of a grid can hold groups that are within `reach` of it.
function mergeOverlapping(groups, gap) {
  const reach = Math.max(LARGEST.width, LARGEST.height) + gap
  const grid = new Map()

  function nearestOverlapping(group) {
    let nearest
    for (let corner = 0; corner < 4; corner++) {
      const key = cellKey(
        group.x + (corner % 2 ? reach : -reach),
        group.y + (corner < 2 ? reach : -reach),
        2 * reach
      )
      for (const other of grid.get(key) ?? NONE) {
        if (!overlap(group, other, gap)) continue
        if (!nearest || distance(group, other) < distance(group, nearest)) nearest = other
      }
    }
    return nearest
  }

  function place(group) {
    const other = nearestOverlapping(group)
    const { x, y } = other ?? group
    const key = cellKey(x, y, 2 * reach)
    const placed = grid.get(key)
    if (other) {
      placed.splice(placed.indexOf(other), 1)
      place(merge(group, other))
    } else if (placed) placed.push(group)
    else grid.set(key, [group])
  }

  groups.forEach(place)
  return [...grid.values()].flat()
}

// Whether a map of that size could show too many of the groups, wherever it is dragged. It always
// lies within five neighbouring columns that are a quarter of its width.
function couldOverfill(groups, size) {
  const [width, height] = [size.width + LARGEST.width, size.height + LARGEST.height]
  const strips = []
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
