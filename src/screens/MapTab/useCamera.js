import { useCallback, useState } from 'react'

import { DENMARK } from '../../../rules/geography'
import { MAX_ZOOM, MIN_ZOOM } from '../../device/map'
import { clamp } from '../../tools/numbers'

const START_VIEW = { lat: 56.1, lng: 11.55, zoom: 6 }

// In degrees. The margin lets an offset kill at the border be centred. The tolerance keeps a map
// that lands a hair outside from being sent back for ever.
const MARGIN = 0.05
const TOLERANCE = 0.02
// A phone's zoom is worked out from the degrees that it shows, and is never quite whole.
const ZOOM_SLACK = 0.1

const withinLimits = ({ lat, lng, zoom }) => ({
  lat: clamp(lat, DENMARK.south - MARGIN, DENMARK.north + MARGIN),
  lng: clamp(lng, DENMARK.west - MARGIN, DENMARK.east + MARGIN),
  zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM)
})

// `view` is where the map is. `camera` is where it was last told to go.
export function useCamera() {
  const [view, setView] = useState(START_VIEW)
  const [camera, setCamera] = useState(null)

  const moveTo = useCallback((target, { glides } = { glides: true }) => {
    setView(withinLimits(target))
    setCamera({ ...withinLimits(target), isAnimated: glides })
  }, [])

  const handleViewChange = useCallback(
    reached => {
      const allowed = withinLimits(reached)
      const strayed = Math.hypot(allowed.lat - reached.lat, allowed.lng - reached.lng)
      if (strayed > TOLERANCE) moveTo(allowed)
      else setView(allowed)
    },
    [moveTo]
  )

  return {
    view,
    camera,
    moveTo,
    handleViewChange,
    canZoomIn: view.zoom < MAX_ZOOM - ZOOM_SLACK,
    canZoomOut: view.zoom > MIN_ZOOM + ZOOM_SLACK
  }
}
