import { View } from 'react-native'

import { useAppTheme, useStyles } from '../../../styles'
import { AppText, Icon, Spinner, Touchable } from '../../../ui'
import { memoButton } from '../../components/map/memoButton'

// With larger text, three labels with icons would not fit a small phone.
const MAX_FONT_SCALE_WITH_ICON = 1.05

// A labelled button for a ButtonGroup. With `isOn` it is a switch.
export const ToolbarButton = memoButton(function ToolbarButton({
  icon,
  label,
  isOn,
  busy,
  onPress
}) {
  const { fontScale } = useAppTheme()
  const styles = useStyles(makeStyles)

  const color = isOn ? 'onPrimary' : 'primary'
  const hasIcon = fontScale <= MAX_FONT_SCALE_WITH_ICON

  return (
    <Touchable
      borderless
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      aria-busy={busy}
      style={[styles.root, isOn && styles.on]}
      onPress={onPress}
    >
      <View style={styles.content}>
        {busy ? <Spinner color={color} /> : hasIcon && <Icon name={icon} color={color} size={20} />}
        <AppText variant="control" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  )
})

const makeStyles = ({ colors, target }) => ({
  root: { minHeight: target, justifyContent: 'center', borderRadius: target / 2 },
  on: { backgroundColor: colors.primary },
  content: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 13 }
})
