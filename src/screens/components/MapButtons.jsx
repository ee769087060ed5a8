import { memo } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { useStyles } from '../../styles'
import { RoundButton } from '../../ui'

// Without `memo`, the buttons would render at each move and filter change.
const ZoomButton = memo(RoundButton)

export function ZoomButtons({ mapCamera, style }) {
  const { t } = useTranslation()
  const { canZoomIn, canZoomOut, zoomIn, zoomOut } = mapCamera

  return (
    <ButtonGroup style={style}>
      <ZoomButton
        repeats
        icon="minus"
        label={t('map.zoomOut')}
        disabled={!canZoomOut}
        onPress={zoomOut}
      />
      <ZoomButton
        repeats
        icon="plus"
        label={t('map.zoomIn')}
        disabled={!canZoomIn}
        onPress={zoomIn}
      />
    </ButtonGroup>
  )
}

// A row of buttons that floats over the map on one rounded surface.
export function ButtonGroup({ style, children }) {
  const styles = useStyles(makeStyles)

  return <View style={[styles.group, style]}>{children}</View>
}

const makeStyles = ({ colors, target }) => ({
  group: {
    flexDirection: 'row',
    borderRadius: target / 2,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.outlineVariant}, 0 2px 6px #00000033`
  }
})
