import { normaliseCode } from '../../rules/code.js'
import { markOf } from '../storage/deletionMarkTable.js'
import { ApiError } from './ApiError.js'
import { erase } from './erasure.js'
import { isOwnReport } from './keyring.js'

const unknownCode = deleted =>
  new ApiError('not_found', { message: 'Koden findes ikke', details: { deleted } })

// Returns the id of the deleted report.
export function deleteByCode({ store, keyring, limits, now }, caller, typedCode) {
  const codeHash = keyring.hashCode(normaliseCode(typedCode))
  const report = store.reports.byCodeHash(codeHash)
  // No limit applies, since a guesser gains nothing by finding a code that is used up.
  if (!report && store.deletionMarks.has(markOf(codeHash))) throw unknownCode(true)

  // Past a limit, a right guess must look like a wrong one. The install that sent the report is
  // not guessing, so no limit applies to it.
  if (!report || !isOwnReport(keyring, caller, report)) limits.refuseExcess('failedCode', caller)

  if (!report) {
    // In memory first, so that a full disk does not make guessing free.
    limits.count('failedCode', caller)
    store.counters.addFailedCode(caller.tokenHash, now())
    throw unknownCode(false)
  }
  erase(store, [{ action: 'delete', report }], now())
  return report.id
}
