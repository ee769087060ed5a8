import Geolocation from '@react-native-community/geolocation'
import { Platform } from 'react-native'

import { MINUTE, SECOND } from '../../rules/time'
import { AppError } from '../tools/errors'
import { FIX_DEADLINE_MS, fixOf, isAllowed } from './fix'
import { checkLocationAccess, openLocationSettings, requestLocationAccess } from './locationAccess'

export { checkLocationAccess, openLocationSettings, requestLocationAccess }

const GOOD_ENOUGH_METRES = 100
// How long a coarse reading waits for a better one.
const REFINE_MS = 5 * SECOND
// How long the satellites get before a coarse position from the network is used.
const SATELLITE_HEAD_START_MS = 9 * SECOND

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  locationProvider: 'android',
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false
})

export async function takeFix({ approximate, signal }) {
  // Without the permission, Android would report location as off and iOS would stay silent.
  if (!isAllowed(await checkLocationAccess())) throw new AppError('denied')

  return watchForFix({ approximate, signal })
}

// Uses a watch, because a single request takes the first answer, however old or coarse.
function watchForFix({ approximate, signal }) {
  const startedAt = Date.now()
  const timers = []
  let best, watch
  let isOver = false

  return new Promise((resolve, reject) => {
    const finish = () => (best ? resolve(best) : reject(new AppError('timeout')))

    function handlePosition(position, waitMs = REFINE_MS) {
      if (isOver || isStale(position, approximate)) return
      const fix = fixOf(position)
      if (!best || fix.accuracy < best.accuracy) best = fix
      if (approximate || best.accuracy <= GOOD_ENOUGH_METRES) finish()
      else timers.push(setTimeout(finish, waitMs))
    }

    function handleError({ code, PERMISSION_DENIED, POSITION_UNAVAILABLE }) {
      if (code === PERMISSION_DENIED) reject(new AppError('denied'))
      // On iOS this code only means "not yet", and the search goes on.
      if (code === POSITION_UNAVAILABLE && Platform.OS === 'android') reject(new AppError('off'))
    }

    timers.push(setTimeout(finish, FIX_DEADLINE_MS))
    signal.addEventListener('abort', () => reject(new AppError('cancelled')))
    watch = Geolocation.watchPosition(handlePosition, handleError, {
      enableHighAccuracy: !approximate,
      distanceFilter: 0
    })

    // A precise watch on Android hears only the satellites, which indoors never answer.
    if (Platform.OS === 'android' && !approximate) {
      askNetwork(position =>
        handlePosition(position, startedAt + SATELLITE_HEAD_START_MS - Date.now())
      )
    }
  }).finally(() => {
    isOver = true
    Geolocation.clearWatch(watch)
    timers.forEach(timer => clearTimeout(timer))
  })
}

// A single request, since the library runs only one watch. Its errors are the watch's to report.
const askNetwork = onPosition =>
  Geolocation.getCurrentPosition(onPosition, () => {}, {
    enableHighAccuracy: false,
    timeout: FIX_DEADLINE_MS,
    // With 0, a phone whose clock is behind would take its last known position for a new one.
    maximumAge: Number.MIN_SAFE_INTEGER
  })

// A watch on iOS first reports the last known position, so its age is checked. An approximate one
// is renewed only a few times an hour. A watch on Android reports only new positions.
function isStale({ timestamp }, approximate) {
  const maxAge = approximate ? 20 * MINUTE : 10 * SECOND
  return Platform.OS === 'ios' && Date.now() - timestamp > maxAge
}
