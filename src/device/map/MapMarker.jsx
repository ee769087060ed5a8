import { memo, useEffect, useRef, useState } from 'react'
import { Platform, View } from 'react-native'

import { Marker } from 'react-native-maps'

import { MARKER_IMAGES } from '../../styles'

import { MarkerArt, OwnPositionDot, RING_MARGIN, testIdOf } from './MarkerArt'

const CENTRE = { x: 0.5, y: 0.5 }
// The time that a loaded view is given to appear on the map.
const DRAW_MS = 500

// Google's map shows a snapshot of a marker's view. Returns whether it must still take new ones,
// which costs time on every frame. Android stops by itself, before a nested image has loaded.
function useSnapshots(marker, isLoaded) {
  const [isDrawn, setIsDrawn] = useState(false)

  useEffect(() => {
    if (!isLoaded) return
    marker.current.redraw()
    if (isDrawn) return
    const timer = setTimeout(() => setIsDrawn(true), DRAW_MS)
    return () => clearTimeout(timer)
  }, [marker, isLoaded, isDrawn])

  return !isDrawn
}

// A marker's key stands for its picture, so the rest is all that can differ.
const isSameMarker = (before, after) =>
  ['lat', 'lng', 'label', 'onPress'].every(name => before[name] === after[name])

// The last snapshot is kept, so a marker that looks different needs a new `id` and key.
export const MapMarker = memo(function MapMarker({ id, lat, lng, label, onPress, ...art }) {
  const marker = useRef(null)
  const [symbolsLoaded, setSymbolsLoaded] = useState(0)
  const tracksViewChanges = useSnapshots(marker, symbolsLoaded >= art.appearances.length)

  // The `image` prop needs no view and no snapshot, but it does not load on iOS.
  const isImage = Platform.OS === 'android' && art.count === 1 && !art.isNew && !art.isSelected

  const handlePress = () => {
    // The title is only there for screen readers, and must not open as a callout.
    marker.current.hideCallout()
    onPress(id)
  }

  return (
    <Marker
      ref={marker}
      identifier={id}
      testID={testIdOf(art)}
      title={label}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTRE}
      zIndex={art.isSelected ? 1 : 2}
      image={isImage ? MARKER_IMAGES[art.appearances[0]] : undefined}
      tracksViewChanges={!isImage && tracksViewChanges}
      onPress={handlePress}
    >
      {!isImage && (
        <View collapsable={false} style={{ padding: art.isSelected ? RING_MARGIN : 0 }}>
          <MarkerArt {...art} onSymbolLoad={() => setSymbolsLoaded(loaded => loaded + 1)} />
        </View>
      )}
    </Marker>
  )
}, isSameMarker)

export function OwnPositionMarker({ coordinate }) {
  const marker = useRef(null)
  const tracksViewChanges = useSnapshots(marker, true)

  return (
    <Marker
      ref={marker}
      testID="own-position"
      coordinate={coordinate}
      anchor={CENTRE}
      zIndex={0}
      tappable={false}
      tracksViewChanges={tracksViewChanges}
    >
      <View collapsable={false}>
        <OwnPositionDot />
      </View>
    </Marker>
  )
}
