import { cleanNotes, findProblems } from '../../../rules/reportChecks'
import { matchPhoto } from '../../../rules/photoMatch'
import { MINUTE } from '../../../rules/time'
import { isPlacedByHand, observedAtOf } from '../../store/drafts'
import { isRefused } from '../../store/location'
import { serverNow } from '../../tools/serverClock'

const SAME_MOMENT_MS = 15 * MINUTE

export const isSameMoment = (one, other) => Math.abs(one - other) <= SAME_MOMENT_MS

// Compares the form's photo with its place and time, by the server's own rule.
export const matchOf = form =>
  matchPhoto(form.photo?.exif ?? {}, { ...form.place, observedAt: observedAtOf(form) })

// Why "Indsend" is disabled, as keys under `form.missing`. The checks of the fields are the server's.
export function findMissing(form, { isPhotoBusy, ...locating }) {
  const report = { ...form, observedAt: observedAtOf(form), hasPhoto: Boolean(form.photo) }
  const fields = findProblems(report, serverNow())
    .map(({ field }) => field)
    .filter(field => field !== 'lat' && field !== 'lng')
  return [missingPosition(form, locating), isPhotoBusy && 'photoBusy', ...fields].filter(Boolean)
}

function missingPosition(form, { access, fix, isSearching, isFindingHere, isChoosingPlace }) {
  if (isRefused(access)) return 'access'
  if (isFindingHere) return 'searching'
  if (!form.place) return 'place'
  if (isChoosingPlace) return 'newPlace'
  return isPlacedByHand(form) && !fix && (isSearching ? 'searching' : 'fix')
}

function asksWhere(form) {
  const { metresApart, placeMatches } = matchOf(form)
  return !isPlacedByHand(form) && metresApart !== null && !placeMatches
}

function asksWhen(form) {
  if (form.time) return false
  const { msApart } = matchOf(form)
  return msApart === null ? isPlacedByHand(form) : msApart > SAME_MOMENT_MS
}

const STEPS = ['where', 'when', 'terms', 'lastLook']

// What "Indsend" leads to, or what follows the step `after`. Null means that the form is sent.
export function nextStep(form, { hasAcceptedTerms, after }) {
  const isNeeded = {
    where: asksWhere(form),
    when: asksWhen(form),
    terms: !hasAcceptedTerms && Boolean(form.photo || cleanNotes(form.notes)),
    lastLook: form.kind === 'kill'
  }
  return STEPS.slice(STEPS.indexOf(after) + 1).find(step => isNeeded[step]) ?? null
}
