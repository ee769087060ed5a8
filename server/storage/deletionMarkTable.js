import { hash } from 'node:crypto'

import { dayOf } from './days.js'

// A mark is a hash of a report's `sendHash` or `codeHash`, and holds nothing of the report.
export const markOf = storedHash => hash('sha256', storedHash)

// The sends and codes of deleted reports. They keep a late retry from bringing its report back,
// and tell a deleted report's code from an unknown one.
export function deletionMarkTable(db) {
  const insert = db.prepare('INSERT OR IGNORE INTO deletionMarks VALUES (?, ?)')
  const selectOne = db.prepare('SELECT 1 FROM deletionMarks WHERE mark = ?')
  const deleteOld = db.prepare('DELETE FROM deletionMarks WHERE day < ?')

  return {
    has: mark => Boolean(selectOne.get(mark)),
    add: (mark, time) => insert.run(mark, dayOf(time)),
    removeBefore: time => deleteOld.run(dayOf(time))
  }
}
