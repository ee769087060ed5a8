import { DAY, HOUR } from '../../../rules/time.js'
import { makePhoto } from '../../../test/photos.js'
import { outcome, testServer, times } from '../../../test/server/fixtures.js'

let server
beforeEach(async () => (server = await testServer()))

const idsOf = reports => reports.map(report => report.id)
const flagged = (id, count, reason) => times(count, () => server.install().flag(id, reason))

it('lists by time of sending, source and text, newest first', async () => {
  const phone = server.install()
  const oldest = (await phone.report({ notes: 'Ved ÅEN' })).body.id
  server.clock.advance(HOUR)
  const middle = (await server.report({ notes: '100% ulv_' })).id
  server.clock.advance(HOUR)
  const newest = (await phone.report({ observedAt: Date.now() - DAY })).body.id
  const { source, createdAt } = server.moderation.show(middle)
  const listed = filter => idsOf(server.moderation.list(filter))

  expect(listed({})).toEqual([newest, middle, oldest])
  expect(listed({ since: Date.parse(createdAt) })).toEqual([newest, middle])
  expect(listed({ until: Date.parse(createdAt) })).toEqual([middle, oldest])
  expect(listed({ source })).toEqual([middle])
  expect(listed({ text: 'a\u030aen' })).toEqual([oldest])
  expect(listed({ text: '%' })).toEqual([middle])
  expect(listed({ source, text: 'åen' })).toEqual([])
})

it('puts the most offensive first in review, and then the longest wait', async () => {
  const [recent, old, rude, threat, questioned] = idsOf(await times(5, () => server.report()))
  await flagged(old, 3)
  server.clock.advance(HOUR)
  await flagged(recent, 9)
  await flagged(rude, 1, 'offensive')
  await flagged(threat, 2, 'offensive')
  await flagged(questioned, 2)

  expect(idsOf(server.moderation.awaitingReview())).toEqual([threat, rude, old, recent])
})

it('refuses a prefix that fits two reports, and names both', async () => {
  const report = server.store.reports.byId((await server.report()).id)
  const twin = { ...report, id: `${report.id.slice(0, 9)}twin`, codeHash: 'x', sendHash: 'x' }
  server.store.reports.add(twin)

  expect(() => server.moderation.remove(report.id.slice(0, 8))).toThrow(`${report.id}, ${twin.id}`)
  expect(server.store.reports.count()).toBe(2)
})

it('takes an approval back by upholding, once there are three new flags', async () => {
  const { id } = await server.report()
  server.moderation.approve(id)
  await flagged(id, 2)
  expect(() => server.moderation.uphold(id)).toThrow('not disputed')

  await flagged(id, 1)
  server.moderation.uphold(id)
  expect((await server.onMap(id)).status).toBe('disputed')
})

it('dismisses only the flags that were set since a time', async () => {
  const [early, late, upheld] = idsOf(await times(3, () => server.report()))
  await flagged(early, 3)
  server.clock.advance(2 * HOUR)
  for (const id of [early, late, upheld]) await flagged(id, 3, 'offensive')
  server.moderation.uphold(upheld)

  const result = server.moderation.dismissSince(server.clock.now() - HOUR, { offensive: true })
  expect(result).toEqual({ flagsDismissed: 9, disputesEnded: 1, offensiveLeft: 0 })
  expect(server.moderation.show(late).decisions).toMatchObject([{ action: 'dismiss' }])
  expect(await Promise.all([early, late, upheld].map(server.onMap))).toMatchObject(
    ['disputed', 'active', 'disputed'].map(status => ({ status, covered: false }))
  )
})

it.each([
  ['notes', { notes: null, photoUrl: expect.any(String) }, 200],
  ['photo', { notes: 'Et navn', photoUrl: null }, 404]
])('redacts the %s alone, which is a decision', async (part, left, photoStatus) => {
  const { id } = await server.report({ notes: 'Et navn', photo: await makePhoto() })
  const plain = await server.report({ notes: 'Et navn', photo: await makePhoto() })
  await flagged(id, 1, 'offensive')
  await server.map()
  server.moderation.redact([id, plain.id], { [part]: true })

  const redacted = { ...left, redacted: [part], covered: false }
  expect(await server.map()).toMatchObject([redacted, redacted])
  expect((await server.get(`/reports/${id}/photo`)).status).toBe(photoStatus)
  expect(server.moderation.awaitingReview()).toEqual([])
  expect(server.moderation.show(id).decisions).toEqual([
    { action: `redact-${part}`, decidedAt: expect.any(String) }
  ])

  await flagged(id, 1, 'offensive')
  expect(idsOf(server.moderation.awaitingReview())).toEqual([id])
})

it('forgets the decisions on a report that its sender deletes', async () => {
  const { id, code } = await server.report()
  server.moderation.approve(id)
  await server.install().deleteByCode(code)
  expect(() => server.moderation.show(id)).toThrow('no report')
})

it.each([
  ['reports', ['503 paused', '200'], 'nye rapporter'],
  ['flags', ['201', '503 paused'], 'spørgsmålstegn']
])('pauses %s alone, while reading and deleting go on', async (what, outcomes, words) => {
  const [{ id }, doomed] = await times(2, () => server.report())
  const phone = server.install()
  server.moderation.pause(what)

  const answers = [await phone.report(), await phone.flag(id)]
  expect(answers.map(outcome)).toEqual(outcomes)
  expect(answers.find(({ status }) => status === 503).body.message).toContain(words)
  expect(outcome(await phone.deleteByCode(doomed.code))).toBe('200')
  expect(await server.onMap(id)).toBeDefined()

  server.moderation.resume()
  const other = server.install()
  expect([await other.report(), await other.flag(id)].map(outcome)).toEqual(['201', '200'])
})
