import { memo, useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react'
import { createPortal } from 'react-dom'

import Leaflet from 'leaflet'
import countries from 'virtual:countries'

import towns from '../../../rules/towns.json'
import { MAX_ZOOM, MIN_ZOOM, useAppTheme } from '../../styles'

import { MarkerArt, OwnPositionDot, testIdOf } from './MarkerArt'

import 'leaflet/dist/leaflet.css'
import './leaflet.css'

export const MapCanvas = memo(function MapCanvas({
  view,
  camera,
  markers = [],
  territories,
  selectedTerritory,
  ownPosition,
  onMoveStart,
  onViewChange,
  onMarkerPress,
  onTerritoryPress
}) {
  const { colors } = useAppTheme()
  const container = useRef(null)
  const [map, setMap] = useState(null)
  const [startView] = useState(view)

  useEffect(() => {
    const leaflet = Leaflet.map(container.current, {
      center: startView,
      zoom: startView.zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0,
      // During an animated zoom Leaflet drops the next move, such as a second tap on the button.
      zoomAnimation: false,
      zoomControl: false,
      attributionControl: false,
      trackResize: false
    })
    addBackdrop(leaflet)

    // A screen behind another has no size, and fitting the map to that would move it.
    const resizing = new ResizeObserver(([{ contentRect }]) => {
      if (contentRect.height > 0) leaflet.invalidateSize()
    })
    resizing.observe(container.current)
    setMap(leaflet)

    return () => {
      resizing.disconnect()
      leaflet.remove()
    }
  }, [startView])

  useEffect(() => {
    let isMoving = false
    const listeners = {
      movestart() {
        isMoving = true
        onMoveStart?.()
      },
      // Leaflet also ends a move that is cut short by the next one, or by the map's removal. Like
      // Google's map, this one reports only where it comes to rest.
      moveend() {
        isMoving = false
        queueMicrotask(() => {
          const isAtRest = !isMoving && container.current !== null
          if (isAtRest) onViewChange({ ...map.getCenter(), zoom: map.getZoom() })
        })
      }
    }
    map?.on(listeners)
    return () => map?.off(listeners)
  }, [map, onMoveStart, onViewChange])

  useEffect(() => {
    if (camera) map?.setView(camera, camera.zoom, { animate: camera.isAnimated })
  }, [map, camera])

  useEffect(() => {
    if (!map) return
    const polygons = territories?.map(territory =>
      Leaflet.polygon(territory.corners, {
        className: territory === selectedTerritory ? 'territory selected' : 'territory'
      }).on('click', () => onTerritoryPress(territory))
    )
    const layer = Leaflet.layerGroup(polygons).addTo(map)
    return () => layer.remove()
  }, [map, territories, selectedTerritory, onTerritoryPress])

  const palette = Object.entries(colors).map(([name, color]) => [`--${name}`, color])

  return (
    <>
      <div ref={container} data-testid="map" style={Object.fromEntries(palette)} />
      {map && (
        <MarkerLayer
          map={map}
          markers={markers}
          ownPosition={ownPosition}
          onPress={onMarkerPress}
        />
      )}
    </>
  )
})

const RESCALE_EVENTS = 'zoom viewreset'

// Plain buttons in Leaflet's marker pane. Its own markers take several times as long to make.
function MarkerLayer({ map, markers, ownPosition, onPress }) {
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
      {markers.map(({ key, label, ...marker }) => (
        <button
          key={key}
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

// The browser's map contacts no tile host. It is a bundled coastline, town names and a scale bar.
function addBackdrop(map) {
  Leaflet.geoJSON(countries, {
    interactive: false,
    renderer: Leaflet.svg({ pane: 'tilePane', padding: 1 }),
    style: ({ properties }) => ({ className: properties.name === 'Denmark' ? 'land' : 'abroad' })
  }).addTo(map)

  Leaflet.control.scale({ imperial: false }).addTo(map)
  Leaflet.control.attribution({ prefix: 'GeoNames (CC BY 4.0) · Natural Earth' }).addTo(map)
  addTowns(map)
}

function addTowns(map) {
  const labels = towns.map(town => {
    const html = Object.assign(document.createElement('span'), { textContent: town.name })
    const icon = Leaflet.divIcon({ className: 'town', html, iconSize: [6, 6] })
    const options = { icon, pane: 'shadowPane', interactive: false, keyboard: false }
    return { town, layer: Leaflet.marker(town, options) }
  })

  const showLabels = () => {
    const nearView = map.getBounds().pad(0.1)
    for (const { town, layer } of labels) {
      if (map.getZoom() >= town.fromZoom && nearView.contains(town)) layer.addTo(map)
      else layer.remove()
    }
  }
  showLabels()
  map.on('moveend', showLabels)
}
