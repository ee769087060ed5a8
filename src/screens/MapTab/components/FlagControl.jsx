import { useTranslation } from 'react-i18next'

import { FLAGS_TO_DISPUTE } from '../../../../rules/limits'
import { describeFailure } from '../../../i18n/describe'
import { useSavedCodes } from '../../../store/codes'
import { useFlag } from '../../../store/flags'
import { ActionButton, ConfirmDialog, Notice, useAnnouncement } from '../../../ui'

export function FlagControl({ reportId, isAsking, onAsk, onAnswered }) {
  const { t } = useTranslation()
  const { data: codes } = useSavedCodes()
  const { isFlagged, isSending, failure, send } = useFlag(reportId)
  useAnnouncement(isFlagged ? t('flag.done') : null)

  if (isFlagged) return <ActionButton disabled icon="check" label={t('flag.done')} />

  const isOwn =
    failure?.reason === 'own_report' || codes?.some(saved => saved.reportId === reportId)
  const isBarred = isOwn || failure?.reason === 'blocked'
  const canRetry = failure && !isBarred

  const handleConfirm = () => {
    onAnswered()
    send()
  }

  return (
    <>
      {isOwn && <Notice isStatic={!failure} text={t('flag.own')} />}
      {failure && !isOwn && <Notice tone="warning" text={describeFailure('flag', failure)} />}
      <ActionButton
        icon={canRetry ? 'refresh' : 'help-circle-outline'}
        label={t(canRetry ? 'general.retry' : 'flag.action')}
        busy={isSending}
        disabled={isBarred}
        onPress={canRetry ? handleConfirm : onAsk}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('flag.question')}
          text={t('flag.explanation', { flags: FLAGS_TO_DISPUTE })}
          confirmLabel={t('flag.confirm')}
          onCancel={onAnswered}
          onConfirm={handleConfirm}
        />
      )}
    </>
  )
}
