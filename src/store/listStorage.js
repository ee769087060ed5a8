import { KINDS } from '../../rules/limits'
import { cacheStorage } from '../device/cacheStorage'
import { parseJson } from '../tools/json'
import { logError } from '../tools/logger'

import { storageKey } from './recordStore'
import { EMPTY_LIST } from './reportList'

const LIST_KEY = storageKey('reportList')
// Most refreshes change nothing but this time, so it has a key of its own.
const TIME_KEY = storageKey('reportListTime')

// Android cannot read a value over 2 MB.
const MAX_BYTES = 1_900_000

// The list that storage holds, or null if that is not known.
let saved = null
let lastWrite = Promise.resolve()

const isTextOrNull = value => value === null || typeof value === 'string'

const isReport = report =>
  typeof report?.id === 'string' &&
  KINDS.includes(report.kind) &&
  [report.lat, report.lng, report.observedAt, report.wolfCount].every(Number.isFinite) &&
  [report.notes, report.photoUrl].every(isTextOrNull)

const isList = list =>
  Array.isArray(list?.listed) &&
  list.listed.every(isReport) &&
  Array.isArray(list.edits) &&
  list.edits.every(edit => isReport(edit?.report)) &&
  (list.cursor === null || /^[\w-]+$/.test(list.cursor))

// In UTF-8, a character outside ASCII takes at most three bytes for each unit of `length`.
const mostBytesOf = text => text.length + 2 * (text.match(/[^ -~]/g)?.length ?? 0)

// Sorted, since the order in which reports reached this phone could show which of them it sent.
const newestFirst = (a, b) => b.observedAt - a.observedAt || (a.id < b.id ? -1 : 1)

function serialise({ listed, edits, cursor }) {
  // An edit that adds a report is left out, since it would show that the report is the person's own.
  const updates = edits.filter(edit => listed.some(({ id }) => id === edit.id))
  const text = JSON.stringify({ cursor, edits: updates, listed: [...listed].sort(newestFirst) })
  const excess = mostBytesOf(text) / MAX_BYTES
  if (excess <= 1) return text

  // With no cursor, the next refresh fetches the whole list.
  const newest = [...listed].sort(newestFirst).slice(0, Math.floor(listed.length / excess))
  return serialise({ listed: newest, edits, cursor: null })
}

async function write(list) {
  const isSame = ['listed', 'edits', 'cursor'].every(name => list[name] === saved?.[name])
  if (!isSame) await cacheStorage.setItem(LIST_KEY, serialise(list))
  await cacheStorage.setItem(TIME_KEY, JSON.stringify(list.confirmedAt))
  saved = list
}

// The server has the same list, so a copy that cannot be read or written is dropped.
function clear() {
  saved = null
  return cacheStorage.removeMany([LIST_KEY, TIME_KEY]).catch(logError)
}

// Writes run one at a time, so that an older list cannot land on a newer one.
export function saveList(list) {
  if (!list.listed) return lastWrite
  lastWrite = lastWrite
    .then(() => write(list))
    .catch(error => {
      logError(error)
      return clear()
    })
  return lastWrite
}

export async function loadList() {
  await lastWrite
  const texts = await cacheStorage.getMany([LIST_KEY, TIME_KEY]).catch(logError)
  const list = parseJson(texts?.[LIST_KEY])
  if (!isList(list)) {
    await clear()
    return EMPTY_LIST
  }
  saved = { ...list, confirmedAt: Number(texts[TIME_KEY]) || null }
  return saved
}
