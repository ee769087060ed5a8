import { once } from 'node:events'
import { connect } from 'node:net'
import { Readable } from 'node:stream'
import { setTimeout as sleep } from 'node:timers/promises'

import { makePhoto } from '../../test/photos.js'
import {
  eventually,
  inSequence,
  outcome,
  tally,
  testServer,
  times
} from '../../test/server/fixtures.js'
import { encodeMultipart, MULTIPART } from '../../test/server/http.js'
import { reportBody } from '../../test/server/install.js'

const MB = 2 ** 20
const TOO_LARGE = '413 too_large'
const USUAL_UPLOADS = { env: { ADDRESS_UPLOADS_AT_ONCE: '' } }
const CUT_OFF = { code: 'ECONNRESET' }

const paddedPhoto = async bytes => Buffer.concat([await makePhoto()], bytes)
const unfinished = body => body.subarray(0, -100)

function post(server, body, headers) {
  const { request, answer } = server.install().openReport({ headers })
  request.end(body)
  return answer
}

describe('size', () => {
  it('refuses a declared gigabyte before any of it is sent', async () => {
    const server = await testServer()
    const { request, answer } = server
      .install()
      .openReport({ headers: { 'content-length': 1024 * MB } })
    request.flushHeaders()
    expect(outcome(await answer)).toBe(TOO_LARGE)
  })

  it.each([
    ['photo', unfinished(reportBody({ photo: Buffer.alloc(200) }))],
    ['field', unfinished(reportBody({ notes: 'a'.repeat(200) }))],
    ['preamble', Buffer.from('x')]
  ])('refuses an endless %s, and stops reading it', async (_, start) => {
    const server = await testServer()
    const { request, answer } = server.install().openReport()
    let sent = 0
    const filler = Buffer.alloc(MB, 'a')
    request.write(start)
    new Readable({
      read() {
        sent += MB
        this.push(filler)
      }
    }).pipe(request)

    expect(outcome(await answer)).toBe(TOO_LARGE)
    expect(sent).toBeLessThan(100 * MB)
  })

  it('refuses 10,000 fields', async () => {
    const fields = Array.from({ length: 10_000 }, (_, index) => [`field${index}`, 'x'])
    expect(outcome(await post(await testServer(), encodeMultipart(fields)))).toBe(TOO_LARGE)
  })
})

it.each([
  ['JSON', '{"kind":"sighting"}', { 'content-type': 'application/json' }],
  ['no boundary', reportBody(), { 'content-type': 'multipart/form-data' }],
  ['nothing', ''],
  ['a form with no end', unfinished(reportBody({ photo: Buffer.alloc(500) }))],
  ['a field twice', encodeMultipart(['sighting', 'kill'].map(kind => ['kind', kind]))],
  ['two photos', encodeMultipart(Array(2).fill(['photo', Buffer.alloc(9)]))],
  ['__proto__', reportBody({ ['__proto__']: 'x', kind: undefined })]
])('refuses a body of %s', async (_, body, headers = {}) => {
  expect(outcome(await post(await testServer(), body, headers))).toBe('400 invalid')
})

describe('a weak signal', () => {
  it('cuts off a stalled upload, and then has no receipt for it', async () => {
    const server = await testServer({ env: { UPLOAD_STALL_SECONDS: '1' } })
    const phone = server.install()
    const { request, answer } = phone.openReport({ key: 'form' })
    request.write(unfinished(reportBody({ photo: await makePhoto() })))

    await expect(answer).rejects.toMatchObject(CUT_OFF)
    expect(outcome(await phone.receipt('form'))).toBe('404 not_found')
  })

  it('accepts an upload that outlasts the stall limit but keeps moving', async () => {
    const server = await testServer({ env: { UPLOAD_STALL_SECONDS: '2' } })
    const body = reportBody({ photo: await paddedPhoto(400_000) })
    const { request, answer } = server.install().openReport()
    for (let start = 0; start < body.length; start += 10_000) {
      request.write(body.subarray(start, start + 10_000))
      await sleep(60)
    }
    request.end()
    expect(outcome(await answer)).toBe('201')
  })

  it.each(['keep-alive', 'close'])(
    'gets an early refusal to a phone that reads only after sending (%s)',
    async connection => {
      const server = await testServer()
      const { token } = server.install()
      server.blockToken(token)
      const body = reportBody({ photo: await paddedPhoto(700_000) })
      const socket = connect(new URL(server.url).port, '127.0.0.1').pause()
      const write = bytes =>
        new Promise((resolve, reject) =>
          socket.write(bytes, fault => (fault ? reject(fault) : resolve()))
        )

      await write(
        `POST /reports HTTP/1.1\r\nHost: x\r\nConnection: ${connection}\r\n` +
          `X-Install-Token: ${token}\r\nContent-Type: ${MULTIPART}\r\n` +
          `Content-Length: ${body.length}\r\n\r\n`
      )
      await eventually(() => expect(server.logs).toMatchObject([{ status: 403 }]))
      for (let start = 0; start < body.length; start += 50_000) {
        await write(body.subarray(start, start + 50_000))
      }

      const [answer] = await once(socket.resume(), 'data')
      socket.destroy()
      expect(String(answer)).toMatch(/^HTTP\/1.1 403/)
    }
  )
})

it('refuses large uploads when memory is short, while reads and usual reports go on', async () => {
  const server = await testServer()
  const body = reportBody({ photo: await paddedPhoto(14 * MB) })
  const uploads = await times(8, (_, turn) => server.installAt(10 + turn).openReport())
  for (const { request } of uploads) request.write(unfinished(body))

  const refused = await Promise.race(uploads.map(({ answer }) => answer))
  expect([outcome(refused), refused.headers['retry-after']]).toEqual(['503 unavailable', '30'])
  const { id } = await server.report({ photo: await paddedPhoto(700_000) })
  expect(await server.map()).toMatchObject([{ id }])

  for (const { request } of uploads) request.destroy()
  await Promise.allSettled(uploads.map(({ answer }) => answer))
  await eventually(async () => expect(outcome(await post(server, body))).toBe('201'))
})

it.each([
  ['128 uploads that stop just short of 1 MB', 1, 128, MB - 2000],
  ['600 uploads that send next to nothing', 1, 600, 4000],
  ['2,250 uploads that send only their headers', 5, 2250, 0]
])('accepts honest sends during %s, from %d addresses', async (_, addresses, count, bytes) => {
  const server = await testServer(USUAL_UPLOADS)
  const start = bytes ? unfinished(reportBody({ photo: await paddedPhoto(bytes) })) : ''
  const uploads = await times(count, (_, turn) =>
    server.installAt(60 + (turn % addresses)).openReport()
  )
  await times(count, (_, turn) => new Promise(sent => uploads[turn].request.write(start, sent)))
  await eventually(() => expect(server.logs).toHaveLength(count - 8 * addresses))
  expect(outcome(await Promise.race(uploads.map(({ answer }) => answer)))).toBe('503 unavailable')

  const photo = await paddedPhoto(300_000)
  const answers = await times(30, (_, turn) => server.installAt(100 + turn).report({ photo }))
  for (const { request } of uploads) request.destroy()
  await Promise.allSettled(uploads.map(({ answer }) => answer))
  expect(tally(answers)).toEqual({ 201: 30 })
})

it('gives all room back when uploads have ended', async () => {
  const server = await testServer(USUAL_UPLOADS)
  const answers = await inSequence(2100, () => post(server, ''))
  expect(tally(answers)).toEqual({ '400 invalid': 2100 })
})
