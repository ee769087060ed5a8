import { SECOND } from '../../rules/time'

// The phone's clock can be minutes or days off, so the app keeps time by the server's.

// A smaller difference changes nothing that the app shows or sends.
const TOLERANCE_MS = 30 * SECOND

const listeners = new Set()
let offset = 0
let isSynced = false

export const serverNow = () => Date.now() + offset

export const clockOffset = () => offset

// Whether the server has confirmed the offset since the app started.
export const isClockSynced = () => isSynced

export function subscribeToClock(listener) {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

// Starts from the offset that an earlier launch found.
export function resetClock(savedOffset) {
  offset = savedOffset
  isSynced = false
}

// The server read `serverTime` at some point between the phone's `startedAt` and `endedAt`.
export function syncClock(serverTime, { startedAt, endedAt }) {
  const [min, max] = [serverTime - endedAt, serverTime - startedAt]
  const fits = candidate => candidate >= min - TOLERANCE_MS && candidate <= max + TOLERANCE_MS
  const previous = offset

  offset = [offset, 0].find(fits) ?? Math.round((min + max) / 2)
  isSynced = true
  if (offset !== previous) listeners.forEach(listener => listener())
}

// Records the present moment. One recorded before the first sync is corrected once that happens.
export const stampNow = () => (isSynced ? { serverTime: serverNow() } : { phoneTime: Date.now() })

export const timeOfStamp = ({ serverTime, phoneTime }) => serverTime ?? phoneTime + offset
