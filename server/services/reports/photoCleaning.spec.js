import { crc32 } from 'node:zlib'
import sharp from 'sharp'

import { isUpright, makePhoto } from '../../../test/photos.js'
import { eventually, outcome, tally, testServer, times } from '../../../test/server/fixtures.js'
import { JUTLAND } from '../../../test/server/install.js'
import { cleanPhoto } from './photoCleaning.js'

let server
beforeEach(async () => (server = await testServer()))

async function served(photo, query = '') {
  const { photoUrl } = await server.onMap((await server.report({ photo })).id)
  return server.get(photoUrl + query)
}

const blank = () => sharp({ create: { width: 8, height: 8, channels: 4, background: '#0000' } })

// Only the header has this size, so decoding it would give 415 and not 413.
async function pngClaiming(width, height) {
  const png = await blank().png().toBuffer()
  png.writeUInt32BE(width, 16)
  png.writeUInt32BE(height, 20)
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29)
  return png
}

it.each([1, 2, 3, 4, 5, 6, 7, 8])('turns orientation %d upright', async orientation => {
  const { body } = await served(await makePhoto({ width: 80, height: 60, orientation }))
  expect(await sharp(body).metadata()).toMatchObject({ width: 80, height: 60 })
  expect(await isUpright(body)).toBe(true)
})

it.each([
  ['', 1600, 1200],
  ['?size=small', 480, 360]
])('serves %p fitted, uncached and with no metadata', async (query, width, height) => {
  const tagged = await makePhoto({ width: 2000, height: 1500, ...JUTLAND })
  const { headers, body } = await served(Buffer.concat([tagged, Buffer.from('trailer')]), query)
  const { exif, xmp, iptc, icc, ...image } = await sharp(body).metadata()

  expect(image).toMatchObject({ format: 'jpeg', width, height })
  expect([exif, xmp, iptc, icc].filter(Boolean)).toEqual([])
  expect(body.includes('trailer')).toBe(false)
  expect(headers).toMatchObject({ 'content-type': 'image/jpeg', 'cache-control': 'no-store' })
  expect(headers).not.toHaveProperty('last-modified')
})

it.each(['png', 'webp'])('takes %s by content, and makes clear pixels white', async format => {
  const { body } = await served(await blank().toFormat(format).toBuffer())
  expect([...(await sharp(body).raw().toBuffer()).subarray(0, 3)]).toEqual([255, 255, 255])
})

it('takes a JPEG with stray bytes between its segments, as some cameras write', async () => {
  const jpeg = await makePhoto()
  const scan = jpeg.lastIndexOf(Buffer.from([0xff, 0xda]))
  const odd = Buffer.concat([jpeg.subarray(0, scan), Buffer.from([1, 2, 3]), jpeg.subarray(scan)])
  expect(await isUpright((await served(odd)).body)).toBe(true)
})

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'
const UNREADABLE = '415 unreadable_photo'

it.each([
  ['an empty part', UNREADABLE, () => Buffer.alloc(0)],
  ['text', UNREADABLE, () => 'a wolf'],
  ['an SVG named .jpg', UNREADABLE, () => Buffer.from(SVG)],
  ['a GIF', UNREADABLE, () => blank().gif().toBuffer()],
  ['a TIFF', UNREADABLE, () => blank().tiff().toBuffer()],
  ['a cut-off JPEG', UNREADABLE, async () => (await makePhoto()).subarray(0, -1500)],
  ['just over 64 megapixels', '413 too_large', () => pngClaiming(8001, 8000)],
  ['250 megapixels', '413 too_large', () => pngClaiming(20_000, 12_500)],
  ['8,000,000 by 2 pixels', '413 too_large', () => pngClaiming(8_000_000, 2)],
  ['2 by 32,769 pixels', '413 too_large', () => pngClaiming(2, 32_769)],
  ['a byte over 15 MB', '413 too_large', () => Buffer.alloc(15 * 2 ** 20 + 1)]
])('refuses %s with %s, and stores nothing', async (_, refusal, make) => {
  expect(outcome(await server.install().report({ photo: await make() }))).toBe(refusal)
  expect(server.store.reports.count()).toBe(0)
  expect(server.store.photos.keys()).toEqual([])
})

it('refuses huge photos while a few are queued, but not usual ones', async () => {
  const [huge, usual] = [await blank().resize(4100, 4100).jpeg().toBuffer(), await makePhoto()]
  const results = await Promise.allSettled(
    [usual, ...Array(12).fill(huge), usual].map((photo, network) => cleanPhoto(photo, network))
  )
  const endings = results.map(({ reason }) => reason?.code ?? 'cleaned')

  expect(new Set(endings.slice(1, -1))).toEqual(new Set(['cleaned', 'unavailable']))
  expect([endings[0], endings.at(-1)]).toEqual(['cleaned', 'cleaned'])
})

it.each([
  [32_768, 2],
  [2, 32_768],
  [16_000, 1000]
])('takes a panorama of %d by %d', async (width, height) => {
  const { body } = await served(
    await blank().resize(width, height, { fit: 'fill' }).png().toBuffer()
  )
  const image = await sharp(body).metadata()
  expect(Math.max(image.width, image.height)).toBe(1600)
})

it('accepts honest kills while one address sends cut-off PNGs in 80 loops', async () => {
  const cutOff = (await blank().resize(2000, 2000).png().toBuffer()).subarray(0, -200)
  const photo = await makePhoto()
  let isFlooding = true
  const flood = times(80, async () => {
    while (isFlooding) await server.installAt(66).report({ photo: cutOff })
  })
  await eventually(() =>
    expect(server.logs).toContainEqual(expect.objectContaining({ status: 503 }))
  )

  const answers = await times(20, (_, turn) =>
    server.installAt(100 + turn).report({ kind: 'kill', photo })
  )
  isFlooding = false
  await flood
  expect(tally(answers)).toEqual({ 201: 20 })
})

it('answers a bug with 500 and its stack frames, not with "unreadable"', async () => {
  const photo = await makePhoto()
  const flatten = jest.spyOn(sharp.prototype, 'flatten').mockImplementation(() => {
    throw new TypeError('at 56.31234')
  })
  const answer = await server.install().report({ photo })
  flatten.mockRestore()

  expect(outcome(answer)).toBe('500 internal')
  const frames = expect.arrayContaining([expect.stringContaining('photoCleaning.js')])
  expect(server.logs).toEqual([{ route: 'POST /reports', status: 500, error: 'TypeError', frames }])
  expect(JSON.stringify([server.logs, answer.body])).not.toContain('56.31234')
})

it('takes a file of exactly 15 MB', async () => {
  expect((await served(Buffer.concat([await makePhoto()], 15 * 2 ** 20))).status).toBe(200)
})

it('has no photo for a report without one, nor for a path in place of an id', async () => {
  for (const id of [(await server.report()).id, '..%2Fsecret']) {
    expect(outcome(await server.get(`/reports/${id}/photo`))).toBe('404 not_found')
  }
})
