import {
  check,
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS
} from 'react-native-permissions'

const WHEN_IN_USE = PERMISSIONS.IOS.LOCATION_WHEN_IN_USE

// iOS asks only once, and reports Location Services being off as a refusal.
async function accessFor(status) {
  if (status === RESULTS.DENIED) return 'unasked'
  if (status !== RESULTS.GRANTED) return 'blocked'
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate'
}

export const checkLocationAccess = () => check(WHEN_IN_USE).then(accessFor)

export const requestLocationAccess = () => request(WHEN_IN_USE).then(accessFor)

// iOS lets an app open only its own page of the settings.
export const openLocationSettings = () => openSettings()
