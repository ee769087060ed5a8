import { memo, useEffect, useRef, useState } from 'react'

import Leaflet from 'leaflet'

import { useAppTheme } from '../../styles'

import { addBackdrop } from './backdrop.web'
import { MarkerLayer } from './MarkerLayer.web'
import { MAX_ZOOM, MIN_ZOOM } from './zoomLimits'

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

    // A covered screen has no size, and fitting the map to that would move it.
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
