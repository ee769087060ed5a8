import { classOf } from '../log.js'
import { invalid, ApiError, unavailable } from '../services/ApiError.js'
import { isStorageError } from '../storage/store.js'

function toApiError(error) {
  if (error instanceof ApiError) return error
  if (isStorageError(error)) return unavailable()
  if (error.validation) {
    const [{ instancePath, params }] = error.validation
    return invalid(params.missingProperty ?? instancePath.slice(1))
  }
  return new ApiError(error.statusCode < 500 ? 'invalid' : 'internal')
}

// The error handler. Nothing that the caller sent reaches the answer or the log.
export const createErrorHandler = log => (error, request, reply) => {
  const { status, code, message, waitMs, details } = toApiError(error)
  const { url } = request.routeOptions
  log({ route: url ? `${request.method} ${url}` : null, status, error: classOf(error) })

  if (waitMs) reply.header('retry-after', Math.ceil(waitMs / 1000))
  reply
    .code(status)
    .header('cache-control', 'no-store')
    .send({ error: code, message, ...details })
}
