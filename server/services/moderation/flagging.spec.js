import { randomUUID } from 'node:crypto'

import { FLAG_REASONS } from '../../../rules/status.js'
import { DAY } from '../../../rules/time.js'
import { makePhoto } from '../../../test/photos.js'
import {
  bytesIn,
  inSequence,
  outcome,
  tally,
  tempFolder,
  testServer,
  times
} from '../../../test/server/fixtures.js'
import { JUTLAND } from '../../../test/server/install.js'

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

describe('a flag from the install that sent a kill', () => {
  async function oldKill() {
    const sender = server.install()
    const { id } = (await sender.report({ kind: 'kill', photo: await makePhoto() })).body
    server.clock.advance(2 * DAY)
    server.acceptClock()
    return { id, sender }
  }

  const useUpFlags = async (phone, count) => {
    for (const { id } of await times(count, () =>
      server.report({ observedAt: server.clock.now() })
    ))
      await phone.flag(id)
  }

  it.each(
    Object.entries({
      'at first': () => {},
      'a second time': (phone, id) => phone.flag(id),
      'after a dismissal': async (phone, id) => {
        await phone.flag(id, 'offensive')
        server.moderation.dismiss(id)
      },
      'after an approval': (phone, id) => server.moderation.approve(id),
      'in a pause': () => server.moderation.pause('flags'),
      'under a block': phone => server.blockToken(phone.token),
      'as the last of the day': phone => useUpFlags(phone, 29),
      'past the limit': phone => useUpFlags(phone, 30)
    }).flatMap(entry => FLAG_REASONS.map(reason => [reason, ...entry]))
  )("is answered as a stranger's: %s, %s", async (reason, _, prepare) => {
    const [own, other] = [await oldKill(), await oldKill()]
    const next = await server.report({ observedAt: server.clock.now() })

    const [sender, stranger] = await inSequence(2, async turn => {
      const [phone, id] = turn === 0 ? [own.sender, own.id] : [server.install(), other.id]
      server.moderation.resume()
      await prepare(phone, id)
      const answers = await inSequence(2, () => phone.flag(id, reason))
      const { status, covered } = await server.onMap(id)
      return [
        answers.map(answer => [outcome(answer), answer.body.status, answer.body.report?.covered]),
        [status, covered, outcome(await phone.flag(next.id))]
      ]
    })
    expect(sender).toEqual(stranger)
  })

  it('is not counted towards Disputed', async () => {
    const { id, sender } = await oldKill()
    await times(2, () => server.install().flag(id))

    expect((await sender.flag(id)).body.status).toBe('active')
    expect(flagCount(id)).toBe(2)
    expect((await server.install().flag(id)).body.status).toBe('disputed')
  })

  it('stores nothing of the install', async () => {
    const dataDir = tempFolder()
    server = await testServer({ dataDir })
    const { id, sender } = await oldKill()
    await sender.flag(id, 'offensive')

    expect(server.moderation.show(id).flags).toMatchObject([{ source: 'sender', counted: false }])
    expect(bytesIn(dataDir).includes(server.keyring.hashToken(sender.token))).toBe(false)
  })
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

  it('in a pause covers the report and reaches review, but never counts', async () => {
    server.moderation.pause('flags')
    expect(outcome(await server.install().flag(id, 'wrong'))).toBe('503 paused')
    const answers = await times(3, () => server.install().flag(id, 'offensive'))

    expect(answers.map(({ body }) => body.report)).toMatchObject(
      Array(3).fill({ status: 'active', covered: true })
    )
    expect(server.moderation.awaitingReview()).toMatchObject([{ id, offensiveFlags: 3 }])
    server.moderation.resume()
    expect((await server.install().flag(id)).body.status).toBe('active')
  })

  it('is not what an unknown reason is taken for', async () => {
    expect((await server.install().flag(id, 'rude')).body.message).toBe('Ugyldigt felt: reason')
    expect(flagCount(id)).toBe(0)
  })
})
