import { once } from 'node:events'
import http from 'node:http'
import https from 'node:https'
import { buffer } from 'node:stream/consumers'
import { gunzipSync } from 'node:zlib'

// Node's own client, since React Native's test environment may replace FormData and Blob.
// Returns the open request, to write a body to, and the promise of `{ status, headers, body }`.
export function openRequest(url, options) {
  const request = (url.startsWith('https:') ? https : http).request(url, options)
  const answer = once(request, 'response').then(([response]) => readAnswer(response))
  // A server that has answered may hang up on the rest of the body.
  request.on('error', () => {})
  return { request, answer }
}

export function call(url, { body, ...options } = {}) {
  const { request, answer } = openRequest(url, options)
  request.end(body)
  return answer
}

async function readAnswer(response) {
  const { statusCode: status, headers } = response
  const received = await buffer(response)
  const isGzipped = received.length > 0 && headers['content-encoding'] === 'gzip'
  const bytes = isGzipped ? gunzipSync(received) : received
  const isJson = bytes.length > 0 && headers['content-type']?.startsWith('application/json')
  return { status, headers, body: isJson ? JSON.parse(bytes) : bytes }
}

const BOUNDARY = 'ulvekort-7d41c09be35f'
export const MULTIPART = `multipart/form-data; boundary=${BOUNDARY}`

// Takes `[name, value]` pairs. A Buffer becomes a file, and an undefined value is left out.
export function encodeMultipart(entries) {
  const parts = entries
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => {
      const head = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"`
      return Buffer.isBuffer(value)
        ? [`${head}; filename="photo.jpg"\r\nContent-Type: image/jpeg\r\n\r\n`, value, '\r\n']
        : [`${head}\r\n\r\n${value}\r\n`]
    })
  return Buffer.concat([...parts, `--${BOUNDARY}--\r\n`].map(part => Buffer.from(part)))
}
