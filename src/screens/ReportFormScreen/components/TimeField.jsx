import { useState } from 'react'

import { useTranslation } from 'react-i18next'

import { OBSERVED_MAX_DAYS_AGO } from '../../../../rules/limits'
import { choosableTimes, toWholeMinute } from '../../../../rules/observedAt'
import { TimePicker } from '../../../device/TimePicker'
import { formatAge, formatDateAndClock } from '../../../tools/dates'
import { clamp } from '../../../tools/numbers'
import { serverNow } from '../../../tools/serverClock'
import { ListRow, Notice, Section } from '../../../ui'

export function TimeField({ time, now, onChange }) {
  const { t } = useTranslation()
  const [limits, setLimits] = useState(null)
  const [correction, setCorrection] = useState(null)

  const isOpen = limits !== null

  // Android's time dialog and a typed date both ignore the picker's limits.
  const handlePick = picked => {
    const { earliest, latest } = choosableTimes(serverNow())
    const wanted = toWholeMinute(picked)
    const allowed = clamp(wanted, earliest, latest)
    setCorrection(
      allowed === wanted ? null : { time: allowed, cause: wanted > latest ? 'future' : 'tooOld' }
    )
    onChange(allowed)
  }

  return (
    <Section title={t('form.time.title')}>
      <ListRow
        icon="clock-outline"
        title={formatDateAndClock(time)}
        description={formatAge(time, now)}
        aria-label={t('form.time.change', { time: formatDateAndClock(time) })}
        aria-expanded={isOpen}
        onPress={() => setLimits(isOpen ? null : choosableTimes(serverNow()))}
      />
      {isOpen && (
        <TimePicker
          label={t('form.time.label')}
          value={time}
          min={limits.earliest}
          max={limits.latest}
          onChange={handlePick}
          onClose={() => setLimits(null)}
        />
      )}
      {correction?.time === time && (
        <Notice
          tone="warning"
          text={t(`form.time.${correction.cause}`, { days: OBSERVED_MAX_DAYS_AGO })}
        />
      )}
    </Section>
  )
}
