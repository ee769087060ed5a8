import { DAY, HOUR, MINUTE } from '../../rules/time'

// Hermes has no plural rules.
delete Intl.PluralRules
require('.')
const { describeSpan } = require('./describe')

test.each([
  [1, '1 minut'],
  [11 * MINUTE + 1, '12 minutter'],
  [HOUR, '1 time'],
  [3 * HOUR + 1, '3 timer og 1 minut'],
  [47 * HOUR, '47 timer'],
  [9 * DAY + HOUR, '9 dage']
])('%d ms is "%s"', (ms, words) => {
  expect(describeSpan(ms)).toBe(words)
})
