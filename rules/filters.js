import { DAY } from './time.js'
import { statusLabelOf } from './status.js'

// Kills pass every type: they are always visible.
const TYPE_TESTS = {
  all: () => true,
  verified: report => report.kind === 'kill' || statusLabelOf(report) === 'verified',
  kills: report => report.kind === 'kill'
}

export const FILTER_DAYS = [2, 7, 30]
export const FILTER_TYPES = Object.keys(TYPE_TESTS)
export const DEFAULT_FILTER = { days: 7, type: 'all' }

// `observedAt` is in milliseconds, as everywhere in the rules.
export function passesFilter(report, { days, type }, now) {
  return report.observedAt >= now - days * DAY && TYPE_TESTS[type](report)
}

// The filter, widened no more than it takes to show this report.
export function widenFilter(filter, report, now) {
  const type = TYPE_TESTS[filter.type](report) ? filter.type : 'all'
  const days = FILTER_DAYS.find(
    days => days >= filter.days && passesFilter(report, { days, type }, now)
  )
  return { days: days ?? FILTER_DAYS.at(-1), type }
}
