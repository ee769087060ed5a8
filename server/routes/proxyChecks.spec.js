import { outcome, testServer } from '../../test/server/fixtures.js'
import { call } from '../../test/server/http.js'

// The test driver listens on loopback whatever HOST says, so other loopback addresses are the peers.
it.each([
  ['0.0.0.0', '127.0.0.1', 1, '201'],
  ['0.0.0.0', '127.0.0.1', 2, '403 proxy_required'],
  ['::', '::1, 127.0.0.0/30', 2, '201'],
  ['::', '::1, 127.0.0.0/30', 4, '403 proxy_required'],
  ['127.0.0.1', '127.0.0.1', 2, '201']
])(
  'on %s, trusting %s, answers 127.0.0.%d with %s',
  async (HOST, TRUSTED_PROXY, peer, expected) => {
    const server = await testServer({ env: { HOST, TRUSTED_PROXY } })
    const connection = {
      localAddress: `127.0.0.${peer}`,
      headers: { 'x-forwarded-for': '127.0.0.1' }
    }

    expect(outcome(await server.install(undefined, connection).report())).toBe(expected)
    expect(server.store.reports.count()).toBe(expected === '201' ? 1 : 0)
    expect(outcome(await call(`${server.url}/health`, connection))).toBe('200')
  }
)
