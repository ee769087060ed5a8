import { dayOf } from '../../rules/time.js'

// What the operator decided about each report, and when.
export function decisionTable(db) {
  const insert = db.prepare('INSERT INTO decisions VALUES (?, ?, ?, ?)')
  const selectOnReport = db.prepare(
    'SELECT action, decidedAt FROM decisions WHERE reportId = ? ORDER BY rowid'
  )
  const selectIds = db
    .prepare(
      `SELECT DISTINCT reportId FROM decisions WHERE reportId BETWEEN :prefix AND :prefix || '~'`
    )
    .pluck()
  const deleteOnReport = db.prepare('DELETE FROM decisions WHERE reportId = ?')
  const deleteOld = db.prepare(`
    DELETE FROM decisions WHERE reportDay <= ? AND reportId NOT IN (SELECT id FROM reports)`)

  return {
    on: reportId => selectOnReport.all(reportId),
    idsStartingWith: prefix => selectIds.all({ prefix }),

    add: ({ id, createdAt }, action, time) => insert.run(id, dayOf(createdAt), action, time),
    removeOn: reportId => deleteOnReport.run(reportId),
    // Those on reports that are gone, and were created on or before the day of this time.
    removeUpTo: createdAt => deleteOld.run(dayOf(createdAt))
  }
}
