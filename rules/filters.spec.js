import fc from 'fast-check'

import { FILTER_DAYS, FILTER_TYPES, passesFilter, widenFilter } from './filters.js'
import { KINDS } from './limits.js'
import { DAY } from './time.js'
import { appearanceOf, statusForFlags } from './status.js'

const NOW = Date.parse('2026-07-01T10:00Z')

test.each([
  ['sighting', false, 2, 'unverified', 'all'],
  ['sighting', true, 2, 'verified', 'all verified'],
  ['sighting', false, 3, 'disputed', 'all'],
  ['sighting', true, 3, 'disputed', 'all'],
  ['kill', false, 2, 'kill', 'all verified kills'],
  ['kill', true, 0, 'kill', 'all verified kills'],
  ['kill', true, 4, 'disputedKill', 'all verified kills']
])(
  'a %s, verified %s, with %d flags looks %s and shows under: %s',
  (kind, verified, flags, look, types) => {
    const report = { kind, verified, status: statusForFlags(flags), observedAt: NOW }

    expect(appearanceOf(report)).toBe(look)
    expect(
      FILTER_TYPES.filter(type => passesFilter(report, { days: 2, type }, NOW)).join(' ')
    ).toBe(types)
  }
)

test('a widened filter shows the report, and one that already does is left alone', () => {
  const reports = fc.record({
    kind: fc.constantFrom(...KINDS),
    verified: fc.boolean(),
    observedAt: fc.integer({ min: NOW - 30 * DAY, max: NOW })
  })
  const filters = fc.record({
    days: fc.constantFrom(...FILTER_DAYS),
    type: fc.constantFrom(...FILTER_TYPES)
  })

  const property = fc.property(reports, filters, (report, filter) => {
    const widened = widenFilter(filter, report, NOW)

    expect(passesFilter(report, widened, NOW)).toBe(true)
    if (passesFilter(report, filter, NOW)) expect(widened).toEqual(filter)
  })
  fc.assert(property, { seed: 1, numRuns: 500 })
})
