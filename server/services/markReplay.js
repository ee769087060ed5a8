import { markOf } from '../storage/deletionMarkTable.js'
import { applyBlocks } from './blocking.js'
import { ERASURES } from './erasure.js'

// Does again what the mark log holds and the database lacks, as after a restore. The photos of
// erased reports are left for the sweep. Returns how many entries it skipped.
export const replayMarks = store =>
  store.transaction(() => {
    const logged = store.markLog.read()
    // A copy that is restored for practice shares the marks file, and what is removed there must
    // not be removed here. So only marks from the folders that this database has been in apply.
    const folderIds = store.state.folderIds()
    const entries = logged.filter(({ folderId }) => folderIds.includes(folderId))
    replayErasures(
      store,
      entries.filter(({ action }) => Object.hasOwn(ERASURES, action))
    )
    replayBlocks(
      store,
      entries.filter(({ action }) => action.endsWith('block'))
    )
    return logged.length - entries.length
  })

function replayErasures(store, entries) {
  if (entries.length === 0) return
  const sendHashByMark = new Map(entries.map(({ marks }) => [marks[0], null]))
  for (const sendHash of store.reports.sendHashes()) {
    const mark = markOf(sendHash)
    if (sendHashByMark.has(mark)) sendHashByMark.set(mark, sendHash)
  }

  for (const { time, action, marks } of entries) {
    const report = store.reports.bySendHash(sendHashByMark.get(marks[0]))
    if (report) ERASURES[action](store, report, time)
    // A report that came and went after the backup must not return by a retry either.
    else if (!action.startsWith('redact'))
      marks.forEach(mark => store.deletionMarks.add(mark, time))
  }
}

function replayBlocks(store, entries) {
  const latestByToken = new Map(entries.map(entry => [entry.marks[0], entry]))
  for (const [tokenHash, { time, action }] of latestByToken) {
    if (action === 'block') applyBlocks(store, [tokenHash], time)
    else store.tokens.unblock(tokenHash)
  }
}
