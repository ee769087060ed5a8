import { AppState, DeviceEventEmitter, Linking } from 'react-native'

import { buildSettings, resetDeviceState, deviceState } from './deviceState'

// What a native module needs for React Native to listen to it.
export const emitsEvents = { addListener() {}, removeListeners() {} }

export const config = { getConfig: () => ({ config: buildSettings }) }

export const clipboard = {
  ...emitsEvents,
  getString: async () => deviceState.clipboard,
  setString: text => (deviceState.clipboard = text)
}

export const quickBase64 = {
  base64FromArrayBuffer: buffer => Buffer.from(buffer).toString('base64'),
  base64ToArrayBuffer: text => new Uint8Array(Buffer.from(text, 'base64')).buffer
}

export function installSystemDoubles() {
  AppState.addEventListener = (event, listener) =>
    DeviceEventEmitter.addListener(event === 'change' ? 'appStateDidChange' : event, listener)

  Linking.openURL = async url => {
    if (url.startsWith('mailto:') && !deviceState.hasMailApp) {
      throw new Error(`Could not open URL '${url}'`)
    }
    deviceState.openedUrls.push(url)
  }
  Linking.sendIntent = async action => {
    if (action !== 'android.settings.LOCATION_SOURCE_SETTINGS') {
      throw new Error(`Could not launch Intent with action ${action}.`)
    }
    deviceState.openedSettings.push('location')
  }

  // The app reads its settings as it is imported, before the first test.
  resetDeviceState()
}
