import { useEffect, useEffectEvent } from 'react'
import { View } from 'react-native'

import { CREDITS_HEIGHT, MapCanvas } from '../../device/map'
import { settings } from '../../device/settings'
import { useStyles } from '../../styles'
import { Icon } from '../../ui'
import { useMapCamera } from '../hooks/useMapCamera'

import { ZoomButtons } from './MapButtons'
import { MapFrame, NoMapKeyNotice } from './MapFrame'

// A map under a fixed crosshair. `onChange` gets the `{ lat, lng, zoom }` under it, at the start and
// whenever the map settles. Between `onMoveStart` and the next `onChange`, that point is unknown.
export function PlacePicker(props) {
  const styles = useStyles(makeStyles)

  if (!settings.hasMapKey) {
    return (
      <View style={styles.notice}>
        <NoMapKeyNotice />
      </View>
    )
  }

  return <MapFrame>{size => <CrosshairMap size={size} {...props} />}</MapFrame>
}

function CrosshairMap({ size, startView, onMoveStart, onChange }) {
  const mapCamera = useMapCamera({ size, startView })
  const styles = useStyles(makeStyles)

  const { view, camera, handleViewChange } = mapCamera
  const reportView = useEffectEvent(onChange)
  useEffect(() => void reportView(view), [view])

  return (
    <>
      <MapCanvas
        view={view}
        camera={camera}
        width={size.width}
        onMoveStart={onMoveStart}
        onViewChange={handleViewChange}
      />
      <View testID="crosshair" style={styles.crosshair}>
        <Icon name="crosshairs" color="primary" size={56} />
        <View style={styles.dot} />
      </View>
      <ZoomButtons mapCamera={mapCamera} style={styles.buttons} />
    </>
  )
}

const makeStyles = ({ colors, unit, insets }) => ({
  notice: { flex: 1, padding: unit },
  crosshair: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none'
  },
  dot: {
    position: 'absolute',
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.primary
  },
  buttons: { position: 'absolute', right: insets.right + unit, bottom: CREDITS_HEIGHT }
})
