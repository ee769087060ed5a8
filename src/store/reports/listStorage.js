import AsyncStorage from '@react-native-async-storage/async-storage'

import { KINDS } from '../../../rules/limits'
import { cacheStorage } from '../../device/cacheStorage'
import { parseJson } from '../../tools/json'
import { logError } from '../../tools/logger'
import { storageKey } from '../recordStore'

import { EMPTY_LIST } from './reportList'

// Android cannot read a value over 2 MB, so the list is stored in chunks. With this many, 30,000
// reports fit even if each has the longest note, and one change rewrites a 64th of them.
const CHUNK_COUNT = 64
const CHUNK_KEYS = Array.from({ length: CHUNK_COUNT }, (_, chunk) => storageKey(`list/${chunk}`))
// Holds the rest of the list, and each chunk's revision, which shows up a half-finished write.
const INDEX_KEY = storageKey('list/index')
// Where release 1.0 kept the whole list.
const UNCHUNKED_KEY = storageKey('reports')

// What storage holds, as `{ listed, chunks, revisions }`. Null if that is not known.
let saved = null
let lastWrite = Promise.resolve()

const isTextOrNull = value => value === null || typeof value === 'string'

const isReport = report =>
  typeof report?.id === 'string' &&
  KINDS.includes(report.kind) &&
  [report.lat, report.lng, report.observedAt, report.wolfCount].every(Number.isFinite) &&
  [report.notes, report.photoUrl].every(isTextOrNull)

const areReports = reports => Array.isArray(reports) && reports.every(isReport)

const isIndex = index =>
  Array.isArray(index?.revisions) &&
  Array.isArray(index.edits) &&
  index.edits.every(edit => isReport(edit?.report)) &&
  /^[\w-]*$/.test(index.cursor ?? '')

function toChunks(reports) {
  const chunks = CHUNK_KEYS.map(() => [])
  for (const report of reports) {
    chunks[parseInt(report.id.slice(0, 2), 16) % CHUNK_COUNT].push(report)
  }
  return chunks
}

const isSameChunk = (chunk, other) =>
  chunk.length === other?.length && chunk.every((report, index) => report === other[index])

async function write({ listed, edits, cursor, confirmedAt }) {
  const previous = saved
  saved = null

  const chunks = listed === previous?.listed ? previous.chunks : toChunks(listed)
  const revisions = [...(previous?.revisions ?? [])]
  const entries = []
  chunks.forEach((reports, chunk) => {
    if (previous && isSameChunk(reports, previous.chunks[chunk])) return
    revisions[chunk] = Math.random()
    entries.push([CHUNK_KEYS[chunk], JSON.stringify({ revision: revisions[chunk], reports })])
  })

  // An edit that adds a report is left out, since it would show that the report is the person's own.
  const updates = edits.filter(edit => listed.some(({ id }) => id === edit.id))

  if (entries.length > 0) await cacheStorage.setMany(Object.fromEntries(entries))
  await AsyncStorage.setItem(
    INDEX_KEY,
    JSON.stringify({ edits: updates, cursor, confirmedAt, revisions })
  )
  if (!previous) await AsyncStorage.removeItem(UNCHUNKED_KEY)
  saved = { listed, chunks, revisions }
}

// The server has the same list, so a copy that cannot be read or written is dropped.
async function clear() {
  await AsyncStorage.removeMany([INDEX_KEY, UNCHUNKED_KEY])
  await cacheStorage.removeMany(CHUNK_KEYS)
}

// Writes run one at a time, since each builds on what the last one left.
export function saveList(list) {
  if (!list.listed) return lastWrite
  lastWrite = lastWrite
    .then(() => write(list))
    .catch(error => {
      logError(error)
      return clear().catch(logError)
    })
  return lastWrite
}

async function readChunked({ revisions, ...rest }) {
  const texts = await cacheStorage.getMany(CHUNK_KEYS)
  const stored = CHUNK_KEYS.map(key => parseJson(texts[key]))
  const isIntact = stored.every(
    (chunk, number) => areReports(chunk?.reports) && chunk.revision === revisions[number]
  )
  if (!isIntact) return null

  const chunks = stored.map(({ reports }) => reports)
  saved = { listed: chunks.flat(), chunks, revisions }
  return { ...rest, listed: saved.listed }
}

async function readUnchunked() {
  const reports = parseJson(await AsyncStorage.getItem(UNCHUNKED_KEY))?.reports
  if (!areReports(reports)) return null
  const addedSince = { placedByHand: false, covered: false, redacted: [] }
  return { ...EMPTY_LIST, listed: reports.map(report => ({ ...addedSince, ...report })) }
}

async function read() {
  const index = parseJson(await AsyncStorage.getItem(INDEX_KEY))
  return isIndex(index) ? readChunked(index) : readUnchunked()
}

export async function loadList() {
  await lastWrite
  saved = null
  const list = await read().catch(logError)
  if (!list) await clear()
  return list ?? EMPTY_LIST
}
