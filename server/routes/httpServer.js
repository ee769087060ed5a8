import helmet from '@fastify/helmet'
import Fastify from 'fastify'

import { MAX_UPLOAD_MS } from '../../rules/limits.js'
import { MINUTE } from '../../rules/time.js'
import { ApiError } from '../errors.js'
import { gracefulShutdown, oneRequestAtATime } from './connections.js'
import { createErrorHandler } from './errorHandler.js'
import { legalPages } from './legalPages.js'
import { listRoute } from './listRoute.js'
import { refuseAllButProxy, warnOfUntrustedProxy } from './proxyChecks.js'
import { publicRoutes, webBuild } from './publicRoutes.js'
import { tokenRoutes } from './tokenRoutes.js'

const SELF = "'self'"
const SECURITY_HEADERS = {
  strictTransportSecurity: { includeSubDomains: false },
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      baseUri: [SELF],
      formAction: [SELF],
      frameAncestors: [SELF],
      objectSrc: ["'none'"],
      connectSrc: [SELF, 'blob:', 'data:'],
      fontSrc: [SELF, 'data:'],
      imgSrc: [SELF, 'blob:', 'data:'],
      // react-native-web writes styles inline, and the HEIC decoder is WebAssembly in a worker.
      styleSrc: [SELF, "'unsafe-inline'"],
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      workerSrc: [SELF, 'blob:']
    }
  }
}

export function createHttpServer({ services, settings, https, webRoot, log }) {
  const handleError = createErrorHandler(log)
  const server = Fastify({
    https,
    trustProxy: settings.trustedProxies ?? false,
    requestTimeout: MAX_UPLOAD_MS + MINUTE,
    connectionTimeout: 3 * MINUTE,
    return503OnClosing: false,
    // The schemas are fixed, so checking them at every start would only slow it.
    ajv: { customOptions: { validateSchema: false } },
    frameworkErrors: handleError
  })

  server.decorate('services', services)
  server.addHook('onClose', services.close)
  gracefulShutdown(server)
  server.addHook('onRequest', oneRequestAtATime())
  if (!settings.trustedProxies) server.addHook('onRequest', warnOfUntrustedProxy(log))
  else if (settings.isCleartextPublic) {
    server.addHook('onRequest', refuseAllButProxy(settings.trustedProxies))
  }

  server.setErrorHandler(handleError)
  // Not `not_found`, which tells the app that a report or a send does not exist.
  server.setNotFoundHandler(() => {
    throw new ApiError('no_such_route')
  })
  // Response schemas are only for the OpenAPI document. Compiling them would slow the start.
  server.setSerializerCompiler(() => JSON.stringify)
  // Only a report has a body, and its route reads that itself.
  server.removeAllContentTypeParsers()
  server.addContentTypeParser('*', (request, body, done) => done())

  return server.register(allRoutes, { services, webRoot })
}

export async function allRoutes(server, { services, webRoot }) {
  // Outside helmet, whose work on each request would take a fifth off the list's rate.
  server.register(listRoute, services)
  server.register(async withHelmet => {
    withHelmet.register(helmet, SECURITY_HEADERS)
    withHelmet.register(publicRoutes, services)
    withHelmet.register(legalPages, services)
    withHelmet.register(tokenRoutes, services)
    if (webRoot) withHelmet.register(webBuild, { root: webRoot })
  })
}
