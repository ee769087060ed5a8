import dayjs from 'dayjs'
import danish from 'dayjs/locale/da'
import relativeTime from 'dayjs/plugin/relativeTime'

import { serverNow } from './serverClock'

dayjs.extend(relativeTime)
dayjs.locale({ ...danish, relativeTime: { ...danish.relativeTime, past: 'for %s siden' } })

export const formatClock = time => dayjs(time).format('[kl.] HH.mm')

const formatDate = time => dayjs(time).format('D. MMMM YYYY')

export const formatDateAndClock = time => `${formatDate(time)} ${formatClock(time)}`

// Such as "kl. 14.05" for a time today, and "3. januar kl. 14.05" for any other.
export const formatWhen = time =>
  dayjs(time).isSame(serverNow(), 'day')
    ? formatClock(time)
    : `${dayjs(time).format('D. MMMM')} ${formatClock(time)}`

// A phone whose clock is behind must not say that a wolf will be seen in two minutes.
export const formatAge = (time, now) => dayjs(Math.min(time, now)).from(now)
