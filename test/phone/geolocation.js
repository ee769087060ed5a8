import { DeviceEventEmitter, Platform } from 'react-native'

import { HOUR } from '../../rules/time'
import { mayLocate } from './permissions'
import { emitsEvents } from './system'
import { deviceState } from './deviceState'

const CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 }
const APPROXIMATE_METRES = 2000

const emitError = code => DeviceEventEmitter.emit('geolocationError', { code, ...CODES })

function emitPosition({ lat, lng, accuracy = 12 }, timestamp) {
  const finest = deviceState.location.permission === 'approximate' ? APPROXIMATE_METRES : 0
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: lat, longitude: lng, accuracy: Math.max(accuracy, finest) },
    timestamp
  })
}

export function sendPosition() {
  const { isWatched, position } = deviceState.location
  if (isWatched && position) emitPosition(position, Date.now())
}

const startSearch = Platform.select({
  // A missing permission looks the same as location being off.
  android({ enableHighAccuracy }) {
    const isAllowed = enableHighAccuracy
      ? deviceState.location.permission === 'granted'
      : mayLocate()
    const { servicesOn, byNetwork } = deviceState.location
    if (!isAllowed || !servicesOn) emitError(CODES.POSITION_UNAVAILABLE)
    else if (byNetwork && !enableHighAccuracy) emitPosition(byNetwork, Date.now())
    else sendPosition()
  },

  ios() {
    const { servicesOn, lastKnown, position } = deviceState.location
    if (!servicesOn || !mayLocate()) return
    if (lastKnown) emitPosition(lastKnown, Date.now() - HOUR)
    if (position) sendPosition()
    else emitError(CODES.POSITION_UNAVAILABLE)
  }
})

export const geolocation = {
  ...emitsEvents,
  setConfiguration() {},

  startObserving(options) {
    deviceState.location.isWatched = true
    Promise.resolve(options).then(startSearch)
  },

  stopObserving() {
    deviceState.location.isWatched = false
  }
}
