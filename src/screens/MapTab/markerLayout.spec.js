import fc from 'fast-check'

import { layOutMarkers, reportsUnderFinger } from './markerLayout'

const SIZE = { width: 390, height: 640 }
const WHOLE_COUNTRY = { lat: 56.1, lng: 11.55, zoom: 6 }

const reportsIn = length =>
  fc
    .array(
      fc.record({
        kind: fc.constantFrom('sighting', 'sighting', 'sighting', 'kill'),
        status: fc.constantFrom('active', 'active', 'active', 'disputed'),
        verified: fc.boolean(),
        lat: fc.integer({ min: 0, max: 60 }).map(step => 55 + step * 0.04),
        lng: fc.integer({ min: 0, max: 60 }).map(step => 8.2 + step * 0.04),
        observedAt: fc.nat()
      }),
      { minLength: length, maxLength: length }
    )
    .map(reports => reports.map((report, id) => ({ ...report, id })))

const check = (length, assertion) =>
  fc.assert(fc.property(reportsIn(length), assertion), { seed: 1, numRuns: 5 })

test('up to 300 reports each have a marker', () => {
  check(300, reports => {
    expect(layOutMarkers(reports, WHOLE_COUNTRY, SIZE)).toHaveLength(300)
  })
})

test('past 300, only undisputed sightings are grouped, and every report can be reached', () => {
  check(500, reports => {
    const markers = layOutMarkers(reports, WHOLE_COUNTRY, SIZE)
    const groups = markers.filter(({ appearance }) => appearance === 'group')
    const grouped = groups.flatMap(group => group.listReports())

    expect(groups.reduce((sum, { count }) => sum + count, 0)).toBe(grouped.length)
    expect(new Set(grouped.map(({ kind, status }) => `${kind} ${status}`))).toEqual(
      new Set(['sighting active'])
    )
    expect(markers.flatMap(marker => marker.listReports())).toHaveLength(500)
    expect(new Set(markers.map(({ key }) => key)).size).toBe(markers.length)
  })
})

const sighting = (id, fields) => ({
  id,
  kind: 'sighting',
  lat: 56,
  lng: 9,
  observedAt: 0,
  ...fields
})

test('only reports near the view are handed to the map', () => {
  const reports = [
    sighting('here'),
    sighting('just outside', { lng: 9.04 }),
    sighting('far', { lng: 9.1 })
  ]
  const markers = layOutMarkers(reports, { lat: 56, lng: 9, zoom: 13 }, SIZE)

  expect(markers.map(({ key }) => key)).toEqual(['here/unverified', 'just outside/unverified'])
})

test('a pile is drawn and paged with disputed on top, then kills, verified and unverified', () => {
  const reports = [
    sighting('verified', { verified: true }),
    sighting('disputed', { status: 'disputed' }),
    sighting('unverified'),
    sighting('kill', { kind: 'kill' }),
    sighting('neighbour', { status: 'disputed', lng: 9.008 })
  ]
  const markers = layOutMarkers(reports, { lat: 56, lng: 9, zoom: 11 }, SIZE)
  const idsUnderFinger = zoom => reportsUnderFinger(markers[2], markers, zoom).map(({ id }) => id)
  const fromTheTop = ['disputed', 'kill', 'verified', 'unverified']

  const drawn = markers.slice(0, 4).sort((a, b) => b.rank - a.rank)
  expect(drawn.map(({ appearance }) => appearance)).toEqual(fromTheTop)
  expect(idsUnderFinger(13)).toEqual(fromTheTop)
  expect(idsUnderFinger(11)).toEqual([...fromTheTop, 'neighbour'])
})
