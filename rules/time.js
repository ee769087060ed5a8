// In milliseconds, as is every time and duration in the rules.
export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

// `Date` takes 30 February for 2 March. January is month 1.
export function isRealDate(year, month, day) {
  const date = new Date(Date.UTC(year, month - 1, day))
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(day)
}

// Days since the epoch. Stored in place of a time that would say too much about one report.
export const dayOf = time => Math.floor(time / DAY)
