// Removes work that takes much of the tests' time and checks nothing. It runs before React renders.
import ReactNative from 'react-native'

// React reads this clock for each component, and the preset's mock would record every call.
global.performance = { now: Date.now }

// Each export of React Native calls `require` whenever it is read, which is slow in Jest.
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(ReactNative))) {
  let value
  if (get) Object.defineProperty(ReactNative, name, { get: () => (value ??= get()) })
}
