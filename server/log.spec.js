import { Writable } from 'node:stream'

import { makePhoto } from '../test/photos.js'
import {
  bytesIn,
  inSequence,
  outcome,
  tally,
  tempFolder,
  testHost
} from '../test/server/fixtures.js'
import { call } from '../test/server/http.js'
import { WOLFMAP } from '../test/server/wolfmap.js'
import { openLog } from './log.js'

const FIX = { lat: 56.4817263, lng: 9.2736451 }
const ABROAD = { lat: 48.8583701, lng: 2.2944813 }
const EXIF = { lat: 56.4839517, lng: 9.2758139 }
const ADDRESS = '203.0.113.77'
const KEY = '5f0c6e1e-key-of-the-form'

// As text, and as SQLite and JavaScript would hold it.
function spellingsOf(number) {
  const bigEndian = Buffer.alloc(8)
  bigEndian.writeDoubleBE(number)
  return [String(number).slice(0, 8), bigEndian, Buffer.from(bigEndian).reverse()]
}

it('leaks no position, EXIF value, code, token or address to disk or log', async () => {
  const temporary = tempFolder()
  const host = testHost({ TMPDIR: temporary, TRUSTED_PROXY: '127.0.0.1' })
  const server = await host.serve()
  const [owner, other] = [1, 2].map(() =>
    server.install(undefined, { headers: { 'x-forwarded-for': ADDRESS } })
  )
  const takenAt = Date.now() - 4_321_987
  const photo = await makePhoto({ ...EXIF, dateTimeOriginal: '2019:03:04 05:06:07' })
  const form = { ...FIX, photo, exifLat: EXIF.lat, exifLng: EXIF.lng, exifTakenAt: takenAt }

  const sighting = (await owner.report({ ...form, key: KEY, notes: 'a public note' })).body
  const kill = (await owner.report({ ...form, kind: 'kill' })).body
  const successes = [
    await owner.receipt(KEY),
    await owner.list(),
    await other.flag(sighting.id),
    await other.deleteByCode(kill.code)
  ]
  expect([sighting.verified, ...successes.map(outcome)]).toEqual([true, ...Array(4).fill('200')])

  const refusals = [
    await owner.report({ ...form, ...ABROAD }),
    await owner.report({ ...form, lng: `${FIX.lng}x`, notes: 'a refused note' }),
    await owner.report({ ...form, photo: photo.subarray(0, -1500) }),
    await other.flag(sighting.id),
    await other.deleteByCode(kill.code),
    await server.install(`${owner.token}!`).deleteByCode(sighting.code),
    await server.get(`/reports?days=${FIX.lat}`),
    await server.get(`/lost/${sighting.code}`),
    await call(`${server.url}/reports/by-code/${sighting.code}%zz`, { method: 'DELETE' })
  ]
  // Killed, so that the write-ahead log is searched too.
  const { stdout, stderr } = await server.stop('SIGKILL')

  const said = Buffer.from(stdout + stderr + JSON.stringify(refusals.map(({ body }) => body)))
  const everything = Buffer.concat([bytesIn(host.cwd), bytesIn(temporary), said])
  const secrets = [
    ...[FIX, ABROAD, EXIF].flatMap(Object.values).flatMap(spellingsOf),
    ...[owner, other].flatMap(({ token }) => [token, Buffer.from(token, 'base64')]),
    ...[String(takenAt), new Date(takenAt).toISOString().slice(0, 23), '2019:03:04', 'Testkamera'],
    Buffer.from(takenAt.toString(16).padStart(12, '0'), 'hex'),
    ...[sighting.code, kill.code, KEY, ADDRESS, 'a refused note']
  ]
  expect(everything.includes('a public note')).toBe(true)
  expect(secrets.filter(secret => everything.includes(secret))).toEqual([])

  const [, ...afterSecretNotice] = stderr
    .trim()
    .split('\n')
    .map(line => JSON.parse(line))
  expect(afterSecretNotice.map(Object.keys)).toEqual(
    refusals.map(() => ['time', 'route', 'status', 'error'])
  )
  expect(afterSecretNotice[4].route).toBe('DELETE /reports/by-code/:code')
})

it.each([
  ['pipe has closed', 'exec "$@" 2> >(exit)'],
  ['disk is full', 'exec "$@" 2> /dev/full']
])("serves on when the log's %s", async (_, script) => {
  const server = await testHost().serve({ command: ['bash', '-c', script, 'bash', ...WOLFMAP] })
  expect(tally(await inSequence(5, () => server.get('/lost')))).toEqual({ '404 no_such_route': 5 })
  expect(outcome(await server.install().report())).toBe('201')
})

it('holds little in memory for a log that nobody reads', () => {
  const stalled = new Writable({ write() {} })
  const log = openLog(stalled)
  for (let line = 0; line < 3000; line++) log({ error: 'x'.repeat(1000) })
  expect(stalled.writableLength).toBeLessThan(1.1 * 2 ** 20)
})
