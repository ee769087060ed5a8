// A flag is pending until the operator has decided on it.
export const IS_PENDING = 'NOT dismissed AND NOT reviewed'
const IS_PENDING_OFFENSIVE = `reason = 'offensive' AND ${IS_PENDING}`
// The flag count of an expired report is final.
const IS_OPEN = "(SELECT status FROM reports WHERE id = reportId) != 'expired'"

// Stored in place of the token's hash when a report is flagged by the install that sent it. The hash
// would tie a kill to that install again.
export const SENDER = 'sender'

const dismissWhere = condition => `
  UPDATE flags SET dismissed = 1 WHERE ${condition} AND NOT dismissed AND ${IS_OPEN}
  RETURNING reportId`

export const flagTable = ({ row, rows, value, values, run }) => ({
  has: value('SELECT 1 FROM flags WHERE reportId = :reportId AND tokenHash = :tokenHash'),
  countsOn: row(`
    SELECT count(*) FILTER (WHERE counted AND NOT dismissed) AS counting,
           count(*) FILTER (WHERE ${IS_PENDING_OFFENSIVE}) AS pendingOffensive
    FROM flags WHERE reportId = ?`),
  on: rows(`
    SELECT tokenHash, reason, createdAt, dismissed, counted,
      (SELECT count(*) FROM flags AS other
       WHERE other.tokenHash = nullif(flags.tokenHash, '${SENDER}')
         AND other.reportId != flags.reportId) AS otherReports
    FROM flags WHERE reportId = ? ORDER BY createdAt, rowid`),
  pendingOffensiveSince: value(`
    SELECT count(*) FROM flags WHERE createdAt >= ? AND ${IS_PENDING_OFFENSIVE} AND ${IS_OPEN}`),

  add: run(`
    INSERT INTO flags (reportId, tokenHash, reason, createdAt, counted)
    VALUES (:reportId, :tokenHash, :reason, :createdAt, :counted)`),
  dismissOn: values(dismissWhere('reportId = ?')),
  dismissFrom: values(dismissWhere('tokenHash = ?')),
  dismissSince: values(
    dismissWhere(`createdAt >= :since AND (:offensive OR NOT (${IS_PENDING_OFFENSIVE}))`)
  ),
  setReviewed: run('UPDATE flags SET reviewed = 1 WHERE reportId = ?'),
  // A flag's time goes too, since it could be matched to the same install's flags on other reports.
  unlinkOutside: run(`
    UPDATE flags SET tokenHash = NULL, createdAt = reports.createdAt FROM reports
    WHERE id = reportId AND flags.tokenHash NOT NULL AND reports.createdAt NOT BETWEEN :from AND :to`)
})
