import { act, fireEvent, screen } from '@testing-library/react-native'
import { AppState, DeviceEventEmitter, Modal } from 'react-native'

import { moveUploads } from './blobUtil'
import { setClock } from './clock'
import { emptyDisk, listFiles } from './disk'
import { sendPosition } from './geolocation'
import { networkFaults } from './network'
import { chooseTime, dismissTimeDialog } from './timeDialogs'
import { announceConnection, buildSettings, internals, deviceState } from './deviceState'

// The person and their surroundings. Its plain values are in deviceState.js, and are reset before each
// test. Await each action, which lets React finish what it sets off.
export const phone = Object.assign(deviceState, {
  buildSettings,
  network: { ...networkFaults, moveUploads },
  files: listFiles,
  clearCache: emptyDisk,
  setClock,
  chooseTime,
  dismissTimeDialog,

  setOnline: isOnline =>
    act(async () => {
      internals.isOnline = isOnline
      announceConnection()
    }),

  setAppState: state =>
    act(async () => {
      AppState.currentState = state
      DeviceEventEmitter.emit('appStateDidChange', state)
    }),

  // A new reading from the GPS, which also reaches a search that is under way.
  moveTo: position =>
    act(async () => {
      deviceState.location.position = position
      sendPosition()
    }),

  // A drag or a pinch, to `{ center: { latitude, longitude }, zoom }` or either of them.
  moveMap: camera => act(async () => internals.moveCamera(camera)),

  // Android's Back, which an open modal takes before the app hears of it.
  async pressBack() {
    const modal = screen
      .UNSAFE_queryAllByType(Modal)
      .findLast(({ props }) => props.visible !== false)
    await act(async () =>
      modal ? fireEvent(modal, 'requestClose') : DeviceEventEmitter.emit('hardwareBackPress')
    )
  }
})

Object.defineProperty(phone, 'apiUrl', {
  get: () => buildSettings.API_URL,
  set(url) {
    buildSettings.API_URL = url
  }
})
