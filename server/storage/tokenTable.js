// A token's last use is kept as a date only, so that it cannot be matched to one report.
const dateOf = time => `date(${time} / 1000, 'unixepoch')`

const LAST_STORED_USE = `(
  SELECT max(createdAt) FROM (
    SELECT createdAt FROM reports WHERE tokenHash = abuseTokens.tokenHash
    UNION ALL SELECT createdAt FROM flags WHERE tokenHash = abuseTokens.tokenHash))`

export function tokenTable(db) {
  const selectIsBlocked = db.prepare('SELECT blocked FROM abuseTokens WHERE tokenHash = ?').pluck()
  const selectBlocked = db.prepare('SELECT tokenHash, lastSeen FROM abuseTokens WHERE blocked')
  const selectByPrefix = db
    .prepare(`SELECT tokenHash FROM abuseTokens WHERE tokenHash BETWEEN :prefix AND :prefix || '~'`)
    .pluck()
  const upsertSeen = db.prepare(`
    INSERT INTO abuseTokens (tokenHash, lastSeen) VALUES (:tokenHash, ${dateOf(':time')})
    ON CONFLICT DO UPDATE SET lastSeen = excluded.lastSeen`)
  const upsertBlocked = db.prepare(`
    INSERT INTO abuseTokens VALUES (:tokenHash, 1, ${dateOf(':time')})
    ON CONFLICT DO UPDATE SET blocked = 1`)
  const updateUnblocked = db.prepare('UPDATE abuseTokens SET blocked = 0 WHERE tokenHash = ?')
  const updateToStoredUse = db.prepare(`
    UPDATE abuseTokens SET lastSeen = coalesce(${dateOf(LAST_STORED_USE)}, lastSeen)
    WHERE tokenHash = :tokenHash`)
  const deleteUnused = db.prepare(`
    DELETE FROM abuseTokens
    WHERE tokenHash = :tokenHash AND NOT blocked AND ${LAST_STORED_USE} IS NULL`)
  const deleteIdle = db.prepare(`
    DELETE FROM abuseTokens
    WHERE lastSeen NOT BETWEEN ${dateOf(':from')} AND ${dateOf(':to')} AND NOT blocked`)

  return {
    isBlocked: tokenHash => Boolean(selectIsBlocked.get(tokenHash)),
    blocked: () => selectBlocked.all(),
    startingWith: prefix => selectByPrefix.all({ prefix }),

    setLastSeen: (tokenHash, time) => upsertSeen.run({ tokenHash, time }),
    block: (tokenHash, time) => upsertBlocked.run({ tokenHash, time }),
    unblock: tokenHash => updateUnblocked.run(tokenHash),
    // Sets the date back to the token's latest stored report or flag. Otherwise it would still point
    // to a report that has been deleted or unlinked.
    resetLastSeen(tokenHash, { keepUnused = false } = {}) {
      if (!keepUnused) deleteUnused.run({ tokenHash })
      updateToStoredUse.run({ tokenHash })
    },
    removeSeenOutside: period => deleteIdle.run(period)
  }
}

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
  const deleteOld = db.prepare('DELETE FROM rateCounters WHERE countedAt NOT BETWEEN :from AND :to')

  return {
    since: time => selectSince.all({ time }),
    addFailedCode: (tokenHash, time) => insert.run(tokenHash, time),
    removeOutside: period => deleteOld.run(period)
  }
}
