import fc from 'fast-check'

import { FILTER_DAYS, passesFilter } from '../../rules/filters.js'
import { DAY, HOUR, MINUTE } from '../../rules/time.js'
import { makePhoto } from '../../test/photos.js'
import { testServer, times } from '../../test/server/fixtures.js'
import { JUTLAND } from '../../test/server/install.js'

let server
beforeEach(async () => (server = await testServer()))

const notesIn = async query => (await server.map(query)).map(report => report.notes)
const dispute = ({ id }) => times(3, () => server.install().flag(id))

it('is empty at first, and needs no token', async () => {
  expect(await server.get('/reports')).toMatchObject({ status: 200, body: [] })
})

it('filters by when the wolf was seen, newest first, and 7 days unless told', async () => {
  for (const days of [5, 20, 1]) {
    await server.report({ notes: days, observedAt: Date.now() - days * DAY })
  }
  expect(await notesIn({ days: 2 })).toEqual(['1'])
  expect(await notesIn({})).toEqual(['1', '5'])
  expect(await notesIn({ days: 30 })).toEqual(['1', '5', '20'])
})

it('always includes kills, and counts no disputed sighting as verified', async () => {
  const photo = await makePhoto()
  const green = { photo, exifLat: JUTLAND.lat, exifLng: JUTLAND.lng, exifTakenAt: Date.now() }
  await server.report({ notes: 'grey' })
  await server.report({ notes: 'green', ...green })
  await dispute(await server.report({ notes: 'red', ...green }))
  await server.report({ notes: 'kill', kind: 'kill', photo })
  await dispute(await server.report({ notes: 'red kill', kind: 'kill', photo }))

  const notesOf = async type => (await notesIn({ type })).sort()
  expect(await notesOf('all')).toEqual(['green', 'grey', 'kill', 'red', 'red kill'])
  expect(await notesOf('verified')).toEqual(['green', 'kill', 'red kill'])
  expect(await notesOf('kills')).toEqual(['kill', 'red kill'])
})

it('lets a report age out with no write in between', async () => {
  await server.report({ notes: 'old', observedAt: Date.now() - 47 * HOUR })
  await server.report({ notes: 'new' })
  expect(await notesIn({ days: 2 })).toEqual(['new', 'old'])
  server.clock.advance(HOUR + 1)
  expect(await notesIn({ days: 2 })).toEqual(['new'])
})

it.each(['days=3', 'days=', 'days=7&days=2', 'type=kill'])('refuses ?%s', async query => {
  expect((await server.get(`/reports?${query}`)).body).toEqual({
    error: 'invalid',
    message: `Ugyldigt felt: ${query.slice(0, 4)}`
  })
})

it.each([
  ['br, gzip;q=0.5', 'gzip'],
  ['gzip', 'gzip'],
  ['gzip;q=0, br', undefined],
  ['identity', undefined]
])('answers Accept-Encoding %p with %p', async (accepted, encoding) => {
  await server.report({ notes: 'æøå' })
  const { headers, body } = await server.get('/reports', { 'accept-encoding': accepted })
  expect([headers['content-encoding'], headers.vary]).toEqual([encoding, 'Accept-Encoding'])
  expect(body).toMatchObject([{ notes: 'æøå' }])
})

it('answers 304 with no body until what it shows has changed', async () => {
  const { id } = await server.report()
  const { headers } = await server.get('/reports')
  const poll = () => server.get('/reports', { 'if-none-match': headers.etag })
  expect(headers['cache-control']).toBe('no-cache')

  await server.report({ observedAt: Date.now() - 20 * DAY })
  await times(2, () => server.install().flag(id))
  server.clock.advance(HOUR)
  const unchanged = await poll()
  expect([unchanged.status, unchanged.headers.etag, unchanged.body.length]).toEqual([
    304,
    headers.etag,
    0
  ])

  await server.install().flag(id)
  expect(await poll()).toMatchObject({ status: 200, body: [{ status: 'disputed' }] })
})

it('agrees with the rule while reports come, turn red, go and age across days', async () => {
  const aStep = fc.tuple(fc.nat(29 * 24), fc.nat(30), fc.constantFrom('keep', 'dispute', 'delete'))
  let sent = []

  for (const [hoursAgo, hoursPass, fate] of fc.sample(fc.noBias(aStep), { seed: 7, numRuns: 80 })) {
    // Half an hour off the hour, so that no report is on the edge of a filter.
    const observedAt = server.clock.now() - hoursAgo * HOUR - 30 * MINUTE
    sent.push({ ...(await server.report({ observedAt })), observedAt, status: 'active' })
    const target = sent[hoursAgo % sent.length]
    if (fate === 'dispute' && (await dispute(target))[0].status === 200) target.status = 'disputed'
    if (fate === 'delete') {
      await server.install().deleteByCode(target.code)
      sent = sent.filter(report => report !== target)
    }
    server.clock.advance(hoursPass * HOUR)

    for (const days of FILTER_DAYS) {
      const { body } = await server.get(`/reports?days=${days}`, { 'accept-encoding': 'gzip' })
      const expected = sent.filter(report =>
        passesFilter(report, { days, type: 'all' }, server.clock.now())
      )
      const inWords = reports => reports.map(({ id, status }) => `${id} ${status}`).sort()
      const order = body.map(report => report.observedAt)
      expect(inWords(body)).toEqual(inWords(expected))
      expect(order).toEqual(order.toSorted().reverse())
    }
  }
})

it('is never stale after an acknowledged write, however they interleave', async () => {
  await times(30, async () => {
    const { id, code } = await server.report()
    expect(await server.onMap(id)).toBeDefined()
    await server.install().deleteByCode(code)
    expect(await server.onMap(id)).toBeUndefined()
  })
})
