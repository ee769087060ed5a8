import { createHash } from 'node:crypto'

import fc from 'fast-check'

import { blurPosition, snapToGrid } from './blur.js'
import { DENMARK, metresBetween, toRadians } from './geography.js'

const between = (min, max) =>
  fc.integer({ min: 0, max: 1e9 }).map(n => min + ((max - min) * n) / 1e9)
const fixes = fc.record({
  lat: between(DENMARK.south, DENMARK.north),
  lng: between(DENMARK.west, DENMARK.east)
})
const withinCell = between(-0.499, 0.499)

function seededRandom() {
  let draw = 0
  return () => createHash('sha1').update(String(draw++)).digest().readUIntBE(0, 6) / 2 ** 48
}

// The chi-squared distance of these counts from an even spread.
function unevenness(counts) {
  const expected = counts.reduce((sum, count) => sum + count) / counts.length
  return counts.reduce((sum, count) => sum + (count - expected) ** 2 / expected, 0)
}

test('all points in one cell store the same position, within 360 m of each', () => {
  const property = fc.property(fixes, withinCell, withinCell, (fix, north, east) => {
    const stored = snapToGrid(fix)
    const neighbour = {
      lat: stored.lat + north * 0.0045,
      lng: stored.lng + (east * 0.0045) / Math.cos(toRadians(stored.lat))
    }

    expect(snapToGrid(neighbour)).toEqual(stored)
    expect(metresBetween(fix, stored)).toBeLessThanOrEqual(360)
    expect(metresBetween(neighbour, stored)).toBeLessThanOrEqual(360)
  })
  fc.assert(property, { seed: 1, numRuns: 5000 })
})

test('a sighting is stored at its grid point, with five decimals', () => {
  expect(blurPosition('sighting', { lat: 56.2634567, lng: 8.4812345 })).toEqual({
    lat: 56.2635,
    lng: 8.48347
  })
})

test('100,000 kills lie within 1,000 m of their grid point, evenly by bearing and by area', () => {
  const fix = { lat: 56.2634, lng: 8.4812 }
  const centre = snapToGrid(fix)
  const random = seededRandom()
  const [sectors, rings] = [Array(24).fill(0), Array(10).fill(0)]
  let farthest = 0

  for (let draw = 0; draw < 100_000; draw++) {
    const kill = blurPosition('kill', fix, random)
    const metres = metresBetween(centre, kill)
    const east = (kill.lng - centre.lng) * Math.cos(toRadians(centre.lat))
    const turns = Math.atan2(east, kill.lat - centre.lat) / (2 * Math.PI) + 1

    farthest = Math.max(farthest, metres)
    sectors[Math.floor((turns % 1) * sectors.length)]++
    rings[Math.floor((metres / 1000) ** 2 * rings.length)]++
  }

  expect(farthest).toBeLessThanOrEqual(1000)
  // An even spread stays under these limits 999 times in 1,000.
  expect(unevenness(sectors)).toBeLessThan(49.7)
  expect(unevenness(rings)).toBeLessThan(27.9)
})
