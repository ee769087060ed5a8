import Geolocation from '@react-native-community/geolocation'
import { Platform } from 'react-native'

import { MINUTE } from '../../rules/limits'
import { failure } from './failure'
import { FIX_DEADLINE_MS, fixOf } from './fix'
import { checkLocationAccess, openLocationSettings, requestLocationAccess } from './locationAccess'

export { checkLocationAccess, openLocationSettings, requestLocationAccess }

const GOOD_ENOUGH_METRES = 100
const SHARPENING_MS = 5000

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  locationProvider: 'android',
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false
})

export async function takeFix({ approximate }) {
  // Without the permission, Android would report location as off and iOS would stay silent.
  if (!['granted', 'approximate'].includes(await checkLocationAccess())) throw failure('denied')
  return watchForFix(approximate)
}

// A watch, because a single request takes the first answer, however old or coarse.
function watchForFix(approximate) {
  let best, watch, deadline, sharpening

  return new Promise((resolve, reject) => {
    const finish = () => (best ? resolve(best) : reject(failure('timeout')))

    function handlePosition(position) {
      if (isStale(position, approximate)) return
      const fix = fixOf(position)
      if (!best || fix.accuracy < best.accuracy) best = fix
      if (approximate || best.accuracy <= GOOD_ENOUGH_METRES) finish()
      else sharpening ??= setTimeout(finish, SHARPENING_MS)
    }

    function handleError({ code, PERMISSION_DENIED, POSITION_UNAVAILABLE }) {
      if (code === PERMISSION_DENIED) reject(failure('denied'))
      // On iOS this code only means "not yet", and the search goes on.
      if (code === POSITION_UNAVAILABLE && Platform.OS === 'android') reject(failure('off'))
    }

    deadline = setTimeout(finish, FIX_DEADLINE_MS)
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
