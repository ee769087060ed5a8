import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../styles'
import { AppText, Icon, Touchable } from '../../../ui'

const VARIANTS = {
  sighting: { icon: 'paw', color: 'onPrimary' },
  kill: { icon: 'close-thick', color: 'onSurface' }
}

export function KindButton({ kind, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  const { icon, color } = VARIANTS[kind]

  return (
    <Touchable
      borderless
      role="button"
      aria-label={t(`kind.${kind}`)}
      accessibilityHint={t(`report.${kind}`)}
      style={[styles.root, styles[kind]]}
      onPress={onPress}
    >
      <View style={styles.content}>
        <Icon name={icon} color={color} size={36} />
        <View style={styles.texts}>
          <AppText variant="heading" color={color}>
            {t(`kind.${kind}`)}
          </AppText>
          <AppText color={color}>{t(`report.${kind}`)}</AppText>
        </View>
        <Icon name="chevron-right" color={color} />
      </View>
    </Touchable>
  )
}

const makeStyles = ({ colors, unit, radius }) => ({
  root: { minHeight: 104, justifyContent: 'center', borderRadius: radius * 1.5 },
  sighting: { backgroundColor: colors.primary },
  kill: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  content: { flexDirection: 'row', alignItems: 'center', gap: unit * 1.5, padding: unit * 2 },
  texts: { flex: 1 }
})
