import { Text } from 'react-native-paper'

import { useAppTheme } from '../styles'

// The type scale already holds the system's text size, so the system must not apply it again.
export function AppText({ variant = 'body', color = 'onSurface', style, ...textProps }) {
  const { type, colors } = useAppTheme()

  return (
    <Text
      allowFontScaling={false}
      style={[type[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  )
}
