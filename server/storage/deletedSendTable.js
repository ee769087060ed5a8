import { createHash } from 'node:crypto'

import { DAY } from '../../rules/time.js'

// Hashed again and dated by the day, so that a row holds nothing of the report it stood for.
const markOf = sendHash => createHash('sha256').update(sendHash).digest('hex')

// Sends whose reports were deleted. A late try of one must not bring its report back.
export function deletedSendTable(db) {
  const insert = db.prepare('REPLACE INTO spentSends VALUES (?, ?)')
  const selectOne = db.prepare('SELECT 1 FROM spentSends WHERE mark = ?')
  const deleteOld = db.prepare('DELETE FROM spentSends WHERE day < ?')

  return {
    has: sendHash => Boolean(selectOne.get(markOf(sendHash))),
    add: (sendHash, time) => insert.run(markOf(sendHash), Math.floor(time / DAY)),
    removeBefore: time => deleteOld.run(Math.floor(time / DAY))
  }
}
