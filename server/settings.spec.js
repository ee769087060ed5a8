import { writeFileSync } from 'node:fs'
import { join, resolve } from 'node:path'

import { expectOperatorError, testHost } from '../test/server/fixtures.js'
import { parseSettings } from './settings.js'

it('has safe defaults, also for empty values', () => {
  expect(parseSettings({ PORT: '', HOST: '', TRUSTED_PROXY: '' })).toEqual({
    port: 3000,
    host: '127.0.0.1',
    dataDir: resolve('data'),
    secretFile: resolve('data/secret'),
    operator: {},
    isCleartextPublic: false,
    addressCeilings: { report: 60, flag: 120, failedCode: 60 },
    serverCeilings: { failedCode: 300 },
    diskReserveBytes: 256 * 2 ** 20,
    uploadsPerAddress: 8,
    uploadStallMs: 60_000
  })
})

it('takes a list of proxies', () => {
  const { trustedProxies } = parseSettings({ TRUSTED_PROXY: '127.0.0.1, ::1,10.0.0.0/8' })
  expect(trustedProxies).toEqual(['127.0.0.1', '::1', '10.0.0.0/8'])
})

it.each([
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['ADDRESS_REPORTS_PER_HOUR', '0'],
  ['ADDRESS_FLAGS_PER_HOUR', '1.5'],
  ['TRUSTED_PROXY', 'true'],
  ['TRUSTED_PROXY', '1'],
  ['TRUSTED_PROXY', '10.0.0.0/33'],
  ['PUBLIC_URL', 'ulvekort.example'],
  ['TLS_CERT', 'only-half.pem']
])('refuses %s=%s by name', (name, value) => {
  expect(() => parseSettings({ [name]: value })).toThrow(name)
})

it("reads a .env saved on Windows, beside the app's settings and under the environment", async () => {
  const host = testHost()
  const lines = ['\ufeffDATA_DIR="mine ulve"', 'API_URL=', '# A comment', 'PORT=not a port']
  writeFileSync(join(host.cwd, '.env'), lines.join('\r\n'))

  const { stderr } = await host.run(['blocked'], { env: { PORT: '1' } })
  expect(stderr).toContain(`${join(host.cwd, 'mine ulve')}.`)
})

it.each([
  ['a line of one space', ' \nDATA_DIR=ulve\n'],
  ['an indented comment', 'PORT=1\n  # Where the data is\nDATA_DIR=ulve\n'],
  ['CR line ends', '# Settings\rPORT=1\rDATA_DIR=ulve\r']
])('reads the setting after %s in .env', async (_, text) => {
  const host = testHost()
  writeFileSync(join(host.cwd, '.env'), text)
  expect((await host.run(['blocked'])).stderr).toContain(`${join(host.cwd, 'ulve')}.`)
})

it('refuses a .env in UTF-16', async () => {
  const host = testHost()
  writeFileSync(join(host.cwd, '.env'), '\ufeffDATA_DIR=ulve\r\n', 'utf16le')
  expectOperatorError(await host.run(['serve']), /UTF-16.*UTF-8/)
})

it('refuses a value in Latin-1, but not a comment', async () => {
  const host = testHost()
  writeFileSync(
    join(host.cwd, '.env'),
    '# Sæt navnet\nPORT=1\nOPERATOR_NAME=Ærø Ulvelaug',
    'latin1'
  )
  expectOperatorError(await host.run(['blocked']), /OPERATOR_NAME .*UTF-8/)
})
