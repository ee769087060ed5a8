import { boundsAround, isWithin } from '../../../rules/geography'
import { MARKER_SIZE, MAX_ZOOM } from '../../styles'
import { boundsOfView, viewOfBounds } from '../../tools/mercator'

// Close enough to tell where a report is, and wide enough to show a town.
const REPORT_ZOOM = 11
// A report that has this much of the screen to itself has a marker of its own.
const ROOM = { width: 4 * MARKER_SIZE, height: 3 * MARKER_SIZE }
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
  const view = { lat: report.lat, lng: report.lng, zoom: REPORT_ZOOM }
  for (; view.zoom < MAX_ZOOM; view.zoom++) {
    const around = boundsOfView(view, ROOM)
    if (!reports.some(other => other !== report && isWithin(other, around))) break
  }
  return view
}
