import { failure } from './failure'
import { fileExists } from './files'
import { postForm } from './postForm'

const STALL_MS = 45_000
const SLOWEST_BYTES_PER_MS = 4

// Progress counts bytes handed to the system. On a weak signal its buffer can still be draining
// long after the last of them, so a large body gets longer to be answered.
const patienceAt = (sent, total) =>
  sent < total ? STALL_MS : Math.max(STALL_MS, total / SLOWEST_BYTES_PER_MS)

// Resolves to `{ status, retryAfter, text }` for any HTTP answer.
export async function upload({ url, headers, fields, photo, onProgress, signal }) {
  // A missing file would be sent as an empty part.
  if (photo && !(await fileExists(photo.uri))) throw failure('photo_gone')
  if (signal.aborted) throw failure('cancelled')

  const { answer, cancel } = postForm({ url, headers, fields, photo, onSent: handleSent })
  let watchdog = setTimeout(cancel, STALL_MS)
  signal.addEventListener('abort', cancel)

  function handleSent(sent, total) {
    clearTimeout(watchdog)
    watchdog = setTimeout(cancel, patienceAt(sent, total))
    onProgress(sent / total)
  }

  try {
    return await answer
  } catch (error) {
    throw failure(signal.aborted ? 'cancelled' : 'network', error)
  } finally {
    clearTimeout(watchdog)
    signal.removeEventListener('abort', cancel)
  }
}
