// The counted actions that a restart must not forget. Only failed codes have rows of their own.
// Reports and flags are counted from theirs, so that a deleted one leaves no time behind.
export function counterTable(db) {
  const selectSince = db.prepare(`
    SELECT tokenHash, action, countedAt FROM rateCounters WHERE countedAt > :time
    UNION ALL
    SELECT tokenHash, 'report', createdAt FROM reports WHERE createdAt > :time AND tokenHash NOT NULL
    UNION ALL
    SELECT tokenHash, 'flag', createdAt FROM flags WHERE createdAt > :time AND tokenHash NOT NULL
    ORDER BY countedAt`)
  const insert = db.prepare("INSERT INTO rateCounters VALUES (?, 'failedCode', ?)")
  const deleteOld = db.prepare('DELETE FROM rateCounters WHERE countedAt <= ?')

  return {
    since: time => selectSince.all({ time }),
    addFailedCode: (tokenHash, time) => insert.run(tokenHash, time),
    removeUpTo: time => deleteOld.run(time)
  }
}
