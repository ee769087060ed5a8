import { memo, useEffect, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'

import MapView, { Polygon, PROVIDER_GOOGLE } from 'react-native-maps'

import { useAppTheme } from '../../styles'
import { zoomShowing } from '../../tools/mercator'

import { googleStyle } from './googleStyle'
import { MapMarker } from './MapMarker'
import { MAX_ZOOM, MIN_ZOOM } from './zoomLimits'

const toCamera = ({ lat, lng, zoom }) => ({
  center: { latitude: lat, longitude: lng },
  zoom,
  heading: 0,
  pitch: 0
})

// Draws what it is given and reports what the person does. It moves to each new `camera`.
export const MapCanvas = memo(function MapCanvas({
  isShowing,
  startView,
  camera,
  width,
  markers,
  territories,
  onViewChange,
  onMarkerPress,
  onTerritoryPress
}) {
  const { colors } = useAppTheme()
  const map = useRef(null)
  // Android builds the map anew after it was covered, and forgets a move made meanwhile.
  const [timesReady, setTimesReady] = useState(0)

  useEffect(() => {
    if (!camera || timesReady === 0) return
    if (camera.glides) map.current.animateCamera(toCamera(camera), { duration: 250 })
    else map.current.setCamera(toCamera(camera))
  }, [camera, timesReady])

  const handleRegionChange = ({ latitude, longitude, longitudeDelta }) => {
    // A map that is not laid out shows no degrees at all.
    if (longitudeDelta > 0) {
      onViewChange({ lat: latitude, lng: longitude, zoom: zoomShowing(longitudeDelta, width) })
    }
  }

  // On Android a map that is covered before it is ready never draws a marker, so it starts over.
  if (!isShowing && timesReady === 0) return null

  return (
    <MapView
      ref={map}
      testID="map"
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={googleStyle(colors)}
      // The style above has the theme's colours, and Google's own dark mode would replace them.
      userInterfaceStyle="light"
      initialCamera={toCamera(startView)}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setTimesReady(times => times + 1)}
      onRegionChangeComplete={handleRegionChange}
    >
      {territories.map(territory => (
        <Polygon
          key={territory.id}
          testID={`territory-${territory.id}`}
          coordinates={territory.geometry.coordinates[0].map(([longitude, latitude]) => ({
            latitude,
            longitude
          }))}
          strokeColor={colors.territory}
          strokeWidth={2}
          fillColor={`${colors.territory}33`}
          tappable
          onPress={() => onTerritoryPress(territory)}
        />
      ))}
      {markers.map(({ key, lat, lng, appearance, count, rank, label }) => (
        <MapMarker
          key={key}
          id={key}
          {...{ lat, lng, appearance, count, rank, label }}
          onPress={onMarkerPress}
        />
      ))}
    </MapView>
  )
})
