import { boundsAround } from '../../../rules/geography'
import { MAX_ZOOM } from '../../device/map'
import { MARKER_SIZE } from '../../styles'
import { project, viewOfBounds } from '../../tools/mercator'
import { clamp } from '../../tools/numbers'

// Close enough to tell where a report is, and wide enough to show a town.
const REPORT_ZOOM = 11
// With this many dp to the next report, a report has a marker of its own.
const ROOM = 2 * MARKER_SIZE
// A shorter step would hardly show, and a longer one would lose the person's bearings.
const MIN_ZOOM_STEP = 0.25
const MAX_ZOOM_STEP = 4
// The part of the frame that a group is spread over, which keeps it clear of the controls.
const SPREAD = 0.6

// The closer view that a tap on a group leads to, or null if zooming would not take it apart.
export function viewToSplit({ reports }, view, { width, height }) {
  const bounds = boundsAround(reports)
  const zoomToFit = (width, height) => viewOfBounds(bounds, { width, height }).zoom
  if (zoomToFit(MARKER_SIZE, MARKER_SIZE) >= MAX_ZOOM) return null

  const zoom = Math.min(
    Math.max(zoomToFit(width * SPREAD, height * SPREAD), view.zoom + 1),
    zoomToFit(width - MARKER_SIZE, height - MARKER_SIZE),
    view.zoom + MAX_ZOOM_STEP,
    MAX_ZOOM
  )
  return zoom >= view.zoom + MIN_ZOOM_STEP ? { ...viewOfBounds(bounds, { width }), zoom } : null
}

// A view centred on `report`, as close as it takes to give it a marker of its own among `reports`.
export function viewOfReport(report, reports) {
  const centre = project(report, 0)
  let room = Infinity
  for (const other of reports) {
    const { x, y } = project(other, 0)
    if (other !== report) room = Math.min(room, Math.hypot(x - centre.x, y - centre.y))
  }
  const zoom = clamp(Math.ceil(Math.log2(ROOM / room)), REPORT_ZOOM, MAX_ZOOM)
  return { lat: report.lat, lng: report.lng, zoom }
}
