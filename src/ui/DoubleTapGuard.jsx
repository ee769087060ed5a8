import { useLayoutEffect, useSyncExternalStore } from 'react'
import { Modal, StyleSheet, View } from 'react-native'

import { TouchableRipple } from 'react-native-paper'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

// A press puts an invisible shield on its spot for a moment. The second tap of a double tap lands on
// that, and not on whatever the first tap has brought there.

const SHIELD_MS = 500
const SHIELD_RADIUS = 40

const listeners = new Set()
let lastTouch = null
let shieldedSpot = null
let timer

function subscribe(listener) {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

function setShieldedSpot(spot) {
  shieldedSpot = spot
  listeners.forEach(listener => listener())
}

function noteTouch({ nativeEvent: { pageX, pageY } }) {
  lastTouch = { x: pageX, y: pageY }
  return false
}

function raiseShield() {
  if (!lastTouch) return
  setShieldedSpot(lastTouch)
  clearTimeout(timer)
  timer = setTimeout(() => setShieldedSpot(null), SHIELD_MS)
}

// A control's `onPress`, guarded. One that `repeats`, such as a stepper, takes quick taps.
export function guardPress(onPress, repeats) {
  if (repeats || !onPress) return onPress
  return () => {
    raiseShield()
    onPress()
  }
}

export function Touchable({ onPress, repeats, ...props }) {
  return <TouchableRipple {...props} onPress={guardPress(onPress, repeats)} />
}

export function AppModal({ children, ...props }) {
  return (
    <Modal animationType="fade" {...props}>
      <DoubleTapGuard>{children}</DoubleTapGuard>
    </Modal>
  )
}

export const useShieldedSpot = () => useSyncExternalStore(subscribe, () => shieldedSpot)

// Wraps the app, and the content of each modal, since a modal is a window of its own.
export function DoubleTapGuard({ style, children }) {
  // A marker opens its sheet without a guarded press.
  useLayoutEffect(raiseShield, [])

  return (
    <View style={style ?? styles.window} onStartShouldSetResponderCapture={noteTouch}>
      {children}
      <Shield />
    </View>
  )
}

// It is placed from the middle of the screen's foot, which a bottom sheet shares with the screen.
function Shield() {
  const spot = useShieldedSpot()
  const { width, height } = useSafeAreaFrame()
  if (!spot) return null

  const place = {
    marginLeft: spot.x - width / 2 - SHIELD_RADIUS,
    bottom: height - spot.y - SHIELD_RADIUS
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <View testID="double-tap-shield" collapsable={false} style={[styles.shield, place]} />
    </View>
  )
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  // A shield that stuck out past the edge would let a browser scroll sideways.
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', left: '50%', width: 2 * SHIELD_RADIUS, height: 2 * SHIELD_RADIUS }
})
