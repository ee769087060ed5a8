import { useTranslation } from 'react-i18next'

import { placeName } from '../../../../rules/placeName'
import { useDeletions } from '../../../store/deletions'
import { useFailedFlagIds, useFlag } from '../../../store/flags'
import { ActionButton, Notice } from '../../../ui'

// A notice for each of the `reports` whose flag or deletion has failed. Its sheet may have been
// closed by then, and the person would believe that it had worked.
export function FailureNotices({ reports, onOpen }) {
  const { t } = useTranslation()
  const failedFlagIds = useFailedFlagIds()
  const { deletions, dismiss } = useDeletions()

  const reportWith = id => reports.find(report => report.id === id)

  return (
    <>
      {deletions
        .filter(({ failure }) => failure)
        .map(({ code, reportId }) => (
          <ReportNotice
            key={code}
            report={reportWith(reportId)}
            title={t('deletion.unconfirmed')}
            onOpen={onOpen}
            onClose={() => dismiss(code)}
          />
        ))}
      {failedFlagIds.map(id => (
        <FlagNotice key={id} id={id} report={reportWith(id)} onOpen={onOpen} />
      ))}
    </>
  )
}

function FlagNotice({ id, ...props }) {
  const { t } = useTranslation()
  const { dismiss } = useFlag(id)
  return <ReportNotice {...props} title={t('flag.unconfirmed')} onClose={dismiss} />
}

function ReportNotice({ report, title, onOpen, onClose }) {
  const { t } = useTranslation()
  if (!report) return null

  return (
    <Notice
      tone="warning"
      title={title}
      text={`${t(`kind.${report.kind}`)}, ${placeName(report)}`}
      onClose={onClose}
    >
      <ActionButton label={t('flag.openReport')} onPress={() => onOpen(report)} />
    </Notice>
  )
}
