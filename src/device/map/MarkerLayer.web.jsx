import { useCallback, useSyncExternalStore } from 'react'
import { createPortal } from 'react-dom'

import { MarkerArt, OwnPositionDot, testIdOf } from './MarkerArt'

const RESCALE_EVENTS = 'zoom viewreset'

// Plain buttons in Leaflet's marker pane. Its own markers take several times as long to make.
export function MarkerLayer({ map, markers, ownPosition, onPress }) {
  const subscribeToScale = useCallback(
    listener => {
      map.on(RESCALE_EVENTS, listener)
      return () => map.off(RESCALE_EVENTS, listener)
    },
    [map]
  )
  useSyncExternalStore(subscribeToScale, () => `${map.getZoom()} ${map.getPixelOrigin()}`)

  const handleClick = (event, key) => {
    const isEndOfDrag = event.detail > 0 && map.dragging.moved()
    if (!isEndOfDrag) onPress(key)
  }

  const placedAt = ({ lat, lng }) => {
    const { x, y } = map.project([lat, lng]).subtract(map.getPixelOrigin())
    return { left: x, top: y }
  }

  return createPortal(
    <>
      {ownPosition && (
        <div data-testid="own-position" className="own-position" style={placedAt(ownPosition)}>
          <OwnPositionDot />
        </div>
      )}
      {/* Keyed by place in the list, since changing a button is quicker than making one. */}
      {markers.map(({ key, label, ...marker }, index) => (
        <button
          key={index}
          aria-label={label}
          data-testid={testIdOf(marker)}
          className="marker"
          style={{ ...placedAt(marker), zIndex: marker.isSelected ? 1 : 2 }}
          onClick={event => handleClick(event, key)}
        >
          <MarkerArt {...marker} />
        </button>
      ))}
    </>,
    map.getPane('markerPane')
  )
}
