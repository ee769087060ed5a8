import { failure } from '../../tools/failure'
import { parseJson } from '../../tools/json'

// After these failures the server may or may not have done what was asked.
const UNANSWERED = ['no_answer', 'server_error', 'cancelled']

export const isUnanswered = failure => UNANSWERED.includes(failure?.reason)

// Gives the body, or fails with the API's `error` as its reason. Only JSON of the expected shape
// is the server's word: a captive portal or a proxy can answer anything, with any status.
export function readAnswer({ status, retryAfter, text }, isExpected) {
  const body = parseJson(text)
  if (status >= 200 && status < 300 && body && isExpected(body)) return body

  if (status >= 500) throw failure('server_error')
  if (typeof body?.error !== 'string') throw failure('no_answer')
  throw failure(body.error, {
    explanation: body.message,
    retryAfterSeconds: Number(retryAfter) || 0
  })
}
