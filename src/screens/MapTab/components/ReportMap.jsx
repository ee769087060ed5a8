import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { APPEARANCES } from '../../../../rules/status'
import territories from '../../../data/territories.json'
import { MapCanvas } from '../../../device/map'
import { layOutMarkers, reportsUnderFinger } from '../markerLayout'

const NO_TERRITORIES = []
const GROUP_ZOOM_STEP = 2

export function ReportMap({
  reports,
  cameraControl,
  showsTerritories,
  onOpenReports,
  onTerritoryPress
}) {
  const { t } = useTranslation()
  const [size, setSize] = useState(null)

  const { view, camera, moveTo, canZoomIn, handleViewChange } = cameraControl

  const markers = useMemo(() => {
    if (!size) return []
    const spoken = Object.fromEntries(
      APPEARANCES.map(name => [name, t(`appearance.${name}.spoken`)])
    )
    return layOutMarkers(reports, view, size).map(marker => ({
      ...marker,
      label: spoken[marker.appearance] ?? t('map.group', { count: marker.count })
    }))
  }, [reports, view, size, t])

  // Markers get one handler for good, or each new list would render them all again.
  const latestHandler = useRef(null)
  const handleMarkerPress = useCallback(key => latestHandler.current(key), [])
  useLayoutEffect(() => {
    latestHandler.current = key => {
      const tapped = markers.find(marker => marker.key === key)
      if (!tapped) return
      if (tapped.appearance === 'group' && canZoomIn) {
        moveTo({ lat: tapped.lat, lng: tapped.lng, zoom: view.zoom + GROUP_ZOOM_STEP })
      } else {
        onOpenReports(reportsUnderFinger(tapped, markers, view.zoom).map(({ id }) => id))
      }
    }
  })

  // A covered screen has no size, and keeps the one that it had.
  const handleLayout = ({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)

  return (
    <View testID="map-frame" style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {size && (
        <MapCanvas
          view={view}
          camera={camera}
          width={size.width}
          markers={markers}
          territories={showsTerritories ? territories.features : NO_TERRITORIES}
          onViewChange={handleViewChange}
          onMarkerPress={handleMarkerPress}
          onTerritoryPress={onTerritoryPress}
        />
      )}
    </View>
  )
}
