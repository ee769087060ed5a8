// One row for each counted action, which is what a sliding window needs.
export function counterTable(db) {
  const selectTimes = db
    .prepare('SELECT countedAt FROM rateCounters WHERE tokenHash = ? AND action = ? ORDER BY 1')
    .pluck()
  const insert = db.prepare('INSERT INTO rateCounters VALUES (?, ?, ?)')
  const deleteOld = db.prepare('DELETE FROM rateCounters WHERE countedAt <= ?')

  return {
    timesOf: (tokenHash, action) => selectTimes.all(tokenHash, action),
    add: (tokenHash, action, time) => insert.run(tokenHash, action, time),
    removeUpTo: time => deleteOld.run(time)
  }
}
