import { Platform } from 'react-native'

import { internals, deviceState } from './deviceState'

const FINE = 'android.permission.ACCESS_FINE_LOCATION'
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION'
const MEDIA_LOCATION = 'android.permission.ACCESS_MEDIA_LOCATION'
const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE'

export const mayLocate = () => ['granted', 'approximate'].includes(deviceState.location.permission)

async function openSettings() {
  deviceState.openedSettings.push('app')
}

function androidStatuses(names, refusal) {
  const isGranted = { [FINE]: deviceState.location.permission === 'granted', [COARSE]: mayLocate() }
  return Object.fromEntries(names.map(name => [name, isGranted[name] ? 'granted' : refusal]))
}

const android = {
  openSettings,

  // Only a request ever says 'blocked'.
  checkMultiple: async names => androidStatuses(names, 'denied'),

  async requestMultiple(names) {
    const { location } = deviceState
    // Since Android 12, a request for the precise position alone is ignored.
    if (names.includes(COARSE) && ['unasked', 'denied'].includes(location.permission)) {
      const isSecondRefusal = location.permission === 'denied' && location.answer === 'denied'
      location.permission = isSecondRefusal ? 'blocked' : location.answer
    }
    return androidStatuses(names, location.permission === 'blocked' ? 'blocked' : 'denied')
  },

  async request(name) {
    if (name !== MEDIA_LOCATION) return (await android.requestMultiple([name]))[name]
    internals.hasMediaLocation = deviceState.gallery.allowsMediaLocation
    return internals.hasMediaLocation ? 'granted' : 'denied'
  }
}

const ios = {
  openSettings,

  async check(name) {
    if (name !== WHEN_IN_USE) throw new Error(`No ${name} permission handler detected.`)
    if (!deviceState.location.servicesOn) return 'blocked'
    if (deviceState.location.permission === 'unasked') return 'denied'
    return mayLocate() ? 'granted' : 'blocked'
  },

  async request(name) {
    if ((await ios.check(name)) === 'denied')
      deviceState.location.permission = deviceState.location.answer
    return ios.check(name)
  },

  async checkLocationAccuracy() {
    if ((await ios.check(WHEN_IN_USE)) !== 'granted') {
      throw new Error('Location permission has been blocked by the user')
    }
    return deviceState.location.permission === 'granted' ? 'full' : 'reduced'
  }
}

export const permissions = Platform.select({ android, ios })
