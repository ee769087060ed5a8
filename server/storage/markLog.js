import { appendFileSync, existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'

import { OperatorError } from '../OperatorError.js'
import { makePrivateFolder, syncToDisk } from './durableFiles.js'

// A line that a power cut left unfinished does not match.
const ENTRY = /^(\d{4}-\d\d-\d\d) ([a-z-]+) ([0-9a-f]{8})((?: (?:[0-9a-f]{32})+)+)$/gm
const DURABLY = { mode: 0o600, flush: true }

const dateOf = time => new Date(time).toISOString().slice(0, 10)
const toLines = entries =>
  entries
    .map(
      ({ time, action, folderId, marks }) =>
        `\n${dateOf(time)} ${action} ${folderId} ${marks.join(' ')}`
    )
    .join('')

// What a restored backup must not undo: deletions, redactions and blocks. An entry is
// `{ time, action, marks }`, where marks are hashes and the time is kept as a date. It is read back
// with the `folderId` of the data folder that wrote it. The file lies beside the secret, so that it
// outlives the data folder. Write to it only in a transaction, whose lock keeps other processes out.
export function markLog(file, folderId) {
  const unwritable = error =>
    new OperatorError(`Cannot write ${file} (${error.code}). Check SECRET_FILE, or set MARKS_FILE.`)
  let prunedOn

  function read() {
    const text = existsSync(file) ? readFileSync(file, 'utf8').replaceAll('\r', '') : ''
    return [...text.matchAll(ENTRY)].map(([, date, action, folderId, marks]) => ({
      time: Date.parse(date),
      action,
      folderId,
      marks: marks.trim().split(' ')
    }))
  }

  return {
    read,

    append(entries) {
      try {
        appendFileSync(file, toLines(entries.map(entry => ({ ...entry, folderId }))), DURABLY)
      } catch (error) {
        throw ['ENOENT', 'EACCES'].includes(error.code) ? unwritable(error) : error
      }
    },

    // Called at the start, so that a read-only folder stops the start and not a deletion.
    async create() {
      try {
        makePrivateFolder(dirname(file))
        appendFileSync(file, '', DURABLY)
      } catch (error) {
        throw unwritable(error)
      }
      await syncToDisk(dirname(file))
    },

    removeBefore(time) {
      if (prunedOn === dateOf(time)) return
      const entries = read()
      const kept = entries.filter(entry => dateOf(entry.time) >= dateOf(time))
      if (kept.length < entries.length) {
        writeFileSync(`${file}.new`, toLines(kept), DURABLY)
        renameSync(`${file}.new`, file)
      }
      prunedOn = dateOf(time)
    }
  }
}

export const NO_MARK_LOG = { read: () => [], append() {}, async create() {}, removeBefore() {} }
