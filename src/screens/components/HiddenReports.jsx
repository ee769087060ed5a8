import { useTranslation } from 'react-i18next'

import { appearanceOf } from '../../../rules/status'
import { describeFailure } from '../../i18n/describe'
import { useHiddenIds, useHiding } from '../../store/hidden'
import { useReports } from '../../store/reports'
import { formatDateAndClock } from '../../tools/dates'
import { ActionButton, Hint, ListRow, MarkerIcon, Notice, Section } from '../../ui'

// The reports that are hidden on this phone and still on the map for everyone else.
export function HiddenReports() {
  const { t } = useTranslation()
  const { reports } = useReports(false)
  const hiddenIds = useHiddenIds()
  const { unhide, failure } = useHiding()

  const hidden = reports
    .filter(({ id }) => hiddenIds.includes(id))
    .sort((a, b) => b.observedAt - a.observedAt)

  return (
    <Section title={t('hidden.title')}>
      <Hint>{t(hidden.length > 0 ? 'hidden.about' : 'hidden.none')}</Hint>
      {hidden.map(report => (
        <ListRow
          key={report.id}
          leading={<MarkerIcon appearance={appearanceOf(report)} />}
          title={t(`kind.${report.kind}`)}
          description={formatDateAndClock(report.observedAt)}
        >
          <ActionButton mode="text" label={t('hidden.unhide')} onPress={() => unhide(report.id)} />
        </ListRow>
      ))}
      {failure && <Notice tone="warning" text={describeFailure('hidden', failure)} />}
    </Section>
  )
}
