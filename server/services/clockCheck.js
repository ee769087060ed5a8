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

export const acceptClock = (store, now) =>
  store.transaction(() => {
    const { trustedTime, retentionHeldSince: heldSince } = store.state.read()
    // The clock ran ahead and is back. What was sent meanwhile would be dated in the future.
    if (heldSince > now + DAY && heldSince > trustedTime) {
      const jumpMs = Math.ceil((heldSince - trustedTime) / MINUTE) * MINUTE
      store.reports.moveTimesBack(heldSince - MINUTE, jumpMs)
    }
    store.state.update({ trustedTime: now, retentionHeldSince: null, retentionHeldMs: 0 })
  })
