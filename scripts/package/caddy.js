import { execFileSync, spawn } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'

import { freePort, untilListening } from '../../test/server/ports.js'

// Runs the given Caddyfile, changed only to stay on loopback and to use the test's certificate,
// so that it contacts no authority. `stop` resolves to Caddy's log.
export async function startCaddy({ caddyfile, home, certificate, upstream }) {
  const port = await freePort()
  const url = `https://127.0.0.1:${port}`
  const env = { PATH: process.env.PATH, HOME: home, WOLFMAP_SITE: url, WOLFMAP_UPSTREAM: upstream }
  const config = JSON.parse(
    execFileSync('caddy', ['adapt', '--config', caddyfile, '--adapter', 'caddyfile'], { env })
  )

  config.admin = { disabled: true }
  config.apps.tls = {
    certificates: { load_files: [{ certificate: certificate.TLS_CERT, key: certificate.TLS_KEY }] }
  }
  Object.assign(config.apps.http.servers.srv0, {
    listen: [`127.0.0.1:${port}`],
    automatic_https: { disable: true },
    tls_connection_policies: [{}]
  })
  const configFile = join(home, 'caddy.json')
  writeFileSync(configFile, JSON.stringify(config))

  const caddy = spawn('caddy', ['run', '--config', configFile], { env })
  const logs = Promise.all([caddy.stdout, caddy.stderr].map(stream => text(stream)))
  await untilListening(port)

  return {
    url,
    async stop() {
      caddy.kill()
      return (await logs).join('')
    }
  }
}
