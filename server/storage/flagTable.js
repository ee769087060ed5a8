// A flag is pending until the operator has decided on it.
export const IS_PENDING = 'NOT dismissed AND NOT reviewed'
const IS_PENDING_OFFENSIVE = `reason = 'offensive' AND ${IS_PENDING}`
// The flag count of an expired report is final.
const IS_OPEN = "(SELECT status FROM reports WHERE id = reportId) != 'expired'"

// Stored in place of the token's hash when a report is flagged by the install that sent it. The hash
// would tie a kill to that install again.
export const SENDER = 'sender'

export function flagTable(db) {
  const insert = db.prepare(`
    INSERT INTO flags (reportId, tokenHash, reason, createdAt, counted)
    VALUES (:reportId, :tokenHash, :reason, :createdAt, :counted)`)
  const selectOne = db.prepare('SELECT 1 FROM flags WHERE reportId = ? AND tokenHash = ?')
  const selectCounts = db.prepare(`
    SELECT count(*) FILTER (WHERE counted AND NOT dismissed) AS counting,
           count(*) FILTER (WHERE ${IS_PENDING_OFFENSIVE}) AS pendingOffensive
    FROM flags WHERE reportId = ?`)
  const selectOnReport = db.prepare(`
    SELECT tokenHash, reason, createdAt, dismissed, counted,
      (SELECT count(*) FROM flags AS other
       WHERE other.tokenHash = nullif(flags.tokenHash, '${SENDER}')
         AND other.reportId != flags.reportId) AS otherReports
    FROM flags WHERE reportId = ? ORDER BY createdAt, rowid`)
  const updateReviewed = db.prepare('UPDATE flags SET reviewed = 1 WHERE reportId = ?')
  // Its time goes too, since it could be matched to the same install's flags on other reports.
  const updateUnlinked = db.prepare(`
    UPDATE flags SET tokenHash = NULL, createdAt = reports.createdAt FROM reports
    WHERE id = reportId AND flags.tokenHash NOT NULL AND reports.createdAt NOT BETWEEN :from AND :to`)
  const selectOffensiveSince = db
    .prepare(
      `SELECT count(*) FROM flags WHERE createdAt >= ? AND ${IS_PENDING_OFFENSIVE} AND ${IS_OPEN}`
    )
    .pluck()

  function dismissWhere(condition) {
    const update = db
      .prepare(
        `UPDATE flags SET dismissed = 1
         WHERE ${condition} AND NOT dismissed AND ${IS_OPEN} RETURNING reportId`
      )
      .pluck()
    return value => update.all(value)
  }

  return {
    has: (reportId, tokenHash) => Boolean(selectOne.get(reportId, tokenHash)),
    countsOn: reportId => selectCounts.get(reportId),
    on: reportId => selectOnReport.all(reportId),
    pendingOffensiveSince: time => selectOffensiveSince.get(time),

    add: ({ counted = true, ...flag }) => insert.run({ ...flag, counted: Number(counted) }),
    // These four return the report id of each flag that they dismissed.
    dismissOn: dismissWhere('reportId = ?'),
    dismissFrom: dismissWhere('tokenHash = ?'),
    dismissSince: dismissWhere(`createdAt >= ? AND NOT (${IS_PENDING_OFFENSIVE})`),
    dismissAllSince: dismissWhere('createdAt >= ?'),
    setReviewed: reportId => updateReviewed.run(reportId),
    // Those on the reports that were sent outside this `{ from, to }`.
    unlinkOutside: period => updateUnlinked.run(period)
  }
}
