import { StyleSheet, View } from 'react-native'

// Lies over all of its parent. It stays mounted when `isBehind` another or `isHidden`, so that a list
// keeps its place, but fingers, keyboards and screen readers cannot reach it.
export function Layer({ isBehind, isHidden, style, children }) {
  const isInert = Boolean(isBehind || isHidden)

  return (
    <View
      collapsable={false}
      inert={isInert}
      aria-hidden={isInert}
      style={[
        StyleSheet.absoluteFill,
        { opacity: isHidden ? 0 : 1, pointerEvents: isInert ? 'none' : 'box-none' },
        style
      ]}
    >
      {children}
    </View>
  )
}
