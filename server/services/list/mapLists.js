import { setImmediate as nextTurn } from 'node:timers/promises'
import { promisify } from 'node:util'
import { gzip } from 'node:zlib'
import { LRUCache } from 'lru-cache'

import { passesFilter } from '../../../rules/filters.js'
import { DAYS_ON_MAP, mapCutoff } from '../../../rules/limits.js'
import { DAY } from '../../../rules/time.js'
import { publish } from '../reports/published.js'
import { EMPTY_LOG, extendLog, idsChangedSince } from './changeLog.js'

const MAX_CACHED_CHANGES_BYTES = 4 * 2 ** 20

const leavesListAt = (report, { days }) =>
  Math.min(report.observedAt + days * DAY, report.createdAt + DAYS_ON_MAP * DAY)

// A clock that has been set back makes anything built since out of date.
const isCurrent = (list, version, time) =>
  list?.version === version && time >= list.builtAt && time < list.staleAt

// It is compressed once, off the main thread, when it is first wanted.
function bodyOf(text) {
  const json = Buffer.from(text)
  let gzipped
  return { json, gzipped: () => (gzipped ??= promisify(gzip)(json)) }
}

// Every open map polls the same few lists, so each is kept as finished bytes until it changes.
export function createMapLists({ store, keyring, now }) {
  const lists = new Map()
  const logs = new Map()

  function build(filter, oldLog, version, time) {
    // Up to tomorrow, so that a small correction of the clock hides nothing.
    const reports = store.reports
      .shownBetween({ from: time - filter.days * DAY, to: time + DAY, cutoff: mapCutoff(time) })
      .filter(report => passesFilter(report, filter, time))
    const rows = new Map(reports.map(report => [report.id, JSON.stringify(publish(report))]))
    const whole = bodyOf(`[${[...rows.values()].join()}]`)
    const log = extendLog(oldLog, keyring.hashList(whole.json), rows)
    const staleAt = reports.reduce(
      (first, report) => Math.min(first, leavesListAt(report, filter)),
      time + DAY
    )

    return { version, builtAt: time, staleAt, log, whole, changesSince: cacheChanges(log, rows) }
  }

  // Polls that arrive together share one query. It runs after the last of them has arrived, so
  // none can miss a write that was acknowledged before the poll was sent.
  let nextVersion = null
  function readVersion() {
    nextVersion ??= nextTurn().then(() => {
      nextVersion = null
      return store.reports.mapVersion()
    })
    return nextVersion
  }

  return {
    // Resolves to `{ log, whole, changesSince(cursor) }`.
    async listFor({ days, type }) {
      const version = await readVersion()
      const name = `${days} ${type}`
      if (!isCurrent(lists.get(name), version, now())) {
        lists.set(name, build({ days, type }, logs.get(name) ?? EMPTY_LOG, version, now()))
        logs.set(name, lists.get(name).log)
      }
      return lists.get(name)
    },

    // A list that nobody asks for again must not keep a deleted report in memory.
    dropOutdated() {
      const version = store.reports.mapVersion()
      for (const [name, list] of lists) if (!isCurrent(list, version, now())) lists.delete(name)
    }
  }
}

// Most maps ask about the same few cursors.
function cacheChanges(log, rows) {
  const cache = new LRUCache({ maxSize: MAX_CACHED_CHANGES_BYTES })

  return function changesSince(cursor) {
    if (cache.has(cursor)) return cache.get(cursor)
    const ids = idsChangedSince(log, cursor)
    if (!ids) return null

    const changed = ids.flatMap(id => rows.get(id) ?? [])
    const removed = ids.filter(id => !rows.has(id))
    const body = bodyOf(`{"changed":[${changed.join()}],"removed":${JSON.stringify(removed)}}`)
    cache.set(cursor, body, { size: body.json.length })
    return body
  }
}
