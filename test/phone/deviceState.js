import { AppState, DeviceEventEmitter } from 'react-native'

import { emptyDisk } from './disk'

// What the doubles know and the tests may read or change. `phone` is this object.
export const deviceState = {}

// The doubles' own bookkeeping.
export const internals = {}

// The app holds a reference to this object, so tests must change it and never replace it.
export const buildSettings = {}

export function resetDeviceState() {
  Object.assign(buildSettings, {
    API_URL: undefined,
    GOOGLE_MAPS_KEY_ANDROID: 'android-key',
    GOOGLE_MAPS_KEY_IOS: 'ios-key',
    OPERATOR_NAME: 'Foreningen Ulvekort',
    OPERATOR_CONTACT: 'kontakt@ulvekort.example'
  })

  Object.assign(deviceState, {
    location: {
      // One of 'unasked', 'granted', 'approximate', 'denied' and 'blocked'.
      permission: 'unasked',
      // What the person chooses when asked. A refusal is final on iOS, and a second on Android.
      answer: 'granted',
      servicesOn: true,
      // Null when the sky is out of sight. A precise fix worse than 100 m takes five seconds.
      position: { lat: 56.2634, lng: 8.4812, accuracy: 12 },
      // Where the phone was an hour ago, which iOS sends first.
      lastKnown: null,
      // The network's position, which Android gives only to a request that is not precise.
      byNetwork: null,
      isWatched: false
    },
    gallery: {
      // The file that the person picks, or null to cancel. A promise of null keeps the picker open.
      next: null,
      isBroken: false,
      // Android: whether the person lets the app see where photos were taken.
      allowsMediaLocation: true
    },
    // The raw values. Set `failsWrites` or `failsReads` to true, or to a function of the key.
    // `beforeWrite(entries)` is awaited before each write, to watch or to delay it.
    storage: Object.assign(new Map(), { failsWrites: false, failsReads: false, beforeWrite: null }),
    clipboard: '',
    // 'app' or 'location' for each page of the system's settings that was opened.
    openedSettings: [],
    openedUrls: [],
    hasMailApp: true,
    // Such as 'POST /reports', for each request that the app attempted.
    requests: [],
    // The body of each upload, as text.
    uploads: [],
    // The mounted map's `{ center, zoom }`.
    camera: null,
    // How often React has rendered the map, and any marker.
    renders: { map: 0, markers: 0 }
  })

  Object.assign(internals, {
    isOnline: true,
    networkFaults: [],
    uploads: new Map(),
    hasMediaLocation: false,
    dialog: null,
    moveCamera: null
  })

  AppState.currentState = 'active'
  announceConnection()
  emptyDisk()
}

export const connectionState = () => ({
  type: internals.isOnline ? 'cellular' : 'none',
  isConnected: internals.isOnline,
  details: null
})

export const announceConnection = () =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connectionState())
