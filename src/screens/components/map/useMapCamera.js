import { useCallback, useState } from 'react'

import { DENMARK } from '../../../../rules/geography'
import { MAX_ZOOM, MIN_ZOOM } from '../../../device/map'
import { panView, project, viewOfBounds } from '../../../tools/mercator'
import { clamp } from '../../../tools/numbers'

// In degrees. The margin lets an offset kill at the border be centred. The tolerance keeps a map
// that stops just outside it from being sent back again and again.
const MARGIN = 0.05
const TOLERANCE = 0.02
// A phone's zoom is worked out from the degrees that it shows, and is never exact.
const ZOOM_TOLERANCE = 0.05
// In dp around Denmark, which leaves room for a marker on the coast.
const PADDING = 14
// The middle of Denmark is open sea, so the first step in from the overview goes here.
const MID_JUTLAND = { lat: 56.15, lng: 9.35 }

const withinLimits = ({ lat, lng, zoom }) => ({
  lat: clamp(lat, DENMARK.south - MARGIN, DENMARK.north + MARGIN),
  lng: clamp(lng, DENMARK.west - MARGIN, DENMARK.east + MARGIN),
  zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM)
})

// The view that fits `bounds` between the controls at the map's `top` and `bottom`.
function fit(bounds, { width, height }, { top, bottom }, padding) {
  const room = {
    width: width - 2 * padding,
    height: Math.max(1, height - top - bottom - 2 * padding)
  }
  const view = withinLimits(viewOfBounds(bounds, room))
  return withinLimits(panView(view, 0, (bottom - top) / 2))
}

function isSameView(one, other) {
  const [a, b] = [one, other].map(view => project(view, one.zoom))
  return Math.hypot(a.x - b.x, a.y - b.y) < 2 && Math.abs(one.zoom - other.zoom) < ZOOM_TOLERANCE
}

// Keeps a map of that `size` within Denmark and its zoom limits. `view` is where the map is, and
// `camera` where it was last told to go. With no `startView` it starts on all of Denmark.
export function useMapCamera({ size, controlInsets = { top: 0, bottom: 0 }, startView }) {
  const overview = fit(DENMARK, size, controlInsets, PADDING)
  const [view, setView] = useState(startView ? withinLimits(startView) : overview)
  const [camera, setCamera] = useState(null)

  const moveTo = useCallback((target, { isAnimated = true } = {}) => {
    const allowed = withinLimits(target)
    setView(allowed)
    setCamera({ ...allowed, isAnimated })
  }, [])

  const handleViewChange = useCallback(
    reached => {
      const allowed = withinLimits(reached)
      const overshoot = Math.hypot(allowed.lat - reached.lat, allowed.lng - reached.lng)
      if (overshoot > TOLERANCE) moveTo(allowed)
      else setView(reached)
    },
    [moveTo]
  )

  // A banner changes the map's height. A map that showed all of Denmark still does.
  const [lastOverview, setLastOverview] = useState(overview)
  if (!isSameView(overview, lastOverview)) {
    setLastOverview(overview)
    if (isSameView(view, lastOverview)) moveTo(overview)
  }

  const isOverview = isSameView(view, overview)
  const wholeZoom = Math.round(view.zoom)

  return {
    view,
    camera,
    isOverview,
    canZoomIn: view.zoom < MAX_ZOOM - ZOOM_TOLERANCE,
    canZoomOut: view.zoom > overview.zoom + ZOOM_TOLERANCE,
    moveTo,
    handleViewChange,
    zoomIn: () => moveTo({ ...(isOverview ? MID_JUTLAND : view), zoom: wholeZoom + 1 }),
    zoomOut: () => moveTo({ ...view, zoom: Math.max(wholeZoom - 1, overview.zoom) }),
    showDenmark: () => moveTo(overview)
  }
}
