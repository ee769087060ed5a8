// What holds for the whole server: the one row of `state`, and the operator's pauses.
export const stateTable = ({ row, rows, value, run }) => ({
  read: row('SELECT * FROM state'),
  setSecretCheck: run('UPDATE state SET secretCheck = ?'),
  setRetentionTime: run('UPDATE state SET retentionTime = ?'),
  setBackedUpAt: run('UPDATE state SET backedUpAt = ?'),

  pauses: rows('SELECT what, since FROM pauses ORDER BY what DESC'),
  isPaused: value('SELECT 1 FROM pauses WHERE what = ?'),
  pause: run('INSERT OR IGNORE INTO pauses VALUES (:what, :since)'),
  resume: run('DELETE FROM pauses WHERE what = ?')
})
