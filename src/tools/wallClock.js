import dayjs from 'dayjs'

import { HOUR } from '../../rules/time'

// What the phone's clock shows at that time, such as "2026-10-25T02:30".
export const wallClockOf = time => dayjs(time).format('YYYY-MM-DDTHH:mm')

// The inverse. When summer time ends an hour comes twice, and this takes the one nearest `near` that
// is not after `max`. A time in the hour that spring skips moves forward with the clock.
export function instantOf(wallClock, { near, max }) {
  const plain = dayjs(wallClock).valueOf()
  const readings = [plain - HOUR, plain, plain + HOUR].filter(
    time => wallClockOf(time) === wallClock
  )
  const [nearest] = readings
    .filter(time => time <= max)
    .sort((a, b) => Math.abs(a - near) - Math.abs(b - near))
  return nearest ?? plain
}
