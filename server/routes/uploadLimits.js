import { finished } from 'node:stream'

import { MAX_UPLOAD_MS } from '../../rules/limits.js'
import { ApiError, unavailable } from '../errors.js'
import { MAX_PHOTO_BYTES } from './reportForm.js'

const MAX_BODY_BYTES = MAX_PHOTO_BYTES + 64 * 1024
// How many bytes the uploads under way may hold in memory.
const MAX_HELD_BYTES = 128 * 2 ** 20
// Roughly what an upload costs before its first byte.
const BASE_BYTES = 64 * 1024
// The app's own photos are under this size. Larger uploads may fill only half of the memory.
const USUAL_BODY_BYTES = 2 ** 20
const TIME_TO_READ_ANSWER_MS = 2000

// Bounds the size and time of each upload, the uploads of one network, and the memory of them all.
// `work` handles one upload, and is given a function to run the body's parser in. The upload counts
// towards the bounds until `work` has finished, since its photo stays in memory until then.
export function createUploadLimiter({ uploadStallMs: stallMs, uploadsPerAddress }) {
  let heldBytes = 0
  const countByNetwork = new Map()

  function addUploads(network, count) {
    heldBytes += count * BASE_BYTES
    countByNetwork.set(network, (countByNetwork.get(network) ?? 0) + count)
    if (countByNetwork.get(network) === 0) countByNetwork.delete(network)
  }

  return async function limitUpload(body, network, work) {
    const isOneTooMany = countByNetwork.get(network) >= uploadsPerAddress
    let received = 0

    // Returns the error to refuse the upload with, or null.
    function receive(bytes) {
      received += bytes
      heldBytes += bytes
      if (received > MAX_BODY_BYTES) return new ApiError('too_large')
      const room = received > USUAL_BODY_BYTES ? MAX_HELD_BYTES / 2 : MAX_HELD_BYTES
      return isOneTooMany || heldBytes > room ? unavailable() : null
    }

    addUploads(network, 1)
    try {
      return await work(parse => readWithLimits(body, parse, { stallMs, receive }))
    } finally {
      addUploads(network, -1)
      heldBytes -= received
    }
  }
}

async function readWithLimits(body, parse, { stallMs, receive }) {
  if (body.headers['content-length'] > MAX_BODY_BYTES) throw new ApiError('too_large')
  const earlyRefusal = receive(0)
  if (earlyRefusal) throw earlyRefusal

  let refuse
  const refused = new Promise((resolve, reject) => (refuse = reject))
  const [stall, deadline] = [stallMs, MAX_UPLOAD_MS].map(ms => setTimeout(cutOff, ms))

  function cutOff() {
    body.destroy()
    refuse(new ApiError('invalid'))
  }

  function onData({ length }) {
    stall.refresh()
    const refusal = receive(length)
    if (refusal) refuse(refusal)
  }

  body.on('data', onData)
  try {
    return await Promise.race([parse(), refused])
  } finally {
    clearTimeout(stall)
    clearTimeout(deadline)
    body.off('data', onData).unpipe()
  }
}

// Phones read the answer only when they have sent everything. So the rest of a refused upload is
// read and dropped, unless it is far larger than any valid one.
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

  // After the answer, a proxy closes the connection, and so does Node without keep-alive. In those
  // cases the answer waits until the body has been read.
  const willClose = 'x-forwarded-for' in body.headers || !response.shouldKeepAlive
  const hasValidSize = body.headers['content-length'] <= MAX_BODY_BYTES
  if (willClose && hasValidSize) await new Promise(done => finished(body, done))
}
