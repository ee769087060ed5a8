import { SECOND } from '../../rules/time'

// The phone's clock can be minutes or days off, so the app keeps time by the server's.

// A smaller difference changes nothing that the app shows or sends.
const TOLERANCE_MS = 30 * SECOND

const listeners = new Set()
let offset = 0
// What `clockSetting` returned at the last sync, or null before one.
let syncedSetting = null

// This changes only when the phone's clock is set, by its owner or by the network.
const clockSetting = () => Date.now() - performance.now()

export const serverNow = () => Date.now() + offset

export const clockOffset = () => offset

// Whether the server has confirmed the offset since the app was opened and the clock was last set.
export const isClockSynced = () =>
  syncedSetting !== null && Math.abs(clockSetting() - syncedSetting) < TOLERANCE_MS

export function subscribeToClock(listener) {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

// Starts from an offset that was found earlier, and may no longer hold.
export function resetClock(savedOffset) {
  offset = savedOffset
  syncedSetting = null
}

// The server read `serverTime` at some point between the phone's `startedAt` and `endedAt`.
export function syncClock(serverTime, { startedAt, endedAt }) {
  const [min, max] = [serverTime - endedAt, serverTime - startedAt]
  const fits = candidate => candidate >= min - TOLERANCE_MS && candidate <= max + TOLERANCE_MS
  const [previous, wasSynced] = [offset, isClockSynced()]

  offset = [offset, 0].find(fits) ?? Math.round((min + max) / 2)
  syncedSetting = clockSetting()
  if (offset !== previous || !wasSynced) listeners.forEach(listener => listener())
}

// Records a time as the app now reads it. If the clock is not synced, the next sync corrects it.
export const stampOf = time =>
  isClockSynced() ? { serverTime: time } : { phoneTime: time - offset }

export const stampNow = () => stampOf(serverNow())

export const timeOfStamp = ({ serverTime, phoneTime }) => serverTime ?? phoneTime + offset
