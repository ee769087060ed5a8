import { keepingCutoff, mapCutoff } from './lifetimes.js'
import { findIds, findTokenHashes, sourceOf } from './lookup.js'
import { publish } from './published.js'

const isoTime = time => new Date(time).toISOString()
const foldCase = text => text.normalize('NFC').toLowerCase()

// What the operator reads. Nothing here changes anything.
export function createReview({ store, settings, now }) {
  function summarise(report) {
    const published = publish(report)
    const { id, photoUrl } = published
    const isServed = settings.publicUrl && photoUrl && store.reports.shownById(id, mapCutoff(now()))
    // Spreading is several times slower, which shows in a list of every report.
    return Object.assign(published, {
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

  function showAll(prefixes) {
    return findIds(store, prefixes).map(id => {
      const report = store.reports.byId(id)
      return report
        ? describe(report)
        : { id, status: 'removed', flags: [], decisions: decisionsOn(id) }
    })
  }

  return {
    showAll,
    show: prefix => showAll(prefix)[0],
    disputed: () => store.reports.disputed(mapCutoff(now())).map(describe),

    // `since` and `until` apply to the time of sending.
    list({ since = keepingCutoff(now()), until, source, text }) {
      const [tokenHash] = findTokenHashes(store, source ?? [])
      const word = text && foldCase(text)
      const reports = []
      for (const report of store.reports.sent({ since, until, tokenHash })) {
        if (!word || foldCase(report.notes ?? '').includes(word)) reports.push(summarise(report))
      }
      return reports
    },

    awaitingReview: () =>
      store.reports.awaitingReview(mapCutoff(now())).map(report => ({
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
