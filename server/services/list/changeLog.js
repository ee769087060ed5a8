import { crc32 } from 'node:zlib'

// A phone that has missed more changes than this gets the whole list.
const MAX_CHANGES = 200

// How one list has changed, with only the id and a checksum of each report. `steps` is newest first.
// Each has an earlier cursor, and the checksums that the reports changed next had at that cursor.
export const EMPTY_LOG = { cursor: null, checksums: new Map(), steps: [] }

// Returns the log for a new state of the list, where `rows` maps each id to its JSON.
export function extendLog(log, cursor, rows) {
  if (cursor === log.cursor) return log
  const checksums = new Map([...rows].map(([id, json]) => [id, crc32(json)]))
  const before = [...new Set([...log.checksums.keys(), ...checksums.keys()])]
    .filter(id => log.checksums.get(id) !== checksums.get(id))
    .map(id => [id, log.checksums.get(id)])

  let count = 0
  const steps = [{ cursor: log.cursor, before }, ...log.steps]
  return {
    cursor,
    checksums,
    steps: steps.filter(step => (count += step.before.length) <= MAX_CHANGES)
  }
}

// Returns the ids that differ between the list at `cursor` and now, or null for an unknown cursor.
// What came and went in between is left out, and the order says nothing of the events'.
export function idsChangedSince(log, cursor) {
  if (cursor === log.cursor) return []
  const start = log.steps.findIndex(step => step.cursor === cursor)
  if (start === -1) return null

  // An older step comes later, so each report ends up with the checksum that it had at `cursor`.
  const before = new Map(log.steps.slice(0, start + 1).flatMap(step => step.before))
  return [...before.keys()].filter(id => before.get(id) !== log.checksums.get(id)).sort()
}
