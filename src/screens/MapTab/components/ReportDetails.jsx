import { useTranslation } from 'react-i18next'

import { describeFailure } from '../../../i18n/describe'
import { useSavedCodes } from '../../../store/codes'
import { useHiddenIds, useHiding } from '../../../store/hidden'
import { ActionButton, Hint, Notice } from '../../../ui'
import { useComplaint } from '../../hooks/useComplaint'
import { useConfirmedDeletion } from '../../hooks/useConfirmedDeletion'

import { FlagControl } from './FlagControl'
import { ReportContent } from './ReportContent'
import { ReportFacts } from './ReportFacts'
import { OverSheet } from './Sheet'

// The sheet's body for the report with this `id`. `report` is undefined once it has left the list.
export function ReportDetails({ id, report, ownPosition }) {
  const { t } = useTranslation()
  const { data: codes } = useSavedCodes()
  const isHidden = useHiddenIds().includes(id)
  const hiding = useHiding()
  const deletion = useConfirmedDeletion({ reportId: id })

  const hidingFailure = hiding.failure && (
    <Notice tone="warning" text={describeFailure('hidden', hiding.failure)} />
  )

  if (!report) {
    return (
      deletion.notice || (
        <Notice tone="warning" title={t('sheet.gone')} text={t('sheet.goneNote')} />
      )
    )
  }

  if (isHidden) {
    return (
      <>
        <Notice icon="eye-off-outline" title={t('hidden.done')} text={t('hidden.doneNote')}>
          <ActionButton label={t('hidden.undo')} onPress={() => hiding.unhide(id)} />
        </Notice>
        {hidingFailure}
        <FlagControl report={report} />
        <Complaint reportId={id} />
      </>
    )
  }

  const ownCode = codes?.find(({ reportId }) => reportId === id)?.code
  const handleDelete = () => deletion.askToDelete(ownCode)

  return (
    <>
      <ReportFacts report={report} ownPosition={ownPosition} />
      <ReportContent report={report} />
      <Hint>{t('general.disclaimer')}</Hint>
      {ownCode ? (
        <>
          {deletion.notice}
          <ActionButton icon="delete-outline" label={t('details.delete')} onPress={handleDelete} />
          {deletion.dialog && <OverSheet>{deletion.dialog}</OverSheet>}
        </>
      ) : (
        <>
          <FlagControl report={report} />
          {hidingFailure}
          <ActionButton
            mode="text"
            icon="eye-off-outline"
            label={t('hidden.hide')}
            onPress={() => hiding.hide(id)}
          />
        </>
      )}
      <Complaint reportId={id} />
    </>
  )
}

function Complaint({ reportId }) {
  const { t } = useTranslation()
  const { reference, notice, complain } = useComplaint(reportId)

  return (
    <>
      {notice}
      <ActionButton
        mode="text"
        icon="email-outline"
        label={t('complaint.action')}
        onPress={complain}
      />
      <Hint selectable variant="caption" style={styles.reference}>
        {t('details.reference', { reference })}
      </Hint>
    </>
  )
}

const styles = { reference: { textAlign: 'center' } }
