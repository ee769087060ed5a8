import { useState } from 'react'

import { useTranslation } from 'react-i18next'

import { useDeletions } from '../../store/deletions'
import { ConfirmDialog } from '../../ui'

import { DeletionNotice } from '../components/DeletionNotice'

// `askToDelete(code)` opens `dialog`. `notice` tells how deletions went, or is null if none did. With
// a `reportId`, it tells of that report only.
export function useConfirmedDeletion({ reportId, onDeleted } = {}) {
  const { t } = useTranslation()
  const [codeToConfirm, setCodeToConfirm] = useState(null)
  const { deletions, deleteReport, dismiss } = useDeletions(onDeleted)

  const handleConfirm = () => {
    setCodeToConfirm(null)
    deleteReport(codeToConfirm)
  }

  const dialog = codeToConfirm && (
    <ConfirmDialog
      title={t('deletion.question', { code: codeToConfirm })}
      text={t('deletion.warning')}
      confirmLabel={t('deletion.confirm')}
      onCancel={() => setCodeToConfirm(null)}
      onConfirm={handleConfirm}
    />
  )

  const notices = deletions
    .filter(deletion => !reportId || deletion.reportId === reportId)
    .map(deletion => (
      <DeletionNotice
        key={deletion.code}
        deletion={deletion}
        onRetry={() => deleteReport(deletion.code)}
        onClose={() => dismiss(deletion.code)}
      />
    ))

  return { askToDelete: setCodeToConfirm, dialog, notice: notices.length > 0 ? notices : null }
}
