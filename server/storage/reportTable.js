import { IS_PENDING } from './flagTable.js'

const NOT_EXPIRED = "status != 'expired' AND createdAt > :cutoff"
const ON_MAP = `${NOT_EXPIRED} AND observedAt >= :cutoff`

export function reportTable(db) {
  return { ...mapQueries(db), ...operatorQueries(db), ...writes(db) }
}

function mapQueries(db) {
  const findBy = column => {
    const select = db.prepare(`SELECT * FROM reports WHERE ${column} = ?`)
    return value => select.get(value)
  }
  const selectShown = db.prepare(`SELECT * FROM reports WHERE id = :id AND ${ON_MAP}`)
  // Ties are broken by id, since the order of sending is not public.
  const selectAllShown = db.prepare(`
    SELECT id, kind, lat, lng, observedAt, createdAt, wolfCount, notes, photoKey, verified, status,
           placedByHand, covered, notesRedacted, photoRedacted
    FROM reports INDEXED BY reportsByObservation
    WHERE observedAt BETWEEN :from AND :to AND ${NOT_EXPIRED}
    ORDER BY observedAt DESC, id`)
  const selectMapVersion = db.prepare('SELECT mapVersion FROM state').pluck()

  return {
    byId: findBy('id'),
    byCodeHash: findBy('codeHash'),
    bySendHash: findBy('sendHash'),
    shownById: (id, cutoff) => selectShown.get({ id, cutoff }),
    shownBetween: (from, to, cutoff) => selectAllShown.all({ from, to, cutoff }),
    // Changes whenever any process changes what the map shows.
    mapVersion: () => selectMapVersion.get()
  }
}

function operatorQueries(db) {
  const selectIds = db
    .prepare(`SELECT id FROM reports WHERE id BETWEEN :prefix AND :prefix || '~'`)
    .pluck()
  const selectSent = db.prepare(`
    SELECT * FROM reports
    WHERE createdAt BETWEEN :since AND :until AND (:tokenHash IS NULL OR tokenHash = :tokenHash)
    ORDER BY createdAt DESC, rowid DESC`)
  const selectDisputed = db.prepare(`
    SELECT * FROM reports WHERE status = 'disputed' AND ${NOT_EXPIRED} ORDER BY createdAt, rowid`)
  const selectAwaiting = db.prepare(`
    SELECT reports.*, waitingSince, offensiveFlags
    FROM (SELECT reportId, min(createdAt) AS waitingSince, sum(reason = 'offensive') AS offensiveFlags
          FROM flags WHERE ${IS_PENDING} GROUP BY reportId)
    CROSS JOIN reports ON id = reportId
    WHERE ${ON_MAP} AND (offensiveFlags > 0 OR status = 'disputed' OR verdict = 'approved')
    ORDER BY covered DESC, offensiveFlags DESC, waitingSince, reports.rowid`)
  const selectKept = db.prepare(`
    SELECT sendHash, kind, lat, lng, observedAt, wolfCount, verified, placedByHand, flagCount, verdict
    FROM reports NOT INDEXED WHERE createdAt > ?`)
  const selectSendHashes = db.prepare('SELECT sendHash FROM reports').pluck()
  const selectPhotoKeys = db.prepare('SELECT photoKey FROM reports WHERE photoKey NOT NULL').pluck()
  const selectFirstCreatedAt = db.prepare('SELECT min(createdAt) FROM reports').pluck()
  const selectCount = db
    .prepare('SELECT count(*) FROM reports WHERE createdAt BETWEEN ? AND ?')
    .pluck()

  return {
    idsStartingWith: prefix => selectIds.all({ prefix }),
    // An iterator, newest first.
    sent: ({ since = 0, until = Infinity, tokenHash = null }) =>
      selectSent.iterate({ since, until, tokenHash }),
    disputed: cutoff => selectDisputed.all({ cutoff }),
    awaitingReview: cutoff => selectAwaiting.all({ cutoff }),
    kept: cutoff => selectKept.all(cutoff),
    sendHashes: () => selectSendHashes.all(),
    photoKeys: () => selectPhotoKeys.all(),
    firstCreatedAt: () => selectFirstCreatedAt.get(),
    count: ({ since = 0, until = Infinity } = {}) => selectCount.get(since, until)
  }
}

function writes(db) {
  const insert = db.prepare(`
    INSERT INTO reports (id, codeHash, sendHash, codeDraw, tokenHash, ownerHash, kind, lat, lng,
                         observedAt, createdAt, wolfCount, notes, photoKey, verified, placedByHand)
    VALUES (:id, :codeHash, :sendHash, :codeDraw, :tokenHash, :ownerHash, :kind, :lat, :lng,
            :observedAt, :createdAt, :wolfCount, :notes, :photoKey, :verified, :placedByHand)`)
  const updateFlagState = db.prepare(`
    UPDATE reports SET flagCount = :flagCount, status = :status, covered = :covered
    WHERE id = :id AND status != 'expired'`)
  const updateVerdict = db.prepare('UPDATE reports SET verdict = ? WHERE id = ?')
  const updateRedacted = {
    notes: db.prepare('UPDATE reports SET notes = NULL, notesRedacted = 1 WHERE id = ?'),
    photo: db.prepare('UPDATE reports SET photoKey = NULL, photoRedacted = 1 WHERE id = ?')
  }
  const selectLinked = db.prepare(`
    SELECT id, tokenHash FROM reports INDEXED BY reportsByToken
    WHERE tokenHash NOT NULL AND kind = :kind AND createdAt NOT BETWEEN :from AND :to`)
  const updateUnlinked = db.prepare('UPDATE reports SET tokenHash = NULL WHERE id = ?')
  const updateExpired = db.prepare(`
    UPDATE reports INDEXED BY reportsToExpire SET status = 'expired'
    WHERE createdAt <= ? AND status != 'expired'`)
  const deleteOne = db.prepare('DELETE FROM reports WHERE id = ?')
  const deleteOld = db
    .prepare('DELETE FROM reports WHERE createdAt <= ? RETURNING photoKey')
    .pluck()

  return {
    add: ({ verified, placedByHand, ...report }) =>
      insert.run({ ...report, verified: Number(verified), placedByHand: Number(placedByHand) }),
    setFlagState: state => updateFlagState.run({ ...state, covered: Number(state.covered) }),
    setVerdict: (id, verdict) => updateVerdict.run(verdict, id),
    redact: (id, part) => updateRedacted[part].run(id),
    // Those that were sent outside this `{ from, to }`. Returns the token hashes that they had.
    unlinkOutside(kind, period) {
      const linked = selectLinked.all({ kind, ...period })
      for (const { id } of linked) updateUnlinked.run(id)
      return linked.map(report => report.tokenHash)
    },
    expireUpTo: createdAt => updateExpired.run(createdAt),
    remove: id => deleteOne.run(id),
    // Returns the photo keys of the removed reports.
    removeUpTo: createdAt => deleteOld.all(createdAt).filter(Boolean)
  }
}
