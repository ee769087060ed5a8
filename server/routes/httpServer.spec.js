import { execFile } from 'node:child_process'
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompressSync, gzipSync } from 'node:zlib'
import fc from 'fast-check'

import { TOKEN_HEADER } from '../../common/api.js'
import { makePhoto } from '../../test/photos.js'
import { outcome, tempFolder, testServer } from '../../test/server/fixtures.js'
import { call, MULTIPART } from '../../test/server/http.js'
import { newToken, reportBody } from '../../test/server/install.js'
import { REPORT_FORM } from './schemas.js'

const readJson = path => JSON.parse(readFileSync(path))
const OPENAPI = readJson('docs/openapi.json')

function aWebRoot() {
  const webRoot = tempFolder()
  writeFileSync(join(webRoot, 'index.html'), '<title>Ulvekort</title>')
  return webRoot
}

it('has a current OpenAPI document (else run `npm run openapi`)', async () => {
  const fresh = join(tempFolder(), 'openapi.json')
  await promisify(execFile)(process.execPath, ['scripts/openapi.js', fresh])
  expect(OPENAPI).toEqual(readJson(fresh))
})

it.each([false, true])('never calls an unknown route not_found (web: %s)', async hasWeb => {
  const server = await testServer({ webRoot: hasWeb ? aWebRoot() : undefined })
  const headers = { [TOKEN_HEADER]: newToken() }
  for (const method of ['GET', 'POST', 'DELETE']) {
    const answer = await call(`${server.url}/v2/reports/by-code/AAAAAA`, { method, headers })
    expect(outcome(answer)).toBe('404 no_such_route')
  }
})

it('serves the browser build only when asked, and lets it contact no other host', async () => {
  expect((await (await testServer()).get('/')).status).toBe(404)

  const { headers, body } = await (await testServer({ webRoot: aWebRoot() })).get('/')
  expect(String(body)).toContain('Ulvekort')
  expect(headers['content-security-policy']).toContain("default-src 'self'")
  expect(headers['content-security-policy']).not.toMatch(/https?:|\*|upgrade|'unsafe-eval/)
})

it('serves the browser build compressed, its assets as immutable and the rest revalidated', async () => {
  const webRoot = aWebRoot()
  const script = join(webRoot, 'assets/index-B2c3.js')
  mkdirSync(join(webRoot, 'assets'))
  writeFileSync(script, 'ulv()')
  writeFileSync(`${script}.br`, brotliCompressSync('ulv()'))
  writeFileSync(`${script}.gz`, gzipSync('ulv()'))
  const server = await testServer({ webRoot })
  const headersOf = async (path, accepted) =>
    (await server.get(path, { 'accept-encoding': accepted })).headers

  expect(await headersOf('/assets/index-B2c3.js', 'gzip, br')).toMatchObject({
    'content-encoding': 'br',
    'content-type': expect.stringContaining('javascript'),
    'cache-control': expect.stringContaining('immutable')
  })
  expect(await headersOf('/assets/index-B2c3.js', 'gzip')).toMatchObject({
    'content-encoding': 'gzip'
  })
  expect(await headersOf('/', 'gzip, br')).toMatchObject({ 'cache-control': 'no-cache' })
})

it.each(['application/json', 'text/plain', 'application/octet-stream'])(
  'takes a flag and a deletion with no body, labelled %s',
  async type => {
    const server = await testServer()
    const { id, code } = await server.report()
    const phone = server.install(undefined, { headers: { 'content-type': type } })
    expect([await phone.flag(id), await phone.deleteByCode(code)].map(outcome)).toEqual([
      '200',
      '200'
    ])
  }
)

it('is healthy only while the database answers', async () => {
  const server = await testServer()
  expect(await server.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } })

  server.store.close()
  expect(outcome(await server.get('/health'))).toBe('500 internal')
  expect(server.logs).toMatchObject([{ route: 'GET /health', status: 500, error: 'TypeError' }])
})

describe('seeded fuzzing gets only documented answers, and no 5xx', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.double().map(String),
    fc.constantFrom('', '7', 'small', 'kill', '__proto__', '..', '%', "' OR 1=1 --", '\0')
  )
  const headerText = fc.string({ unit: 'grapheme-ascii' })
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 4 })

  function damaged(bytes, changes) {
    const copy = Buffer.from(bytes)
    for (const [place, value] of changes) copy[place % copy.length] = value
    return copy
  }

  const aRequest = fc.record({
    usesRealParam: fc.boolean(),
    param: text,
    query: fc.dictionary(
      fc.constantFrom('days', 'type', 'size', 'reason', 'since', '__proto__'),
      text
    ),
    headers: fc.dictionary(
      fc.constantFrom(TOKEN_HEADER, 'content-type', 'if-none-match', 'x-forwarded-for', 'range'),
      headerText,
      { maxKeys: 1 }
    ),
    key: fc.oneof(fc.uuid(), fc.uuid(), headerText),
    fields: fc.dictionary(fc.constantFrom(...Object.keys(REPORT_FORM.properties)), text, {
      maxKeys: 2
    }),
    photoDamage: damage,
    bodyDamage: damage
  })

  const routes = Object.entries(OPENAPI.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { responses }]) => [method, path, responses])
  )

  it.each(routes)('%s %s', async (method, template, responses) => {
    const server = await testServer({ env: { TRUSTED_PROXY: '127.0.0.1' } })
    const photo = await makePhoto({ width: 32, height: 24 })
    const receipt = await server.report({ photo })

    async function check({ usesRealParam, param, query, headers, key, fields, ...damages }) {
      const path = template.replace(/{(\w+)}/, (_, name) =>
        usesRealParam ? receipt[name] : encodeURIComponent(param)
      )
      const form = reportBody({ photo: damaged(photo, damages.photoDamage), ...fields })
      const { status, body } = await call(server.url, {
        method,
        path: `${path}?${new URLSearchParams(query)}`,
        headers: {
          [TOKEN_HEADER]: newToken(),
          'idempotency-key': key,
          'content-type': MULTIPART,
          ...headers
        },
        body: method === 'post' ? damaged(form, damages.bodyDamage) : undefined
      })

      const documented = responses[status]?.content?.['application/json']?.schema.properties?.error
      const anywhere = { 400: ['invalid'], 404: ['no_such_route'] }[status] ?? []
      expect(status).toBeLessThan(500)
      if (status >= 400) expect([...(documented?.enum ?? []), ...anywhere]).toContain(body.error)
    }

    await fc.assert(fc.asyncProperty(aRequest, check), { seed: 1813, numRuns: 250 })
  })
})
