/* global TextEncoder -- Hermes has it, though not TextDecoder */
import { AppError, rethrowAs } from '../tools/errors'
import { readPhoto } from './files'
import { post } from './post'
import { randomBytes } from './random'

const STALL_MS = 45_000
const SLOWEST_BYTES_PER_MS = 4

// Progress reaches 100% when the system has buffered the body. On a weak signal it can take long
// to send after that, so the timeout for the answer grows with the body's size.
const timeoutAt = (sent, total) =>
  sent < total ? STALL_MS : Math.max(STALL_MS, total / SLOWEST_BYTES_PER_MS)

// Resolves to `{ status, headers, text }` for any HTTP answer.
export async function upload({ url, headers, fields, photo, onProgress, signal }) {
  const jpeg = photo && (await readPhoto(photo).catch(rethrowAs('photo_gone')))
  if (signal.aborted) throw new AppError('cancelled')

  const { answer, cancel } = post({
    url,
    // iOS may otherwise write the request, with the exact position, to its URL cache.
    headers: { ...headers, 'cache-control': 'no-store' },
    ...encodeForm(fields, jpeg),
    onSent: handleSent
  })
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

// Given a form, blob-util on Android first writes it to a file, exact position and all, and that
// file outlives an app that is killed while sending. A body made here stays in memory.
function encodeForm(fields, jpeg) {
  const boundary = Array.from(randomBytes(16), byte => byte.toString(16)).join('')
  const opening = name => `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`

  const text = Object.entries(fields).map(([name, value]) => `${opening(name)}\r\n\r\n${value}\r\n`)
  const file = jpeg
    ? [
        `${opening('photo')}; filename="photo.jpg"\r\nContent-Type: image/jpeg\r\n\r\n`,
        jpeg,
        '\r\n'
      ]
    : []

  return {
    contentType: `multipart/form-data; boundary=${boundary}`,
    body: joinBytes([...text, ...file, `--${boundary}--\r\n`])
  }
}

function joinBytes(pieces) {
  const chunks = pieces.map(piece =>
    typeof piece === 'string' ? new TextEncoder().encode(piece) : piece
  )
  const joined = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0))
  let offset = 0
  for (const chunk of chunks) {
    joined.set(chunk, offset)
    offset += chunk.length
  }
  return joined
}
