import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'

import { DAY } from '../../../rules/time.js'
import { makePhoto } from '../../../test/photos.js'
import {
  inSequence,
  outcome,
  tally,
  tempFolder,
  testServer,
  times
} from '../../../test/server/fixtures.js'
import { reportBody } from '../../../test/server/install.js'

let server
let phone
let photo
beforeAll(async () => (photo = await makePhoto()))
beforeEach(async () => {
  server = await testServer()
  phone = server.install()
})

// Stops the next report just before its photo is saved. Resolves, once it is there, to `resume`.
function holdNextSave() {
  const { save } = server.store.photos
  return new Promise(onHeld => {
    jest
      .spyOn(server.store.photos, 'save')
      .mockImplementationOnce((...args) => new Promise(onHeld).then(() => save(...args)))
  })
}

describe('a repeated send', () => {
  it('gets the first receipt, and draws no new offset', async () => {
    const first = await phone.report({ key: 'form', kind: 'kill', photo })
    const map = await server.map()
    const again = await phone.report({ key: 'form', kind: 'kill', photo, wolfCount: 5 })

    expect([first.status, again.status]).toEqual([201, 200])
    expect(again.body).toEqual(first.body)
    expect(await server.map()).toEqual(map)
  })

  it('spends no quota, and is answered despite limits, blocks, a pause and bad fields', async () => {
    const first = await phone.report({ key: 'form' })
    await times(10, () => phone.report({ key: 'form' }))
    expect(tally(await inSequence(5, () => phone.report()))).toEqual({
      201: 4,
      '429 rate_limited': 1
    })

    server.blockToken(phone.token)
    server.moderation.pause('reports')
    expect(await phone.report({ key: 'form', lat: 'x' })).toMatchObject({
      status: 200,
      body: first.body
    })
  })

  it('makes one report and one photo when many come at once', async () => {
    const answers = await times(10, () => phone.report({ key: 'form', photo }))

    expect(tally(answers)).toEqual({ 201: 1, 200: 9 })
    expect(new Set(answers.map(({ body }) => body.code)).size).toBe(1)
    expect(server.store.photos.keys()).toHaveLength(1)
    expect(tally(await inSequence(4, () => phone.report()))).toEqual({ 201: 4 })
  })

  it('is not held up by an earlier try that hangs in mid-upload', async () => {
    const body = reportBody({ photo })
    const hanging = phone.openReport({ key: 'form' })
    hanging.request.write(body.subarray(0, 1000))

    const retry = await phone.report({ key: 'form', photo })
    hanging.request.end(body.subarray(1000))

    expect(retry.status).toBe(201)
    expect(await hanging.answer).toMatchObject({ status: 200, body: retry.body })
  })

  it('is a new send under another token, or after a refusal', async () => {
    expect((await phone.report({ key: 'form', lat: 0 })).status).toBe(400)
    const answers = [
      await phone.report({ key: 'form' }),
      await server.install().report({ key: 'form' })
    ]
    expect(tally(answers)).toEqual({ 201: 2 })
  })
})

describe('a send whose connection drops while it is being stored', () => {
  it.each([
    ['/receipt', () => phone.receipt('form')],
    ['a repeat that would be refused', () => phone.report({ key: 'form', lat: 'x' })]
  ])('is waited for by %s', async (_, ask) => {
    const held = holdNextSave()
    const { request, answer } = phone.openReport({ key: 'form' })
    request.end(reportBody({ photo }))
    const resume = await held
    request.destroy()
    await expect(answer).rejects.toMatchObject({ code: 'ECONNRESET' })

    const asked = ask()
    await sleep(100)
    resume()

    const { status, body } = await asked
    expect(status).toBe(200)
    expect((await phone.deleteByCode(body.code)).body).toEqual({ id: body.id })
  })
})

it('refuses a source that is blocked while its photo is stored', async () => {
  const held = holdNextSave()
  const answer = phone.report({ photo })
  const resume = await held
  server.blockToken(phone.token)
  resume()

  expect(outcome(await answer)).toBe('403 blocked')
  expect(server.store.photos.keys()).toEqual([])
})

it('finishes storing a report before it stops, also when the phone has gone', async () => {
  const dataDir = tempFolder()
  server = await testServer({ dataDir })
  const held = holdNextSave()
  const answer = server.install().report({ photo })
  const resume = await held
  const stopped = server.stop()
  await expect(answer).rejects.toMatchObject({ code: 'ECONNRESET' })
  await sleep(100)
  resume()
  await stopped

  expect(await (await testServer({ dataDir })).map()).toHaveLength(1)
})

it("derives a code from the form's key too, so that the token alone does not give it", () => {
  const codeFor = key => server.keyring.drawCode({ token: phone.token, key }, 0)
  expect(codeFor('one form')).not.toBe(codeFor('another'))
})

it('draws again when a code is taken, and repeats that second code', async () => {
  const { drawCode } = server.keyring
  const taken = await server.report()
  jest
    .spyOn(server.keyring, 'drawCode')
    .mockImplementation((send, draw) => (draw === 0 ? taken.code : drawCode(send, draw)))

  const { body } = await phone.report({ key: 'form' })
  expect(body.code).not.toBe(taken.code)
  await phone.deleteByCode(taken.code)
  expect((await phone.receipt('form')).body).toEqual(body)
  expect((await phone.deleteByCode(body.code)).body).toEqual({ id: body.id })
})

it("gives no new report a deleted report's code", async () => {
  const { drawCode } = server.keyring
  const { code } = await server.report()
  await phone.deleteByCode(code)
  jest
    .spyOn(server.keyring, 'drawCode')
    .mockImplementation((send, draw) => (draw === 0 ? code : drawCode(send, draw)))

  expect((await server.report()).code).not.toBe(code)
})

describe('GET /receipt', () => {
  it('knows only the same token and key, and creates nothing', async () => {
    await phone.report({ key: 'form' })

    expect(outcome(await phone.receipt('other'))).toBe('404 not_found')
    expect(outcome(await server.install().receipt('form'))).toBe('404 not_found')
    expect(await server.map()).toHaveLength(1)
  })

  it.each([undefined, '', 'k'.repeat(201)])('refuses a bad key (%#)', async key => {
    expect((await phone.receipt(key)).body).toEqual({
      error: 'invalid',
      message: 'Ugyldigt felt: idempotency-key'
    })
  })

  it('answers after a restart and after expiry, until the report is deleted', async () => {
    const dataDir = tempFolder()
    const first = await testServer({ dataDir })
    const { body } = await first.install(phone.token).report({ key: 'form' })
    await first.stop()

    const later = await testServer({ dataDir, clockAhead: 179 * DAY })
    const samePhone = later.install(phone.token)
    later.acceptClock()
    expect(later.store.reports.byId(body.id).tokenHash).toBeNull()
    expect(await samePhone.receipt('form')).toMatchObject({
      status: 200,
      body: { ...body, report: null }
    })

    await samePhone.deleteByCode(body.code)
    expect(outcome(await samePhone.receipt('form'))).toBe('404 not_found')
  })
})

it('refuses a retry without waiting for a first try that hangs', async () => {
  const phone = (await testServer()).install()
  const hanging = phone.openReport({ key: 'one-form', headers: { expect: '100-continue' } })
  await once(hanging.request, 'continue')

  expect(outcome(await phone.report({ key: 'one-form', wolfCount: 0 }))).toBe('400 invalid')
  hanging.request.end(reportBody())
  expect(outcome(await hanging.answer)).toBe('201')
})
