import { roundWithinDenmark } from '../../../rules/blur'
import { isInDenmark } from '../../../rules/geography'
import { isRealPosition } from '../../../rules/photoMatch'
import { isPlacedByHand, observedAtOf } from '../../store/draft'
import { stampOf } from '../../tools/serverClock'

import {
  findPlaceDoubt,
  hasMovedFrom,
  isFarFrom,
  isPhotoFarFromFix,
  isPhotoFromOtherTime
} from './doubts'

// Each of these returns the next state of the form. Only what changes the report counts as an edit.

export const withEdit = (form, fields) => ({ ...form, ...fields, revision: form.revision + 1 })

const update = (form, fields, isEdit) => (isEdit ? withEdit(form, fields) : { ...form, ...fields })

// "Her" was an answer about one fix, time and photo, and does not hold for others.
const handChosenPlace = form => (isPlacedByHand(form) ? form.place : null)

const withPhotoDoubts = form => ({
  ...form,
  placeDoubt: isPhotoFarFromFix(form) ? 'photo' : form.placeDoubt,
  isTimeInDoubt: form.isTimeInDoubt || isPhotoFromOtherTime(form)
})

export function withFix(form, fix) {
  const hasMoved = form.fix !== null && isInDenmark(form.fix) && hasMovedFrom(form.fix, fix)
  return withPhotoDoubts({
    ...form,
    fix: { ...fix, isKept: false },
    place: handChosenPlace(form),
    ...(hasMoved && { placeDoubt: 'moved', earlierFix: form.earlierFix ?? form.fix })
  })
}

// `source` is 'picker' or 'photo' with that `time`, or 'opened' with none.
export function withTime(form, source, time) {
  const stamp = { opened: form.openedAt, photo: { serverTime: time }, picker: stampOf(time) }[
    source
  ]
  const timed = { ...form, time: { source, stamp } }
  const isEdit = observedAtOf(timed) !== observedAtOf(form)
  return isEdit ? withEdit(timed, { place: handChosenPlace(form) }) : timed
}

// A place or time that came from a photo outlasts that photo, unless the next one disagrees.
export function withPhoto(form, photo) {
  // Picking the photo again after a restart is no edit.
  const next = update(form, { photo, isPhotoLost: false }, !form.isPhotoLost || !photo)
  if (!photo) return next

  const { place, time } = form
  const isOtherPlace =
    place?.source === 'photo' && isRealPosition(photo.exif) && isFarFrom(photo.exif, place)
  const isOtherTime = time?.source !== 'picker' && isPhotoFromOtherTime(next)
  return withPhotoDoubts({
    ...next,
    place: isOtherPlace ? null : handChosenPlace(form),
    ...(isOtherTime && { time: null })
  })
}

// `source` is 'fix', 'earlierFix', or 'photo' or 'map' with that `position`.
export function withPlace(form, source, position) {
  if (source === 'earlierFix')
    return withPlace({ ...form, fix: form.earlierFix, earlierFix: null }, 'fix')

  const place = { source, ...(position && roundWithinDenmark(position)) }
  const isEdit =
    form.earlierFix !== null || place.lat !== form.place?.lat || place.lng !== form.place?.lng
  return update(
    form,
    { place, earlierFix: null, ...(source === 'fix' && { placeDoubt: null }) },
    isEdit
  )
}

export const withoutPlace = form =>
  withPhotoDoubts(withEdit(form, { place: null, placeDoubt: null }))

// Whoever opens the map has said that the fix may not be the place, even if they then go back.
export const withMapOpened = form => ({
  ...form,
  place: handChosenPlace(form),
  placeDoubt: form.placeDoubt ?? 'map'
})

// Lets the fix be written to storage, unless there is a sign that it is not where it happened.
// A draft that is saved for later also keeps a fix that only its time speaks against.
export function withFixKept(form, { isForLater } = {}) {
  const doubt = findPlaceDoubt(form)
  const canKeep = form.fix && isInDenmark(form.fix) && (!doubt || (isForLater && doubt === 'time'))
  return canKeep && !form.fix.isKept ? { ...form, fix: { ...form.fix, isKept: true } } : form
}
