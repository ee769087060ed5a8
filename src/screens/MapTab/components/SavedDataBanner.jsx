import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../styles'
import { formatWhen } from '../../../tools/dates'
import { AppText, Icon, useAnnouncement } from '../../../ui'

// Lies above the map, not on it, so that it hides no marker and shows over the list too.
export function SavedDataBanner({ list: { isOffline, confirmedAt } }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  const title = t(isOffline ? 'map.offline' : 'map.slow')
  useAnnouncement(title)

  return (
    <View role="alert" style={styles.root}>
      <Icon
        name={isOffline ? 'cloud-off-outline' : 'timer-sand'}
        color="onWarningContainer"
        size={22}
      />
      <View style={styles.texts}>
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
  root: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: unit * 1.25,
    paddingVertical: unit / 2,
    paddingLeft: insets.left + unit * 1.5,
    paddingRight: insets.right + unit,
    backgroundColor: colors.warningContainer
  },
  texts: { flex: 1 }
})
