import { IS_PENDING } from './flagTable.js'

const NOT_EXPIRED = "status != 'expired' AND createdAt > :cutoff"
const ON_MAP = `${NOT_EXPIRED} AND observedAt >= :cutoff`

export const reportTable = sql => ({ ...mapQueries(sql), ...operatorQueries(sql), ...writes(sql) })

const mapQueries = ({ row, rows, value }) => ({
  byId: row('SELECT * FROM reports WHERE id = ?'),
  byCodeHash: row('SELECT * FROM reports WHERE codeHash = ?'),
  bySendHash: row('SELECT * FROM reports WHERE sendHash = ?'),
  shownById: row(`SELECT * FROM reports WHERE id = :id AND ${ON_MAP}`),
  // Ties are broken by id, since the order of sending is not public.
  shownBetween: rows(`
    SELECT id, kind, lat, lng, observedAt, createdAt, wolfCount, notes, photoKey, verified, status,
           placedByHand, covered, notesRedacted, photoRedacted
    FROM reports INDEXED BY reportsByObservation
    WHERE observedAt BETWEEN :from AND :to AND ${NOT_EXPIRED}
    ORDER BY observedAt DESC, id`),
  // Changes whenever any process changes what the map shows.
  mapVersion: value('SELECT mapVersion FROM state')
})

function operatorQueries({ rows, value, values }) {
  const SENT = `FROM reports WHERE createdAt BETWEEN :since AND :until
    AND (:tokenHash IS NULL OR tokenHash = :tokenHash)`
  const withFilter =
    query =>
    ({ since = 0, until = Infinity, tokenHash = null } = {}) =>
      query({ since, until, tokenHash })

  return {
    sent: withFilter(rows(`SELECT * ${SENT} ORDER BY createdAt DESC, rowid DESC`)),
    count: withFilter(value(`SELECT count(*) ${SENT}`)),
    idsStartingWith: values("SELECT id FROM reports WHERE id BETWEEN :prefix AND :prefix || '~'"),
    disputed: rows(`
      SELECT * FROM reports WHERE status = 'disputed' AND ${NOT_EXPIRED} ORDER BY createdAt, rowid`),
    awaitingReview: rows(`
      SELECT reports.*, waitingSince, offensiveFlags
      FROM (SELECT reportId, min(createdAt) AS waitingSince, sum(reason = 'offensive') AS offensiveFlags
            FROM flags WHERE ${IS_PENDING} GROUP BY reportId)
      CROSS JOIN reports ON id = reportId
      WHERE ${ON_MAP} AND (offensiveFlags > 0 OR status = 'disputed' OR verdict = 'approved')
      ORDER BY covered DESC, offensiveFlags DESC, waitingSince, reports.rowid`),
    sendHashes: values('SELECT sendHash FROM reports'),
    photoKeys: values('SELECT photoKey FROM reports WHERE photoKey NOT NULL'),
    firstCreatedAt: value('SELECT min(createdAt) FROM reports')
  }
}

const writes = ({ rows, values, run }) => ({
  add: run(`
    INSERT INTO reports (id, codeHash, sendHash, codeDraw, tokenHash, ownerHash, kind, lat, lng,
                         observedAt, createdAt, wolfCount, notes, photoKey, verified, placedByHand)
    VALUES (:id, :codeHash, :sendHash, :codeDraw, :tokenHash, :ownerHash, :kind, :lat, :lng,
            :observedAt, :createdAt, :wolfCount, :notes, :photoKey, :verified, :placedByHand)`),
  setFlagState: run(`
    UPDATE reports SET flagCount = :flagCount, status = :status, covered = :covered
    WHERE id = :id AND status != 'expired'`),
  setVerdict: run('UPDATE reports SET verdict = :verdict WHERE id = :id'),
  redact: {
    notes: run('UPDATE reports SET notes = NULL, notesRedacted = 1 WHERE id = ?'),
    photo: run('UPDATE reports SET photoKey = NULL, photoRedacted = 1 WHERE id = ?')
  },
  linkedOutside: rows(`
    SELECT id, tokenHash FROM reports INDEXED BY reportsByToken
    WHERE tokenHash NOT NULL AND kind = :kind AND createdAt NOT BETWEEN :from AND :to`),
  unlink: run('UPDATE reports SET tokenHash = NULL WHERE id = ?'),
  expireUpTo: run(`
    UPDATE reports INDEXED BY reportsToExpire SET status = 'expired'
    WHERE createdAt <= ? AND status != 'expired'`),
  remove: run('DELETE FROM reports WHERE id = ?'),
  removeUpTo: values('DELETE FROM reports WHERE createdAt <= ? RETURNING photoKey')
})
