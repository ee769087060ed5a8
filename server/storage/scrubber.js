import { closeSync, openSync, realpathSync, statSync } from 'node:fs'

import { zeroUnusedSpace } from './unusedSpace.js'

// SQLite's secure_delete zeroes a deleted row. Copies of it remain in the write-ahead log, and in
// the unused space of pages that it was once moved from. The scrubber erases those.
export function createScrubber(db) {
  const selectUnscrubbed = db.prepare('SELECT unscrubbed FROM state').pluck()
  const markScrubbed = db.prepare('UPDATE state SET unscrubbed = 0')
  // Stays open as long as the database, since closing it would release SQLite's locks on the file.
  const descriptor = openSync(db.name, 'r+')
  const writeAheadLog = `${realpathSync(db.name)}-wal`
  let hasScrubbed = false

  // While the log is empty and this process holds the write lock, nothing else writes to the file.
  const scrubPages = db.transaction(() => {
    if (statSync(writeAheadLog).size > 0) return false
    zeroUnusedSpace(descriptor)
    // A cached page would bring its old bytes back. Other connections drop theirs at this commit.
    db.pragma('shrink_memory')
    markScrubbed.run()
    return true
  })

  function scrubWithoutWaiting() {
    // Waiting for another process, such as a backup, would hold up every request.
    const timeout = db.pragma('busy_timeout', { simple: true })
    db.pragma('busy_timeout = 0')
    try {
      return !db.pragma('wal_checkpoint(TRUNCATE)')[0].busy && scrubPages.immediate()
    } catch (error) {
      if (!error.code?.startsWith('SQLITE_BUSY')) throw error
      return false
    } finally {
      db.pragma(`busy_timeout = ${timeout}`)
    }
  }

  return {
    // Returns false if another process was in the way. The first call scans the file even if nothing
    // has been erased, so that the first deletion does not have every old gap to zero.
    scrub() {
      if (!hasScrubbed || selectUnscrubbed.get() > 0) hasScrubbed = scrubWithoutWaiting()
      return hasScrubbed
    },
    close: () => closeSync(descriptor)
  }
}
