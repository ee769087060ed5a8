import Supercluster from 'supercluster'

import { appearanceOf, APPEARANCES } from '../../../rules/status'
import { MARKER_SIZE } from '../../styles'
import { project } from '../../tools/mercator'

const MAX_UNGROUPED = 300
// Markers just past the edge are drawn too, so that a short drag shows no bare map.
const MARGIN = 120
const GROUP_RADIUS = 56
const FINGER_RADIUS = MARKER_SIZE / 2

const isGroupable = report => report.kind === 'sighting' && report.status !== 'disputed'
const rankOf = appearance => APPEARANCES.indexOf(appearance) + 1

// The markers for a view `{ lat, lng, zoom }` of a given size: one for each report near it, or,
// where that is too many, groups for the sightings. Kills and disputed reports always stand alone.
export function layOutMarkers(reports, view, { width, height }) {
  const centre = project(view, view.zoom)
  const isNear = position => {
    const { x, y } = project(position, view.zoom)
    return (
      Math.abs(x - centre.x) <= width / 2 + MARGIN && Math.abs(y - centre.y) <= height / 2 + MARGIN
    )
  }

  const near = reports.filter(isNear)
  if (near.length <= MAX_UNGROUPED) return near.map(toMarker)

  return [
    ...groupSightings(reports.filter(isGroupable), Math.round(view.zoom)).filter(isNear),
    ...near.filter(report => !isGroupable(report)).map(toMarker)
  ]
}

// The key holds the appearance, since a native marker that keeps its key keeps its picture.
function toMarker(report) {
  const { id, lat, lng } = report
  const appearance = appearanceOf(report)
  const rank = rankOf(appearance)
  return { key: `${id}/${appearance}`, lat, lng, appearance, rank, listReports: () => [report] }
}

// Groups all sightings, not only the near ones, so that groups stay put while the map is dragged.
function groupSightings(sightings, zoom) {
  const index = new Supercluster({
    minZoom: zoom,
    maxZoom: zoom,
    radius: GROUP_RADIUS,
    extent: 256
  })
  index.load(
    sightings.map(report => ({
      geometry: { type: 'Point', coordinates: [report.lng, report.lat] },
      properties: report
    }))
  )

  return index.getClusters([-180, -85, 180, 85], zoom).map(({ id, geometry, properties }) => {
    if (!properties.cluster) return toMarker(properties)

    const [lng, lat] = geometry.coordinates
    const count = properties.point_count
    const listReports = () => index.getLeaves(id, Infinity).map(leaf => leaf.properties)
    return {
      key: `${lat}/${lng}/${count}`,
      lat,
      lng,
      appearance: 'group',
      count,
      rank: 0,
      listReports
    }
  })
}

// Every report under a tap on this marker: its own pile from the top down, then its neighbours'.
export function reportsUnderFinger(tapped, markers, zoom) {
  const finger = project(tapped, zoom)
  const distanceTo = marker => {
    const { x, y } = project(marker, zoom)
    return Math.hypot(x - finger.x, y - finger.y)
  }
  const fromTheTop = pile =>
    pile
      .flatMap(marker => marker.listReports())
      .sort(
        (a, b) => rankOf(appearanceOf(b)) - rankOf(appearanceOf(a)) || b.observedAt - a.observedAt
      )

  const touched = markers.filter(marker => distanceTo(marker) <= FINGER_RADIUS)
  return [
    ...fromTheTop(touched.filter(marker => distanceTo(marker) === 0)),
    ...fromTheTop(touched.filter(marker => distanceTo(marker) > 0))
  ]
}
