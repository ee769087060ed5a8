import { markOf } from '../storage/deletionMarkTable.js'
import { notBeforeTrustedTime } from './clockCheck.js'
import { recountFlags } from './flagging.js'

const marksOf = ({ sendHash, codeHash }) => [sendHash, codeHash].map(markOf)

export const hasPart = (report, part) => Boolean(part === 'notes' ? report.notes : report.photoKey)

function deleteRow(store, report, now) {
  store.reports.remove(report.id)
  for (const mark of marksOf(report)) store.deletionMarks.add(mark, now)
}

const redaction = part => (store, report, now) => {
  if (!hasPart(report, part)) return
  store.reports.redact(report.id, part)
  store.flags.markReviewed(report.id)
  recountFlags(store, report.id)
  store.decisions.add(report, `redact-${part}`, now)
}

// What each kind of erasure does in the database. The names are stored in the mark log.
export const ERASURES = {
  delete(store, report, now) {
    deleteRow(store, report, now)
    store.decisions.removeOn(report.id)
    store.tokens.resetLastSeen(report.tokenHash)
  },
  remove(store, report, now) {
    deleteRow(store, report, now)
    store.decisions.add(report, 'remove', now)
    // The token's row stays, so that the operator can still block the source.
    store.tokens.resetLastSeen(report.tokenHash, { keepUnused: true })
  },
  'redact-notes': redaction('notes'),
  'redact-photo': redaction('photo')
}

// Takes `{ action, report }` pairs, where an action is a key of ERASURES.
export function erase(store, erasures, now) {
  const time = notBeforeTrustedTime(store, now)
  store.headroom.releaseIfFull(() =>
    store.transaction(() => {
      for (const { action, report } of erasures) ERASURES[action](store, report, time)
      store.markLog.append(
        erasures.map(({ action, report }) => ({ time, action, marks: marksOf(report) }))
      )
    })
  )
  // Photos go last. A crash then leaves a photo for the next start to sweep, not a broken report.
  for (const { action, report } of erasures) {
    if (report.photoKey && action !== 'redact-notes') store.photos.remove(report.photoKey)
  }
}
