import { roundWithinDenmark } from '../../../rules/blur'
import { isInDenmark, metresBetween } from '../../../rules/geography'
import { choosableTimes, toWholeMinute } from '../../../rules/reportChecks'
import { isRealPosition, MATCH_HOURS } from '../../../rules/photoMatch'
import { HOUR } from '../../../rules/time'
import { clockOffset, serverNow, stampNow, stampOf } from '../../tools/serverClock'

// The photo's place, or null if it has none that a report can have.
export function photoPlaceOf(photo) {
  const isUsable = photo && isRealPosition(photo.exif) && isInDenmark(photo.exif)
  return isUsable ? roundWithinDenmark(photo.exif) : null
}

// The photo's time, or null if it has none that a report can have.
export function photoTimeOf(photo) {
  const { earliest, latest } = choosableTimes(serverNow())
  const time = toWholeMinute(photo?.exif.takenAt ?? NaN)
  return time >= earliest && time <= latest ? time : null
}

// A phone whose clock is far off dates its own photos by it. A photo that is recent by that clock
// is taken to be one of them.
function onServerClock(photo) {
  const { takenAt } = photo.exif
  const margin = MATCH_HOURS * HOUR
  const isOwn = Math.abs(clockOffset()) > margin && Math.abs(Date.now() - (takenAt ?? NaN)) < margin
  return isOwn ? { ...photo, exif: { ...photo.exif, takenAt: takenAt + clockOffset() } } : photo
}

// Each of the rest returns the next state of the form.

export const withFields = (form, fields) => ({ ...form, ...fields, revision: form.revision + 1 })

export const withFix = (form, { lat, lng, accuracy }) =>
  withFields(form, { place: { source: 'fix', lat, lng, accuracy, takenAt: stampNow() } })

export const withMapPlace = (form, position) =>
  withFields(form, { place: { source: 'map', ...roundWithinDenmark(position) } })

export const withPhotoPlace = form =>
  withFields(form, { place: { source: 'photo', ...photoPlaceOf(form.photo) } })

export const withPickedTime = (form, time) =>
  withFields(form, { time: { source: 'picker', stamp: stampOf(time) } })

export const withPhotoTime = form =>
  withFields(form, { time: { source: 'photo', stamp: { serverTime: photoTimeOf(form.photo) } } })

export const withOpeningTime = form =>
  withFields(form, { time: { source: 'opened', stamp: form.openedAt } })

// A place or time from an earlier photo stands until a new photo gives another. "Lige nu" was the
// answer about one photo, so it does not hold for the next.
export function withPhoto(form, picked) {
  const isNew = picked && picked.exif !== form.photo?.exif
  const photo = isNew ? onServerClock(picked) : picked
  const { place, time } = form
  const newPlace = photoPlaceOf(photo)
  const newTime = photoTimeOf(photo)
  const losesPlace = place?.source === 'photo' && newPlace && metresBetween(place, newPlace) > 0
  const losesTime =
    (time?.source === 'photo' && newTime && newTime !== time.stamp.serverTime) ||
    (time?.source === 'opened' && isNew)

  return withFields(form, {
    photo,
    isPhotoLost: false,
    place: losesPlace ? null : place,
    time: losesTime ? null : time
  })
}
