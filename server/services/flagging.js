import { statusForFlags } from '../../rules/status.js'
import { mapCutoff } from './lifetimes.js'
import { ApiError } from './ApiError.js'

// Brings a report's count and status in line with its flags. Call it in the same transaction.
export function recountFlags(store, id) {
  const flagCount = store.flags.countingOn(id)
  const status = statusForFlags(flagCount)
  store.reports.setFlagState({ id, flagCount, status })
  return status
}

// Returns the report's status after the flag.
export function flagReport({ store, limits, now }, caller, reportId) {
  const { tokenHash } = caller
  return store.transaction(() => {
    limits.refuseBlocked(caller)
    const report = store.reports.shownById(reportId, mapCutoff(now()))
    if (!report) throw new ApiError('not_found')
    if (report.tokenHash === tokenHash) throw new ApiError('own_report')
    // Before the limit, so that a retry of the day's last flag hears that it arrived.
    if (store.flags.has(reportId, tokenHash)) throw new ApiError('already_flagged')
    limits.refuseExcess('flag', caller)

    store.flags.add({ reportId, tokenHash, createdAt: now() })
    store.tokens.markSeen(tokenHash, now())
    limits.count('flag', caller)
    return recountFlags(store, reportId)
  })
}
