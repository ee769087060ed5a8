import { DAY } from '../../rules/time.js'

// Days since the epoch. Stored in place of a time that would say too much about one report.
export const dayOf = time => Math.floor(time / DAY)
