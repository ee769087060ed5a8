import { mapCutoff } from '../../../rules/limits.js'
import { placeName } from '../../../rules/placeName.js'
import { OperatorError } from '../../errors.js'
import { publish } from '../reports/published.js'

const SOURCE_LENGTH = 12
// As in Git. A shorter prefix is more likely a slip than a choice.
const MIN_PREFIX_LENGTH = 4

// How the operator sees an install. Null once a report or flag has lost its token.
export const sourceOf = tokenHash => tokenHash && tokenHash.slice(0, SOURCE_LENGTH)

function findOne(noun, typed, startingWith) {
  const prefix = typed.trim().toLowerCase()
  if (prefix.length < MIN_PREFIX_LENGTH) {
    throw new OperatorError(
      `There is no ${noun} "${typed}". Give at least ${MIN_PREFIX_LENGTH} characters.`
    )
  }
  const matches = [...new Set(startingWith(prefix))]
  if (matches.length === 0) throw new OperatorError(`There is no ${noun} ${typed}.`)
  if (matches.length > 1) {
    throw new OperatorError(`${typed} is the start of several ${noun}s: ${matches.join(', ')}.`)
  }
  return matches[0]
}

// Takes one prefix or several, and throws unless each names exactly one thing.
const findEach = (noun, prefixes, startingWith) => [
  ...new Set([prefixes].flat().map(prefix => findOne(noun, prefix, startingWith)))
]

export const findTokenHashes = (store, sources) =>
  findEach('source', sources, prefix => store.tokens.startingWith({ prefix }))

// Also finds removed reports, of which only the decisions are left.
const findIds = (store, prefixes) =>
  findEach('report', prefixes, prefix => [
    ...store.reports.idsStartingWith({ prefix }),
    ...store.decisions.idsStartingWith({ prefix })
  ])

export const findReports = (store, prefixes) =>
  findIds(store, prefixes).map(id => {
    const report = store.reports.byId(id)
    if (!report) throw new OperatorError(`There is no report ${id}. It has been removed.`)
    return report
  })

const isoTime = time => new Date(time).toISOString()
const foldCase = text => text.normalize('NFC').toLowerCase()

// What the operator reads. Nothing here changes anything.
export function createReview({ store, settings, now }) {
  function summarise(report) {
    const published = publish(report)
    const { id, photoUrl } = published
    const isServed =
      settings.publicUrl && photoUrl && store.reports.shownById({ id, cutoff: mapCutoff(now()) })
    // Spreading is several times slower, which shows in a list of every report.
    return Object.assign(published, {
      place: placeName(report),
      createdAt: isoTime(report.createdAt),
      photoPath: report.photoKey && store.photos.pathOf(report.photoKey, 'full'),
      photoUrl: isServed ? settings.publicUrl + photoUrl : null,
      flagCount: report.flagCount,
      verdict: report.verdict,
      source: sourceOf(report.tokenHash)
    })
  }

  const decisionsOn = id =>
    store.decisions
      .on(id)
      .map(({ action, decidedAt }) => ({ action, decidedAt: isoTime(decidedAt) }))

  const describe = report => ({
    ...summarise(report),
    flags: store.flags.on(report.id).map(flag => ({
      source: sourceOf(flag.tokenHash),
      reason: flag.reason,
      createdAt: isoTime(flag.createdAt),
      dismissed: Boolean(flag.dismissed),
      counted: Boolean(flag.counted),
      otherReports: flag.otherReports
    })),
    decisions: decisionsOn(report.id)
  })

  return {
    showAll: prefixes =>
      findIds(store, prefixes).map(id => {
        const report = store.reports.byId(id)
        return report
          ? describe(report)
          : { id, status: 'removed', flags: [], decisions: decisionsOn(id) }
      }),

    disputed: () => store.reports.disputed({ cutoff: mapCutoff(now()) }).map(describe),

    // `since` and `until` apply to the time of sending.
    list({ since, until, source, text }) {
      const [tokenHash] = findTokenHashes(store, source ?? [])
      const word = text && foldCase(text)
      return store.reports
        .sent({ since, until, tokenHash })
        .filter(report => !word || foldCase(report.notes ?? '').includes(word))
        .map(summarise)
    },

    awaitingReview: () =>
      store.reports.awaitingReview({ cutoff: mapCutoff(now()) }).map(report => ({
        ...summarise(report),
        offensiveFlags: report.offensiveFlags,
        waitingSince: isoTime(report.waitingSince)
      })),

    blocked: () =>
      store.tokens
        .blocked()
        .map(({ tokenHash, lastSeen }) => ({ source: sourceOf(tokenHash), lastSeen }))
  }
}
