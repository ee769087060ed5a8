import { randomBytes } from 'node:crypto'

import { blurPosition } from '../../rules/blur.js'
import { cleanNotes } from '../../rules/notes.js'
import { acceptObservedAt } from '../../rules/observedAt.js'
import { matchPhoto } from '../../rules/photoMatch.js'
import { findProblems } from '../../rules/reportChecks.js'
import { invalid, ApiError } from './ApiError.js'

const secureRandom = () => randomBytes(6).readUIntBE(0, 6) / 2 ** 48

// Checks a form and returns the part that may be stored. The raw fix and EXIF values end here.
export function anonymise(form, now) {
  const hasPhoto = Boolean(form.photo)
  const [problem] = findProblems({ ...form, hasPhoto }, now)
  if (problem) {
    throw problem.error === 'invalid' ? invalid(problem.field) : new ApiError(problem.error)
  }

  return {
    kind: form.kind,
    ...blurPosition(form.kind, form, secureRandom),
    observedAt: acceptObservedAt(form.observedAt, now),
    wolfCount: form.wolfCount,
    notes: cleanNotes(form.notes ?? '') || null,
    placedByHand: Boolean(form.placedByHand),
    // A photo is verified against the device's fix, which a place chosen by hand is not.
    verified: hasPhoto && !form.placedByHand && matchPhoto(form.exif, form).verified
  }
}
