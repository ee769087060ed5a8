import { createHash } from 'node:crypto'
import fc from 'fast-check'

import { blurPosition, snapToGrid } from './blur.js'
import { bearingBetween, DENMARK, metresBetween, toRadians } from './geography.js'

const between = (min, max) =>
  fc.integer({ min: 0, max: 1e9 }).map(n => min + ((max - min) * n) / 1e9)
const fixes = fc.record({
  lat: between(DENMARK.south, DENMARK.north),
  lng: between(DENMARK.west, DENMARK.east)
})
const withinCell = between(-0.499, 0.499)

const bytesOf = (...seed) => createHash('sha1').update(JSON.stringify(seed)).digest()

const FIX = { lat: 56.2634, lng: 8.4812 }
const CELL = snapToGrid(FIX)
const killOf = (install, turn = 0) =>
  blurPosition('kill', FIX, cell => bytesOf(install, cell), bytesOf(install, turn))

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
  const [sectors, rings] = [Array(24).fill(0), Array(10).fill(0)]
  let farthest = 0

  for (let install = 0; install < 100_000; install++) {
    const kill = killOf(install)
    const metres = metresBetween(CELL, kill)
    const turns = bearingBetween(CELL, kill) / (2 * Math.PI) + 1

    farthest = Math.max(farthest, metres)
    sectors[Math.floor((turns % 1) * sectors.length)]++
    // Beyond 600 m they thin out, since both parts of the offset must be long to reach the rim.
    if (metres < 600) rings[Math.floor((metres / 600) ** 2 * rings.length)]++
  }

  expect(farthest).toBeGreaterThan(980)
  expect(farthest).toBeLessThanOrEqual(1000)
  // An even spread stays under these limits 999 times in 1,000.
  expect(unevenness(sectors)).toBeLessThan(49.7)
  expect(unevenness(rings)).toBeLessThan(27.9)
})

test('the longest offset is within 1,000 m anywhere and at any bearing', () => {
  const property = fc.property(
    fixes,
    fc.uint8Array({ minLength: 4, maxLength: 4 }),
    (fix, turn) => {
      const bytes = Uint8Array.of(255, 255, 255, 255, ...turn)
      const kill = blurPosition('kill', fix, () => bytes, bytes)
      expect(metresBetween(snapToGrid(fix), kill)).toBeLessThanOrEqual(1000)
    }
  )
  fc.assert(property, { seed: 1, numRuns: 2000 })
})

test.each([1, 3, 10])("the average of one install's %d kills seldom gives the cell", count => {
  const mean = (kills, axis) => kills.reduce((sum, kill) => sum + kill[axis], 0) / count
  const revealed = Array.from({ length: 2000 }, (_, install) => {
    const kills = Array.from({ length: count }, (_, turn) => killOf(install, turn))
    return snapToGrid({ lat: mean(kills, 'lat'), lng: mean(kills, 'lng') })
  }).filter(guess => metresBetween(guess, CELL) === 0)

  expect(revealed.length / 2000).toBeLessThan(0.15)
})
