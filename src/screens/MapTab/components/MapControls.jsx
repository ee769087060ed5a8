import { ScrollView, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { CREDITS_HEIGHT } from '../../../device/map'
import { useMapSettings } from '../../../store/map'
import { AppThemeProvider, useStyles } from '../../../styles'
import { ButtonGroup } from '../../components/map/ButtonGroup'
import { MapButton } from '../../components/map/MapButton'
import { ZoomButtons } from '../../components/map/ZoomButtons'

import { ToolbarButton } from './ToolbarButton'

// The buttons over the map, whose places `useControlLayout` must know. The notices in `children`
// float at its top, and scroll if they must.
export function MapControls({ layout, list, mapCamera, nearMe, onShowList, children }) {
  const { t } = useTranslation()
  const [{ showsTerritories, showsLegend }, updateSettings] = useMapSettings()
  const styles = useStyles(makeStyles)

  const { isZoomColumn, onToolbarLayout } = layout
  const toggleLegend = () => updateSettings({ showsLegend: !showsLegend })

  return (
    <View style={styles.root}>
      <View style={styles.top}>
        <View style={styles.noticeColumn}>
          <ScrollView style={styles.scroller} contentContainerStyle={styles.notices}>
            <AppThemeProvider maxFontScale={1.3}>{children}</AppThemeProvider>
          </ScrollView>
        </View>
        <View style={styles.buttonColumn}>
          <ButtonGroup>
            <MapButton
              icon="refresh"
              label={t('map.refresh')}
              busy={list.isFetching}
              onPress={list.refresh}
            />
            <MapButton
              icon={showsLegend ? 'chevron-up' : 'information-outline'}
              label={t('map.legend')}
              aria-expanded={showsLegend}
              onPress={toggleLegend}
            />
          </ButtonGroup>
          {isZoomColumn && <ZoomButtons mapCamera={mapCamera} />}
        </View>
      </View>
      {!isZoomColumn && <ZoomButtons isRow mapCamera={mapCamera} style={styles.atRight} />}
      <ButtonGroup isRow style={styles.atRight} onLayout={onToolbarLayout}>
        <ToolbarButton
          icon="crosshairs-gps"
          label={t('map.nearMe')}
          busy={nearMe.isLocating}
          onPress={nearMe.locate}
        />
        <ToolbarButton
          icon="selection-ellipse"
          label={t('map.territories')}
          isOn={showsTerritories}
          onPress={() => updateSettings({ showsTerritories: !showsTerritories })}
        />
        <ToolbarButton icon="format-list-bulleted" label={t('list.open')} onPress={onShowList} />
      </ButtonGroup>
    </View>
  )
}

const PASSES_TOUCHES = { pointerEvents: 'box-none' }

const makeStyles = ({ colors, unit, insets, radius }) => ({
  root: {
    ...PASSES_TOUCHES,
    flex: 1,
    gap: unit,
    paddingTop: unit,
    paddingBottom: insets.bottom + CREDITS_HEIGHT,
    paddingLeft: insets.left + unit,
    paddingRight: insets.right + unit
  },
  top: { ...PASSES_TOUCHES, flex: 1, flexDirection: 'row', gap: unit },
  noticeColumn: { ...PASSES_TOUCHES, flex: 1 },
  scroller: {
    flexGrow: 0,
    borderRadius: radius,
    backgroundColor: colors.surface,
    boxShadow: '0 1px 6px #00000059'
  },
  notices: { gap: unit / 4 },
  buttonColumn: { ...PASSES_TOUCHES, justifyContent: 'space-between' },
  atRight: { alignSelf: 'flex-end' }
})
