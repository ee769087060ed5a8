import { isWithin } from '../../../rules/geography'
import { appearanceOf, APPEARANCES } from '../../../rules/status'
import { shapeOf } from '../../device/map'
import { MARKER_SIZE } from '../../styles'
import { boundsOfView, project, unproject } from '../../tools/mercator'
import { clamp } from '../../tools/numbers'

// On iOS each marker is a view, and react-native-maps loses some when there are many (its issue
// 5207). One more, for the person's own position, makes 150.
const MAX_GROUPS = 149
// Reports in a cell this small would overlap anyway, so each cell can start as one group.
const CELL_SIZE = MARKER_SIZE * 0.75
const SPACING_STEP = 1.2

export function reportsInView(reports, view, size) {
  const bounds = boundsOfView(view, size)
  return reports.filter(report => isWithin(report, bounds))
}

// Returns the reports in a view as groups `{ lat, lng, reports, appearances }` whose markers do not
// overlap. A report with room around it is a group of one, at its own position.
export function groupReports(reports, view, size) {
  const centre = project(view, view.zoom)
  const place = cluster => placeInFrame(cluster, centre, size)

  let clusters = clusterByCell(reportsInView(reports, view, size), view.zoom).map(place)
  let spacing = 1
  do {
    clusters = mergeOverlapping(clusters, spacing, place)
    spacing *= SPACING_STEP
  } while (clusters.length > MAX_GROUPS)

  return clusters.map(cluster => {
    const { lat, lng } =
      cluster.reports.length > 1 ? unproject(cluster, view.zoom) : cluster.reports[0]
    const appearances = APPEARANCES.filter(appearance => cluster.appearances.has(appearance))
    return { lat, lng, reports: cluster.reports, appearances }
  })
}

// The cells are fixed to the world, so that groups keep their members while the map is dragged.
function clusterByCell(reports, zoom) {
  const cells = new Map()
  for (const report of reports) {
    const { x, y } = project(report, zoom)
    const key = Math.floor(x / CELL_SIZE) * 2 ** 16 + Math.floor(y / CELL_SIZE)
    if (!cells.has(key)) cells.set(key, { sumX: 0, sumY: 0, reports: [], appearances: new Set() })
    const cell = cells.get(key)
    cell.sumX += x
    cell.sumY += y
    cell.reports.push(report)
    cell.appearances.add(appearanceOf(report))
  }
  return [...cells.values()]
}

// A group lies at the mean of its reports, but far enough inside the frame that all of it shows.
function placeInFrame({ sumX, sumY, reports, appearances }, centre, size) {
  const count = reports.length
  const { width, height } = shapeOf(count, appearances.size)
  const inside = (mean, middle, room) =>
    count === 1 ? mean : clamp(mean, middle - room / 2, middle + room / 2)
  const x = inside(sumX / count, centre.x, size.width - width)
  const y = inside(sumY / count, centre.y, size.height - height)
  return { x, y, width, height, sumX, sumY, reports, appearances }
}

// Merges overlapping pairs, the closest first. A merged group is larger and has moved, so this
// repeats until nothing overlaps.
function mergeOverlapping(clusters, spacing, place) {
  const pairs = overlappingPairs(clusters, spacing)
  if (pairs.length === 0) return clusters

  const unmerged = new Set(clusters)
  const merged = []
  for (const { one, other } of pairs.sort((a, b) => a.distance - b.distance)) {
    if (!unmerged.has(one) || !unmerged.has(other)) continue
    unmerged.delete(one)
    unmerged.delete(other)
    merged.push(
      place({
        sumX: one.sumX + other.sumX,
        sumY: one.sumY + other.sumY,
        reports: one.reports.concat(other.reports),
        appearances: new Set([...one.appearances, ...other.appearances])
      })
    )
  }
  return mergeOverlapping([...merged, ...unmerged], spacing, place)
}

function overlappingPairs(clusters, spacing) {
  const pairs = []
  clusters.forEach((one, index) => {
    for (let next = index + 1; next < clusters.length; next++) {
      const other = clusters[next]
      const across = Math.abs(one.x - other.x)
      const down = Math.abs(one.y - other.y)
      if (
        across < (spacing * (one.width + other.width)) / 2 &&
        down < (spacing * (one.height + other.height)) / 2
      ) {
        pairs.push({ one, other, distance: Math.hypot(across, down) })
      }
    }
  })
  return pairs
}
