import { useCallback, useSyncExternalStore } from 'react'
import { createPortal } from 'react-dom'

import { MARKER_IMAGES, MARKER_SIZE } from '../../styles'

const RESCALING = 'zoom viewreset'

const PICTURES = [
  `.marker { width: ${MARKER_SIZE}px; height: ${MARKER_SIZE}px }`,
  ...Object.entries(MARKER_IMAGES).map(
    ([name, url]) => `.marker.${name} { background-image: url(${url}) }`
  )
].join('\n')

// Plain buttons in Leaflet's marker pane. Its own markers take several times as long to make.
export function MarkerLayer({ map, markers, onPress }) {
  const watchScale = useCallback(
    listener => {
      map.on(RESCALING, listener)
      return () => map.off(RESCALING, listener)
    },
    [map]
  )
  useSyncExternalStore(watchScale, () => `${map.getZoom()} ${map.getPixelOrigin()}`)

  const handleClick = (event, key) => {
    const isEndOfDrag = event.detail > 0 && map.dragging.moved()
    if (!isEndOfDrag) onPress(key)
  }

  const buttons = markers.map(({ key, lat, lng, appearance, count, rank, label }) => {
    const { x, y } = map.latLngToLayerPoint([lat, lng])
    return (
      <button
        key={key}
        aria-label={label}
        data-testid={`marker-${appearance}`}
        className={`marker ${appearance}`}
        style={{ left: x, top: y, zIndex: rank }}
        onClick={event => handleClick(event, key)}
      >
        {count}
      </button>
    )
  })

  return createPortal(
    <>
      <style>{PICTURES}</style>
      {buttons}
    </>,
    map.getPane('markerPane')
  )
}
