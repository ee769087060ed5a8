import { mapCutoff } from '../../../rules/limits.js'
import { statusForFlags } from '../../../rules/status.js'
import { ApiError } from '../../errors.js'
import { SENDER } from '../../storage/flagTable.js'
import { isOwnReport } from '../keyring.js'
import { publish } from '../reports/published.js'
import { timeToStore } from '../upkeep/retention.js'

// Brings a report's count, status and cover in line with its flags and the operator's verdict.
// Call it in the transaction that changed them. Returns the status.
export function recountFlags(store, id) {
  const { verdict } = store.reports.byId(id)
  const { counting, pendingOffensive } = store.flags.countsOn(id)
  const status = statusForFlags(counting, verdict)
  const covered = pendingOffensive > 0 && verdict !== 'approved'
  store.reports.setFlagState({ id, flagCount: counting, status, covered })
  return status
}

// Takes the report id of each flag that was just dismissed, and records `action` on those reports.
export function settleDismissals(store, action, reportIds, now) {
  let disputesEnded = 0
  for (const report of [...new Set(reportIds)].map(store.reports.byId)) {
    if (recountFlags(store, report.id) !== report.status) disputesEnded++
    store.decisions.add(report, action, now)
  }
  return { flagsDismissed: reportIds.length, disputesEnded }
}

// Returns the report as it is published after the flag. The report's sender gets the same answers
// as anyone else, since a different one would tell whoever holds the phone who sent it.
export function flagReport({ store, keyring, limits, now }, caller, reportId, reason) {
  const flagged = store.transaction(() => {
    limits.refuseBlocked(caller)
    const report = store.reports.shownById({ id: reportId, cutoff: mapCutoff(now()) })
    if (!report) throw new ApiError('not_found')
    const isOwn = isOwnReport(keyring, caller, report)
    const tokenHash = isOwn ? SENDER : caller.tokenHash
    // Before the pause and the limit, so that the retry of a flag that arrived is told so.
    if (store.flags.has({ reportId, tokenHash })) throw new ApiError('already_flagged')
    // A person who is exposed must reach the operator in a pause too.
    if (reason !== 'offensive') limits.refusePaused('flags')
    limits.refuseExcess('flag', caller)

    const createdAt = timeToStore(store, now())
    const counted = !isOwn && !store.state.isPaused('flags')
    store.flags.add({ reportId, tokenHash, reason, counted, createdAt })
    if (!isOwn) store.tokens.setLastSeen({ tokenHash, time: createdAt })
    recountFlags(store, reportId)
    return store.reports.byId(reportId)
  })
  limits.count('flag', caller)
  return publish(flagged)
}
