import { View } from 'react-native'

import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useReports } from '../../store/reports'
import { useStyles } from '../../styles'
import { formatWhen } from '../../tools/dates'
import { AppText, Icon, useAnnouncement } from '../../ui'
import { MapFrame } from '../components/MapFrame'

import { FilterBar } from './components/FilterBar'
import { MapArea } from './components/MapArea'

export function MapTab() {
  const list = useReports(useIsFocused())
  const styles = useStyles(makeStyles)

  return (
    <View style={styles.fill}>
      <FilterBar onPull={list.refresh} />
      {list.isSavedData && <SavedDataBanner list={list} />}
      <MapFrame>{size => <MapArea list={list} size={size} />}</MapFrame>
    </View>
  )
}

// Lies above the map, not on it, so that it hides no marker and shows over the list too.
function SavedDataBanner({ list: { isOffline, confirmedAt } }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  const title = t(isOffline ? 'map.offline' : 'map.slow')
  useAnnouncement(title)

  return (
    <View role="alert" style={styles.banner}>
      <Icon
        name={isOffline ? 'cloud-off-outline' : 'timer-sand'}
        color="onWarningContainer"
        size={22}
      />
      <View style={styles.fill}>
        <AppText variant="control" color="onWarningContainer">
          {title}
        </AppText>
        <AppText variant="caption" color="onWarningContainer">
          {confirmedAt === null
            ? t('map.savedLongAgo')
            : t('map.savedAt', { when: formatWhen(confirmedAt) })}
        </AppText>
      </View>
    </View>
  )
}

const makeStyles = ({ colors, unit, insets }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: unit * 1.25,
    paddingVertical: unit / 2,
    paddingLeft: insets.left + unit * 1.5,
    paddingRight: insets.right + unit,
    backgroundColor: colors.warningContainer
  },
  fill: { flex: 1 }
})
