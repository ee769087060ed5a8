import { SECOND } from '../../../rules/time'
import { AppError } from '../../tools/errors'
import { parseJson } from '../../tools/json'
import { serverNow, syncClock } from '../../tools/serverClock'

// After these failures the server may or may not have done what was asked.
const UNANSWERED = ['no_answer', 'server_error', 'cancelled']

export const isUnanswered = failure => UNANSWERED.includes(failure?.reason)

// Returns the body, or throws with the API's `error` as the reason. Only JSON of the expected shape
// is trusted, since a captive portal or a proxy can answer anything, with any status.
export function readAnswer({ status, headers, text, startedAt }, isExpected) {
  const endedAt = Date.now()
  const body = parseJson(text)
  const isSuccess = status >= 200 && status < 300 && body && isExpected(body)

  if (status >= 500 && body?.error !== 'paused') throw new AppError('server_error')
  if (!isSuccess && typeof body?.error !== 'string') throw new AppError('no_answer')

  const serverTime = Date.parse(headers.get('date'))
  if (serverTime) syncClock(serverTime, { startedAt, endedAt })
  if (isSuccess) return body

  const retryAfter = Number(headers.get('retry-after'))
  throw new AppError(body.error, {
    explanation: body.message,
    retryAt: retryAfter ? serverNow() + retryAfter * SECOND : null,
    isSharedLimit: body.limit === 'shared',
    isDeleted: body.deleted === true
  })
}

// A report as the API lists it, with its time in milliseconds.
export const parseReport = report => ({ ...report, observedAt: Date.parse(report.observedAt) })
