import { OperatorError } from '../OperatorError.js'
import { eraseReport } from './deletion.js'
import { recountFlags } from './flagging.js'
import { mapCutoff } from './lifetimes.js'
import { publish } from './published.js'

const SOURCE_LENGTH = 12

// How the operator sees an install. Null once the report has expired.
export const sourceOf = tokenHash => tokenHash && tokenHash.slice(0, SOURCE_LENGTH)

export function createModeration({ store, now }) {
  function findReport(id) {
    const report = store.reports.byId(id)
    if (!report) throw new OperatorError(`There is no report ${id}.`)
    return report
  }

  function findToken(source) {
    const [tokenHash] = source.length === SOURCE_LENGTH ? store.tokens.startingWith(source) : []
    if (!tokenHash)
      throw new OperatorError(`There is no source ${source}. "wolfmap show" lists them.`)
    return tokenHash
  }

  function describe(report) {
    const { photoUrl, ...published } = publish(report)
    return {
      ...published,
      createdAt: new Date(report.createdAt).toISOString(),
      photoPath: report.photoKey && store.photos.pathOf(report.photoKey, 'full'),
      flagCount: report.flagCount,
      source: sourceOf(report.tokenHash),
      flags: store.flags.on(report.id).map(flag => ({
        source: sourceOf(flag.tokenHash),
        createdAt: new Date(flag.createdAt).toISOString(),
        dismissed: Boolean(flag.dismissed),
        otherReports: flag.otherReports
      }))
    }
  }

  return {
    disputed: () => store.reports.disputed(mapCutoff(now())).map(describe),
    show: id => describe(findReport(id)),
    remove: id => eraseReport(store, findReport(id), now()),

    // Returns how many flags it dismissed.
    dismiss: id =>
      store.transaction(() => {
        if (findReport(id).status === 'expired') {
          throw new OperatorError(`Report ${id} has expired, and its flag count is final.`)
        }
        const dismissed = store.flags.dismissOn(id)
        recountFlags(store, id)
        return dismissed
      }),

    block: source =>
      store.transaction(() => {
        const tokenHash = findToken(source)
        store.tokens.setBlocked(tokenHash, true)
        const flagged = store.flags.dismissFrom(tokenHash).map(findReport)
        const cleared = flagged.filter(({ id, status }) => recountFlags(store, id) !== status)
        return { flagsDismissed: flagged.length, disputesEnded: cleared.length }
      }),

    unblock(source) {
      const tokenHash = findToken(source)
      if (!store.tokens.isBlocked(tokenHash)) throw new OperatorError(`${source} is not blocked.`)
      store.tokens.setBlocked(tokenHash, false)
    },

    blocked: () =>
      store.tokens
        .blocked()
        .map(({ tokenHash, lastSeen }) => ({ source: sourceOf(tokenHash), lastSeen }))
  }
}
