import { useState } from 'react'

import { useTranslation } from 'react-i18next'

import { describeFailure } from '../../i18n/describe'
import { useDeletion } from '../../store/codes'
import { ActionButton, ConfirmDialog, Notice, PageFooter } from '../../ui'

const WORTH_RETRYING = ['no_answer', 'server_error']

// `askToDelete(code)` asks first. `footer` holds the question and then the outcome, for a Page.
export function useConfirmedDeletion(onDeleted) {
  const { t } = useTranslation()
  const [codeInQuestion, setCodeInQuestion] = useState(null)
  const { mutate, reset, variables: code, isIdle, isPending, isSuccess, error } = useDeletion()

  const deleteReport = codeToDelete => {
    setCodeInQuestion(null)
    mutate(codeToDelete, { onSuccess: onDeleted })
  }

  const footer = (
    <>
      {codeInQuestion && (
        <ConfirmDialog
          title={t('deletion.question', { code: codeInQuestion })}
          text={t('deletion.warning')}
          confirmLabel={t('deletion.confirm')}
          onCancel={() => setCodeInQuestion(null)}
          onConfirm={() => deleteReport(codeInQuestion)}
        />
      )}
      {!isIdle && (
        <PageFooter>
          {isPending && <Notice icon="timer-sand" title={t('deletion.deleting')} />}
          {isSuccess && <Notice icon="check" title={t('deletion.done')} onClose={reset} />}
          {error && (
            <Notice tone="warning" title={describeFailure('deletion', error)} onClose={reset}>
              {WORTH_RETRYING.includes(error.reason) && (
                <ActionButton label={t('general.retry')} onPress={() => deleteReport(code)} />
              )}
            </Notice>
          )}
        </PageFooter>
      )}
    </>
  )

  // One deletion at a time, so that each outcome is seen.
  return {
    askToDelete: code => !isPending && setCodeInQuestion(code),
    isDeleting: isPending,
    footer
  }
}
