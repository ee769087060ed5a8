import { InvalidArgumentError } from 'commander'

import { DAY, HOUR, isRealDate, MINUTE, SECOND } from '../../rules/time.js'

const UNITS = { d: DAY, h: HOUR, m: MINUTE, s: SECOND }
const SPAN = /^(\d+)([dhms])$/
const TIME_OF_DAY = /^([01]?\d|2[0-3]):([0-5]\d)$/
const DATE_AND_TIME =
  /^(\d{4})-(\d\d)-(\d\d)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?(?:Z|[+-]\d\d:?\d\d)?))?$/
// Danish time typed on a server that runs in UTC has not come yet. Read as yesterday's, it would
// match nearly a whole day of reports.
const MAX_ZONE_MISTAKE_MS = 3 * HOUR

function latestTimeOfDay(hours, minutes, now) {
  const date = new Date(now)
  date.setHours(hours, minutes, 0, 0)
  if (date > now) date.setDate(date.getDate() - 1)
  if (now - date < DAY - MAX_ZONE_MISTAKE_MS) return date.getTime()
  throw new InvalidArgumentError(
    `The server's clock is only ${new Date(now).toTimeString()}. ` +
      'Give a span such as 30m, or add the date.'
  )
}

// Reads a span back from now, a time of day or a date. With no zone, it is the machine's time.
export function parseTime(text, now = Date.now(), clockOfBareDate = '00:00') {
  const span = SPAN.exec(text)
  if (span) return now - span[1] * UNITS[span[2]]

  const timeOfDay = TIME_OF_DAY.exec(text)
  if (timeOfDay) return latestTimeOfDay(timeOfDay[1], timeOfDay[2], now)

  const [, year, month, day, clock = clockOfBareDate] = DATE_AND_TIME.exec(text) ?? []
  const time = Date.parse(`${year}-${month}-${day}T${clock}`)
  if (time && isRealDate(year, month, day)) return time
  throw new InvalidArgumentError(
    'Give a span such as 30m, 2h or 3d, or a time such as 21:15 or 2027-01-06T20:15Z.'
  )
}

// For the end of a period, where a date with no time includes that whole day.
export const parseEndTime = (text, now) => parseTime(text, now, '23:59:59.999')

// In the largest unit that fits, such as "3h".
export function formatSpan(ms) {
  const [unit, size] = Object.entries(UNITS).find(([, size]) => ms >= size) ?? ['s', SECOND]
  return `${Math.floor(Math.max(ms, 0) / size)}${unit}`
}
