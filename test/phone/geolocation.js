import { DeviceEventEmitter, Platform } from 'react-native'

import { HOUR } from '../../rules/time'
import { mayLocate } from './permissions'
import { emitsEvents } from './system'
import { deviceState } from './deviceState'

const CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 }
const APPROXIMATE_METRES = 2000

const emitError = code => DeviceEventEmitter.emit('geolocationError', { code, ...CODES })

function toPosition({ lat, lng, accuracy = 12 }, timestamp) {
  const finest = deviceState.location.permission === 'approximate' ? APPROXIMATE_METRES : 0
  return {
    coords: { latitude: lat, longitude: lng, accuracy: Math.max(accuracy, finest) },
    timestamp
  }
}

const emitPosition = (position, timestamp) =>
  DeviceEventEmitter.emit('geolocationDidChange', toPosition(position, timestamp))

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

  // As on Android, where only a search that is not precise asks the network. The phone's clock is
  // taken to be an hour behind the time of the last known position.
  getCurrentPosition({ enableHighAccuracy, maximumAge }, onPosition, onError) {
    const { servicesOn, byNetwork, lastKnown } = deviceState.location
    if (!servicesOn) onError({ code: CODES.POSITION_UNAVAILABLE, ...CODES })
    else if (lastKnown && -HOUR < maximumAge) onPosition(toPosition(lastKnown, Date.now() + HOUR))
    else if (byNetwork && !enableHighAccuracy) onPosition(toPosition(byNetwork, Date.now()))
  },

  stopObserving() {
    deviceState.location.isWatched = false
  }
}
