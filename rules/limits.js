export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

export const KINDS = ['sighting', 'kill']
export const WOLF_COUNT = { min: 1, max: 20 }
export const NOTES_MAX_LENGTH = 500
export const OBSERVED_MAX_DAYS_AGO = 30

export const PHOTO_LONGEST_SIDE = 1600

export const DAYS_ON_MAP = 30
export const DAYS_KEPT = 180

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
