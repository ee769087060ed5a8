import { FLAGS_TO_DISPUTE } from '../../rules/limits.js'
import { OperatorError } from '../OperatorError.js'
import { blockTokens, unblockTokens } from './blocking.js'
import { erase, hasPart } from './erasure.js'
import { recountFlags, settleDismissals } from './flagging.js'
import { PAUSABLE } from './limits.js'
import { findReports, findTokenHashes, sourceOf } from './lookup.js'
import { REDACTABLE_PARTS } from './published.js'
import { createReview } from './review.js'

// What the operator decides. `ids` and `sources` are one prefix or several, and a command with one
// wrong prefix changes nothing.
export function createModeration(context) {
  const { store, now } = context

  // Returns the sum of what `change` returns for each report.
  const decide = (action, ids, change) =>
    store.transaction(() => {
      let total = 0
      for (const report of findReports(store, ids)) {
        if (report.status === 'expired') {
          throw new OperatorError(`Report ${report.id} has expired, and its flag count is final.`)
        }
        total += change(report)
        recountFlags(store, report.id)
        store.decisions.add(report, action, now())
      }
      return total
    })

  function removeAll(reports) {
    erase(
      store,
      reports.map(report => ({ action: 'remove', report })),
      now()
    )
    return reports.map(report => report.id)
  }

  return {
    ...createReview(context),

    // These two return how many flags they dismissed.
    dismiss: ids =>
      decide('dismiss', ids, ({ id, verdict }) => {
        if (verdict === 'upheld') store.reports.setVerdict(id, null)
        return store.flags.dismissOn(id).length
      }),
    approve: ids =>
      decide('approve', ids, ({ id }) => {
        store.reports.setVerdict(id, 'approved')
        return store.flags.dismissOn(id).length
      }),

    // Returns how many reports it upheld.
    uphold: ids =>
      decide('uphold', ids, ({ id, status, flagCount }) => {
        // Enough new flags let the operator take an approval back.
        if (status !== 'disputed' && flagCount < FLAGS_TO_DISPUTE) {
          throw new OperatorError(`Report ${id} is not disputed. Dismiss, approve or redact it.`)
        }
        store.reports.setVerdict(id, 'upheld')
        store.flags.markReviewed(id)
        return 1
      }),

    dismissSince: time =>
      store.transaction(() =>
        settleDismissals(store, 'dismiss', store.flags.dismissSince(time), now())
      ),

    // These two return the ids of the reports that they removed.
    remove: ids => removeAll(findReports(store, ids)),
    // Skips any that has been deleted since the list was made.
    removeListed: listed => removeAll(listed.flatMap(({ id }) => store.reports.byId(id) ?? [])),

    // `chosen` is `{ notes, photo }`. Returns the `{ id, parts }` that were erased.
    redact(ids, chosen) {
      const wanted = REDACTABLE_PARTS.filter(part => chosen[part])
      if (wanted.length === 0) throw new OperatorError('Give --notes, --photo or both.')
      const redactions = findReports(store, ids).map(report => {
        const parts = wanted.filter(part => hasPart(report, part))
        if (parts.length > 0) return { report, parts }
        throw new OperatorError(`Report ${report.id} has no ${wanted.join(' or ')}.`)
      })
      const erasures = redactions.flatMap(({ report, parts }) =>
        parts.map(part => ({ action: `redact-${part}`, report }))
      )
      erase(store, erasures, now())
      return redactions.map(({ report, parts }) => ({ id: report.id, parts }))
    },

    block(sources, { removeReports } = {}) {
      const tokenHashes = findTokenHashes(store, sources)
      const dismissed = blockTokens(store, tokenHashes, now())
      const sentBy = tokenHash => [...store.reports.sent({ tokenHash })]
      const removed = removeReports ? removeAll(tokenHashes.flatMap(sentBy)) : []
      return { sources: tokenHashes.map(sourceOf), ...dismissed, removed }
    },

    // Returns the sources.
    unblock(sources) {
      const tokenHashes = findTokenHashes(store, sources)
      const notBlocked = tokenHashes.find(tokenHash => !store.tokens.isBlocked(tokenHash))
      if (notBlocked) throw new OperatorError(`${sourceOf(notBlocked)} is not blocked.`)
      unblockTokens(store, tokenHashes, now())
      return tokenHashes.map(sourceOf)
    },

    // Both take one of PAUSABLE or several.
    pause: what => [what].flat().forEach(one => store.state.pause(one, now())),
    resume: (what = PAUSABLE) => [what].flat().forEach(store.state.resume)
  }
}
