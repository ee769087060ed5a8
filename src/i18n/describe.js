import i18next from 'i18next'

import { DAY, MINUTE } from '../../rules/time'
import { formatWhen } from '../tools/dates'

const { t } = i18next

// Rounds up, so that a gap just past a limit never reads as the limit.
export function describeSpan(ms) {
  if (ms >= 2 * DAY) return t('span.days', { count: Math.round(ms / DAY) })

  const allMinutes = Math.max(1, Math.ceil(ms / MINUTE))
  const hours = t('span.hours', { count: Math.floor(allMinutes / 60) })
  const minutes = t('span.minutes', { count: allMinutes % 60 })
  if (allMinutes < 60) return minutes
  return allMinutes % 60 === 0 ? hours : t('span.both', { hours, minutes })
}

// The message for a failed call: the one under `subject`, or else the general one.
export function describeFailure(subject, { reason, explanation, retryAt, isSharedLimit }) {
  const key = isSharedLimit ? 'shared_limit' : reason
  return t([`${subject}.failure.${key}`, `failure.${key}`, 'failure.other'], {
    explanation,
    // Rounded up, so that a try at the stated minute succeeds.
    when: retryAt && formatWhen(Math.ceil(retryAt / MINUTE) * MINUTE)
  })
}
