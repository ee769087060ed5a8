import { instantOf, wallClockOf } from './wallClock'

const at = Date.parse
const FAR_AHEAD = at('2030-01-01T00:00Z')

test('shows a time as a Danish clock does', () => {
  expect(wallClockOf(at('2026-07-01T22:30Z'))).toBe('2026-07-02T00:30')
})

test.each([
  ['just before midnight', '2026-01-14T23:59', '2026-01-14T22:59Z'],
  ['just after midnight', '2026-01-15T00:01', '2026-01-14T23:01Z'],
  ['before the spring change', '2026-03-29T01:59', '2026-03-29T00:59Z'],
  ['in the skipped spring hour', '2026-03-29T02:30', '2026-03-29T01:30Z'],
  ['after the spring change', '2026-03-29T03:00', '2026-03-29T01:00Z'],
  ['before the repeated hour', '2026-10-25T01:59', '2026-10-24T23:59Z'],
  ['after the repeated hour', '2026-10-25T03:00', '2026-10-25T02:00Z']
])('reads a time %s', (_, wallClock, instant) => {
  expect(instantOf(wallClock, { near: FAR_AHEAD, max: FAR_AHEAD })).toBe(at(instant))
})

describe('in the hour that autumn repeats', () => {
  const [first, second] = [at('2026-10-25T00:30Z'), at('2026-10-25T01:30Z')]
  const halfPastTwo = limits => instantOf('2026-10-25T02:30', limits)

  test('takes the reading nearest the time that was set', () => {
    expect(halfPastTwo({ near: at('2026-10-25T00:10Z'), max: FAR_AHEAD })).toBe(first)
    expect(halfPastTwo({ near: at('2026-10-25T01:10Z'), max: FAR_AHEAD })).toBe(second)
  })

  test('passes over a reading that is still to come', () => {
    const now = at('2026-10-25T01:10Z')
    expect(halfPastTwo({ near: now, max: now })).toBe(first)
  })

  test('leaves a time in the future for the form to refuse', () => {
    const now = at('2026-10-25T00:10Z')
    expect(halfPastTwo({ near: now, max: now })).toBe(first)
  })
})
