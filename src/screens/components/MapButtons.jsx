import { memo } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { useAppTheme, useStyles } from '../../styles'
import { AppText, Icon, RoundButton, Spinner, Touchable } from '../../ui'

// With larger text, three labels with icons would not fit a small phone.
const MAX_FONT_SCALE_WITH_ICON = 1.05

// Without `memo`, the buttons would render at each move and filter change.
const ZoomButton = memo(RoundButton)

export function ZoomButtons({ mapCamera, style }) {
  const { t } = useTranslation()
  const { canZoomIn, canZoomOut, zoomIn, zoomOut } = mapCamera

  return (
    <ButtonGroup style={style}>
      <ZoomButton
        repeats
        icon="minus"
        label={t('map.zoomOut')}
        disabled={!canZoomOut}
        onPress={zoomOut}
      />
      <ZoomButton
        repeats
        icon="plus"
        label={t('map.zoomIn')}
        disabled={!canZoomIn}
        onPress={zoomIn}
      />
    </ButtonGroup>
  )
}

// A labelled button for a ButtonGroup. With `isOn` it is a switch.
export const ToolbarButton = memo(function ToolbarButton({
  icon,
  label,
  isOn,
  color = isOn ? 'onPrimary' : 'primary',
  busy,
  onPress
}) {
  const { fontScale } = useAppTheme()
  const styles = useStyles(makeStyles)

  const hasIcon = fontScale <= MAX_FONT_SCALE_WITH_ICON

  return (
    <Touchable
      borderless
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      aria-busy={busy}
      style={[styles.button, isOn && styles.on]}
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

// A row of buttons that floats over the map on one rounded surface.
export function ButtonGroup({ style, children }) {
  const styles = useStyles(makeStyles)

  return <View style={[styles.group, style]}>{children}</View>
}

const makeStyles = ({ colors, target }) => ({
  group: {
    flexDirection: 'row',
    borderRadius: target / 2,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.outlineVariant}, 0 2px 6px #00000033`
  },
  button: { minHeight: target, justifyContent: 'center', borderRadius: target / 2 },
  on: { backgroundColor: colors.primary },
  content: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 13 }
})
