import { metresBetween } from './geography.js'
import { HOUR } from './time.js'

export const MATCH_METRES = 2000
export const MATCH_HOURS = 3

// Cameras with no fix write nothing, NaN or 0,0.
export function isRealPosition({ lat, lng }) {
  const isOnEarth =
    Number.isFinite(lat) && Number.isFinite(lng) && Math.abs(lat) <= 90 && Math.abs(lng) <= 180
  return isOnEarth && (lat !== 0 || lng !== 0)
}

// Compares a photo's EXIF `{ lat, lng, takenAt }` with a report's raw `{ lat, lng, observedAt }`.
// `metresApart` and `msApart` are null where a value is missing.
export function matchPhoto(exif, report) {
  const metresApart =
    isRealPosition(exif) && isRealPosition(report) ? metresBetween(exif, report) : null
  const msApart = Number.isFinite(exif.takenAt) ? Math.abs(exif.takenAt - report.observedAt) : null
  const placeMatches = metresApart !== null && metresApart <= MATCH_METRES
  const timeMatches = msApart !== null && msApart <= MATCH_HOURS * HOUR

  return { verified: placeMatches && timeMatches, placeMatches, timeMatches, metresApart, msApart }
}
