import { AppError, rethrowAs } from '../tools/errors'
import { readBytes } from './files'
import { encodeForm } from './multipart'
import { post } from './post'

const STALL_MS = 45_000
const SLOWEST_BYTES_PER_MS = 4

// Progress reaches 100% when the system has buffered the body. On a weak signal it can take long
// to send after that, so the timeout for the answer grows with the body's size.
const timeoutAt = (sent, total) =>
  sent < total ? STALL_MS : Math.max(STALL_MS, total / SLOWEST_BYTES_PER_MS)

// Resolves to `{ status, headers, text }` for any HTTP answer.
export async function upload({ url, headers, fields, photo, onProgress, signal }) {
  // Android empties the cache when the disk runs low.
  const jpeg = photo && (await readBytes(photo.uri).catch(rethrowAs('photo_gone')))
  if (signal.aborted) throw new AppError('cancelled')

  const { answer, cancel } = post({ url, headers, ...encodeForm(fields, jpeg), onSent: handleSent })
  let watchdog = setTimeout(cancel, STALL_MS)
  signal.addEventListener('abort', cancel)

  function handleSent(sent, total) {
    clearTimeout(watchdog)
    watchdog = setTimeout(cancel, timeoutAt(sent, total))
    onProgress(sent / total)
  }

  try {
    return await answer
  } catch {
    throw new AppError(signal.aborted ? 'cancelled' : 'no_answer')
  } finally {
    clearTimeout(watchdog)
    signal.removeEventListener('abort', cancel)
  }
}
