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

// The wait is counted in running time, since the clock is what is in doubt.
export function countHeldTime(store, ms, now) {
  const { retentionHeldSince, retentionHeldMs } = store.state.read()
  store.state.update({
    retentionHeldSince: retentionHeldSince ?? now,
    retentionHeldMs: retentionHeldMs + Math.round(ms)
  })
}

// Returns how much to add to the times of what was sent during the wait, in whole minutes. That is
// nothing if the clock has stayed where it jumped to.
function correctionFor({ trustedTime, retentionHeldSince: heldSince }, now) {
  const wasAhead = heldSince > trustedTime && heldSince > now + DAY
  const wasBehind = heldSince < trustedTime && trustedTime < now + DAY
  return wasAhead || wasBehind ? Math.floor((trustedTime - heldSince) / MINUTE) * MINUTE : 0
}

export const acceptClock = (store, now) =>
  store.transaction(() => {
    const state = store.state.read()
    // Before retention runs, which would erase a report that is dated a year back.
    if (state.retentionHeldSince !== null) store.reports.correctTimes(correctionFor(state, now))
    store.state.update({ trustedTime: now, retentionHeldSince: null, retentionHeldMs: 0 })
  })
