import { OBSERVED_MAX_DAYS_AGO } from './limits.js'
import { DAY, HOUR, MINUTE } from './time.js'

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
