import { useTranslation } from 'react-i18next'

import { useUnseenFlagFailures } from '../../../store/flags'
import { ActionButton, Notice } from '../../../ui'

// For a flag that failed after its sheet was closed. Its sender would otherwise believe it was set.
export function FailedFlagNotice({ reports, onOpen }) {
  const { t } = useTranslation()
  const failedIds = useUnseenFlagFailures()

  const report = failedIds.length > 0 && reports.find(({ id }) => failedIds.includes(id))
  if (!report) return null

  return (
    <Notice tone="warning" text={t('flag.unconfirmed')}>
      <ActionButton label={t('flag.openReport')} onPress={() => onOpen(report)} />
    </Notice>
  )
}
