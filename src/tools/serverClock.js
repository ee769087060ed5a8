import { SECOND } from '../../rules/time'

// The phone's clock can be minutes or days off, so the app keeps time by the server's.

// A smaller difference changes nothing that the app shows or sends.
const TOLERANCE_MS = 30 * SECOND

const listeners = new Set()
let offset = 0
let isSynced = false

export const serverNow = () => Date.now() + offset

export const clockOffset = () => offset

// Whether the server has confirmed the offset since the app started or was last left.
export const isClockSynced = () => isSynced

export function subscribeToClock(listener) {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

// Starts from an offset that was found earlier, and may no longer hold.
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

// Records a time as the app now reads it. If the clock is not synced, the next sync corrects it.
export const stampOf = time => (isSynced ? { serverTime: time } : { phoneTime: time - offset })

export const stampNow = () => stampOf(serverNow())

export const timeOfStamp = ({ serverTime, phoneTime }) => serverTime ?? phoneTime + offset
