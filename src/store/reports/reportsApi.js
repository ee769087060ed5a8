import { CURSOR_HEADER } from '../../../rules/headers'
import { DAYS_ON_MAP } from '../../../rules/limits'
import { SECOND } from '../../../rules/time'
import { settings } from '../../device/settings'
import { logError } from '../../tools/logger'
import { parseReport, readAnswer, request, tokenHeader } from '../api'

// A busy month's list is 150 KB, and one bar of signal may carry only a few kilobytes a second.
const LIST_TIMEOUT_MS = 90 * SECOND

const isChanges = body => Array.isArray(body.changed) && Array.isArray(body.removed)

// Returns `{ cursor, changed, removed }` for what has changed since `cursor`. Where the server
// cannot tell, it returns `{ cursor, reports }` with the whole list.
export async function getReports(cursor, signal) {
  // The map needs no token, so a phone that cannot store one still gets to see it.
  const headers = await tokenHeader().catch(logError)
  const path = `/reports?days=${DAYS_ON_MAP}&type=all${cursor ? `&since=${cursor}` : ''}`
  const answer = await request('GET', path, { headers, signal, timeoutMs: LIST_TIMEOUT_MS })
  const body = readAnswer(answer, body => Array.isArray(body) || isChanges(body))

  return {
    cursor: answer.headers.get(CURSOR_HEADER),
    ...(Array.isArray(body)
      ? { reports: body.map(parseReport) }
      : { changed: body.changed.map(parseReport), removed: body.removed })
  }
}

export const photoAddress = ({ photoUrl }, size) =>
  `${settings.apiUrl}${photoUrl}${size === 'small' ? '?size=small' : ''}`
