import { normaliseCode } from '../../../rules/code.js'
import { dayOf } from '../../../rules/time.js'
import { ApiError } from '../../errors.js'
import { isOwnReport } from '../keyring.js'
import { timeToStore } from '../upkeep/retention.js'

// Runs `change` on each report in one transaction, even on a full disk. Photos that are no longer
// in use go last. A crash then leaves a photo for the next start to sweep, not a broken report.
export function erase(store, reports, change) {
  store.headroom.releaseIfFull(() => store.transaction(() => reports.forEach(change)))
  for (const { id, photoKey } of reports) {
    if (photoKey && !store.reports.byId(id)?.photoKey) store.photos.remove(photoKey)
  }
}

export function deleteReport(store, { id, sendHash, codeHash }, now) {
  store.reports.remove(id)
  const day = dayOf(timeToStore(store, now))
  for (const hash of [sendHash, codeHash]) store.tombstones.add(hash, day)
}

const unknownCode = deleted =>
  new ApiError('not_found', { message: 'Koden findes ikke', details: { deleted } })

// Returns the id of the deleted report.
export function deleteByCode({ store, keyring, limits, now }, caller, typedCode) {
  const codeHash = keyring.hashCode(normaliseCode(typedCode))
  const report = store.reports.byCodeHash(codeHash)
  // No limit applies, since a guesser gains nothing by finding a code that is used up.
  if (!report && store.tombstones.has(codeHash)) throw unknownCode(true)

  // Past a limit, a right guess must look like a wrong one. The install that sent the report is
  // not guessing, so no limit applies to it.
  if (!report || !isOwnReport(keyring, caller, report)) limits.refuseExcess('failedCode', caller)

  if (!report) {
    // In memory first, so that a full disk does not make guessing free.
    limits.count('failedCode', caller)
    store.counters.addFailedCode({ tokenHash: caller.tokenHash, time: now() })
    throw unknownCode(false)
  }
  erase(store, [report], () => {
    deleteReport(store, report, now())
    store.decisions.removeOn(report.id)
    store.tokens.removeIfUnused(report.tokenHash)
    store.tokens.resetLastSeen(report.tokenHash)
  })
  return report.id
}
