import { memo } from 'react'
import { ScrollView, View } from 'react-native'

import { useTranslation } from 'react-i18next'
import useLatestCallback from 'use-latest-callback'

import { CREDITS_HEIGHT } from '../../../device/map'
import { settings } from '../../../device/settings'
import { useMapSettings } from '../../../store/map'
import { AppThemeProvider, useAppTheme, useStyles } from '../../../styles'
import { AppText, Icon, Notice, Spinner, Touchable, useAnnouncement } from '../../../ui'
import { LocationSettingsButton } from '../../components/LocationNotice'
import { ButtonGroup, ZoomButtons } from '../../components/MapButtons'
import { NoMapKeyNotice } from '../../components/MapFrame'

// With larger text, three labels with icons would not fit a small phone.
const MAX_FONT_SCALE_WITH_ICON = 1.05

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
        {newCount > 0 && <NewReportsButton count={newCount} onPress={() => onOpenList('new')} />}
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

function NewReportsButton({ count, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  const label = t('map.newCount', { count })
  useAnnouncement(t('list.titles.new', { count }))

  return (
    <ButtonGroup style={styles.new}>
      <Touchable
        borderless
        role="button"
        aria-label={label}
        style={styles.button}
        onPress={onPress}
      >
        <View style={[styles.content, styles.newContent]}>
          <AppText variant="control" color="onNewTag">
            {label}
          </AppText>
          <Icon name="chevron-right" color="onNewTag" />
        </View>
      </Touchable>
    </ButtonGroup>
  )
}

// A labelled button for a ButtonGroup. With `isOn` it is a switch.
export const ToolbarButton = memo(function ToolbarButton({ icon, label, isOn, busy, onPress }) {
  const { fontScale } = useAppTheme()
  const styles = useStyles(makeStyles)

  const color = isOn ? 'onPrimary' : 'primary'
  const hasIcon = fontScale <= MAX_FONT_SCALE_WITH_ICON

  return (
    <Touchable
      borderless
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      aria-busy={busy}
      style={[styles.button, isOn && styles.on]}
      onPress={onPress}
    >
      <View style={styles.content}>
        {busy ? <Spinner color={color} /> : hasIcon && <Icon name={icon} color={color} size={20} />}
        <AppText variant="control" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  )
})

const makeStyles = ({ colors, unit, insets, radius, target }) => ({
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
  atRight: { alignSelf: 'flex-end' },
  new: { backgroundColor: colors.newTag },
  newContent: { gap: 0, paddingLeft: unit * 2.5, paddingRight: unit },
  button: { minHeight: target, justifyContent: 'center', borderRadius: target / 2 },
  on: { backgroundColor: colors.primary },
  content: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 13 }
})
