import { isInDenmark } from './geography.js'
import { KINDS, WOLF_COUNT } from './limits.js'
import { notesFit } from './notes.js'
import { acceptObservedAt } from './observedAt.js'

const invalid = field => ({ error: 'invalid', field })

// Everything that keeps a report from being accepted, as the API's `error` and the field at fault.
export function findProblems({ kind, lat, lng, observedAt, wolfCount, notes, hasPhoto }, now) {
  const hasPosition = Number.isFinite(lat) && Number.isFinite(lng)
  const isCount =
    Number.isInteger(wolfCount) && wolfCount >= WOLF_COUNT.min && wolfCount <= WOLF_COUNT.max

  return [
    !KINDS.includes(kind) && invalid('kind'),
    !Number.isFinite(lat) && invalid('lat'),
    !Number.isFinite(lng) && invalid('lng'),
    hasPosition && !isInDenmark({ lat, lng }) && { error: 'outside_denmark', field: 'lat' },
    acceptObservedAt(observedAt, now) === null && invalid('observedAt'),
    !isCount && invalid('wolfCount'),
    !notesFit(notes ?? '') && invalid('notes'),
    kind === 'kill' && !hasPhoto && { error: 'photo_required', field: 'photo' }
  ].filter(Boolean)
}
