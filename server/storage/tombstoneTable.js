import { hash } from 'node:crypto'

import { dayOf } from '../../rules/time.js'

// Hashes of the `sendHash` and `codeHash` of deleted reports. They keep a late retry from bringing
// its report back, and tell a deleted report from one that is unknown or lost.
export function tombstoneTable(db) {
  const insert = db.prepare('INSERT OR IGNORE INTO tombstones VALUES (?, ?)')
  const selectOne = db.prepare('SELECT 1 FROM tombstones WHERE hash = ?')
  const deleteOld = db.prepare('DELETE FROM tombstones WHERE day < ?')

  return {
    has: sendOrCodeHash => Boolean(selectOne.get(hash('sha256', sendOrCodeHash))),
    add: (sendOrCodeHash, time) => insert.run(hash('sha256', sendOrCodeHash), dayOf(time)),
    removeBefore: time => deleteOld.run(dayOf(time))
  }
}
