// `reason` is the API's `error`, or one of the app's own: no_answer, server_error, storage,
// cancelled and photo_gone.
export class Failure extends Error {
  constructor(reason, { explanation, retryAfterSeconds } = {}) {
    super(reason)
    Object.assign(this, { reason, explanation, retryAfterSeconds })
  }
}

export function failAsStorage() {
  throw new Failure('storage')
}

// Gives the body, or throws. Only JSON of the expected shape is the server's word: a captive
// portal or a proxy can answer anything, with any status.
export function readAnswer({ status, retryAfter, text }, isExpected) {
  const body = parseJson(text)
  if (status >= 200 && status < 300 && body && isExpected(body)) return body

  if (status >= 500) throw new Failure('server_error')
  if (typeof body?.error !== 'string') throw new Failure('no_answer')
  throw new Failure(body.error, {
    explanation: body.message,
    retryAfterSeconds: Number(retryAfter) || 0
  })
}

function parseJson(text) {
  try {
    return JSON.parse(text)
  } catch {
    return null
  }
}
