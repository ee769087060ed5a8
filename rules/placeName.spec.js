import fc from 'fast-check'

import { snapToGrid } from './blur.js'
import { DENMARK, metresBetween, toRadians, travel } from './geography.js'
import { placeName } from './placeName.js'
import towns from './towns.json' with { type: 'json' }

const SKAGEN = towns.find(({ name }) => name === 'Skagen')
const inDenmark = fc.record({
  lat: fc.double({ min: DENMARK.south, max: DENMARK.north, noNaN: true }),
  lng: fc.double({ min: DENMARK.west, max: DENMARK.east, noNaN: true })
})

test.each([
  [0, 'nord'],
  [45, 'nordøst'],
  [90, 'øst'],
  [135, 'sydøst'],
  [180, 'syd'],
  [225, 'sydvest'],
  [270, 'vest'],
  [315, 'nordvest']
])('a place at a bearing of %i° from a town is "%s for" it', (degrees, direction) => {
  const place = travel(SKAGEN, 3000, toRadians(degrees))
  expect(placeName(place)).toBe(`ca. 3 km ${direction} for Skagen`)
})

test('a place in a town has no distance or direction', () => {
  expect(placeName(SKAGEN)).toBe('ved Skagen')
})

test('the name says no more than the rounded position does', () => {
  fc.assert(
    fc.property(inDenmark, fix => placeName(fix) === placeName(snapToGrid(fix))),
    { seed: 1 }
  )
})

test('the distance is that of the nearest town', () => {
  fc.assert(
    fc.property(inDenmark.map(snapToGrid), place => {
      const nearestKm = Math.min(...towns.map(town => metresBetween(town, place))) / 1000
      const namedKm = Number(placeName(place).match(/(\d+) km/)?.[1] ?? 0)
      return Math.abs(namedKm - nearestKm) <= 0.5 + nearestKm / 100
    }),
    { seed: 1 }
  )
})
