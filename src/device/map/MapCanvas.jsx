import { memo, useEffect, useRef, useState } from 'react'
import { Platform, StyleSheet } from 'react-native'

import MapView, { Polygon, PROVIDER_GOOGLE } from 'react-native-maps'

import { MAX_ZOOM, MIN_ZOOM, useAppTheme } from '../../styles'
import { viewOfBounds } from '../../tools/mercator'

import { MapMarker, OwnPositionMarker } from './MapMarker'

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng })
const toCamera = view => ({ center: toCoordinate(view), zoom: view.zoom, heading: 0, pitch: 0 })

const paint = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }]
})
const hide = (featureType, elementType) => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }]
})

// A quiet map in the theme's colours, on which the markers are the only pins.
const googleStyle = colors => [
  paint('all', 'geometry', colors.land),
  paint('water', 'geometry', colors.sea),
  paint('poi.park', 'geometry', colors.abroad),
  paint('road', 'geometry', colors.coast),
  paint('administrative', 'geometry.stroke', colors.outline),
  paint('all', 'labels.text.fill', colors.onSurfaceVariant),
  paint('all', 'labels.text.stroke', colors.land),
  hide('all', 'labels.icon'),
  hide('poi.business', 'all')
]

// Draws what it is given and reports what the person does. It starts at `view`, and moves to each
// new `camera`. A marker is `{ key, lat, lng, label, count, appearances, isNew, isSelected }`.
export const MapCanvas = memo(function MapCanvas({ isBehindScreen, ...props }) {
  // Android detaches a screen that lies behind another, and a detached map can lose its markers and
  // crash (react-native-maps issue 5863). A new map is built when the screen returns.
  return isBehindScreen && Platform.OS === 'android' ? null : <GoogleMap {...props} />
})

function GoogleMap({
  view,
  camera,
  width,
  markers = [],
  territories = [],
  selectedTerritory,
  ownPosition,
  onMoveStart,
  onViewChange,
  onMarkerPress,
  onTerritoryPress
}) {
  const { colors } = useAppTheme()
  const map = useRef(null)
  const [initial] = useState({ view, camera })
  // Until the map is ready, a move would be lost.
  const [isReady, setIsReady] = useState(false)

  useEffect(() => {
    if (!isReady || camera === initial.camera) return
    if (camera.isAnimated) map.current.animateCamera(toCamera(camera), { duration: 250 })
    else map.current.setCamera(toCamera(camera))
  }, [camera, initial, isReady])

  // The region's latitude is the mean of its bounds, which is south of the camera's centre.
  const handleRegionChange = ({ latitude, longitude, latitudeDelta, longitudeDelta }) => {
    const bounds = {
      south: latitude - latitudeDelta / 2,
      north: latitude + latitudeDelta / 2,
      west: longitude - longitudeDelta / 2,
      east: longitude + longitudeDelta / 2
    }
    // A map that is not laid out yet reports an empty region.
    if (longitudeDelta > 0) onViewChange(viewOfBounds(bounds, { width }))
  }

  return (
    <MapView
      ref={map}
      testID="map"
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={googleStyle(colors)}
      // The style above has the theme's colours, and Google's own dark mode would replace them.
      userInterfaceStyle="light"
      initialCamera={toCamera(initial.view)}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeStart={() => onMoveStart?.()}
      onRegionChangeComplete={handleRegionChange}
    >
      {territories.map(territory => (
        <Polygon
          key={territory.id}
          testID={`territory-${territory.id}`}
          coordinates={territory.corners.map(toCoordinate)}
          strokeColor={colors.territory}
          strokeWidth={territory === selectedTerritory ? 4 : 2}
          fillColor={`${colors.territory}${territory === selectedTerritory ? '66' : '26'}`}
          tappable
          onPress={() => onTerritoryPress(territory)}
        />
      ))}
      {ownPosition && <OwnPositionMarker coordinate={toCoordinate(ownPosition)} />}
      {markers.map(({ key, ...marker }) => (
        <MapMarker key={key} id={key} {...marker} onPress={onMarkerPress} />
      ))}
    </MapView>
  )
}
