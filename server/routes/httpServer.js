import helmet from '@fastify/helmet'
import staticFiles from '@fastify/static'
import Fastify from 'fastify'

import { MAX_UPLOAD_MS } from '../../rules/limits.js'
import { MINUTE } from '../../rules/time.js'
import { ApiError } from '../services/ApiError.js'
import { gracefulShutdown } from './gracefulShutdown.js'
import { installRoutes } from './installRoutes.js'
import { listRoute } from './listRoute.js'
import { publicRoutes } from './publicRoutes.js'
import { createErrorHandler } from './errorHandler.js'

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
    frameworkErrors: handleError
  })

  server.decorate('services', services)
  server.addHook('onClose', services.close)
  gracefulShutdown(server)
  if (!settings.trustedProxies) warnOfUntrustedProxy(server, log)

  server.setErrorHandler(handleError)
  // Never `not_found`: the app takes that to mean that a saved code is spent.
  server.setNotFoundHandler(() => {
    throw new ApiError('no_such_route')
  })
  // The schemas of answers document them. Compiling each would only slow the start.
  server.setSerializerCompiler(() => JSON.stringify)
  // Only a report has a body, and its route reads that itself.
  server.removeAllContentTypeParsers()
  server.addContentTypeParser('*', (request, body, done) => done())

  return server.register(allRoutes, { services, webRoot })
}

export async function allRoutes(server, { services, webRoot }) {
  // Outside helmet, whose work on each request would take a fifth off the list's rate.
  server.register(listRoute, services)
  server.register(async guarded => {
    guarded.register(helmet, SECURITY_HEADERS)
    guarded.register(publicRoutes, services)
    guarded.register(installRoutes, services)
    if (webRoot) guarded.register(staticFiles, { root: webRoot })
  })
}

function warnOfUntrustedProxy(server, log) {
  let hasWarned = false
  server.addHook('onRequest', ({ headers }, reply, done) => {
    if (!hasWarned && (headers['x-forwarded-for'] || headers.forwarded)) {
      hasWarned = true
      log({
        warning:
          'Forwarding headers arrive but TRUSTED_PROXY is not set, ' +
          "so all users share the proxy's address and its ceilings."
      })
    }
    done()
  })
}
