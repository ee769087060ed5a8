import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { useAppTheme, useStyles } from '../styles'

import { AppText } from './AppText'
import { Icon } from './Icon'
import { RoundButton } from './RoundButton'
import { useAnnouncement } from './useAnnouncement'

const TONES = {
  info: {
    icon: 'information-outline',
    color: 'onPrimaryContainer',
    background: 'primaryContainer'
  },
  warning: { icon: 'alert-outline', color: 'onWarningContainer', background: 'warningContainer' }
}

// A screen reader announces a notice as it appears. Set `isStatic` for one that is always there.
export function Notice({ tone = 'info', icon, title, text, isStatic, onClose, children }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const styles = useStyles(makeStyles)
  useAnnouncement(isStatic ? null : [title, text].filter(Boolean).join('. '))

  const { color, background, icon: toneIcon } = TONES[tone]

  return (
    <View
      role={isStatic ? undefined : 'alert'}
      style={[styles.root, { backgroundColor: colors[background] }]}
    >
      <View style={styles.message}>
        <Icon name={icon ?? toneIcon} color={color} size={22} />
        <View style={styles.texts}>
          {title && (
            <AppText variant="strong" color={color}>
              {title}
            </AppText>
          )}
          {text && (
            <AppText variant="small" color={color}>
              {text}
            </AppText>
          )}
        </View>
        {onClose && (
          <View style={styles.close}>
            <RoundButton icon="close" color={color} label={t('general.close')} onPress={onClose} />
          </View>
        )}
      </View>
      {children}
    </View>
  )
}

const makeStyles = ({ unit, radius }) => ({
  root: { gap: unit, padding: unit * 1.5, borderRadius: radius },
  message: { flexDirection: 'row', gap: unit * 1.25 },
  close: { margin: -unit * 1.5, marginLeft: 0 },
  texts: { flex: 1, justifyContent: 'center', gap: unit / 4 }
})
