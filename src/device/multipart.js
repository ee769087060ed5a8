/* global TextEncoder -- Hermes has it, though not TextDecoder */
import { randomBytes } from './random'

// Given a form, blob-util on Android first writes it to a file, exact position and all, and that
// file outlives an app that is killed while sending. A body made here stays in memory.
export function encodeForm(fields, jpeg) {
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
