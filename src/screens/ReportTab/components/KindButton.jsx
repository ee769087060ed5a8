import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { TouchableRipple } from 'react-native-paper'

import { useStyles } from '../../../styles'
import { AppText, Icon } from '../../../ui'

const LOOKS = {
  sighting: { icon: 'paw', ink: 'onPrimary' },
  kill: { icon: 'close-thick', ink: 'onSurface' }
}

export function KindButton({ kind, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  const { icon, ink } = LOOKS[kind]

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={t(`kind.${kind}`)}
      accessibilityHint={t(`report.${kind}`)}
      style={[styles.root, styles[kind]]}
      onPress={onPress}
    >
      <View style={styles.content}>
        <Icon name={icon} color={ink} size={36} />
        <View style={styles.texts}>
          <AppText variant="heading" color={ink}>
            {t(`kind.${kind}`)}
          </AppText>
          <AppText color={ink}>{t(`report.${kind}`)}</AppText>
        </View>
        <Icon name="chevron-right" color={ink} />
      </View>
    </TouchableRipple>
  )
}

const makeStyles = ({ colors, unit, radius }) => ({
  root: { minHeight: 104, justifyContent: 'center', borderRadius: radius * 1.5 },
  sighting: { backgroundColor: colors.primary },
  kill: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  content: { flexDirection: 'row', alignItems: 'center', gap: unit * 1.5, padding: unit * 2 },
  texts: { flex: 1 }
})
