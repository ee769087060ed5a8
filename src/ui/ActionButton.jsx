import { View } from 'react-native'

import { TouchableRipple } from 'react-native-paper'

import { useStyles } from '../styles'

import { AppText } from './AppText'
import { Icon } from './Icon'
import { Spinner } from './Spinner'

const INKS = {
  main: 'onPrimary',
  danger: 'onError',
  outlined: 'primary',
  text: 'primary',
  dangerText: 'error'
}

// Paper's own button cuts a label to one line, which large text does not survive.
export function ActionButton({ label, icon, mode = 'outlined', busy, disabled, onPress }) {
  const styles = useStyles(makeStyles)

  const isOff = Boolean(disabled || busy)
  const ink = isOff ? 'onSurfaceVariant' : INKS[mode]

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={isOff}
      onPress={onPress}
      style={[styles.root, styles[mode], isOff && mode !== 'dangerText' && styles.off]}
    >
      <View style={styles.content}>
        {busy ? <Spinner color={ink} /> : icon && <Icon name={icon} color={ink} />}
        <AppText variant="button" color={ink} style={styles.label}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  )
}

const makeStyles = ({ colors, unit, target }) => ({
  root: { minHeight: target, maxWidth: '100%', borderRadius: 28, justifyContent: 'center' },
  main: { minHeight: 56, backgroundColor: colors.primary },
  danger: { minHeight: 56, backgroundColor: colors.error },
  outlined: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  off: { borderColor: colors.surfaceVariant, backgroundColor: colors.surfaceVariant },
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
