import { DAY } from '../../rules/time.js'

const STILL_SHOWN = "status != 'expired' AND createdAt > :cutoff"

export function reportTable(db) {
  const findBy = column => {
    const select = db.prepare(`SELECT * FROM reports WHERE ${column} = ?`)
    return value => select.get(value)
  }
  const insert = db.prepare(`
    INSERT INTO reports (id, codeHash, sendHash, codeDraw, tokenHash, kind, lat, lng, observedAt,
                         createdAt, wolfCount, notes, photoKey, verified)
    VALUES (:id, :codeHash, :sendHash, :codeDraw, :tokenHash, :kind, :lat, :lng, :observedAt,
            :createdAt, :wolfCount, :notes, :photoKey, :verified)`)
  const selectShown = db.prepare(
    `SELECT * FROM reports WHERE id = :id AND ${STILL_SHOWN} AND observedAt >= :cutoff`
  )
  const selectShownBetween = db.prepare(`
    SELECT id, kind, lat, lng, observedAt, createdAt, wolfCount, notes, photoKey, verified, status
    FROM reports WHERE observedAt >= :start AND observedAt < :end AND ${STILL_SHOWN}
    ORDER BY observedAt DESC, rowid DESC`)
  const selectDisputed = db.prepare(`
    SELECT * FROM reports WHERE status = 'disputed' AND ${STILL_SHOWN} ORDER BY createdAt, rowid`)
  const selectKept = db.prepare('SELECT * FROM reports WHERE createdAt > ?')
  const selectPhotoKeys = db.prepare('SELECT photoKey FROM reports WHERE photoKey NOT NULL').pluck()
  const selectCount = db.prepare('SELECT count(*) FROM reports').pluck()
  const selectMapVersion = db.prepare('SELECT mapVersion FROM state').pluck()
  const selectDayVersions = db.prepare('SELECT day, version FROM dayVersions').raw()
  const deleteDayVersions = db.prepare('DELETE FROM dayVersions WHERE day < ?')
  const updateFlagState = db.prepare(
    'UPDATE reports SET flagCount = :flagCount, status = :status WHERE id = :id'
  )
  const updateExpired = db.prepare(`
    UPDATE reports SET status = 'expired', tokenHash = NULL
    WHERE createdAt <= ? AND status != 'expired'`)
  const deleteOne = db.prepare('DELETE FROM reports WHERE id = ?')
  const deleteOld = db
    .prepare('DELETE FROM reports WHERE createdAt <= ? RETURNING photoKey')
    .pluck()

  return {
    byId: findBy('id'),
    byCodeHash: findBy('codeHash'),
    bySendHash: findBy('sendHash'),
    shownById: (id, cutoff) => selectShown.get({ id, cutoff }),
    shownOnDay: (day, cutoff) =>
      selectShownBetween.all({ start: day * DAY, end: (day + 1) * DAY, cutoff }),
    disputed: cutoff => selectDisputed.all({ cutoff }),
    kept: cutoff => selectKept.all(cutoff),
    photoKeys: () => selectPhotoKeys.all(),
    count: () => selectCount.get(),
    // Changes whenever any process changes what the map shows.
    mapVersion: () => selectMapVersion.get(),
    dayVersions: () => new Map(selectDayVersions.all()),

    add: report => insert.run({ ...report, verified: Number(report.verified) }),
    setFlagState: state => updateFlagState.run(state),
    expireUpTo: createdAt => updateExpired.run(createdAt),
    forgetDaysBefore: time => deleteDayVersions.run(Math.floor(time / DAY)),
    remove: id => deleteOne.run(id),
    // Returns the photo keys of the removed reports.
    removeUpTo: createdAt => deleteOld.all(createdAt).filter(Boolean)
  }
}
