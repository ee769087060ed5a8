import { memo, useRef, useState } from 'react'
import { Image, Platform, Text, View } from 'react-native'

import { Marker } from 'react-native-maps'

import { MARKER_IMAGES, MARKER_SIZE, useStyles } from '../../styles'

const CENTRE = { x: 0.5, y: 0.5 }

// Google draws a marker once and keeps the picture, so a new look needs a new key from the parent.
export const MapMarker = memo(function MapMarker({
  id,
  lat,
  lng,
  appearance,
  count,
  rank,
  label,
  onPress
}) {
  const styles = useStyles(makeStyles)
  const marker = useRef(null)
  const [isLoaded, setIsLoaded] = useState(false)

  const isGroup = appearance === 'group'
  // On Android a child view keeps a stale colour; on iOS the `image` prop does not load.
  const isImage = !isGroup && Platform.OS === 'android'

  const handlePress = () => {
    // The title is there for screen readers, which Google gives nothing else.
    marker.current.hideCallout()
    onPress(id)
  }

  // Following a view's changes redraws it on every frame, so that ends once it has been drawn.
  const handleLoad = () => setTimeout(() => setIsLoaded(true), 500)

  return (
    <Marker
      ref={marker}
      identifier={id}
      testID={`marker-${appearance}`}
      title={label}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTRE}
      zIndex={rank}
      image={isImage ? MARKER_IMAGES[appearance] : undefined}
      tracksViewChanges={!isImage && !isLoaded}
      onPress={handlePress}
    >
      {!isImage && (
        <View collapsable={false} style={styles.frame}>
          {isGroup ? (
            <View style={styles.group} onLayout={handleLoad}>
              <Text allowFontScaling={false} style={styles.count}>
                {count}
              </Text>
            </View>
          ) : (
            <Image source={MARKER_IMAGES[appearance]} style={styles.frame} onLoad={handleLoad} />
          )}
        </View>
      )}
    </Marker>
  )
})

const makeStyles = ({ colors }) => ({
  frame: { width: MARKER_SIZE, height: MARKER_SIZE },
  group: {
    flex: 1,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.onBar,
    backgroundColor: colors.bar
  },
  count: { color: colors.onBar, fontSize: 13, fontWeight: '700' }
})
