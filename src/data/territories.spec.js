import { isInDenmark, metresBetween } from '../../rules/geography'

import territories from './territories.json'

const { features } = territories

test('the file is a GeoJSON collection with one id for each territory', () => {
  expect(territories.type).toBe('FeatureCollection')
  expect(new Set(features.map(({ id }) => id)).size).toBe(features.length)
})

describe.each(features)('$id', ({ id, type, properties, geometry }) => {
  test('has a name, a sort of centre and a source', () => {
    expect({ id, type, ...properties }).toMatchObject({
      id: expect.stringMatching(/^[a-z-]+$/),
      type: 'Feature',
      name: expect.stringMatching(/\S/),
      centreType: expect.stringMatching(/^(plantation|forest|heath)$/),
      source: expect.stringMatching(/\d{4}/)
    })
  })

  test('is one closed ring in Denmark, around its centre', () => {
    const [ring, ...holes] = geometry.coordinates
    const corners = ring.map(([lng, lat]) => ({ lat, lng }))

    expect([geometry.type, holes]).toEqual(['Polygon', []])
    expect(ring.length).toBeGreaterThan(3)
    expect(ring.at(-1)).toEqual(ring[0])
    expect(corners.filter(corner => !isInDenmark(corner))).toEqual([])
    expect(corners.filter(corner => metresBetween(corner, properties.centre) > 15_000)).toEqual([])
  })
})
