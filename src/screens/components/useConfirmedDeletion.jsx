import { useState } from 'react'

import { useTranslation } from 'react-i18next'

import { describeFailure } from '../../i18n/describe'
import { isUnanswered } from '../../store/api'
import { useDeletions } from '../../store/codes'
import { ActionButton, ConfirmDialog, Notice, PageFooter } from '../../ui'

// `askToDelete(code)` asks first. `footer` holds the question and the outcomes, for a Page.
export function useConfirmedDeletion(onDeleted) {
  const { t } = useTranslation()
  const [codeInQuestion, setCodeInQuestion] = useState(null)
  const { deletions, deleteReport, dismiss } = useDeletions()

  const handleDelete = async code => {
    setCodeInQuestion(null)
    if (await deleteReport(code)) onDeleted?.(code)
  }

  const footer = (
    <>
      {codeInQuestion && (
        <ConfirmDialog
          title={t('deletion.question', { code: codeInQuestion })}
          text={t('deletion.warning')}
          confirmLabel={t('deletion.confirm')}
          onCancel={() => setCodeInQuestion(null)}
          onConfirm={() => handleDelete(codeInQuestion)}
        />
      )}
      {deletions.length > 0 && (
        <PageFooter>
          {deletions.map(deletion => (
            <DeletionNotice
              key={deletion.id}
              deletion={deletion}
              onRetry={() => handleDelete(deletion.id)}
              onClose={() => dismiss(deletion.id)}
            />
          ))}
        </PageFooter>
      )}
    </>
  )

  return { askToDelete: setCodeInQuestion, footer }
}

function DeletionNotice({
  deletion: { id: code, isPending, failure, earlierFailure },
  onRetry,
  onClose
}) {
  const { t } = useTranslation()

  const text = t('deletion.about', { code })

  if (isPending) return <Notice icon="timer-sand" title={t('deletion.deleting')} text={text} />
  if (!failure)
    return <Notice icon="check" title={t('deletion.done')} text={text} onClose={onClose} />

  const mayBeDone = failure.reason === 'not_found' && isUnanswered(earlierFailure)

  return (
    <Notice
      tone="warning"
      title={describeFailure('deletion', failure)}
      text={mayBeDone ? t('deletion.mayBeDone', { code }) : text}
      onClose={onClose}
    >
      {isUnanswered(failure) && <ActionButton label={t('general.retry')} onPress={onRetry} />}
    </Notice>
  )
}
