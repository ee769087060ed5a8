import { ScrollView, View } from 'react-native'

import { useTranslation } from 'react-i18next'
import useLatestCallback from 'use-latest-callback'

import { settings } from '../../../device/settings'
import { useMapSettings } from '../../../store/map'
import { AppThemeProvider, CREDITS_HEIGHT, useAppTheme, useStyles } from '../../../styles'
import { Notice, useAnnouncement } from '../../../ui'
import { LocationSettingsButton } from '../../components/LocationNotice'
import { ButtonGroup, ToolbarButton, ZoomButtons } from '../../components/MapButtons'
import { NoMapKeyNotice } from '../../components/MapFrame'

// How far the two rows of buttons reach up from the map's foot.
export function useControlsHeight() {
  const { insets, target, unit } = useAppTheme()
  return insets.bottom + CREDITS_HEIGHT + 2 * target + unit
}

// What floats over the map. Notices, with those in `children`, are at its top and scroll if they must.
export function MapControls({
  mapCamera,
  nearMe,
  newCount,
  territory,
  onCloseTerritory,
  onOpenList,
  children
}) {
  const { t } = useTranslation()
  const [{ showsTerritories }, updateSettings] = useMapSettings()
  const styles = useStyles(makeStyles)

  const { problem } = nearMe
  const locate = useLatestCallback(nearMe.locate)
  const toggle = useLatestCallback(() => updateSettings({ showsTerritories: !showsTerritories }))
  const listInView = useLatestCallback(() => onOpenList('inView'))
  useAnnouncement(newCount > 0 ? t('list.titles.new', { count: newCount }) : null)

  return (
    <View style={styles.root}>
      <View style={styles.top}>
        <ScrollView style={styles.scroller} contentContainerStyle={styles.notices}>
          <AppThemeProvider maxFontScale={1.3}>
            {!settings.hasMapKey && <NoMapKeyNotice />}
            {problem && (
              <Notice
                tone="warning"
                icon="map-marker-off-outline"
                text={t(`map.nearMeProblem.${problem}`)}
                onClose={nearMe.dismissProblem}
              >
                {['denied', 'off'].includes(problem) && <LocationSettingsButton access={problem} />}
              </Notice>
            )}
            {children}
            {territory && (
              <Notice
                icon="selection-ellipse"
                title={territory.name}
                text={t('map.territoryNote')}
                onClose={onCloseTerritory}
              />
            )}
          </AppThemeProvider>
        </ScrollView>
      </View>
      <View style={styles.row}>
        {newCount > 0 && (
          <ButtonGroup style={styles.new}>
            <ToolbarButton
              icon="bell-outline"
              color="onNewTag"
              label={t('map.newCount', { count: newCount })}
              onPress={() => onOpenList('new')}
            />
          </ButtonGroup>
        )}
        <ZoomButtons mapCamera={mapCamera} />
      </View>
      <ButtonGroup style={styles.atRight}>
        <ToolbarButton
          icon="crosshairs-gps"
          label={t('map.nearMe')}
          busy={nearMe.isLocating}
          onPress={locate}
        />
        <ToolbarButton
          icon="selection-ellipse"
          label={t('map.territories')}
          isOn={showsTerritories}
          onPress={toggle}
        />
        <ToolbarButton icon="format-list-bulleted" label={t('list.open')} onPress={listInView} />
      </ButtonGroup>
    </View>
  )
}

const makeStyles = ({ colors, unit, insets, radius }) => ({
  root: {
    pointerEvents: 'box-none',
    flex: 1,
    gap: unit,
    paddingTop: unit,
    paddingBottom: insets.bottom + CREDITS_HEIGHT,
    paddingLeft: insets.left + unit,
    paddingRight: insets.right + unit
  },
  top: { pointerEvents: 'box-none', flex: 1 },
  row: { pointerEvents: 'box-none', flexDirection: 'row', alignSelf: 'flex-end', gap: unit },
  scroller: {
    flexGrow: 0,
    borderRadius: radius,
    backgroundColor: colors.surface,
    boxShadow: '0 1px 6px #00000059'
  },
  notices: { gap: unit / 4 },
  new: { backgroundColor: colors.newTag },
  atRight: { alignSelf: 'flex-end' }
})
