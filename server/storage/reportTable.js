import { DAY } from '../../rules/time.js'
import { dayOf } from './days.js'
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
  const selectShownBetween = db.prepare(`
    SELECT id, kind, lat, lng, observedAt, createdAt, wolfCount, notes, photoKey, verified, status,
           placedByHand, covered, notesRedacted, photoRedacted
    FROM reports INDEXED BY reportsByObservation
    WHERE observedAt >= :start AND observedAt < :end AND ${NOT_EXPIRED}
    ORDER BY observedAt DESC, id`)
  const selectMapVersion = db.prepare('SELECT mapVersion FROM state').pluck()
  const selectDayVersions = db.prepare('SELECT day, version FROM dayVersions').raw()

  return {
    byId: findBy('id'),
    byCodeHash: findBy('codeHash'),
    bySendHash: findBy('sendHash'),
    shownById: (id, cutoff) => selectShown.get({ id, cutoff }),
    shownOnDay: (day, cutoff) =>
      selectShownBetween.all({ start: day * DAY, end: (day + 1) * DAY, cutoff }),
    // Changes whenever any process changes what the map shows.
    mapVersion: () => selectMapVersion.get(),
    dayVersions: () => new Map(selectDayVersions.all())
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
  const selectSentWhileHeld = db.prepare(
    'SELECT id, createdAt, sentAtHeldMs FROM reports WHERE sentAtHeldMs NOT NULL'
  )
  const selectSendHashes = db.prepare('SELECT sendHash FROM reports').pluck()
  const selectPhotoKeys = db.prepare('SELECT photoKey FROM reports WHERE photoKey NOT NULL').pluck()
  const selectFirstCreatedAt = db.prepare('SELECT min(createdAt) FROM reports').pluck()
  const selectCount = db.prepare('SELECT count(*) FROM reports').pluck()

  return {
    idsStartingWith: prefix => selectIds.all({ prefix }),
    // An iterator, newest first.
    sent: ({ since = 0, until = Infinity, tokenHash = null }) =>
      selectSent.iterate({ since, until, tokenHash }),
    disputed: cutoff => selectDisputed.all({ cutoff }),
    awaitingReview: cutoff => selectAwaiting.all({ cutoff }),
    kept: cutoff => selectKept.all(cutoff),
    // Those that were sent while retention waited because the clock was in doubt.
    sentWhileHeld: () => selectSentWhileHeld.all(),
    sendHashes: () => selectSendHashes.all(),
    photoKeys: () => selectPhotoKeys.all(),
    firstCreatedAt: () => selectFirstCreatedAt.get(),
    count: () => selectCount.get()
  }
}

function writes(db) {
  const insert = db.prepare(`
    INSERT INTO reports (id, codeHash, sendHash, codeDraw, tokenHash, ownerMark, kind, lat, lng,
                         observedAt, createdAt, wolfCount, notes, photoKey, verified, placedByHand,
                         sentAtHeldMs)
    VALUES (:id, :codeHash, :sendHash, :codeDraw, :tokenHash, :ownerMark, :kind, :lat, :lng,
            :observedAt, :createdAt, :wolfCount, :notes, :photoKey, :verified, :placedByHand,
            :sentAtHeldMs)`)
  const updateFlagState = db.prepare(`
    UPDATE reports SET flagCount = :flagCount, status = :status, covered = :covered
    WHERE id = :id AND status != 'expired'`)
  const updateVerdict = db.prepare('UPDATE reports SET verdict = ? WHERE id = ?')
  const updateRedacted = {
    notes: db.prepare('UPDATE reports SET notes = NULL, notesRedacted = 1 WHERE id = ?'),
    photo: db.prepare('UPDATE reports SET photoKey = NULL, photoRedacted = 1 WHERE id = ?')
  }
  const selectLinkedKills = db.prepare(`
    SELECT id, tokenHash FROM reports WHERE kind = 'kill' AND tokenHash NOT NULL AND createdAt <= ?`)
  const updateUnlinked = db.prepare('UPDATE reports SET tokenHash = NULL WHERE id = ?')
  const updateExpired = db.prepare(`
    UPDATE reports INDEXED BY reportsToExpire SET status = 'expired', tokenHash = NULL
    WHERE createdAt <= ? AND status != 'expired' RETURNING id, createdAt`)
  const updateTimes = db.prepare(`
    UPDATE reports SET createdAt = createdAt + :ms, observedAt = observedAt + :ms, sentAtHeldMs = NULL
    WHERE id = :id`)
  const deleteDayVersions = db.prepare('DELETE FROM dayVersions WHERE day < ?')
  const deleteOne = db.prepare('DELETE FROM reports WHERE id = ?')
  const deleteOld = db
    .prepare('DELETE FROM reports WHERE createdAt <= ? RETURNING photoKey')
    .pluck()

  return {
    add: ({ verified, placedByHand, ...report }) =>
      insert.run({
        sentAtHeldMs: null,
        ...report,
        verified: Number(verified),
        placedByHand: Number(placedByHand)
      }),
    setFlagState: state => updateFlagState.run({ ...state, covered: Number(state.covered) }),
    setVerdict: (id, verdict) => updateVerdict.run(verdict, id),
    redact: (id, part) => updateRedacted[part].run(id),
    // Returns the hashes of the tokens that lost a kill.
    unlinkKillsUpTo(createdAt) {
      const kills = selectLinkedKills.all(createdAt)
      for (const { id } of kills) updateUnlinked.run(id)
      return kills.map(kill => kill.tokenHash)
    },
    // Returns the `{ id, createdAt }` of each report that expired.
    expireUpTo: createdAt => updateExpired.all(createdAt),
    // Adds `ms` to the report's times, which are then no longer in doubt.
    correctTimes: (id, ms) => updateTimes.run({ id, ms }),
    forgetDaysBefore: time => deleteDayVersions.run(dayOf(time)),
    remove: id => deleteOne.run(id),
    // Returns the photo keys of the removed reports.
    removeUpTo: createdAt => deleteOld.all(createdAt).filter(Boolean)
  }
}
