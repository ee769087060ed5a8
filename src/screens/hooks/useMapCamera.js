import { useCallback, useState } from 'react'

import useLatestCallback from 'use-latest-callback'

import { DENMARK } from '../../../rules/geography'
import { MAX_ZOOM, MIN_ZOOM } from '../../styles'
import { panView, project, viewOfBounds } from '../../tools/mercator'
import { clamp } from '../../tools/numbers'

// In degrees. The margin lets an offset kill at the border be centred. The tolerance keeps a map
// that stops just outside it from being sent back again and again.
const MARGIN = 0.05
const TOLERANCE = 0.02
// A phone's zoom is worked out from the degrees that it shows, and is never exact.
const ZOOM_TOLERANCE = 0.05
// In dp around Denmark, which leaves room for a marker on the coast.
const PADDING = 20
// The middle of Denmark is open sea, so the first step in from the overview goes here.
const MID_JUTLAND = { lat: 56.15, lng: 9.35 }

const withinLimits = ({ lat, lng, zoom }) => ({
  lat: clamp(lat, DENMARK.south - MARGIN, DENMARK.north + MARGIN),
  lng: clamp(lng, DENMARK.west - MARGIN, DENMARK.east + MARGIN),
  zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM)
})

// The view that fits Denmark above the controls at the map's foot.
function fitDenmark({ width, height }, bottomInset) {
  const room = {
    width: width - 2 * PADDING,
    height: Math.max(1, height - bottomInset - 2 * PADDING)
  }
  return withinLimits(panView(withinLimits(viewOfBounds(DENMARK, room)), 0, bottomInset / 2))
}

const isSameZoom = (one, other) => Math.abs(one.zoom - other.zoom) < ZOOM_TOLERANCE

function isSameView(one, other) {
  const [a, b] = [one, other].map(view => project(view, one.zoom))
  return Math.hypot(a.x - b.x, a.y - b.y) < 2 && isSameZoom(one, other)
}

// Keeps a map of that `size` within Denmark and its zoom limits. `view` is where the map is, and
// `camera` where it was last told to go. With no `startView` it starts on all of Denmark.
export function useMapCamera({ size, bottomInset = 0, startView }) {
  const overview = fitDenmark(size, bottomInset)
  const [view, setView] = useState(startView ? withinLimits(startView) : overview)
  const [camera, setCamera] = useState(null)

  const moveTo = useCallback((target, { isAnimated = true } = {}) => {
    const allowed = withinLimits(target)
    setView(allowed)
    setCamera({ ...allowed, isAnimated })
  }, [])

  const handleViewChange = useLatestCallback(reported => {
    // A drag keeps the zoom exactly, since the markers' groups depend on it.
    const reached = isSameZoom(reported, view) ? { ...reported, zoom: view.zoom } : reported
    const allowed = withinLimits(reached)
    const overshoot = Math.hypot(allowed.lat - reached.lat, allowed.lng - reached.lng)
    if (overshoot > TOLERANCE) moveTo(allowed)
    else setView(reached)
  })

  // A banner changes the map's height. A map that showed all of Denmark still does.
  const [lastOverview, setLastOverview] = useState(overview)
  if (!isSameView(overview, lastOverview)) {
    setLastOverview(overview)
    if (isSameView(view, lastOverview)) moveTo(overview)
  }

  const isOverview = isSameView(view, overview)
  const wholeZoom = Math.round(view.zoom)
  const zoomIn = useLatestCallback(() =>
    moveTo({ ...(isOverview ? MID_JUTLAND : view), zoom: wholeZoom + 1 })
  )
  // The last step out shows all of Denmark.
  const zoomOut = useLatestCallback(() =>
    moveTo(wholeZoom - 1 > Math.round(overview.zoom) ? { ...view, zoom: wholeZoom - 1 } : overview)
  )

  return {
    view,
    camera,
    isOverview,
    canZoomIn: view.zoom < MAX_ZOOM - ZOOM_TOLERANCE,
    canZoomOut: !isOverview,
    moveTo,
    handleViewChange,
    zoomIn,
    zoomOut,
    showDenmark: () => moveTo(overview)
  }
}
