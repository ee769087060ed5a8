import { Platform } from 'react-native'
import Config from 'react-native-config'

// The emulator reaches its host at an address of its own; the simulator shares the host's.
const LOCAL_SERVER = Platform.select({
  android: 'http://10.0.2.2:3000',
  ios: 'http://localhost:3000'
})

export const settings = {
  get apiUrl() {
    const address = (Config.API_URL ?? '').trim().replace(/\/+$/, '')
    if (__DEV__) return address || LOCAL_SERVER
    return address.startsWith('https://') ? address : null
  },
  get hasMapKey() {
    return Boolean(
      Platform.select({ android: Config.GOOGLE_MAPS_KEY_ANDROID, ios: Config.GOOGLE_MAPS_KEY_IOS })
    )
  },
  operator: { name: Config.OPERATOR_NAME, contact: Config.OPERATOR_CONTACT }
}
