import { readFileSync } from 'node:fs'
import ipaddr from 'ipaddr.js'

import { logToStderr } from './log.js'
import { Mistake } from './Mistake.js'
import { createHttpServer } from './routes/httpServer.js'
import { openServices } from './services/openServices.js'

// The whole server as a Fastify instance, not yet listening. Closing it closes its storage.
export async function openServer({ settings, memory, webRoot, now = Date.now, log = logToStderr }) {
  if (!memory) refuseCleartext(settings)
  const https = settings.tls && {
    cert: readFileSync(settings.tls.certFile),
    key: readFileSync(settings.tls.keyFile)
  }

  const services = await openServices({ settings, memory, now, log })
  try {
    return createHttpServer({ services, settings, https, webRoot, log })
  } catch (error) {
    await services.close()
    throw error
  }
}

function refuseCleartext({ host, tls, trustedProxies }) {
  const isLoopback =
    host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback')
  if (isLoopback || tls || trustedProxies) return
  throw new Mistake(
    `On ${host}, positions would cross the network unencrypted. ` +
      'Set TLS_CERT and TLS_KEY, or TRUSTED_PROXY.'
  )
}
