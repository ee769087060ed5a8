// A token's last use is kept as a date only, so that it cannot be matched to one report.
const dateOf = time => `date(${time} / 1000, 'unixepoch')`

const LAST_STORED_USE = `(
  SELECT max(createdAt) FROM (
    SELECT createdAt FROM reports WHERE tokenHash = abuseTokens.tokenHash
    UNION ALL SELECT createdAt FROM flags WHERE tokenHash = abuseTokens.tokenHash))`

export const tokenTable = ({ rows, value, values, run }) => ({
  isBlocked: value('SELECT blocked FROM abuseTokens WHERE tokenHash = ?'),
  blocked: rows('SELECT tokenHash, lastSeen FROM abuseTokens WHERE blocked'),
  startingWith: values(`
    SELECT tokenHash FROM abuseTokens WHERE tokenHash BETWEEN :prefix AND :prefix || '~'`),

  setLastSeen: run(`
    INSERT INTO abuseTokens (tokenHash, lastSeen) VALUES (:tokenHash, ${dateOf(':time')})
    ON CONFLICT DO UPDATE SET lastSeen = excluded.lastSeen`),
  block: run('UPDATE abuseTokens SET blocked = 1 WHERE tokenHash = ?'),
  unblock: run('UPDATE abuseTokens SET blocked = 0 WHERE tokenHash = ?'),
  // Sets the date back to the token's latest stored report or flag. Otherwise it would still point
  // to a report that has been deleted or unlinked.
  resetLastSeen: run(`
    UPDATE abuseTokens SET lastSeen = coalesce(${dateOf(LAST_STORED_USE)}, lastSeen)
    WHERE tokenHash = ?`),
  removeIfUnused: run(`
    DELETE FROM abuseTokens WHERE tokenHash = ? AND NOT blocked AND ${LAST_STORED_USE} IS NULL`),
  removeSeenOutside: run(`
    DELETE FROM abuseTokens
    WHERE lastSeen NOT BETWEEN ${dateOf(':from')} AND ${dateOf(':to')} AND NOT blocked`)
})

// The counted actions that a restart must not forget. Only failed codes have rows of their own.
// Reports and flags are counted from theirs, so that a deleted one leaves no time behind.
export const counterTable = ({ rows, run }) => ({
  since: rows(`
    SELECT * FROM (
      SELECT tokenHash, action, countedAt FROM rateCounters
      UNION ALL SELECT tokenHash, 'report', createdAt FROM reports
      UNION ALL SELECT tokenHash, 'flag', createdAt FROM flags)
    WHERE countedAt > ? AND tokenHash NOT NULL ORDER BY countedAt`),
  addFailedCode: run("INSERT INTO rateCounters VALUES (:tokenHash, 'failedCode', :time)"),
  removeOutside: run('DELETE FROM rateCounters WHERE countedAt NOT BETWEEN :from AND :to')
})
