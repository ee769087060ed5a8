import { useState } from 'react'

import { useTranslation } from 'react-i18next'

import { useDeletions } from '../../store/codes'
import { ConfirmDialog } from '../../ui'

import { DeletionNotice } from './DeletionNotice'

// `askToDelete(code)` opens `dialog`. `notice` tells how deletions went, or is null if none did.
export function useConfirmedDeletion(onDeleted) {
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

  const notices = deletions.map(deletion => (
    <DeletionNotice
      key={deletion.id}
      deletion={deletion}
      onRetry={() => deleteReport(deletion.code)}
      onClose={() => dismiss(deletion.id)}
    />
  ))

  return { askToDelete: setCodeToConfirm, dialog, notice: notices.length > 0 ? notices : null }
}
