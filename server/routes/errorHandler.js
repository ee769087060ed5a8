import { summariseError } from '../../common/errorSummary.js'
import { ApiError, invalid, unavailable } from '../errors.js'
import { isStorageError } from '../storage/database.js'

function toApiError(error) {
  if (error instanceof ApiError) return error
  if (isStorageError(error)) return unavailable()
  if (error.validation) {
    const [{ instancePath, params }] = error.validation
    return invalid(params.missingProperty ?? instancePath.slice(1))
  }
  return new ApiError(error.statusCode < 500 ? 'invalid' : 'internal')
}

// Nothing that the caller sent reaches the answer or the log.
export const createErrorHandler = log => (error, request, reply) => {
  const { status, code, message, waitMs, details } = toApiError(error)
  const { url } = request.routeOptions
  const { frames, ...summary } = summariseError(error)
  const route = url ? `${request.method} ${url}` : null
  log({ route, status, ...summary, ...(status === 500 && { frames }) })

  if (waitMs) reply.header('retry-after', Math.ceil(waitMs / 1000))
  reply
    .code(status)
    .header('cache-control', 'no-store')
    .send({ error: code, message, ...details })
}
