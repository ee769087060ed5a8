import { rmSync } from 'node:fs'

import { NativeModules } from 'react-native'

import { blobUtil } from './blobUtil'
import { restartClock } from './clock'
import { appFolder } from './disk'
import { documentPicker, imagePicker } from './gallery'
import { geolocation } from './geolocation'
import { netInfo, phoneFetch } from './network'
import { permissions } from './permissions'
import { clipboard, config, installSystemDoubles, quickBase64 } from './system'
import { dateDialog, timeDialog } from './timeDialogs'
import { resetDeviceState } from './deviceState'

// Where it can, a double replaces only a library's native half, so that its JavaScript runs.
Object.assign(NativeModules, {
  ImagePicker: imagePicker,
  QuickBase64: quickBase64,
  ReactNativeBlobUtil: blobUtil,
  RNCClipboard: clipboard,
  RNCConfigModule: config,
  RNCDatePicker: dateDialog,
  RNCGeolocation: geolocation,
  // Never opened, but the library insists that they are there.
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCNetInfo: netInfo,
  RNCTimePicker: timeDialog,
  RNDocumentPicker: documentPicker,
  RNPermissions: permissions
})

jest.mock('@react-native-async-storage/async-storage', () => require('./asyncStorage'))
jest.mock('react-native-maps', () => require('./maps'))
jest.mock('react-native-nitro-image', () => require('./nitroImage'))
jest.mock('react-native-quick-crypto', () => ({ randomBytes: require('node:crypto').randomBytes }))
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)

// As on a phone, it has no user agent.
global.navigator = { product: 'ReactNative' }
global.fetch = phoneFetch
installSystemDoubles()

beforeEach(restartClock)
beforeEach(resetDeviceState)
afterAll(() => rmSync(appFolder, { recursive: true }))
