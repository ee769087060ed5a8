import { hash } from 'node:crypto'

// Hashes of the `sendHash` and `codeHash` of deleted reports. They keep a late retry from bringing
// its report back, and tell a deleted report from one that is unknown or lost.
export function tombstoneTable({ value, run }) {
  const select = value('SELECT 1 FROM tombstones WHERE hash = ?')
  const insert = run('INSERT OR IGNORE INTO tombstones VALUES (:hash, :day)')
  return {
    has: sendOrCodeHash => select(hash('sha256', sendOrCodeHash)),
    add: (sendOrCodeHash, day) => insert({ hash: hash('sha256', sendOrCodeHash), day }),
    removeBeforeDay: run('DELETE FROM tombstones WHERE day < ?')
  }
}
