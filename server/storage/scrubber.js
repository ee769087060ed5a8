import { SECOND } from '../../rules/time.js'

// Just under a minute, so that the scrub is done within a minute of any erasure.
const VACUUM_REST_MS = 55 * SECOND

// SQLite's secure_delete zeroes a deleted row, but copies remain in the write-ahead log and in the
// unused space of pages that the row was once moved from. Scrubbing erases those. Triggers count
// the `erasures`, and `scrubbed` is the count that the last finished scrub covered.
export function createScrubber(db) {
  const selectErasures = db.prepare('SELECT erasures FROM state WHERE erasures > scrubbed').pluck()
  const updateScrubbed = db.prepare(`
    UPDATE state SET scrubbed = :vacuumed, unscrubbedSince = unixepoch() * 1000
    WHERE scrubbed < :vacuumed`)
  let vacuumed = 0
  let vacuumedAt = -Infinity

  function withPragma(name, value, work) {
    const usual = db.pragma(name, { simple: true })
    db.pragma(`${name} = ${value}`)
    try {
      return work()
    } finally {
      db.pragma(`${name} = ${usual}`)
    }
  }

  // Waiting for another process, such as a backup, would hold up every request.
  const truncateLog = () =>
    withPragma('busy_timeout', 0, () => !db.pragma('wal_checkpoint(TRUNCATE)')[0].busy)

  // A scrub takes two calls of this, so that requests get a turn in between. The first writes a VACUUM
  // to the log, unsynced, and the second moves it into the file. A power cut can undo only the VACUUM.
  function step(restMs) {
    if (!selectErasures.get() || !truncateLog()) return
    updateScrubbed.run({ vacuumed })
    const erasures = selectErasures.get()
    if (!erasures || performance.now() - vacuumedAt < restMs) return

    // Set first, so that a VACUUM that finds the disk full is not repeated at once.
    vacuumedAt = performance.now()
    withPragma('wal_autocheckpoint', 0, () =>
      withPragma('synchronous', 'NORMAL', () => db.exec('VACUUM'))
    )
    vacuumed = erasures
  }

  return {
    scrubStep: () => step(VACUUM_REST_MS),
    // All at once. Returns false if another process was in the way.
    scrub() {
      step(0)
      step(0)
      return !selectErasures.get()
    }
  }
}
