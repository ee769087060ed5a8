// A flag is pending until the operator has decided on it.
export const IS_PENDING = 'NOT dismissed AND NOT reviewed'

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
           count(*) FILTER (WHERE reason = 'offensive' AND ${IS_PENDING}) AS pendingOffensive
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
    UPDATE flags SET tokenHash = NULL, createdAt = :createdAt WHERE reportId = :id`)
  const updateClamped = db.prepare(`
    UPDATE flags SET createdAt = :now
    WHERE createdAt NOT BETWEEN (SELECT createdAt FROM reports WHERE id = reportId) AND :now
      AND tokenHash NOT NULL`)

  // The flags of an expired report have no token, and their count is final.
  function dismissWhere(condition) {
    const update = db
      .prepare(
        `UPDATE flags SET dismissed = 1
         WHERE ${condition} AND NOT dismissed AND tokenHash NOT NULL RETURNING reportId`
      )
      .pluck()
    return value => update.all(value)
  }

  return {
    has: (reportId, tokenHash) => Boolean(selectOne.get(reportId, tokenHash)),
    countsOn: reportId => selectCounts.get(reportId),
    on: reportId => selectOnReport.all(reportId),

    add: ({ counted = true, ...flag }) => insert.run({ ...flag, counted: Number(counted) }),
    // These three return the report id of each flag that they dismissed.
    dismissOn: dismissWhere('reportId = ?'),
    dismissFrom: dismissWhere('tokenHash = ?'),
    dismissSince: dismissWhere('createdAt >= ?'),
    markReviewed: reportId => updateReviewed.run(reportId),
    // A flag that is dated before its report or in the future is dated `now`.
    clampTimes: now => updateClamped.run({ now }),
    unlinkOn: ({ id, createdAt }) => updateUnlinked.run({ id, createdAt })
  }
}
