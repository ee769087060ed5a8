import { join, sep } from 'node:path'
import staticFiles from '@fastify/static'

import { publishedPhoto } from '../services/reports/published.js'
import { PHOTO_SIZES } from '../storage/photoFolder.js'
import { errorResponses, exactly } from './schemas.js'

const PHOTO = {
  summary: "Get a report's photo",
  querystring: {
    type: 'object',
    properties: { size: { type: 'string', enum: PHOTO_SIZES, default: 'full' } }
  },
  response: {
    200: {
      description: 'Upright, with no metadata',
      content: { 'image/jpeg': { schema: { type: 'string', format: 'binary' } } }
    },
    ...errorResponses('invalid', 'not_found')
  }
}

const HEALTH = {
  summary: 'Check that the database answers',
  response: {
    200: exactly('It does', { status: { type: 'string', enum: ['ok'] } }),
    ...errorResponses('unavailable')
  }
}

export async function publicRoutes(server, services) {
  // A deleted photo must not live on in a cache.
  server.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store')
  })

  server.get('/reports/:id/photo', { schema: PHOTO }, async ({ params, query }, reply) => {
    const jpeg = await publishedPhoto(services, params.id, query.size)
    reply.type('image/jpeg')
    return jpeg
  })

  server.get('/health', { schema: HEALTH }, async () => {
    services.store.reports.mapVersion()
    return { status: 'ok' }
  })
}

// The build puts a hash of each file's content in its name under assets/, so those never change.
export async function webBuild(server, { root }) {
  const assets = join(root, 'assets') + sep
  server.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const isHashed = path.startsWith(assets)
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache')
    }
  })
}
