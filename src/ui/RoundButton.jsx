import { TouchableRipple } from 'react-native-paper'

import { useStyles } from '../styles'

import { Icon } from './Icon'
import { Spinner } from './Spinner'

export function RoundButton({ icon, label, color = 'primary', raised, busy, ...pressProps }) {
  const styles = useStyles(makeStyles)

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={busy}
      style={[styles.root, raised && styles.raised]}
      {...pressProps}
    >
      {busy ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} color={pressProps.disabled ? 'outlineVariant' : color} />
      )}
    </TouchableRipple>
  )
}

const makeStyles = ({ colors, target }) => ({
  root: {
    width: target,
    height: target,
    borderRadius: target / 2,
    alignItems: 'center',
    justifyContent: 'center'
  },
  raised: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline }
})
