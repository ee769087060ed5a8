import { DAYS_ON_MAP } from '../../../rules/limits'
import { settings } from '../../device/settings'
import { logError } from '../../tools/logger'
import { parseReport, readAnswer, request, tokenHeader } from '../api'

// A busy month's list is 150 KB, and one bar of signal may carry only a few kilobytes a second.
const LIST_TIMEOUT_MS = 90_000

// Returns null if the list is still the one that `etag` names.
export async function getReports(etag, signal) {
  // The map needs no token, so a phone that cannot store one still gets to see it.
  const headers = {
    ...(await tokenHeader().catch(logError)),
    ...(etag && { 'if-none-match': etag })
  }
  const path = `/reports?days=${DAYS_ON_MAP}&type=all`
  const answer = await request('GET', path, { headers, signal, timeoutMs: LIST_TIMEOUT_MS })
  if (answer.status === 304) return null

  const reports = readAnswer(answer, Array.isArray).map(parseReport)
  return { etag: answer.headers.get('etag'), reports }
}

export const photoAddress = ({ photoUrl }, size) =>
  `${settings.apiUrl}${photoUrl}${size === 'small' ? '?size=small' : ''}`
