import pLimit from 'p-limit'

import { MINUTE } from '../../../rules/time.js'
import { unavailable } from '../../errors.js'

// A photo passes three queues at most, which keeps its send within MAX_SEND_MS.
const MAX_WAIT_MS = MINUTE

// Returns a function that runs work in turn. It refuses with 503 when too many wait, or too long.
export function createQueue({ concurrency, maxWaiting }) {
  const limit = pLimit(concurrency)
  return async work => {
    if (limit.pendingCount >= maxWaiting) throw unavailable()
    const deadline = performance.now() + MAX_WAIT_MS
    return limit(() => (performance.now() > deadline ? Promise.reject(unavailable()) : work()))
  }
}

// The same with a queue for each key. A key is forgotten when it has no work left.
export function createQueuePerKey(options) {
  const queues = new Map()
  return async (key, work) => {
    if (!queues.has(key)) queues.set(key, { enqueue: createQueue(options), size: 0 })
    const queue = queues.get(key)
    queue.size++
    try {
      return await queue.enqueue(work)
    } finally {
      if (--queue.size === 0) queues.delete(key)
    }
  }
}
