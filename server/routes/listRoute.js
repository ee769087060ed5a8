import { DEFAULT_FILTER, FILTER_DAYS, FILTER_TYPES } from '../../rules/filters.js'
import { errorResponses, REPORT } from './schemas.js'

const LIST = {
  summary: 'List the reports on the map',
  querystring: {
    type: 'object',
    properties: {
      days: { type: 'integer', enum: FILTER_DAYS, default: DEFAULT_FILTER.days },
      type: { type: 'string', enum: FILTER_TYPES, default: DEFAULT_FILTER.type }
    }
  },
  response: {
    200: { description: 'Newest first', type: 'array', items: REPORT },
    304: { description: 'Unchanged since the ETag in If-None-Match', type: 'null' },
    ...errorResponses('invalid')
  }
}

const AS_JSON = {
  'content-type': 'application/json; charset=utf-8',
  'x-content-type-options': 'nosniff'
}
const AS_GZIP = { ...AS_JSON, 'content-encoding': 'gzip' }
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i

export async function listRoute(server, { listFor }) {
  server.get('/reports', { schema: LIST }, async ({ query, headers }, reply) => {
    const { gzipped, etag, json } = await listFor(query)
    reply.headers({ etag, 'cache-control': 'no-cache', vary: 'Accept-Encoding' })

    if (headers['if-none-match']?.includes(etag)) return reply.code(304).send()

    const isGzipped = ACCEPTS_GZIP.test(headers['accept-encoding'])
    reply.headers(isGzipped ? AS_GZIP : AS_JSON)
    return isGzipped ? gzipped : json()
  })
}
