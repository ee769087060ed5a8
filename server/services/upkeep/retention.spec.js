import { hash } from 'node:crypto'

import { DAY, HOUR, MINUTE } from '../../../rules/time.js'
import { makePhoto } from '../../../test/photos.js'
import {
  bytesIn,
  outcome,
  photoFiles,
  tempFolder,
  testServer,
  times
} from '../../../test/server/fixtures.js'
import { sourceOf } from '../moderation/review.js'

let dataDir
let server
let receipt
let tokenHashes

// One disputed report with a photo. The first hash is its creator's.
beforeEach(async () => {
  dataDir = tempFolder()
  server = await testServer({ dataDir })
  const [creator, ...flaggers] = await times(4, () => server.install())
  receipt = (await creator.report({ notes: 'ved åen', photo: await makePhoto() })).body
  for (const phone of flaggers) await phone.flag(receipt.id)
  tokenHashes = [creator, ...flaggers].map(({ token }) => server.keyring.hashToken(token))
})

async function restartAfter(ms) {
  await server.stop()
  server = await testServer({ dataDir, clockAhead: ms })
  server.acceptClock()
}

const tracesOf = values => values.filter(value => bytesIn(dataDir).includes(value))

it('shows a report until 30 days, and hides it then without waiting for the job', async () => {
  const photoStatus = async () => (await server.get(`/reports/${receipt.id}/photo`)).status
  await restartAfter(30 * DAY - 5 * MINUTE)
  expect([(await server.map()).length, await photoStatus()]).toEqual([1, 200])

  server.clock.advance(5 * MINUTE)
  expect([(await server.map()).length, await photoStatus()]).toEqual([0, 404])
  expect(server.store.reports.byId(receipt.id).status).toBe('disputed')
})

it('hides the photo and refuses flags once the observation is too old for any list', async () => {
  const { id } = await server.report({
    observedAt: Date.now() - 29 * DAY,
    photo: await makePhoto()
  })
  server.clock.advance(DAY + MINUTE)

  const answers = [await server.get(`/reports/${id}/photo`), await server.install().flag(id)]
  expect(answers.map(outcome)).toEqual(['404 not_found', '404 not_found'])
})

it('lists and limits rightly after a clock that ran ahead is set back', async () => {
  const phone = server.install()
  server.clock.advance(10 * DAY)
  await times(5, () => phone.report({ observedAt: server.clock.now() }))
  expect(await server.map({ days: 2 })).toHaveLength(5)
  server.clock.advance(-10 * DAY)

  expect(await server.map({ days: 2 })).toMatchObject([{ id: receipt.id }])
  expect(outcome(await phone.report())).toBe('201')
})

it('unlinks every token at 30 days, keeps the count, and still deletes by code', async () => {
  await restartAfter(30 * DAY)

  expect(server.moderation.show(receipt.id)).toMatchObject({
    status: 'expired',
    source: null,
    flagCount: 3,
    flags: [{ source: null }, { source: null }, { source: null }]
  })
  const { createdAt, flags } = server.moderation.show(receipt.id)
  expect(flags.filter(flag => flag.createdAt !== createdAt)).toEqual([])
  expect(() => server.moderation.dismiss(receipt.id)).toThrow('expired')
  expect(outcome(await server.install().deleteByCode(receipt.code))).toBe('200')
})

it('erases the hashes of idle tokens, but not of blocked ones', async () => {
  const [creator] = tokenHashes
  server.moderation.block(sourceOf(creator))
  await restartAfter(31 * DAY)
  expect(tracesOf(tokenHashes)).toEqual([creator])
})

it('drops the times of failed codes after an hour', async () => {
  const failedCodes = () =>
    server.store.counters.since(0).filter(row => row.action === 'failedCode')
  await server.install().deleteByCode('AAAAAA')
  await restartAfter(55 * MINUTE)
  expect(failedCodes()).toHaveLength(1)
  await restartAfter(60 * MINUTE)
  expect(failedCodes()).toEqual([])
})

it('keeps a report until 180 days, and then leaves nothing', async () => {
  await restartAfter(179 * DAY)
  expect(photoFiles(dataDir)).toHaveLength(2)
  expect(tracesOf([receipt.id, 'ved åen'])).toHaveLength(2)

  server.runFor(DAY)
  await server.stop()
  expect(tracesOf([receipt.id, 'ved åen', ...tokenHashes])).toEqual([])
  expect(photoFiles(dataDir)).toEqual([])
})

it('erases a removal when the report would have gone, and its tombstones after 180 days', async () => {
  const tombstone = hash('sha256', server.keyring.hashCode(receipt.code))
  await restartAfter(10 * DAY)
  server.moderation.remove(receipt.id)
  await restartAfter(179 * DAY)
  expect(server.moderation.show(receipt.id).status).toBe('removed')

  await restartAfter(180 * DAY)
  expect(tracesOf([receipt.id, tombstone])).toEqual([tombstone])
  await restartAfter(191 * DAY)
  expect(tracesOf([tombstone])).toEqual([])
})

describe('a kill', () => {
  let phone
  let kill

  // The same install sent a sighting from home and set a flag, three days before the kill.
  beforeEach(async () => {
    phone = server.install()
    await phone.report()
    await phone.flag(receipt.id)
    await restartAfter(3 * DAY)
    const fields = { kind: 'kill', photo: await makePhoto(), observedAt: server.clock.now() }
    kill = (await server.install(phone.token).report(fields)).body
  })

  it('has a source that can be blocked for 48 hours', async () => {
    await restartAfter(3 * DAY + 47 * HOUR)
    server.moderation.block(server.moderation.show(kill.id).source)
    expect(outcome(await server.install(phone.token).report())).toBe('403 blocked')
  })

  it('shares no hash and no date with the rest of its install after that', async () => {
    await restartAfter(3 * DAY + 48 * HOUR)
    const { tokenHash, ownerHash, createdAt } = server.store.reports.byId(kill.id)
    const [sighting] = server.store.reports.sent({
      tokenHash: server.keyring.hashToken(phone.token)
    })
    const dateOf = time => new Date(time).toISOString().slice(0, 10)

    expect(tokenHash).toBeNull()
    expect(ownerHash).not.toBe(sighting.ownerHash)
    expect(
      tracesOf([sighting.createdAt, createdAt].map(time => sighting.tokenHash + dateOf(time)))
    ).toEqual([sighting.tokenHash + dateOf(sighting.createdAt)])
  })

  it('leaves its date with no other report of its install when it is removed', async () => {
    const { tokenHash, createdAt } = server.store.reports.byId(kill.id)
    server.moderation.remove(kill.id)
    server.store.scrub()
    expect(tracesOf([tokenHash + new Date(createdAt).toISOString().slice(0, 10)])).toEqual([])
  })

  it('still counts no flag from its sender, who can still delete it', async () => {
    await restartAfter(6 * DAY)
    const sender = server.install(phone.token)
    await sender.flag(kill.id)
    expect(server.moderation.show(kill.id).flagCount).toBe(0)
    expect(outcome(await sender.deleteByCode(kill.code))).toBe('200')
  })
})
