import { DAY, HOUR, MINUTE } from './time.js'

export const KINDS = ['sighting', 'kill']
export const WOLF_COUNT = { min: 1, max: 20 }
export const NOTES_MAX_LENGTH = 500
export const OBSERVED_MAX_DAYS_AGO = 30

export const PHOTO_LONGEST_SIDE = 1600

export const DAYS_ON_MAP = 30
export const DAYS_KEPT = 180
// A report is on the map, and later kept at all, only if it was created after these times.
export const mapCutoff = now => now - DAYS_ON_MAP * DAY
export const keepingCutoff = now => now - DAYS_KEPT * DAY

// Long enough to block the source of a false kill. After it, nothing ties a kill to its install.
export const KILL_SOURCE_HOURS = 48

// The server cuts off an upload after this long.
export const MAX_UPLOAD_MS = 8 * MINUTE
// An upload plus the time to store it. A send that the server does not know by then has failed.
export const MAX_SEND_MS = MAX_UPLOAD_MS + 7 * MINUTE

export const FLAGS_TO_DISPUTE = 3

// What one install may do, over sliding windows.
export const TOKEN_LIMITS = {
  report: [
    { max: 5, windowMs: HOUR },
    { max: 20, windowMs: DAY }
  ],
  flag: [{ max: 30, windowMs: DAY }],
  failedCode: [{ max: 10, windowMs: HOUR }]
}
