import { CURSOR_HEADER } from '../../common/api.js'
import { DEFAULT_FILTER, FILTER_DAYS, FILTER_TYPES } from '../../rules/filters.js'
import { errorResponses, exactly, ID, REPORT } from './schemas.js'

const WHOLE_LIST = { description: 'The whole list, newest first', type: 'array', items: REPORT }
const CHANGES = exactly('What has changed since the cursor, in order of id', {
  changed: { type: 'array', items: REPORT },
  removed: { type: 'array', items: ID }
})

const LIST = {
  summary: 'List the reports on the map, or what has changed among them',
  querystring: {
    type: 'object',
    properties: {
      days: { type: 'integer', enum: FILTER_DAYS, default: DEFAULT_FILTER.days },
      type: { type: 'string', enum: FILTER_TYPES, default: DEFAULT_FILTER.type },
      since: {
        type: 'string',
        description: `The ${CURSOR_HEADER} header of an earlier answer with the same filter`
      }
    }
  },
  response: {
    200: {
      description: 'The changes if the server knows the cursor, and otherwise the whole list',
      oneOf: [WHOLE_LIST, CHANGES]
    },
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

export async function listRoute(server, { mapLists }) {
  server.get('/reports', { schema: LIST }, async ({ query, headers }, reply) => {
    const { log, whole, changesSince } = await mapLists.listFor(query)
    const body = (query.since && changesSince(query.since)) || whole
    reply.headers({
      [CURSOR_HEADER]: log.cursor,
      'cache-control': 'no-cache',
      vary: 'Accept-Encoding'
    })

    if (body === whole) {
      const etag = `W/"${log.cursor}"`
      reply.header('etag', etag)
      if (headers['if-none-match']?.includes(etag)) return reply.code(304).send()
    }

    const isGzipped = ACCEPTS_GZIP.test(headers['accept-encoding'])
    reply.headers(isGzipped ? AS_GZIP : AS_JSON)
    return isGzipped ? body.gzipped() : body.json
  })
}
