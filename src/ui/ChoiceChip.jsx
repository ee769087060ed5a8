import { Pressable, View } from 'react-native'

import { useStyles } from '../styles'

import { AppText } from './AppText'
import { guardPress } from './DoubleTapGuard'

// The target is taller than the chip that is drawn in it.
export function ChoiceChip({ label, role = 'radio', isChosen, onPress }) {
  const styles = useStyles(makeStyles)

  return (
    <Pressable
      role={role}
      aria-checked={isChosen}
      onPress={guardPress(onPress)}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.chip, isChosen && styles.chosen, pressed && styles.pressed]}>
          <AppText variant="control" color={isChosen ? 'onPrimary' : 'onSurface'}>
            {label}
          </AppText>
        </View>
      )}
    </Pressable>
  )
}

const makeStyles = ({ colors, unit, target, radius }) => ({
  target: { flexGrow: 1, minHeight: target, minWidth: target, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: unit / 2,
    borderRadius: radius,
    backgroundColor: colors.surfaceVariant
  },
  chosen: { backgroundColor: colors.primary },
  pressed: { opacity: 0.7 }
})
