import { useState } from 'react'

import { useTranslation } from 'react-i18next'

import { OBSERVED_MAX_DAYS_AGO } from '../../../../rules/limits'
import { choosableTimes, toWholeMinute } from '../../../../rules/reportChecks'
import { TimePicker } from '../../../device/TimePicker'
import { useNow } from '../../../store/clock'
import { formatAge, formatDateAndClock } from '../../../tools/dates'
import { clamp } from '../../../tools/numbers'
import { serverNow } from '../../../tools/serverClock'
import { ListRow, Notice, ScrollIntoView, Section } from '../../../ui'

export function TimeField({ time, isOpen, onOpen, onClose, onChange }) {
  const { t } = useTranslation()
  const now = useNow()
  const [correction, setCorrection] = useState(null)

  const limits = choosableTimes(serverNow())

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
        trailingIcon={isOpen ? 'chevron-up' : 'pencil-outline'}
        title={formatDateAndClock(time)}
        description={formatAge(time, now)}
        aria-label={t('form.time.change', { time: formatDateAndClock(time) })}
        aria-expanded={isOpen}
        onPress={isOpen ? onClose : onOpen}
      />
      {isOpen && (
        <ScrollIntoView>
          <TimePicker
            label={t('form.time.label')}
            value={time}
            min={limits.earliest}
            max={limits.latest}
            onChange={handlePick}
            onClose={onClose}
          />
        </ScrollIntoView>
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
