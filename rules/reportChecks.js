import { isInDenmark } from './geography.js'
import { KINDS, NOTES_MAX_LENGTH, OBSERVED_MAX_DAYS_AGO, WOLF_COUNT } from './limits.js'
import { DAY, HOUR, MINUTE } from './time.js'

const LINE_BREAKS = /\r\n?|[\u2028\u2029]/g
// eslint-disable-next-line no-control-regex -- control and bidi-override characters are the point
const UNPRINTABLE = /[\u0000-\u0009\u000b-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069]/g

// The note as it is stored and counted. A pasted "å" may be two code points until normalised.
export function cleanNotes(typed) {
  return typed
    .replace(LINE_BREAKS, '\n')
    .replace(/\t/g, ' ')
    .replace(UNPRINTABLE, '')
    .normalize('NFC')
    .trim()
}

export const notesLength = typed => [...cleanNotes(typed)].length

const notesFit = typed => notesLength(typed) <= NOTES_MAX_LENGTH

const CLOCK_DRIFT = 10 * MINUTE
const GRACE = HOUR

export const toWholeMinute = time => Math.floor(time / MINUTE) * MINUTE

// The range that the form offers.
export function choosableTimes(now) {
  const latest = toWholeMinute(now)
  return { earliest: latest - OBSERVED_MAX_DAYS_AGO * DAY + MINUTE, latest }
}

// The time to store, or null if it is refused. Wider than the form, since an upload takes time and
// a caller's clock may drift.
export function acceptObservedAt(time, now) {
  const isAccepted = time <= now + CLOCK_DRIFT && time >= now - OBSERVED_MAX_DAYS_AGO * DAY - GRACE
  return isAccepted ? toWholeMinute(Math.min(time, now)) : null
}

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
