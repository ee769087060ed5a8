import { settings } from '../../device/settings'
import { AppError } from '../../tools/errors'

const TIMEOUT_MS = 30_000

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
