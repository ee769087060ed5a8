import { metresBetween, travel } from './geography.js'
import { HOUR } from './time.js'
import { matchPhoto } from './photoMatch.js'

const REPORT = { lat: 56.2634, lng: 8.4812, observedAt: Date.parse('2026-07-01T10:00Z') }
const HERE_AND_NOW = { ...REPORT, takenAt: REPORT.observedAt }

test('a degree of latitude is 111.2 km', () => {
  expect(metresBetween({ lat: 55, lng: 9 }, { lat: 56, lng: 9 })).toBeCloseTo(111_195, 0)
})

test.each([
  ['1,999.9 m away', true, travel(REPORT, 1999.9, 4)],
  ['2,000.1 m away', false, travel(REPORT, 2000.1, 4)],
  ['exactly 3 h before', true, { takenAt: REPORT.observedAt - 3 * HOUR }],
  ['exactly 3 h after', true, { takenAt: REPORT.observedAt + 3 * HOUR }],
  ['just over 3 h before', false, { takenAt: REPORT.observedAt - 3 * HOUR - 1 }],
  ['just over 3 h after', false, { takenAt: REPORT.observedAt + 3 * HOUR + 1 }],
  ['at no time', false, { takenAt: null }],
  ['at no place', false, { lat: null, lng: null }],
  ['at NaN', false, { lat: NaN }],
  ['at 0,0', false, { lat: 0, lng: 0 }],
  ['once round the globe', false, { lng: REPORT.lng + 360 }]
])('a photo taken %s: verified is %s', (_, verified, change) => {
  expect(matchPhoto({ ...HERE_AND_NOW, ...change }, REPORT).verified).toBe(verified)
})
