import { createContext, useContext, useEffect, useLayoutEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

export const DOUBLE_TAP_MS = 400

const SetGuardingContext = createContext()

// Covers the app for a moment after a dialog closes. The second half of a double tap on the
// dialog's button would otherwise press whatever lay beneath it.
export function DoubleTapGuard({ children }) {
  const [isGuarding, setIsGuarding] = useState(false)

  useEffect(() => {
    if (!isGuarding) return
    const timer = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [isGuarding])

  return (
    <SetGuardingContext value={setIsGuarding}>
      {children}
      {isGuarding && (
        <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </SetGuardingContext>
  )
}

export function useDoubleTapGuardOnUnmount() {
  const setIsGuarding = useContext(SetGuardingContext)
  useLayoutEffect(() => () => setIsGuarding(true), [setIsGuarding])
}
