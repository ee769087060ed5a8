import { isCode } from '../../../rules/code'
import { DAYS_ON_MAP } from '../../../rules/limits'
import { TOKEN_HEADER } from '../../../rules/token'
import { settings } from '../../device/settings'
import { upload } from '../../device/upload'
import { failingAs, failure } from '../../tools/failure'
import { installToken } from '../token'

import { readAnswer } from './answers'

export { isUnanswered } from './answers'

const PATIENCE_MS = 30_000
// A busy month's list is 150 KB, and one bar of signal may carry only a few a second.
const LIST_PATIENCE_MS = 90_000

const isReceipt = body => isCode(body.code) && typeof body.id === 'string'

// Gives null if the list is still the one that `etag` names.
export async function getReports(etag) {
  // The map needs no token, so a phone that cannot store one still gets to see it.
  const headers = {
    ...(await withToken().catch(() => ({}))),
    ...(etag && { 'if-none-match': etag })
  }
  const answer = await request(
    'GET',
    `/reports?days=${DAYS_ON_MAP}&type=all`,
    headers,
    LIST_PATIENCE_MS
  )
  if (answer.status === 304) return null

  const reports = readAnswer(answer, Array.isArray).map(report => ({
    ...report,
    observedAt: Date.parse(report.observedAt)
  }))
  return { etag: answer.etag, reports }
}

export async function postReport({ key, fields, photo, onProgress, signal }) {
  const url = `${settings.apiUrl}/reports`
  const headers = await withSendKey(key)
  const answer = await upload({ url, headers, fields, photo, onProgress, signal })
  return { ...readAnswer(answer, isReceipt), isRepeat: answer.status === 200 }
}

export async function getReceipt(key) {
  return readAnswer(await request('GET', '/receipt', await withSendKey(key)), isReceipt)
}

export async function postFlag(reportId) {
  const answer = await request('POST', `/reports/${reportId}/flag`, await withToken())
  return readAnswer(answer, body => typeof body.status === 'string')
}

export async function deleteByCode(code) {
  const answer = await request('DELETE', `/reports/by-code/${code}`, await withToken())
  return readAnswer(answer, body => typeof body.id === 'string')
}

export const photoAddress = ({ photoUrl }, size) =>
  `${settings.apiUrl}${photoUrl}${size === 'small' ? '?size=small' : ''}`

const withToken = async () => ({ [TOKEN_HEADER]: await installToken().catch(failingAs('storage')) })

const withSendKey = async key => ({ ...(await withToken()), 'idempotency-key': key })

async function request(method, path, headers, patienceMs = PATIENCE_MS) {
  const deadline = new AbortController()
  const timer = setTimeout(() => deadline.abort(), patienceMs)
  try {
    const response = await fetch(settings.apiUrl + path, {
      method,
      // The system's own cache would keep a list, and in it a report that has since been deleted.
      headers: { ...headers, 'cache-control': 'no-store' },
      signal: deadline.signal
    })
    return {
      status: response.status,
      etag: response.headers.get('etag'),
      retryAfter: response.headers.get('retry-after'),
      text: await response.text()
    }
  } catch {
    throw failure('no_answer')
  } finally {
    clearTimeout(timer)
  }
}
