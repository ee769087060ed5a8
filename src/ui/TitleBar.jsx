import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { useStyles } from '../styles'

import { AppText } from './AppText'
import { RoundButton } from './RoundButton'

export function TitleBar({ title, subtitle, onBack }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  return (
    <View style={styles.root}>
      {onBack && (
        <RoundButton icon="arrow-left" color="onBar" label={t('general.back')} onPress={onBack} />
      )}
      <View style={[styles.titles, onBack && styles.besideButton]}>
        <AppText variant="title" color="onBar" role="heading" style={styles.centred}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="control" color="onBarVariant" aria-live="polite" style={styles.centred}>
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  )
}

const makeStyles = ({ colors, unit, insets, target }) => ({
  root: {
    minHeight: insets.top + 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: insets.top + unit / 2,
    paddingBottom: unit / 2,
    paddingLeft: insets.left + unit / 2,
    paddingRight: insets.right + unit / 2,
    backgroundColor: colors.bar
  },
  titles: { flex: 1 },
  besideButton: { marginRight: target },
  centred: { textAlign: 'center' }
})
