import { cleanNotes, findProblems } from '../../../rules/reportChecks'
import { matchPhoto } from '../../../rules/photoMatch'
import { MINUTE } from '../../../rules/time'
import { isPlacedByHand, observedAtOf } from '../../store/drafts'
import { serverNow } from '../../tools/serverClock'

const SAME_MOMENT_MS = 15 * MINUTE

export const isSameMoment = (one, other) => Math.abs(one - other) <= SAME_MOMENT_MS

// Compares the form's photo with its place and time, by the server's own rule.
export const matchOf = form =>
  matchPhoto(form.photo?.exif ?? {}, { ...form.place, observedAt: observedAtOf(form) })

// What the server would refuse in the form, as keys under `form.missing`.
export function findMissing(form) {
  const { place, photo } = form
  const report = { ...form, ...place, observedAt: observedAtOf(form), hasPhoto: Boolean(photo) }
  return findProblems(report, serverNow())
    .filter(({ field }) => field !== 'lng')
    .map(({ field }) => (field === 'lat' ? 'place' : field))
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
