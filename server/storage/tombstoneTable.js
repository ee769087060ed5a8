import { hash } from 'node:crypto'

// Tombstones keep a late retry from bringing a deleted report back, and tell it from one that is
// unknown or lost. Its `sendHash` and `codeHash` are hashed again, so that no byte of its row stays.
export function tombstoneTable({ value, run }) {
  const select = value('SELECT 1 FROM tombstones WHERE hash = ?')
  const insert = run('INSERT OR IGNORE INTO tombstones VALUES (:hash, :day)')
  return {
    has: sendOrCodeHash => select(hash('sha256', sendOrCodeHash)),
    add: (sendOrCodeHash, day) => insert({ hash: hash('sha256', sendOrCodeHash), day }),
    removeBeforeDay: run('DELETE FROM tombstones WHERE day < ?')
  }
}
