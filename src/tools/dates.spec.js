import { DAY, HOUR, MINUTE, SECOND } from '../../rules/time'

import { formatAge } from './dates'

// Two days before this, summer time had not ended yet.
const NOW = Date.parse('2026-10-26T12:00:00Z')

test.each([
  [-2 * MINUTE, 'få sekunder'],
  [59 * SECOND, 'få sekunder'],
  [2 * MINUTE - 1, 'et minut'],
  [HOUR - 1, '59 minutter'],
  [2 * HOUR - 1, 'en time'],
  [36 * HOUR, '36 timer'],
  [2 * DAY - 1, '47 timer'],
  [2 * DAY, '2 dage'],
  [27 * DAY - 1, '26 dage'],
  [179 * DAY, '179 dage']
])('an age of %d ms is rounded down to %s', (age, words) => {
  expect(formatAge(NOW - age, NOW)).toBe(`for ${words} siden`)
})
