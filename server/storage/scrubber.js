// SQLite's secure_delete zeroes a deleted row, but copies remain in the write-ahead log and in the
// unused space of pages that the row was once moved from. Scrubbing erases those. Triggers count
// the erasures in `unscrubbed`.
export function createScrubber(db) {
  const selectUnscrubbed = db.prepare('SELECT unscrubbed FROM state').pluck()
  const clearUnscrubbed = db.prepare('UPDATE state SET unscrubbed = 0 WHERE unscrubbed = ?')
  const usualTimeout = db.pragma('busy_timeout', { simple: true })
  let vacuumedAt = -Infinity

  // Waiting for another process, such as a backup, would hold up every request.
  function truncateLog() {
    db.pragma('busy_timeout = 0')
    try {
      return !db.pragma('wal_checkpoint(TRUNCATE)')[0].busy
    } finally {
      db.pragma(`busy_timeout = ${usualTimeout}`)
    }
  }

  // Returns whether nothing is left to erase. Within `restMs` of a VACUUM it only truncates the log.
  return function scrub(restMs = 0) {
    const erasures = selectUnscrubbed.get()
    if (erasures === 0) return true
    if (!truncateLog() || performance.now() - vacuumedAt < restMs) return false

    // Set first, so that a VACUUM that finds the disk full is not repeated at once.
    vacuumedAt = performance.now()
    db.exec('VACUUM')
    if (truncateLog()) return clearUnscrubbed.run(erasures).changes > 0
    vacuumedAt = -Infinity
    return false
  }
}
