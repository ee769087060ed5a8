import { View } from 'react-native'

import { useStyles } from '../styles'

import { AppText } from './AppText'
import { Touchable } from './DoubleTapGuard'
import { Icon } from './Icon'
import { Spinner } from './Spinner'

const TEXT_COLORS = {
  main: 'onPrimary',
  danger: 'onError',
  outlined: 'primary',
  text: 'primary',
  dangerText: 'error'
}

// Paper's own Button is not used, since it cuts off a label that needs two lines at large text.
export function ActionButton({
  label,
  spokenLabel = label,
  icon,
  mode = 'outlined',
  busy,
  disabled,
  repeats,
  onPress
}) {
  const styles = useStyles(makeStyles)

  const isDisabled = Boolean(disabled || busy)
  const hasBackground = mode !== 'text' && mode !== 'dangerText'
  const color = isDisabled ? 'onSurfaceVariant' : TEXT_COLORS[mode]

  return (
    <Touchable
      borderless
      role="button"
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={isDisabled}
      repeats={repeats}
      onPress={onPress}
      style={[
        styles.root,
        styles[mode],
        isDisabled && (hasBackground ? styles.disabled : styles.faded)
      ]}
    >
      <View style={styles.content}>
        {busy ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
        <AppText variant="button" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  )
}

const makeStyles = ({ colors, unit, target }) => ({
  root: { minHeight: target, maxWidth: '100%', borderRadius: 28, justifyContent: 'center' },
  main: { minHeight: 56, backgroundColor: colors.primary },
  danger: { minHeight: 56, backgroundColor: colors.error },
  outlined: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  disabled: { borderColor: colors.surfaceVariant, backgroundColor: colors.surfaceVariant },
  faded: { opacity: 0.5 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: unit,
    paddingHorizontal: unit * 2,
    paddingVertical: unit
  },
  label: { flexShrink: 1, textAlign: 'center' }
})
