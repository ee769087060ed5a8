// A deleted row lingers in the write-ahead log, and in spare room on pages that it was once moved
// from. The returned function erases both, and says whether it is done or must be called again.
export function createScrubber(db) {
  const selectUnscrubbed = db.prepare('SELECT unscrubbed FROM state').pluck()
  const markScrubbed = db.prepare('UPDATE state SET unscrubbed = max(0, unscrubbed - ?)')
  // An earlier process may have died between the two steps.
  let isLogClean = false

  function rewritePages(unscrubbed) {
    isLogClean = false
    db.exec('VACUUM')
    markScrubbed.run(unscrubbed)
  }

  function truncateLog() {
    // Waiting here for a reader, such as a backup, would hold up every request.
    const timeout = db.pragma('busy_timeout', { simple: true })
    db.pragma('busy_timeout = 0')
    try {
      isLogClean = !db.pragma('wal_checkpoint(TRUNCATE)')[0].busy
    } finally {
      db.pragma(`busy_timeout = ${timeout}`)
    }
  }

  return function scrub() {
    const unscrubbed = selectUnscrubbed.get()
    try {
      if (unscrubbed > 0) rewritePages(unscrubbed)
    } finally {
      if (!isLogClean) truncateLog()
    }
    return isLogClean
  }
}
