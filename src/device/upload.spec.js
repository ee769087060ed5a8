import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

import multipart from '@fastify/multipart'
import Fastify from 'fastify'

import { phone } from '../../test/phone/phone'
import { makePhoto } from '../../test/photos'
import { createPhoto, discardPhoto, photoUri, pickOriginal } from './photo'
import { upload } from './upload'

const FIELDS = { lat: '56.31234', notes: 'To ulve ved åen 🐺\r\n--\r\n', empty: '' }

let server, url, received

beforeAll(async () => {
  server = Fastify({ forceCloseConnections: true })
  server.register(multipart, { attachFieldsToBody: 'keyValues' })
  server.post('/reports', async ({ headers, body }, reply) => {
    received = { headers, body }
    return reply.code(201).send('Modtaget på serveren')
  })
  server.post('/moved', (_, reply) => reply.redirect('/reports', 307))
  url = `${await server.listen({ host: '127.0.0.1', port: 0 })}/reports`
})

afterAll(() => server.close())

beforeEach(() => {
  received = null
})

// Resolves to the answer, or to the reason that there is none.
const send = options =>
  upload({
    url,
    headers: { 'idempotency-key': 'first' },
    fields: FIELDS,
    photo: null,
    onProgress() {},
    signal: new AbortController().signal,
    ...options
  }).catch(error => error.reason)

async function pickedPhoto() {
  phone.gallery.next = await makePhoto()
  return createPhoto(await pickOriginal())
}

test('delivers headers, text and photo unchanged, and tells how far it is', async () => {
  const photo = await pickedPhoto()
  const onProgress = jest.fn()

  const answer = await send({ photo, onProgress })

  expect(answer).toMatchObject({ status: 201, text: 'Modtaget på serveren' })
  expect(received.headers).toMatchObject({
    'idempotency-key': 'first',
    'cache-control': 'no-store'
  })
  expect(received.body).toEqual({ ...FIELDS, photo: readFileSync(fileURLToPath(photoUri(photo))) })
  expect(onProgress.mock.calls).toEqual([[expect.closeTo(0.5)], [1]])
})

test('resolves a refusal, with its wait', async () => {
  phone.network.answerNextWith({ status: 429, headers: { 'retry-after': '120' }, body: '{}' })
  const { status, headers, text } = await send()
  expect([status, headers.get('retry-after'), text]).toEqual([429, '120', '{}'])
})

test('does not take the position along to where it is redirected', async () => {
  expect(await send({ url: url.replace('reports', 'moved') })).toMatchObject({ status: 307 })
  expect(received).toBeNull()
})

test('fails offline, and when the answer is lost', async () => {
  await phone.setOnline(false)
  expect(await send()).toBe('no_answer')

  await phone.setOnline(true)
  phone.network.dropNextAnswer()
  expect(await send()).toBe('no_answer')
  expect(received.body).toEqual(FIELDS)
})

test('sends nothing if the photo has gone, or the person has cancelled', async () => {
  const photo = await pickedPhoto()
  await discardPhoto(photo)

  expect(await send({ photo })).toBe('photo_gone')
  expect(await send({ signal: AbortSignal.abort() })).toBe('cancelled')
  expect(phone.requests).toEqual([])
})

describe('on a weak signal', () => {
  let release

  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })
    release = phone.network.stallNext()
  })

  afterEach(() => jest.useRealTimers())

  test('keeps the position off the disk, and can be cancelled', async () => {
    const controller = new AbortController()
    const answer = send({ signal: controller.signal })
    await jest.advanceTimersByTimeAsync(1000)
    expect(phone.files()).toEqual([])

    controller.abort()
    expect(await answer).toBe('cancelled')
  })

  test('gives up when nothing has moved for 45 seconds', async () => {
    const answer = send()
    await jest.advanceTimersByTimeAsync(45_000)
    expect(await answer).toBe('no_answer')
  })

  test('goes on for as long as something moves', async () => {
    const answer = send()
    for (const fraction of [0.6, 0.7, 0.8, 0.9]) {
      await jest.advanceTimersByTimeAsync(44_000)
      phone.network.moveUploads(fraction)
    }
    release()
    expect(await answer).toMatchObject({ status: 201 })
  })

  test('lets a large body drain from the system’s buffer', async () => {
    const answer = send({ fields: { notes: 'a'.repeat(400_000) } })
    await jest.advanceTimersByTimeAsync(1000)
    phone.network.moveUploads(1)
    await jest.advanceTimersByTimeAsync(90_000)
    release()
    expect(await answer).toMatchObject({ status: 201 })
  })
})
