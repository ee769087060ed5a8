import { useState } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { APPEARANCES } from '../../../../rules/status'
import { useAppTheme, useStyles } from '../../../styles'
import { AppText, MarkerIcon, RoundButton } from '../../../ui'

// On a lower window, or with larger text, an open legend would cover Denmark.
const HEIGHT_FOR_LEGEND = 720

export function MapButtons({ cameraControl: { view, moveTo, canZoomIn, canZoomOut }, list }) {
  const { t } = useTranslation()
  const { fontScale } = useAppTheme()
  const { height } = useWindowDimensions()
  const [showsLegend, setShowsLegend] = useState(height / fontScale >= HEIGHT_FOR_LEGEND)
  const styles = useStyles(makeStyles)

  const zoomBy = step => moveTo({ ...view, zoom: Math.round(view.zoom) + step })

  return (
    <>
      <View style={styles.buttons}>
        <RoundButton
          raised
          icon="map-legend"
          label={t('map.legend')}
          aria-expanded={showsLegend}
          onPress={() => setShowsLegend(!showsLegend)}
        />
        <RoundButton
          raised
          icon="minus"
          label={t('map.zoomOut')}
          disabled={!canZoomOut}
          onPress={() => zoomBy(-1)}
        />
        <RoundButton
          raised
          icon="plus"
          label={t('map.zoomIn')}
          disabled={!canZoomIn}
          onPress={() => zoomBy(1)}
        />
        <RoundButton
          raised
          icon="refresh"
          label={t('map.refresh')}
          busy={list.isFetching}
          onPress={list.refresh}
        />
      </View>
      {showsLegend && (
        <View testID="legend" style={styles.legend}>
          {APPEARANCES.map(appearance => (
            <View key={appearance} style={styles.entry}>
              <MarkerIcon appearance={appearance} size={26} />
              <AppText variant="caption">{t(`appearance.${appearance}.name`)}</AppText>
            </View>
          ))}
        </View>
      )}
    </>
  )
}

// Both keep to the right: Google's logo, at the bottom left, may not be covered.
const makeStyles = ({ colors, unit, insets, radius, target }) => ({
  buttons: {
    position: 'absolute',
    right: insets.right + unit,
    bottom: insets.bottom + unit * 1.5,
    flexDirection: 'row',
    gap: unit * 0.75,
    pointerEvents: 'box-none'
  },
  legend: {
    position: 'absolute',
    right: insets.right + unit,
    bottom: insets.bottom + unit * 2.5 + target,
    padding: unit / 2,
    paddingRight: unit * 1.25,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    pointerEvents: 'none'
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: unit / 2 }
})
