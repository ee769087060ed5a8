import i18next from 'i18next'

import { DAY, MINUTE } from '../../rules/limits'

const { t } = i18next

// Rounds up, so that a wait is never too short and a gap just past a limit never reads as the limit.
export function describeSpan(ms) {
  if (ms >= 2 * DAY) return t('span.days', { count: Math.round(ms / DAY) })

  const allMinutes = Math.max(1, Math.ceil(ms / MINUTE))
  const hours = t('span.hours', { count: Math.floor(allMinutes / 60) })
  const minutes = t('span.minutes', { count: allMinutes % 60 })
  if (allMinutes < 60) return minutes
  return allMinutes % 60 === 0 ? hours : t('span.both', { hours, minutes })
}

// The words that `subject` has for a failed call, or else the general ones.
export function describeFailure(subject, { reason, explanation, retryAfterSeconds = 0 }) {
  return t([`${subject}.failure.${reason}`, `failure.${reason}`, 'failure.other'], {
    explanation,
    wait: describeSpan(retryAfterSeconds * 1000)
  })
}
