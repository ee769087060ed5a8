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
  const updateAllToStoredUse = db.prepare(`
    UPDATE abuseTokens
    SET lastSeen = coalesce(${dateOf(LAST_STORED_USE)}, min(lastSeen, ${dateOf(':now')}))`)
  const deleteUnused = db.prepare(`
    DELETE FROM abuseTokens
    WHERE tokenHash = :tokenHash AND NOT blocked AND ${LAST_STORED_USE} IS NULL`)
  const deleteIdle = db.prepare(
    `DELETE FROM abuseTokens WHERE lastSeen < ${dateOf(':time')} AND NOT blocked`
  )

  return {
    isBlocked: tokenHash => Boolean(selectIsBlocked.get(tokenHash)),
    blocked: () => selectBlocked.all(),
    startingWith: prefix => selectByPrefix.all({ prefix }),

    markSeen: (tokenHash, time) => upsertSeen.run({ tokenHash, time }),
    block: (tokenHash, time) => upsertBlocked.run({ tokenHash, time }),
    unblock: tokenHash => updateUnblocked.run(tokenHash),
    // For when a report has lost its link to the token, whose date would still point to it.
    resetLastSeen(tokenHash, { keepUnused = false } = {}) {
      if (!keepUnused) deleteUnused.run({ tokenHash })
      updateToStoredUse.run({ tokenHash })
    },
    // For when the times of reports and flags have been corrected.
    recomputeLastSeen: now => updateAllToStoredUse.run({ now }),
    removeIdleSince: time => deleteIdle.run({ time })
  }
}
