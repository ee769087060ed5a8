// Removes work that takes much of the tests' time and checks nothing. It runs before React renders.
import React from 'react'
import ReactNative from 'react-native'

// In development React captures a stack for each element, up to a limit each second. This tells it
// that the limit has been reached.
Object.defineProperty(
  React.__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  { get: () => Infinity, set() {} }
)

// React reads this clock for each component, and the preset's mock would record every call.
global.performance = { now: Date.now }

// Each export of React Native calls `require` whenever it is read, which is slow in Jest.
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(ReactNative))) {
  let value
  if (get) Object.defineProperty(ReactNative, name, { get: () => (value ??= get()) })
}
