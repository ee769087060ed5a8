import { IconButton } from 'react-native-paper'

import { useAppTheme, useStyles } from '../styles'

import { guardPress } from './DoubleTapGuard'
import { Icon } from './Icon'
import { Spinner } from './Spinner'

export function RoundButton({
  icon,
  label,
  color = 'primary',
  raised,
  busy,
  repeats,
  onPress,
  ...pressProps
}) {
  const { colors } = useAppTheme()
  const styles = useStyles(makeStyles)

  const renderIcon = () =>
    busy ? (
      <Spinner color={color} />
    ) : (
      <Icon name={icon} color={pressProps.disabled ? 'outlineVariant' : color} />
    )

  return (
    <IconButton
      icon={renderIcon}
      iconColor={colors[color]}
      accessibilityLabel={label}
      aria-busy={busy}
      // Paper's default would overlap the next button's target.
      hitSlop={0}
      style={[styles.root, raised && styles.raised]}
      onPress={guardPress(onPress, repeats)}
      {...pressProps}
    />
  )
}

const makeStyles = ({ colors, target }) => ({
  root: { width: target, height: target, margin: 0, borderRadius: target },
  // Paper draws the border outside the part that can be pressed.
  raised: {
    width: target + 2,
    height: target + 2,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline
  }
})
