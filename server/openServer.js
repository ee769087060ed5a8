import { readFileSync } from 'node:fs'
import { createSecureContext } from 'node:tls'

import { OperatorError } from './errors.js'
import { openLog } from './log.js'
import { createHttpServer } from './routes/httpServer.js'
import { openServices } from './services/openServices.js'

// The whole server as a Fastify instance, not yet listening. Closing it closes its storage.
export async function openServer({ settings, memory, webRoot, now = Date.now, log = openLog() }) {
  if (!memory) refuseCleartext(settings)
  const https = settings.tls && readCertificate(settings.tls)
  const services = await openServices({ settings, memory, now, log })
  return createHttpServer({ services, settings, https, webRoot, log })
}

function readCertificate({ certFile, keyFile }) {
  try {
    const certificate = { cert: readFileSync(certFile), key: readFileSync(keyFile) }
    createSecureContext(certificate)
    return certificate
  } catch (error) {
    throw new OperatorError(
      `TLS_CERT and TLS_KEY must be a PEM certificate and its key (${error.message}).`
    )
  }
}

function refuseCleartext({ host, isCleartextPublic, trustedProxies }) {
  if (!isCleartextPublic || trustedProxies) return
  throw new OperatorError(
    `On ${host}, positions would cross the network unencrypted. ` +
      'Set TLS_CERT and TLS_KEY, or TRUSTED_PROXY.'
  )
}
