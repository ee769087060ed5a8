// Installs the packed tarball outside the checkout and runs it as an operator would: plainly, with
// a certificate, and behind deploy/Caddyfile. Needs npm, openssl and caddy.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync
} from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { after, test } from 'node:test'

import { makePhoto } from '../../test/photos.js'
import { call } from '../../test/server/http.js'
import { newInstall, reportBody } from '../../test/server/install.js'
import { runWolfmap, spawnServer } from '../../test/server/wolfmap.js'
import { startCaddy } from './caddy.js'

const home = mkdtempSync(join(tmpdir(), 'wolfmap-package-'))
after(() => rmSync(home, { recursive: true }))

const run = (cwd, program, ...args) => execFileSync(program, args, { cwd, stdio: 'pipe' })

run('.', 'npm', 'pack', '--ignore-scripts', '--pack-destination', home)
const [tarball] = readdirSync(home)
writeFileSync(join(home, 'package.json'), '{}')
run(home, 'npm', 'install', '--ignore-scripts', '--no-audit', '--no-fund', `./${tarball}`)
// The checkout has compiled the same version, which takes minutes.
const SQLITE_BINARY = 'node_modules/better-sqlite3/build/Release/better_sqlite3.node'
cpSync(SQLITE_BINARY, join(home, SQLITE_BINARY))

const REQUEST = 'req -x509 -newkey rsa:2048 -nodes -days 1 -keyout key.pem -out cert.pem'
const SUBJECT = '-subj /CN=wolfmap -addext subjectAltName=IP:127.0.0.1'
run(home, 'openssl', ...`${REQUEST} ${SUBJECT}`.split(' '))

const installed = join(home, 'node_modules/wolf-sighting-map')
const command = [join(home, 'node_modules/.bin/wolfmap')]
const certificate = { TLS_CERT: join(home, 'cert.pem'), TLS_KEY: join(home, 'key.pem') }
const ca = readFileSync(certificate.TLS_CERT)
const photo = await makePhoto()

async function serve(context, options) {
  const cwd = mkdtempSync(join(home, 'host-'))
  const server = await spawnServer({ cwd, command, ...options })
  context.after(() => server.stop())
  return { ...server, cwd }
}

test('brings no React Native and no specs', () => {
  assert.equal(existsSync(join(home, 'node_modules/react-native')), false)
  const files = readdirSync(installed, { recursive: true })
  assert.deepEqual(
    files.filter(name => name.includes('.spec.')),
    []
  )
})

test('serves the browser build, and takes, shows, exports and deletes a report', async context => {
  const { url, cwd } = await serve(context, { args: ['--web'] })
  const [, script] = String((await call(url)).body).match(/<script[^>]+src="([^"]+)"/)
  assert.equal((await call(new URL(script, url).href)).status, 200)

  const phone = newInstall(url)
  const { code } = (await phone.report({ kind: 'kill', photo })).body
  const [{ photoUrl }] = (await phone.list()).body
  assert.equal((await call(url + photoUrl)).headers['content-type'], 'image/jpeg')
  assert.match((await runWolfmap(['export'], { cwd, command })).stdout, /,dead,kill,/)
  assert.equal((await phone.deleteByCode(code)).status, 200)
})

test('speaks HTTPS, and only that, with a certificate', async context => {
  const { url } = await serve(context, { env: certificate })
  assert.equal((await newInstall(url, undefined, { ca }).report({ photo })).status, 201)
  await assert.rejects(call(`${url.replace('https:', 'http:')}/health`), { code: 'ECONNRESET' })
})

test('finishes an HTTPS upload on SIGTERM', async context => {
  const server = await serve(context, { env: certificate })
  const phone = newInstall(server.url, undefined, { ca })
  const { request, answer } = phone.openReport({ headers: { expect: '100-continue' } })
  await once(request, 'continue')
  server.stop()
  await sleep(300)
  request.end(reportBody({ photo }))
  assert.equal((await answer).status, 201)
})

test('behind Caddy', async context => {
  const env = { TRUSTED_PROXY: '127.0.0.1', ADDRESS_REPORTS_PER_HOUR: '1' }
  const server = await serve(context, { env })
  const caddyfile = join(installed, 'deploy/Caddyfile')
  const caddy = await startCaddy({ caddyfile, home, certificate, upstream: server.url })
  context.after(caddy.stop)
  const from = (localAddress, headers) =>
    newInstall(caddy.url, undefined, { ca, localAddress, headers })
  const phone = from('127.0.0.71')
  const { code } = (await phone.report({ photo })).body

  await context.test('two clients are two addresses, and neither can claim a third', async () => {
    assert.equal((await from('127.0.0.72').report()).status, 201)
    const posing = from('127.0.0.71', { 'x-forwarded-for': '192.0.2.1' })
    assert.equal((await posing.report()).status, 429)
  })

  await context.test(
    'a refused phone gets to finish its slow upload, and is answered',
    async () => {
      const body = reportBody({ photo: Buffer.concat([photo], 700_000) })
      const { request, answer } = phone.openReport({ headers: { 'content-length': body.length } })
      for (let start = 0; start < body.length; start += 20_000) {
        assert.equal(request.destroyed, false)
        request.write(body.subarray(start, start + 20_000))
        await sleep(50)
      }
      request.end()
      assert.equal((await answer).status, 429)
    }
  )

  await context.test('logs no address, URL or token, also with the server down', async () => {
    await assert.rejects(call(caddy.url, { localAddress: '127.0.0.71' }), /self-signed/)
    await server.stop()
    assert.equal((await phone.deleteByCode(code)).status, 502)

    const log = (await caddy.stop()) + server.output.stderr
    const traces = ['127.0.0.71', '127.0.0.72', 'by-code', code, phone.token]
    assert.deepEqual(
      traces.filter(trace => log.includes(trace)),
      []
    )
  })
})
