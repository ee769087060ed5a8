import { randomBytes } from 'node:crypto'

import { blurPosition } from '../../../rules/blur.js'
import { matchPhoto } from '../../../rules/photoMatch.js'
import { acceptObservedAt, cleanNotes, findProblems } from '../../../rules/reportChecks.js'
import { ApiError, invalid } from '../../errors.js'

// Checks a form and returns the part that may be stored. The raw fix and EXIF values end here.
export function anonymise(form, now, keyedBytes) {
  const hasPhoto = Boolean(form.photo)
  const [problem] = findProblems({ ...form, hasPhoto }, now)
  if (problem) {
    throw problem.error === 'invalid' ? invalid(problem.field) : new ApiError(problem.error)
  }

  return {
    kind: form.kind,
    ...blurPosition(form.kind, form, keyedBytes, randomBytes(8)),
    observedAt: acceptObservedAt(form.observedAt, now),
    wolfCount: form.wolfCount,
    notes: cleanNotes(form.notes ?? '') || null,
    placedByHand: Boolean(form.placedByHand),
    // A photo is verified against the device's fix, which a place chosen by hand is not.
    verified: hasPhoto && !form.placedByHand && matchPhoto(form.exif, form).verified
  }
}
