import { finished } from 'node:stream'

import { MAX_UPLOAD_MS } from '../../rules/limits.js'
import { ApiError, unavailable } from '../services/ApiError.js'
import { MAX_PHOTO_BYTES } from './reportForm.js'

const MAX_BODY_BYTES = MAX_PHOTO_BYTES + 64 * 1024
const MAX_BYTES_HELD = 128 * 2 ** 20
// The app's own photos are under this size. Larger ones may not crowd them out.
const USUAL_BODY_BYTES = 2 ** 20
const roomFor = bytes => (bytes > USUAL_BODY_BYTES ? MAX_BYTES_HELD / 2 : MAX_BYTES_HELD)
const TIME_TO_READ_ANSWER_MS = 2000

// Bounds the size and time of each upload, and the memory that all of them hold together.
// `work` gets a `guard` to read the body under, and its bytes count as held until `work` ends.
export function createUploadGate(stallMs) {
  let heldByAll = 0

  return async function throughGate(body, work) {
    let held = 0

    function refusalAfter(bytes) {
      held += bytes
      heldByAll += bytes
      if (held > MAX_BODY_BYTES) return new ApiError('too_large')
      return heldByAll > roomFor(held) ? unavailable() : null
    }

    try {
      return await work(read => readWatched(body, read, { stallMs, refusalAfter }))
    } finally {
      heldByAll -= held
    }
  }
}

async function readWatched(body, read, { stallMs, refusalAfter }) {
  if (body.headers['content-length'] > MAX_BODY_BYTES) throw new ApiError('too_large')

  let refuse
  const refused = new Promise((resolve, reject) => (refuse = reject))
  const [stall, deadline] = [stallMs, MAX_UPLOAD_MS].map(ms => setTimeout(cutOff, ms))

  function cutOff() {
    body.destroy()
    refuse(new ApiError('invalid'))
  }

  function onData({ length }) {
    stall.refresh()
    const refusal = refusalAfter(length)
    if (refusal) refuse(refusal)
  }

  body.on('data', onData)
  try {
    return await Promise.race([read(), refused])
  } finally {
    clearTimeout(stall)
    clearTimeout(deadline)
    body.off('data', onData).unpipe()
  }
}

// Phones read the answer only when they have sent everything, so hanging up on the rest of a
// refused upload would lose it. Only a body past any honest size is cut short.
export async function discardUnread(body, response) {
  if (body.complete) return
  let discarded = 0
  body.on('data', function discard({ length }) {
    discarded += length
    if (discarded <= 2 * MAX_BODY_BYTES) return
    body.off('data', discard).pause()
    setTimeout(() => body.destroy(), TIME_TO_READ_ANSWER_MS).unref()
  })
  body.resume()

  // A proxy hangs up right after the answer, and so does Node if asked to. There it must wait.
  const willHangUp = 'x-forwarded-for' in body.headers || !response.shouldKeepAlive
  const isHonest = body.headers['content-length'] <= MAX_BODY_BYTES
  if (willHangUp && isHonest) await new Promise(done => finished(body, done))
}
