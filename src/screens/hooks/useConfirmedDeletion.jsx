import { useState } from 'react'

import { useTranslation } from 'react-i18next'

import { contactOf } from '../../../legal'
import { settings } from '../../device/settings'
import { describeFailure } from '../../i18n/describe'
import { isUnanswered } from '../../store/api'
import { useSavedCodes } from '../../store/codes'
import { useDeletions } from '../../store/deletions'
import { ActionButton, ConfirmDialog, Notice } from '../../ui'

import { useHasPassed } from './useHasPassed'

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

function DeletionNotice({ deletion: { code, isPending, failure }, onRetry, onClose }) {
  const { t } = useTranslation()
  const isWaitOver = useHasPassed(failure?.retryAt)
  const isSaved = useSavedCodes().data?.some(saved => saved.code === code)

  const about = t('deletion.about', { code })

  if (isPending) return <Notice icon="timer-sand" title={t('deletion.deleting')} text={about} />
  if (!failure) {
    return <Notice icon="check" title={t('deletion.done')} text={about} onClose={onClose} />
  }

  const explainUnknownCode = () => {
    if (failure.isDeleted) return t('deletion.alreadyDeleted', { code })
    const contact = contactOf(settings.operator)
    return t(isSaved ? 'deletion.savedButUnknown' : 'deletion.unknown', { code, contact })
  }

  return (
    <Notice
      tone="warning"
      title={isWaitOver ? t('deletion.waitOver') : describeFailure('deletion', failure)}
      text={failure.reason === 'not_found' ? explainUnknownCode() : about}
      onClose={onClose}
    >
      {(isUnanswered(failure) || isWaitOver) && (
        <ActionButton label={t('general.retry')} onPress={onRetry} />
      )}
    </Notice>
  )
}
