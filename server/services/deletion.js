import { normaliseCode } from '../../rules/code.js'
import { mapCutoff } from './lifetimes.js'
import { ApiError } from './ApiError.js'

// The row goes first: a crash then leaves a photo for the next start to sweep, not a broken report.
export function eraseReport(store, { id, sendHash, photoKey }, now) {
  store.headroom.releaseIfFull(() =>
    store.transaction(() => {
      store.reports.remove(id)
      store.deletedSends.add(sendHash, now)
    })
  )
  if (photoKey) store.photos.remove(photoKey)
}

// Returns the id of the deleted report.
export function deleteByCode({ store, keyring, limits, now }, caller, typedCode) {
  const report = store.reports.byCodeHash(keyring.hashCode(normaliseCode(typedCode)))

  // Past the limit a right guess must look like a wrong one. But guessers who share an address
  // must not keep anyone from deleting a report of their own.
  const isOwn = report?.tokenHash === caller.tokenHash && report.createdAt > mapCutoff(now())
  if (!isOwn) limits.refuseExcess('failedCode', caller)

  if (!report) {
    limits.count('failedCode', caller)
    throw new ApiError('not_found', { message: 'Koden findes ikke' })
  }
  eraseReport(store, report, now())
  return report.id
}
