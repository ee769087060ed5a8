import { DAYS_KEPT, DAYS_ON_MAP } from '../../rules/limits.js'
import { DAY } from '../../rules/time.js'

// A report is on the map, and later kept at all, only if it was created after these times.
export const mapCutoff = now => now - DAYS_ON_MAP * DAY
export const keepingCutoff = now => now - DAYS_KEPT * DAY
