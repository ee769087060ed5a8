import dayjs from 'dayjs'
import danish from 'dayjs/locale/da'
import relativeTime from 'dayjs/plugin/relativeTime'

dayjs.extend(relativeTime)
dayjs.locale({ ...danish, relativeTime: { ...danish.relativeTime, past: 'for %s siden' } })

export const formatClock = time => dayjs(time).format('[kl.] HH.mm')

const formatDate = time => dayjs(time).format('D. MMMM YYYY')

export const formatDateAndClock = time => `${formatDate(time)} ${formatClock(time)}`

// A phone whose clock is behind must not say that a wolf will be seen in two minutes.
export const formatAge = (time, now) => dayjs(Math.min(time, now)).from(now)
