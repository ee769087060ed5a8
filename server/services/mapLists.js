import { createHash } from 'node:crypto'
import { setImmediate as endOfTurn } from 'node:timers/promises'

import { passesFilter } from '../../rules/filters.js'
import { DAYS_ON_MAP } from '../../rules/limits.js'
import { DAY } from '../../rules/time.js'
import { mapCutoff } from './lifetimes.js'
import { gzipPieces } from './piecewiseGzip.js'
import { publish } from './published.js'

const [OPEN, CLOSE] = ['[', ']'].map(bracket => Buffer.from(bracket))

const leavesListAt = (report, { days }) =>
  Math.min(report.observedAt + days * DAY, report.createdAt + DAYS_ON_MAP * DAY)

const earliest = times => times.reduce((first, time) => Math.min(first, time), Infinity)

// A clock that has been set back makes anything built since out of date.
const isCurrent = (built, version, time) =>
  built && built.version === version && time >= built.builtAt && time < built.staleAt

// Every open map polls the same few lists, so each is kept as finished bytes. It is made of a
// slice for each day of observation, and a change builds only its own day again.
// Returns the function from a filter to its `{ gzipped, etag, json() }`.
export function createMapLists({ store, now }) {
  const lists = new Map()

  function buildSlice(filter, day, version, time) {
    const reports = store.reports
      .shownOnDay(day, mapCutoff(time))
      .filter(report => passesFilter(report, filter, time))
    return {
      version,
      builtAt: time,
      staleAt: earliest(reports.map(report => leavesListAt(report, filter))),
      text: Buffer.from(reports.map(report => `,${JSON.stringify(publish(report))}`).join(''))
    }
  }

  function refreshSlices(filter, oldSlices, time) {
    const versions = store.reports.dayVersions()
    const slices = new Map()
    // From tomorrow, in case the clock has just been set back over midnight.
    const today = Math.floor(time / DAY)
    for (let day = today + 1; day >= today - filter.days; day--) {
      const [old, version] = [oldSlices?.get(day), versions.get(day)]
      slices.set(day, isCurrent(old, version, time) ? old : buildSlice(filter, day, version, time))
    }
    return slices
  }

  // Polls that arrive together share one look at the database. It comes after the last of them
  // has arrived, so none can miss a write that was acknowledged before it was sent.
  let nextLook = null
  function lookUpVersion() {
    nextLook ??= endOfTurn().then(() => {
      nextLook = null
      return store.reports.mapVersion()
    })
    return nextLook
  }

  return async function listFor(filter) {
    const version = await lookUpVersion()
    const name = `${filter.days} ${filter.type}`
    const [old, time] = [lists.get(name), now()]
    if (isCurrent(old, version, time)) return old

    const slices = refreshSlices(filter, old?.slices, time)
    const list = { version, builtAt: time, slices, ...join([...slices.values()]) }
    lists.set(name, list)
    return list
  }
}

function join(slices) {
  const texts = slices.map(slice => slice.text).filter(text => text.length > 0)
  const withoutFirstComma = texts.map((text, index) => (index === 0 ? text.subarray(1) : text))
  const pieces = [OPEN, ...withoutFirstComma, CLOSE]
  const gzipped = gzipPieces(pieces)
  let json

  return {
    staleAt: earliest(slices.map(slice => slice.staleAt)),
    gzipped,
    etag: `W/"${createHash('sha1').update(gzipped).digest('base64url')}"`,
    // Hardly any client goes without gzip.
    json: () => (json ??= Buffer.concat(pieces))
  }
}
