import Geolocation from '@react-native-community/geolocation'
import { Platform } from 'react-native'

import { MINUTE } from '../../rules/time'
import { AppError } from '../tools/errors'
import { FIX_DEADLINE_MS, fixOf, isAllowed } from './fix'
import { checkLocationAccess, openLocationSettings, requestLocationAccess } from './locationAccess'

export { checkLocationAccess, openLocationSettings, requestLocationAccess }

const GOOD_ENOUGH_METRES = 100
const SHARPENING_MS = 5000
const NETWORK_DEADLINE_MS = 10_000

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  locationProvider: 'android',
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false
})

export async function takeFix({ approximate, signal }) {
  // Without the permission, Android would report location as off and iOS would stay silent.
  if (!isAllowed(await checkLocationAccess())) throw new AppError('denied')

  return watchForFix({ approximate, signal, timeoutMs: FIX_DEADLINE_MS }).catch(error => {
    // A precise search on Android asks only the satellites. Under trees the masts may still know.
    const hasSecondWay = Platform.OS === 'android' && !approximate && error.reason === 'timeout'
    if (!hasSecondWay) throw error
    return watchForFix({ approximate: true, signal, timeoutMs: NETWORK_DEADLINE_MS })
  })
}

// A watch, because a single request takes the first answer, however old or coarse.
function watchForFix({ approximate, signal, timeoutMs }) {
  let best, watch, deadline, sharpening

  return new Promise((resolve, reject) => {
    const finish = () => (best ? resolve(best) : reject(new AppError('timeout')))

    function handlePosition(position) {
      if (isStale(position, approximate)) return
      const fix = fixOf(position)
      if (!best || fix.accuracy < best.accuracy) best = fix
      if (approximate || best.accuracy <= GOOD_ENOUGH_METRES) finish()
      else sharpening ??= setTimeout(finish, SHARPENING_MS)
    }

    function handleError({ code, PERMISSION_DENIED, POSITION_UNAVAILABLE }) {
      if (code === PERMISSION_DENIED) reject(new AppError('denied'))
      // On iOS this code only means "not yet", and the search goes on.
      if (code === POSITION_UNAVAILABLE && Platform.OS === 'android') reject(new AppError('off'))
    }

    deadline = setTimeout(finish, timeoutMs)
    signal.addEventListener('abort', () => reject(new AppError('cancelled')))
    watch = Geolocation.watchPosition(handlePosition, handleError, {
      enableHighAccuracy: !approximate,
      distanceFilter: 0
    })
  }).finally(() => {
    Geolocation.clearWatch(watch)
    clearTimeout(deadline)
    clearTimeout(sharpening)
  })
}

// iOS opens with the last position it had, and renews an approximate one a few times an hour.
// Android sends only new ones, stamped by satellites that the phone's clock may disagree with.
function isStale({ timestamp }, approximate) {
  const maxAge = approximate ? 20 * MINUTE : 10_000
  return Platform.OS === 'ios' && Date.now() - timestamp > maxAge
}
