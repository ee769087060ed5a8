import { FLAGS_TO_DISPUTE } from '../../../rules/limits.js'
import { OperatorError } from '../../errors.js'
import { deleteReport, erase } from '../reports/deletion.js'
import { PAUSABLE } from '../reports/limits.js'
import { REDACTABLE_PARTS } from '../reports/published.js'
import { recountFlags, settleDismissals } from './flagging.js'
import { createReview, findReports, findTokenHashes, sourceOf } from './review.js'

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
    erase(store, reports, report => {
      deleteReport(store, report, now())
      store.decisions.add(report, 'remove', now())
      // The token's row stays, so that the operator can still block the source.
      store.tokens.resetLastSeen(report.tokenHash)
    })
    return reports.map(report => report.id)
  }

  return {
    ...createReview(context),

    // These two return how many flags they dismissed.
    dismiss: ids =>
      decide('dismiss', ids, ({ id, verdict }) => {
        if (verdict === 'upheld') store.reports.setVerdict({ id, verdict: null })
        return store.flags.dismissOn(id).length
      }),
    approve: ids =>
      decide('approve', ids, ({ id }) => {
        store.reports.setVerdict({ id, verdict: 'approved' })
        return store.flags.dismissOn(id).length
      }),

    // Returns how many reports it upheld.
    uphold: ids =>
      decide('uphold', ids, ({ id, status, flagCount }) => {
        // Enough new flags let the operator take an approval back.
        if (status !== 'disputed' && flagCount < FLAGS_TO_DISPUTE) {
          throw new OperatorError(`Report ${id} is not disputed. Dismiss, approve or redact it.`)
        }
        store.reports.setVerdict({ id, verdict: 'upheld' })
        store.flags.setReviewed(id)
        return 1
      }),

    // Unless `offensive` is set, offensive flags stay until someone has looked at their reports.
    dismissSince: (since, { offensive = false } = {}) =>
      store.transaction(() => {
        const reportIds = store.flags.dismissSince({ since, offensive })
        const offensiveLeft = store.flags.pendingOffensiveSince(since)
        return { ...settleDismissals(store, 'dismiss', reportIds, now()), offensiveLeft }
      }),

    // These two return the ids of the reports that they removed.
    remove: ids => removeAll(findReports(store, ids)),
    // Skips any that has been deleted since the list was made.
    removeListed: listed => removeAll(listed.flatMap(({ id }) => store.reports.byId(id) ?? [])),

    // `chosen` is `{ notes, photo }`. Returns the `{ id, parts }` that were erased.
    redact(ids, chosen) {
      const wanted = REDACTABLE_PARTS.filter(part => chosen[part])
      if (wanted.length === 0) throw new OperatorError('Give --notes, --photo or both.')
      const partsOf = report => wanted.filter(part => report[part === 'photo' ? 'photoKey' : part])
      const reports = findReports(store, ids)
      const bare = reports.find(report => partsOf(report).length === 0)
      if (bare) throw new OperatorError(`Report ${bare.id} has no ${wanted.join(' or ')}.`)

      erase(store, reports, report => {
        for (const part of partsOf(report)) {
          store.reports.redact[part](report.id)
          store.decisions.add(report, `redact-${part}`, now())
        }
        store.flags.setReviewed(report.id)
        recountFlags(store, report.id)
      })
      return reports.map(report => ({ id: report.id, parts: partsOf(report) }))
    },

    block(sources, { removeReports } = {}) {
      const tokenHashes = findTokenHashes(store, sources)
      const dismissed = store.transaction(() => {
        tokenHashes.forEach(store.tokens.block)
        const reportIds = tokenHashes.flatMap(store.flags.dismissFrom)
        return settleDismissals(store, 'block-flagger', reportIds, now())
      })
      const sentBy = tokenHash => store.reports.sent({ tokenHash })
      const removed = removeReports ? removeAll(tokenHashes.flatMap(sentBy)) : []
      return { sources: tokenHashes.map(sourceOf), ...dismissed, removed }
    },

    // Returns the sources.
    unblock(sources) {
      const tokenHashes = findTokenHashes(store, sources)
      const notBlocked = tokenHashes.find(tokenHash => !store.tokens.isBlocked(tokenHash))
      if (notBlocked) throw new OperatorError(`${sourceOf(notBlocked)} is not blocked.`)
      store.transaction(() => tokenHashes.forEach(store.tokens.unblock))
      return tokenHashes.map(sourceOf)
    },

    // Both take one of PAUSABLE or several.
    pause: what => [what].flat().forEach(one => store.state.pause({ what: one, since: now() })),
    resume: (what = PAUSABLE) => [what].flat().forEach(store.state.resume)
  }
}
