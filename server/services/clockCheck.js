import { DAY, MINUTE } from '../../rules/time.js'

const MAX_JUMP_DAYS = 7
const HOLD_MS = DAY

// Retention erases by the clock, so a wrong clock could erase everything. It therefore waits when
// the clock is far from the time at which it last ran. Returns the reason, or null if it may run.
export function retentionHold(store, now) {
  const { trustedTime, retentionHeldMs } = store.state.read()
  const jumpDays = Math.abs(now - (trustedTime ?? now)) / DAY
  if (jumpDays <= MAX_JUMP_DAYS || retentionHeldMs >= HOLD_MS) return null
  return (
    `Retention is waiting, since the clock is ${Math.round(jumpDays)} days from when it last ran ` +
    `(${new Date(trustedTime).toISOString()}). Put the clock right, or run "wolfmap accept-clock". ` +
    'It goes on by itself after a day of running.'
  )
}

// The wait is counted in running time, since the clock is what is in doubt. Returns the new total.
export function addHeldTime(store, ms) {
  const retentionHeldMs = (store.state.read().retentionHeldMs ?? 0) + Math.round(ms)
  store.state.update({ retentionHeldMs })
  return retentionHeldMs
}

// For a send, which may come before housekeeping has noticed the jump. Returns how long retention has
// waited, or null if it is not waiting.
export const recordHold = (store, now) => (retentionHold(store, now) ? addHeldTime(store, 0) : null)

// For a mark, which retention would erase early if a clock that is behind had dated it.
export const notBeforeTrustedTime = (store, now) => Math.max(now, store.state.read().trustedTime)

// Redates what a wrong clock dated during the wait. A report's true time is counted back from now
// by the running time since it was sent.
function correctTimes(store, { trustedTime, retentionHeldMs }, now) {
  const isWrong = time => time > now + DAY || (time < trustedTime && trustedTime < now + DAY)
  for (const { id, createdAt, sentAtHeldMs } of store.reports.sentWhileHeld()) {
    const errorMs = isWrong(createdAt) ? now - (retentionHeldMs - sentAtHeldMs) - createdAt : 0
    store.reports.correctTimes(id, Math.floor(errorMs / MINUTE) * MINUTE)
  }
  store.flags.clampTimes(now)
  store.tokens.recomputeLastSeen(now)
}

export const acceptClock = (store, now) =>
  store.transaction(() => {
    const state = store.state.read()
    // Before retention runs, which would erase a report that is dated a year back.
    if (state.retentionHeldMs !== null) correctTimes(store, state, now)
    store.state.update({ trustedTime: now, retentionHeldMs: null })
  })
