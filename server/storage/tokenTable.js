// A token's last use is kept as a date only, so that it cannot be matched to one report.
const DATE_OF_TIME = "date(:time / 1000, 'unixepoch')"

export function tokenTable(db) {
  const selectIsBlocked = db.prepare('SELECT blocked FROM abuseTokens WHERE tokenHash = ?').pluck()
  const selectBlocked = db.prepare('SELECT tokenHash, lastSeen FROM abuseTokens WHERE blocked')
  const selectByPrefix = db
    .prepare('SELECT tokenHash FROM abuseTokens WHERE instr(tokenHash, ?) = 1')
    .pluck()
  const upsertSeen = db.prepare(`
    INSERT INTO abuseTokens (tokenHash, lastSeen) VALUES (:tokenHash, ${DATE_OF_TIME})
    ON CONFLICT DO UPDATE SET lastSeen = excluded.lastSeen`)
  const updateBlocked = db.prepare('UPDATE abuseTokens SET blocked = ? WHERE tokenHash = ?')
  const deleteIdle = db.prepare(
    `DELETE FROM abuseTokens WHERE lastSeen < ${DATE_OF_TIME} AND NOT blocked`
  )

  return {
    isBlocked: tokenHash => Boolean(selectIsBlocked.get(tokenHash)),
    blocked: () => selectBlocked.all(),
    startingWith: prefix => selectByPrefix.all(prefix),

    markSeen: (tokenHash, time) => upsertSeen.run({ tokenHash, time }),
    setBlocked: (tokenHash, isBlocked) => updateBlocked.run(Number(isBlocked), tokenHash),
    removeIdleSince: time => deleteIdle.run({ time })
  }
}
