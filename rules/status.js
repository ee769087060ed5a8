import { FLAGS_TO_DISPUTE } from './limits.js'

// In the order in which the legend and a group's marker show them.
export const APPEARANCES = ['unverified', 'verified', 'kill', 'disputed', 'disputedKill']

// Both count towards Disputed. The first is the default.
export const FLAG_REASONS = ['wrong', 'offensive']

// The operator's verdict, if there is one, outweighs the flags.
export function statusForFlags(countingFlags, verdict) {
  const isDisputed = verdict ? verdict === 'upheld' : countingFlags >= FLAGS_TO_DISPUTE
  return isDisputed ? 'disputed' : 'active'
}

// Red overrides green and grey. A kill shows whether it is verified in words only.
export function statusLabelOf({ status, verified }) {
  if (status === 'disputed') return 'disputed'
  return verified ? 'verified' : 'unverified'
}

// The one marker that a report has on the map, in its sheet, on its receipt and in the legend.
export function appearanceOf(report) {
  if (report.kind !== 'kill') return statusLabelOf(report)
  return report.status === 'disputed' ? 'disputedKill' : 'kill'
}
