export function flagTable(db) {
  const insert = db.prepare(`
    INSERT INTO flags (reportId, tokenHash, createdAt) VALUES (:reportId, :tokenHash, :createdAt)`)
  const selectOne = db.prepare('SELECT 1 FROM flags WHERE reportId = ? AND tokenHash = ?')
  const selectCounting = db
    .prepare('SELECT count(*) FROM flags WHERE reportId = ? AND NOT dismissed')
    .pluck()
  const selectOnReport = db.prepare(`
    SELECT tokenHash, createdAt, dismissed,
      (SELECT count(*) FROM flags AS other
       WHERE other.tokenHash = flags.tokenHash AND other.reportId != flags.reportId) AS otherReports
    FROM flags WHERE reportId = ? ORDER BY createdAt, rowid`)
  const dismissOnReport = db.prepare(
    'UPDATE flags SET dismissed = 1 WHERE reportId = ? AND NOT dismissed'
  )
  const dismissByToken = db
    .prepare(
      'UPDATE flags SET dismissed = 1 WHERE tokenHash = ? AND NOT dismissed RETURNING reportId'
    )
    .pluck()
  // Its time goes too, since a rate counter holds the same time beside the token.
  const unlinkExpired = db.prepare(`
    UPDATE flags SET tokenHash = NULL, createdAt = (SELECT createdAt FROM reports WHERE id = reportId)
    WHERE tokenHash NOT NULL AND (SELECT status FROM reports WHERE id = reportId) = 'expired'`)

  return {
    has: (reportId, tokenHash) => Boolean(selectOne.get(reportId, tokenHash)),
    countingOn: reportId => selectCounting.get(reportId),
    on: reportId => selectOnReport.all(reportId),

    add: flag => insert.run(flag),
    // Returns how many were dismissed.
    dismissOn: reportId => dismissOnReport.run(reportId).changes,
    // Returns the ids of the reports that lost a flag.
    dismissFrom: tokenHash => dismissByToken.all(tokenHash),
    unlinkExpired: () => unlinkExpired.run()
  }
}
