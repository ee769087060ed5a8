import AsyncStorage from '@react-native-async-storage/async-storage'

import { isToken, TOKEN_BYTES, TOKEN_HEADER } from '../../common/api'
import { SECOND } from '../../rules/time'
import { randomBytes, toBase64 } from '../device/random'
import { settings } from '../device/settings'
import { AppError, rethrowAs } from '../tools/errors'
import { parseJson } from '../tools/json'
import { serverNow, syncClock } from '../tools/serverClock'

import { storageKey } from './recordStore'

const TOKEN_KEY = storageKey('token')
const TIMEOUT_MS = 30 * SECOND

let reading = null

export const tokenHeader = async () => ({
  [TOKEN_HEADER]: await installToken().catch(rethrowAs('storage'))
})

// Callers share one read. Otherwise two calls at the first launch would each create a token.
function installToken() {
  reading ??= readOrCreate().finally(() => {
    reading = null
  })
  return reading
}

// A failed read rejects: the token may well be there, and must not be written over.
async function readOrCreate() {
  const stored = await AsyncStorage.getItem(TOKEN_KEY)
  if (isToken(stored)) return stored

  // The server refuses a damaged token for ever, so it is set aside for a new one.
  if (stored !== null) await AsyncStorage.setItem(storageKey('damagedToken'), stored)
  const token = toBase64(randomBytes(TOKEN_BYTES))
  await AsyncStorage.setItem(TOKEN_KEY, token)
  return token
}

// Resolves to `{ status, headers, text, startedAt }` for any HTTP answer.
export async function request(method, path, { headers, signal, timeoutMs = TIMEOUT_MS } = {}) {
  // React Native has neither AbortSignal.any nor AbortSignal.timeout.
  const controller = new AbortController()
  const abort = () => controller.abort()
  const timer = setTimeout(abort, timeoutMs)
  signal?.addEventListener('abort', abort)
  if (signal?.aborted) abort()

  const startedAt = Date.now()
  try {
    const response = await fetch(settings.apiUrl + path, {
      method,
      // The system's own cache would keep a list, and in it a report that has since been deleted.
      headers: { ...headers, 'cache-control': 'no-store' },
      signal: controller.signal
    })
    const text = await response.text()
    return { status: response.status, headers: response.headers, text, startedAt }
  } catch {
    // fetch reports every network fault as a bare TypeError.
    throw new AppError(signal?.aborted ? 'cancelled' : 'no_answer')
  } finally {
    clearTimeout(timer)
    signal?.removeEventListener('abort', abort)
  }
}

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

// What a slice keeps of an error. Redux and storage take only plain data.
export const toFailure = ({
  reason = 'other',
  explanation,
  retryAt,
  isSharedLimit,
  isDeleted
}) => ({
  reason,
  explanation,
  retryAt,
  isSharedLimit,
  isDeleted
})

// A call that is under way is stored with this failure, in case the app is closed before its answer.
export const NO_ANSWER = { reason: 'no_answer' }
