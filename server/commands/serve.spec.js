import { existsSync, readdirSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs'
import { once } from 'node:events'
import { connect } from 'node:net'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

import { makePhoto } from '../../test/photos.js'
import {
  bytesIn,
  eventually,
  expectOperatorError,
  outcome,
  photoFiles,
  tempFolder,
  testHost,
  times
} from '../../test/server/fixtures.js'
import { reportBody } from '../../test/server/install.js'
import { WOLFMAP } from '../../test/server/wolfmap.js'

describe('starting', () => {
  it('makes a private folder and secret, and says to keep the secret, once', async () => {
    const host = testHost()
    const { stderr } = await (await host.serve()).stop()
    const modeOf = name => (statSync(join(host.dataDir, name)).mode & 0o777).toString(8)

    expect(['.', 'secret', 'wolfmap.sqlite'].map(modeOf)).toEqual(['700', '600', '600'])
    expect(stderr).toMatch(/Keep a copy of .*secret apart from the backups/)
    expect((await (await host.serve()).stop()).stderr).toBe('')
  })

  it('writes nothing with --memory', async () => {
    const host = testHost()
    const server = await host.serve({ args: ['--memory'] })
    const { id } = await server.report({ photo: await makePhoto() })

    expect((await server.get(`/reports/${id}/photo`)).status).toBe(200)
    expect(readdirSync(host.cwd)).toEqual([])
  })

  it.each([
    ['cleartext beyond loopback', { HOST: '0.0.0.0' }, /TLS_CERT and TLS_KEY, or TRUSTED_PROXY/],
    ['a missing certificate', { TLS_CERT: 'cert.pem', TLS_KEY: 'key.pem' }, /cert\.pem/],
    [
      'a file that is no certificate',
      { TLS_CERT: __filename, TLS_KEY: __filename },
      /must be a PEM/
    ],
    ['a bad setting', { PORT: 'http' }, /PORT must be a whole number/]
  ])('refuses %s, and writes nothing', async (_, env, message) => {
    const host = testHost(env)
    expectOperatorError(await host.run(['serve']), message)
    expect(readdirSync(host.cwd)).toEqual([])
  })

  it('refuses a folder or a port that another server has', async () => {
    const host = testHost()
    const { port } = new URL((await host.serve()).url)

    expectOperatorError(
      await host.run(['serve'], { env: { PORT: '0' } }),
      /Another wolfmap is using/
    )
    expectOperatorError(
      await host.run(['serve', '--memory'], { env: { PORT: port } }),
      /already in use/
    )
  })
})

describe('after data has been lost', () => {
  let host
  beforeEach(async () => {
    host = testHost({ SECRET_FILE: join(tempFolder(), 'secret') })
    const server = await host.serve()
    await server.report({ photo: await makePhoto() })
    await server.stop('SIGKILL')
  })

  it.each([0, 1])('refuses a database of %d bytes, and touches nothing', async size => {
    truncateSync(join(host.dataDir, 'wolfmap.sqlite'), size)
    const before = bytesIn(host.dataDir)

    for (const command of ['list', 'accept-clock', 'serve']) {
      expectOperatorError(await host.run([command]), /wolfmap.sqlite is empty.*wolfmap restore/)
    }
    expect(bytesIn(host.dataDir).equals(before)).toBe(true)
  })

  it('refuses to start with the secret but no data folder, and makes none', async () => {
    rmSync(host.dataDir, { recursive: true })
    expectOperatorError(await host.run(['serve']), /no database in.*move away the secret/)
    expect(existsSync(host.dataDir)).toBe(false)
  })
})

it('finishes a request under way on SIGTERM, and waits for no idle connection', async () => {
  const host = testHost()
  const server = await host.serve()
  const silent = connect(new URL(server.url).port, '127.0.0.1')
  const { request, answer } = server.install().openReport({ headers: { expect: '100-continue' } })
  await Promise.all([once(request, 'continue'), once(silent, 'connect')])

  const stopped = server.stop('SIGTERM')
  await once(silent, 'close')
  request.end(reportBody({ photo: await makePhoto() }))

  const { status, body } = await answer
  expect([status, (await stopped).exitCode]).toEqual([201, 0])
  expect(await (await host.serve()).map()).toMatchObject([{ id: body.id }])
})

it('stops although an upload has stalled, and the repeat of that send is stored', async () => {
  const host = testHost()
  const server = await host.serve()
  const phone = server.install()
  const { request, answer } = phone.openReport({ key: 'form', headers: { expect: '100-continue' } })
  const cutOff = answer.catch(error => error.code)
  await once(request, 'continue')

  expect([(await server.stop('SIGTERM')).exitCode, await cutOff]).toEqual([0, 'ECONNRESET'])
  expect(outcome(await (await host.serve()).install(phone.token).report({ key: 'form' }))).toBe(
    '201'
  )
}, 25_000)

it('keeps all that it acknowledged through 20 SIGKILLs in mid-traffic', async () => {
  const host = testHost()
  const photo = await makePhoto({ width: 320, height: 240 })
  const kept = new Map()
  const deleted = []
  const flagsOn = new Map()

  // Until the connection breaks. A report whose deletion got no answer may be either way.
  async function traffic(server, onRound) {
    for (let round = 0; ; round++) {
      const { id, code } = await server.report({ photo })
      kept.set(id, code)
      for (let flags = 1; flags <= 3; flags++) {
        expect(outcome(await server.install().flag(id))).toBe('200')
        flagsOn.set(id, flags)
      }
      if (round % 2 === 0) {
        kept.delete(id)
        expect(outcome(await server.install().deleteByCode(code))).toBe('200')
        deleted.push(id)
      }
      onRound()
    }
  }

  for (let kill = 0; kill < 20; kill++) {
    const server = await host.serve()
    let clients
    await new Promise(flowing => {
      clients = times(4, () => traffic(server, flowing).catch(error => error.code ?? error))
    })
    await sleep(kill * 5)
    await server.stop('SIGKILL')
    for (const ending of await clients) expect(ending).toMatch(/^(ECONNRESET|ECONNREFUSED|EPIPE)$/)
  }

  const server = await host.serve()
  const map = await server.map()
  const ids = map.map(report => report.id)
  expect(kept.size).toBeGreaterThan(0)
  expect(ids).toEqual(expect.arrayContaining([...kept.keys()]))
  expect(ids.filter(id => deleted.includes(id))).toEqual([])
  expect(map.filter(({ id, status }) => flagsOn.get(id) === 3 && status !== 'disputed')).toEqual([])
  expect(photoFiles(host.dataDir)).toHaveLength(2 * map.length)
  // A backup checks the database's integrity.
  expect((await host.run(['backup', tempFolder()])).exitCode).toBe(0)

  const whole = await server.get(`/reports/${(await server.report({ photo })).id}/photo`)
  for (const { photoUrl } of map) {
    for (const size of ['full', 'small']) {
      const { body } = await server.get(`${photoUrl}?size=${size}`)
      expect(body.subarray(-2)).toEqual(whole.body.subarray(-2))
    }
  }
  for (const code of kept.values())
    expect(outcome(await server.install().deleteByCode(code))).toBe('200')
}, 180_000)

describe('a full disk', () => {
  async function aHostWithOneReport() {
    const host = testHost()
    const server = await host.serve()
    const receipt = await server.report({ photo: await makePhoto() })
    await server.stop()
    return { host, receipt }
  }

  it('refuses reports below the reserve, while reads and deletions go on', async () => {
    const { host, receipt } = await aHostWithOneReport()
    const server = await host.serve({ env: { DISK_RESERVE_MB: '1000000000' } })
    const refused = await server.install().report()

    expect([outcome(refused), refused.headers['retry-after']]).toEqual(['503 unavailable', '30'])
    expect(await server.map()).toMatchObject([{ id: receipt.id }])
    expect(outcome(await server.install().deleteByCode(receipt.code))).toBe('200')
  })

  it('stores nothing half-way when writes really fail', async () => {
    const { host } = await aHostWithOneReport()
    // No file may grow past some 200 KB, which the write-ahead log reaches in a few reports.
    const command = ['sh', '-c', 'ulimit -f 400 && exec "$@"', 'sh', ...WOLFMAP]
    const server = await host.serve({ command })
    const photo = await makePhoto()

    let stored = 1
    await eventually(async () => {
      const answer = await server.install().report({ photo })
      if (answer.status === 201) stored++
      expect(outcome(answer)).toBe('503 unavailable')
    })
    expect(await server.map()).toHaveLength(stored)
    expect(photoFiles(host.dataDir)).toHaveLength(2 * stored)
  })
})

it('sweeps orphan photos at start, and no file of anyone else', async () => {
  const host = testHost()
  await (await host.serve()).stop()
  for (const name of ['00000000-0000-4000-8000-000000000000.full.jpg', 'notes.txt']) {
    writeFileSync(join(host.dataDir, 'photos', name), 'x')
  }

  await host.serve()
  expect(photoFiles(host.dataDir)).toEqual(['notes.txt'])
})
