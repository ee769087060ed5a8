import { randomUUID } from 'node:crypto'

import { DAY } from '../../rules/time.js'
import { makePhoto } from '../../test/photos.js'
import { JUTLAND } from '../../test/server/install.js'
import { testServer, inSequence, outcome, tally, times } from '../../test/server/fixtures.js'

let server
beforeEach(async () => (server = await testServer()))

const flagCount = id => server.moderation.show(id).flagCount

it.each([
  ['an unverified sighting', {}],
  ['a verified sighting', { exifLat: JUTLAND.lat, exifLng: JUTLAND.lng, exifTakenAt: Date.now() }],
  ['a kill', { kind: 'kill' }]
])('disputes %s at the third flag, and changes nothing else', async (_, fields) => {
  const { id } = await server.report({ photo: await makePhoto(), ...fields })
  const before = await server.onMap(id)

  for (const status of ['active', 'active', 'disputed', 'disputed']) {
    expect((await server.install().flag(id)).body).toEqual({
      status,
      report: { ...before, status }
    })
    expect(await server.onMap(id)).toEqual({ ...before, status })
  }
})

it('counts 50 tokens at once as 50', async () => {
  const { id } = await server.report()
  expect(tally(await times(50, () => server.install().flag(id)))).toEqual({ 200: 50 })
  expect(flagCount(id)).toBe(50)
})

it('counts one token 50 times at once as 1', async () => {
  const { id } = await server.report()
  const phone = server.install()
  expect(tally(await times(50, () => phone.flag(id)))).toEqual({
    200: 1,
    '409 already_flagged': 49
  })
  expect(flagCount(id)).toBe(1)
})

it("refuses the report's creator", async () => {
  const phone = server.install()
  const { id } = (await phone.report()).body
  expect(outcome(await phone.flag(id))).toBe('409 own_report')
  expect(flagCount(id)).toBe(0)
})

it('finds no unknown, deleted or expired report', async () => {
  const [deleted, expired] = await times(2, () => server.report())
  await server.install().deleteByCode(deleted.code)
  server.clock.advance(30 * DAY)

  for (const id of [randomUUID(), 'nonsense', deleted.id, expired.id]) {
    expect(outcome(await server.install().flag(id))).toBe('404 not_found')
  }
})

it('after a dismissal, refuses the old flaggers and takes three new ones', async () => {
  const { id } = await server.report()
  const flaggers = await times(3, () => server.install())
  for (const phone of flaggers) await phone.flag(id)
  server.moderation.dismiss(id)

  expect((await server.onMap(id)).status).toBe('active')
  for (const phone of flaggers) expect(outcome(await phone.flag(id))).toBe('409 already_flagged')
  const answers = await inSequence(3, () => server.install().flag(id))
  expect(answers.map(({ body }) => body.status)).toEqual(['active', 'active', 'disputed'])
})

it("refuses a blocked source's reports and flags, but lets it delete", async () => {
  const phone = server.install()
  const { code } = (await phone.report()).body
  const { id } = await server.report()
  server.blockToken(phone.token)

  const blocked = { status: 403, body: { error: 'blocked', message: 'Indsendelse blokeret' } }
  expect(await phone.report()).toMatchObject(blocked)
  expect(await phone.flag(id)).toMatchObject(blocked)
  expect(outcome(await phone.deleteByCode(code))).toBe('200')
})

it('tells the retry of a flag that it arrived, also in a pause', async () => {
  const { id } = await server.report()
  const phone = server.install()
  await phone.flag(id)
  server.moderation.pause('flags')
  expect(outcome(await phone.flag(id))).toBe('409 already_flagged')
})

describe('a flag for offensive content', () => {
  let id
  beforeEach(async () => ({ id } = await server.report({ notes: 'En trussel' })))

  it('covers the report for everyone at once, and changes nothing else', async () => {
    const before = await server.onMap(id)
    const { body } = await server.install().flag(id, 'offensive')
    expect([body.report, await server.onMap(id)]).toEqual(
      Array(2).fill({ ...before, covered: true })
    )
  })

  it('counts towards Disputed with the other reason, once for each install', async () => {
    const phone = server.install()
    await phone.flag(id, 'offensive')
    expect(outcome(await phone.flag(id, 'wrong'))).toBe('409 already_flagged')
    await server.install().flag(id, 'wrong')
    expect((await server.install().flag(id)).body.report).toMatchObject({
      status: 'disputed',
      covered: true
    })
  })

  it('is not what an unknown reason is taken for', async () => {
    expect((await server.install().flag(id, 'rude')).body.message).toBe('Ugyldigt felt: reason')
    expect(flagCount(id)).toBe(0)
  })
})
