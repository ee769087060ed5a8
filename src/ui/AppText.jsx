import { Text } from 'react-native-paper'

import { useLook } from '../styles'

// The type scale already holds the system's text size, so the system must not apply it again.
export function AppText({ variant = 'body', color = 'onSurface', style, ...textProps }) {
  const { type, colors } = useLook()

  return (
    <Text
      allowFontScaling={false}
      style={[type[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  )
}
