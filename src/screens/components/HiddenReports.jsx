import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { Divider } from 'react-native-paper'

import { appearanceOf } from '../../../rules/status'
import { describeFailure } from '../../i18n/describe'
import { useHiddenIds, useHiding } from '../../store/hidden'
import { useReportList } from '../../store/reports'
import { formatDateAndClock } from '../../tools/dates'
import { ActionButton, Hint, ListRow, MarkerIcon, Notice, Section } from '../../ui'
import { useComplaint } from '../hooks/useComplaint'

// The reports that are hidden on this phone and still on the map for everyone else.
export function HiddenReports() {
  const { t } = useTranslation()
  const { reports } = useReportList()
  const hiddenIds = useHiddenIds()
  const { unhide, failure } = useHiding()

  const hidden = reports
    .filter(({ id }) => hiddenIds.includes(id))
    .sort((a, b) => b.observedAt - a.observedAt)

  return (
    <Section title={t('hidden.title')}>
      <Hint>{t(hidden.length > 0 ? 'hidden.about' : 'hidden.none')}</Hint>
      {hidden.map(report => (
        <HiddenReportItem key={report.id} report={report} onUnhide={unhide} />
      ))}
      {failure && <Notice tone="warning" text={describeFailure('hidden', failure)} />}
    </Section>
  )
}

function HiddenReportItem({ report, onUnhide }) {
  const { t } = useTranslation()
  const { reference, notice, complain } = useComplaint(report.id)

  return (
    <View>
      <ListRow
        leading={<MarkerIcon appearance={appearanceOf(report)} />}
        title={t(`kind.${report.kind}`)}
        description={`${formatDateAndClock(report.observedAt)}\n${t('details.reference', { reference })}`}
      />
      {notice}
      <View style={styles.actions}>
        <ActionButton mode="text" label={t('complaint.action')} onPress={complain} />
        <ActionButton mode="text" label={t('hidden.unhide')} onPress={() => onUnhide(report.id)} />
      </View>
      <Divider />
    </View>
  )
}

const styles = { actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' } }
