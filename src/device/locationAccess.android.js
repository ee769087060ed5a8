import { Linking } from 'react-native'
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS
} from 'react-native-permissions'

const { ACCESS_FINE_LOCATION: FINE, ACCESS_COARSE_LOCATION: COARSE } = PERMISSIONS.ANDROID

function grantIn(statuses) {
  if (statuses[FINE] === RESULTS.GRANTED) return 'granted'
  return statuses[COARSE] === RESULTS.GRANTED ? 'approximate' : null
}

// Android's check gives the same answer for "refused" and "never asked". It also says nothing about
// location being switched off, which shows only when a fix is taken.
export async function checkLocationAccess() {
  return grantIn(await checkMultiple([FINE, COARSE])) ?? 'unasked'
}

export async function requestLocationAccess() {
  const statuses = await requestMultiple([FINE, COARSE])
  return grantIn(statuses) ?? (statuses[COARSE] === RESULTS.BLOCKED ? 'blocked' : 'denied')
}

export const openLocationSettings = access =>
  access === 'off'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : openSettings()
