import { AppError } from '../tools/errors'
import { FIX_DEADLINE_MS, fixOf } from './fix'

const ACCESS_BY_STATE = { prompt: 'unasked', granted: 'granted', denied: 'blocked' }
const REASON_BY_CODE = { 1: 'denied', 2: 'off', 3: 'timeout' }

const locate = options =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      resolve,
      ({ code }) => reject(new AppError(REASON_BY_CODE[code])),
      options
    )
  )

export async function checkLocationAccess() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' })
  return ACCESS_BY_STATE[state]
}

// A browser asks only when a page wants a position. Whether one then comes does not matter here.
export async function requestLocationAccess() {
  const { reason } = await locate({ maximumAge: Infinity, timeout: 1 }).catch(error => error)
  if (reason !== 'denied') return 'granted'
  return (await checkLocationAccess()) === 'blocked' ? 'blocked' : 'denied'
}

export const takeFix = () =>
  locate({ enableHighAccuracy: true, maximumAge: 0, timeout: FIX_DEADLINE_MS }).then(fixOf)

// A page cannot open the browser's settings.
export const openLocationSettings = null
