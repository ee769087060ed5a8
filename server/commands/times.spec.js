import { parseEndTime, parseTime } from './times.js'

// Jest runs in Danish time, which is UTC+1 in January.
const NOW = Date.parse('2027-01-06T00:30:00Z')

it.each([
  ['90s', '2027-01-06T00:28:30.000Z'],
  ['30m', '2027-01-06T00:00:00.000Z'],
  ['2h', '2027-01-05T22:30:00.000Z'],
  ['3d', '2027-01-03T00:30:00.000Z'],
  ['1:15', '2027-01-06T00:15:00.000Z'],
  ['21:15', '2027-01-05T20:15:00.000Z'],
  ['2027-01-05', '2027-01-04T23:00:00.000Z'],
  ['2027-01-05 21:15', '2027-01-05T20:15:00.000Z'],
  ['2027-01-05T21:15+02:00', '2027-01-05T19:15:00.000Z'],
  ['2027-01-05T20:15:01.234Z', '2027-01-05T20:15:01.234Z']
])('reads %s as %s', (text, time) => {
  expect(new Date(parseTime(text, NOW)).toISOString()).toBe(time)
})

it.each(['', '2', '-2h', '2 hours', '24:30', '05/01/2027', '2027-02-30', '2027-01-05T25:00Z'])(
  'refuses %p',
  text => expect(() => parseTime(text, NOW)).toThrow('a span such as')
)

it.each(['1:31', '2:30', '4:29'])('does not take %s, which is soon to come, for yesterday', text =>
  expect(() => parseTime(text, NOW)).toThrow("The server's clock is only 01:30")
)

it.each([
  ['2027-01-05', '2027-01-05T22:59:59.999Z'],
  ['2026-10-25', '2026-10-25T22:59:59.999Z'],
  ['2027-01-05 00:00', '2027-01-04T23:00:00.000Z'],
  ['2h', '2027-01-05T22:30:00.000Z']
])('reads %s at the end of a period as %s', (text, time) => {
  expect(new Date(parseEndTime(text, NOW)).toISOString()).toBe(time)
})
