import { markOf } from '../storage/deletionMarkTable.js'
import { recountFlags } from './flagging.js'

function eraseRow(store, { id, sendHash, codeHash }, now) {
  store.reports.remove(id)
  for (const hash of [sendHash, codeHash]) store.deletionMarks.add(markOf(hash), now)
}

const redaction = part => (store, report, now) => {
  store.reports.redact(report.id, part)
  store.flags.markReviewed(report.id)
  recountFlags(store, report.id)
  store.decisions.add(report, `redact-${part}`, now)
}

const ERASURES = {
  delete(store, report, now) {
    eraseRow(store, report, now)
    store.decisions.removeOn(report.id)
    store.tokens.resetLastSeen(report.tokenHash)
  },
  // The token's row stays, so that the operator can still block the source.
  remove(store, report, now) {
    eraseRow(store, report, now)
    store.decisions.add(report, 'remove', now)
  },
  'redact-notes': redaction('notes'),
  'redact-photo': redaction('photo')
}

// Takes `{ action, report }` pairs, where an action is a key of ERASURES.
export function carryOut(store, erasures, now) {
  store.headroom.releaseIfFull(() =>
    store.transaction(() => {
      for (const { action, report } of erasures) ERASURES[action](store, report, now)
    })
  )
  // Photos go last. A crash then leaves a photo for the next start to sweep, not a broken report.
  for (const { action, report } of erasures) {
    if (report.photoKey && action !== 'redact-notes') store.photos.remove(report.photoKey)
  }
}
