import { summariseError } from './errorSummary.js'

test.each(['at 56.31234, 8.47891', 'a note\n    at 56.31234, 8.47891\nthat looks like a frame'])(
  'keeps the class and the frames of an error, and not its message %j',
  message => {
    const summary = summariseError(new TypeError(message))
    expect(summary.error).toBe('TypeError')
    expect(summary.frames[0]).toContain('errorSummary.spec.js')
    expect(JSON.stringify(summary)).not.toContain('56.31234')
  }
)

test('prefers the code of a system error', () => {
  expect(summariseError(Object.assign(new Error(), { code: 'ENOSPC' })).error).toBe('ENOSPC')
})

test('prefers the name to a code that is a number', () => {
  expect(summariseError(new DOMException('', 'QuotaExceededError')).error).toBe(
    'QuotaExceededError'
  )
})

test.each([null, undefined, 'K7M2PQ'])('says only the type of a thrown %p', thrown => {
  expect(summariseError(thrown)).toEqual({ error: typeof thrown, frames: [] })
})
