import { lruMemoize } from '@reduxjs/toolkit'

// The phone's copy of the server's list, in no particular order.
// - `listed` is the list at `cursor`, or null before the first one has arrived. With no cursor, it
//   is only the newest part.
// - `edits` is what this phone has since learnt from its own sends, flags and deletions. Each is
//   `{ id, report }`, with a null report for a deletion. They are kept apart because the server's
//   changes are relative to `listed`: a report that came and went in between is never mentioned.
export const EMPTY_LIST = { listed: null, edits: [], cursor: null, confirmedAt: null }

// Returns the same array if there is nothing to change, so that the map need not be redrawn.
function patch(reports, changed, removedIds) {
  const replaced = new Set([...changed.map(({ id }) => id), ...removedIds])
  if (replaced.size === 0) return reports
  return changed.concat(reports.filter(({ id }) => !replaced.has(id)))
}

const deletedIn = edits => edits.filter(({ report }) => !report).map(({ id }) => id)

const makeView = lruMemoize((listed, edits, isWhole) => {
  const edited = edits.map(({ report }) => report).filter(Boolean)
  const reports = patch(listed ?? [], edited, [])
  return { reports, listedIds: isWhole ? reports.map(({ id }) => id) : null }
})

// The `reports` to show, and their `listedIds` if the list is whole. All callers share the arrays.
export const viewOf = ({ listed, edits, cursor }) => makeView(listed, edits, cursor !== null)

// A deleted report is dropped from `listed` at once, so that its content leaves the phone.
const withEdits = (list, edits) => ({
  ...list,
  listed: list.listed && patch(list.listed, [], deletedIn(edits)),
  edits
})

export const withoutEdit = (list, id) => ({
  ...list,
  edits: list.edits.filter(edit => edit.id !== id)
})

export const applyEdit = (list, id, report) =>
  withEdits(list, [{ id, report }, ...withoutEdit(list, id).edits])

// `earlierEdits` were made before the request left, so the answer includes them. Later ones stay.
export function applyAnswer(list, { cursor, reports, changed, removed }, earlierEdits, now) {
  const listed = reports ?? patch(list.listed, changed, removed)
  const laterEdits = list.edits.filter(edit => !earlierEdits.includes(edit))
  return withEdits(
    { listed, cursor, confirmedAt: now },
    laterEdits.length === list.edits.length ? list.edits : laterEdits
  )
}
