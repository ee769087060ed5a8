import { GRID_METRES } from '../../../rules/blur'
import { isInDenmark, metresBetween } from '../../../rules/geography'
import { choosableTimes, toWholeMinute } from '../../../rules/observedAt'
import { isRealPosition, MATCH_HOURS, MATCH_METRES } from '../../../rules/photoMatch'
import { HOUR, MINUTE } from '../../../rules/time'
import { observedAtOf } from '../../store/draft'
import { serverNow, timeOfStamp } from '../../tools/serverClock'

// The signs that a report would get the wrong place or time. The app asks, and never guesses.

const MAX_TIME_FROM_FIX_MS = HOUR
const RECENT_FIX_MS = 10 * MINUTE

// Whether the person can be taken to still stand where the fix was taken.
export const isRecentFix = (fix, now) => now - timeOfStamp(fix.takenAt) < RECENT_FIX_MS

export const isFarFrom = (one, other) => metresBetween(one, other) > MATCH_METRES

// Further than the first fix's error and its rounding can explain. Home may be a short walk away.
export const hasMovedFrom = (earlier, fix) =>
  metresBetween(earlier, fix) > Math.min(GRID_METRES + earlier.accuracy, MATCH_METRES)

export const isPhotoFarFromFix = ({ photo, fix }) =>
  Boolean(photo && fix) && isRealPosition(photo.exif) && isFarFrom(photo.exif, fix)

export const isPhotoFromOtherTime = form =>
  Math.abs((form.photo?.exif.takenAt ?? NaN) - observedAtOf(form)) > MATCH_HOURS * HOUR

// Returns why the fix may not be where it happened: 'photo', 'moved', 'map', 'time' or null.
export function findPlaceDoubt(form) {
  const { fix, place, placeDoubt } = form
  if (!fix || place) return null
  const msFromFix = Math.abs(observedAtOf(form) - timeOfStamp(fix.takenAt))
  return placeDoubt ?? (msFromFix > MAX_TIME_FROM_FIX_MS ? 'time' : null)
}

export const hasTimeDoubt = form => !form.time && form.isTimeInDoubt

// The photo's place, or null if it has none that a report can have.
export function photoPlaceOf({ photo }) {
  if (!photo || !isRealPosition(photo.exif) || !isInDenmark(photo.exif)) return null
  return { lat: photo.exif.lat, lng: photo.exif.lng }
}

// The photo's time, or null if it has none that a report can have.
export function photoTimeOf({ photo }) {
  const { earliest, latest } = choosableTimes(serverNow())
  const time = toWholeMinute(photo?.exif.takenAt ?? NaN)
  return time >= earliest && time <= latest ? time : null
}
