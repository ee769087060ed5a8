import { roundWithinDenmark } from '../../../rules/blur'
import { isInDenmark } from '../../../rules/geography'
import { isPlacedByHand, observedAtOf } from '../../store/draft'

import { findPlaceDoubt, isFarFrom } from './doubts'

// Each of these returns the next state of the form. Only what changes the report counts as an edit.

export const withEdit = (form, fields) => ({ ...form, ...fields, revision: form.revision + 1 })

const update = (form, fields, isEdit) => (isEdit ? withEdit(form, fields) : { ...form, ...fields })

// An answer about the place no longer holds once what it was about has changed.
const placeUnless = ({ place }, ...sources) => (sources.includes(place?.source) ? null : place)

export function withFix(form, fix) {
  const hasMoved = form.fix !== null && isFarFrom(form.fix, fix)
  const fields = {
    fix: { ...fix, hasMoved: hasMoved || Boolean(form.fix?.hasMoved), isKept: false },
    place: placeUnless(form, 'fix')
  }
  return update(form, fields, hasMoved && !isPlacedByHand(form))
}

export function withTime(form, observedAt) {
  const isEdit = observedAt !== observedAtOf(form)
  return update(form, { observedAt, place: isEdit ? placeUnless(form, 'fix') : form.place }, isEdit)
}

// Picking the photo again after a restart is no edit.
export function withPhoto(form, photo) {
  const fields = { photo, isPhotoLost: false, place: placeUnless(form, 'fix', 'photo') }
  return update(form, fields, !form.isPhotoLost || !photo)
}

// `position` goes with the sources 'photo' and 'map'. With no source, the place is open again.
export function withPlace(form, source, position) {
  const place = source ? { source, ...(position && roundWithinDenmark(position)) } : null
  return update(form, { place }, place?.lat !== form.place?.lat || place?.lng !== form.place?.lng)
}

// Lets the fix be written to storage, unless there is a sign that it is not where it happened.
export function withFixKept(form) {
  const { fix } = form
  const canKeep = fix && !fix.isKept && isInDenmark(fix) && !findPlaceDoubt(form)
  return canKeep ? { ...form, fix: { ...fix, isKept: true } } : form
}
