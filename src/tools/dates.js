import dayjs from 'dayjs'
import danish from 'dayjs/locale/da'
import relativeTime from 'dayjs/plugin/relativeTime'

import { serverNow } from './serverClock'

// An age is rounded down, and counted in hours for two days and in days from then on.
dayjs.extend(relativeTime, {
  rounding: Math.floor,
  thresholds: [
    { l: 's', r: 59, d: 'second' },
    { l: 'm', r: 119 },
    { l: 'mm', r: 59, d: 'minute' },
    { l: 'h', r: 119 },
    { l: 'hh', r: 47, d: 'hour' },
    { l: 'dd', d: 'day' }
  ]
})
dayjs.locale({ ...danish, relativeTime: { ...danish.relativeTime, past: 'for %s siden' } })

export const formatClock = time => dayjs(time).format('[kl.] HH.mm')

const formatDate = time => dayjs(time).format('D. MMMM YYYY')

export const formatDateAndClock = time => `${formatDate(time)} ${formatClock(time)}`

// Such as "kl. 14.05" for a time today, and "3. januar kl. 14.05" for any other.
export const formatWhen = time =>
  dayjs(time).isSame(serverNow(), 'day')
    ? formatClock(time)
    : `${dayjs(time).format('D. MMMM')} ${formatClock(time)}`

// A time just after `now` reads as now. Counting from 1970 keeps summer time out of the days.
export const formatAge = (time, now) => dayjs(0).from(Math.max(0, now - time))
