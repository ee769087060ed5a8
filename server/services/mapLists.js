import { createHash } from 'node:crypto'
import { setImmediate as nextTurn } from 'node:timers/promises'
import { promisify } from 'node:util'
import { gzip } from 'node:zlib'
import { LRUCache } from 'lru-cache'

import { passesFilter } from '../../rules/filters.js'
import { DAYS_ON_MAP } from '../../rules/limits.js'
import { DAY } from '../../rules/time.js'
import { createChangeLog } from './changeLog.js'
import { mapCutoff } from './lifetimes.js'
import { gzipPieces } from './piecewiseGzip.js'
import { publish } from './published.js'

const [OPEN, CLOSE] = ['[', ']'].map(bracket => Buffer.from(bracket))
const MAX_CACHED_CHANGES_BYTES = 16 * 2 ** 20

const leavesListAt = (report, { days }) =>
  Math.min(report.observedAt + days * DAY, report.createdAt + DAYS_ON_MAP * DAY)

const earliest = times => times.reduce((first, time) => Math.min(first, time), Infinity)

// A clock that has been set back makes anything built since out of date.
const isCurrent = (built, version, time) =>
  built && built.version === version && time >= built.builtAt && time < built.staleAt

// Every open map polls the same few lists, so each is kept as finished bytes. A list is made of a
// slice for each day of observation, and a change rebuilds only its own day.
export function createMapLists({ store, now }) {
  const lists = new Map()

  function buildSlice(filter, day, version, time) {
    const reports = store.reports
      .shownOnDay(day, mapCutoff(time))
      .filter(report => passesFilter(report, filter, time))
    const rows = new Map(reports.map(report => [report.id, JSON.stringify(publish(report))]))
    return {
      version,
      builtAt: time,
      staleAt: earliest(reports.map(report => leavesListAt(report, filter))),
      rows,
      text: Buffer.from([...rows.values()].map(json => `,${json}`).join(''))
    }
  }

  function refreshSlices(filter, oldSlices, time) {
    const versions = store.reports.dayVersions()
    const slices = new Map()
    // From tomorrow, in case the clock has just been set back over midnight.
    const today = Math.floor(time / DAY)
    for (let day = today + 1; day >= today - filter.days; day--) {
      const [old, version] = [oldSlices.get(day), versions.get(day)]
      slices.set(day, isCurrent(old, version, time) ? old : buildSlice(filter, day, version, time))
    }
    return slices
  }

  function rebuild(filter, { slices: oldSlices = new Map(), log = createChangeLog() } = {}, time) {
    const slices = refreshSlices(filter, oldSlices, time)
    const rowsOnlyIn = (these, those) =>
      [...these].flatMap(([day, slice]) => (those.get(day) === slice ? [] : [...slice.rows]))
    log.update(
      rowsOnlyIn(oldSlices, slices).map(([id]) => id),
      new Map(rowsOnlyIn(slices, oldSlices))
    )

    let whole
    return {
      slices,
      log,
      builtAt: time,
      staleAt: earliest([...slices.values()].map(slice => slice.staleAt)),
      cursor: log.cursor(),
      whole: () => (whole ??= join([...slices.values()])),
      changesSince: cacheChanges(log)
    }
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

  function currentList(filter, version) {
    const name = `${filter.days} ${filter.type}`
    const [old, time] = [lists.get(name), now()]
    if (!isCurrent(old, version, time))
      lists.set(name, { ...rebuild(filter, old, time), filter, version })
    return lists.get(name)
  }

  return {
    // Resolves to `{ cursor, whole(), changesSince(cursor) }`.
    listFor: async ({ days, type }) => currentList({ days, type }, await readVersion()),

    // A list that nobody asks for again must not keep a deleted report in memory.
    refreshAll() {
      const version = store.reports.mapVersion()
      for (const { filter } of lists.values()) currentList(filter, version)
    }
  }
}

function join(slices) {
  const texts = slices.map(slice => slice.text).filter(text => text.length > 0)
  const withoutFirstComma = texts.map((text, index) => (index === 0 ? text.subarray(1) : text))
  const pieces = [OPEN, ...withoutFirstComma, CLOSE]
  const gzipped = gzipPieces(pieces)
  let json

  return {
    gzipped,
    etag: `W/"${createHash('sha1').update(gzipped).digest('base64url')}"`,
    // Hardly any client goes without gzip.
    json: () => (json ??= Buffer.concat(pieces))
  }
}

// Most maps ask about the same few cursors. Compression runs off the main thread, since a client
// may ask about many old ones.
function cacheChanges(log) {
  const cache = new LRUCache({ maxSize: MAX_CACHED_CHANGES_BYTES })

  return function changesSince(cursor) {
    if (cache.has(cursor)) return cache.get(cursor)
    const json = log.changesSince(cursor)
    if (json === null) return null

    const changes = { gzipped: promisify(gzip)(json), json: () => json }
    cache.set(cursor, changes, { size: json.length })
    return changes
  }
}
