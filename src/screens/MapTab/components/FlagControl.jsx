import { useState } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { FLAGS_TO_DISPUTE } from '../../../../rules/limits'
import { FLAG_REASONS } from '../../../../rules/status'
import { describeFailure } from '../../../i18n/describe'
import { useFlag } from '../../../store/flags'
import { ActionButton, ConfirmDialog, Hint, Notice, RadioRow, useAnnouncement } from '../../../ui'
import { useHasPassed } from '../../hooks/useHasPassed'

import { OverSheet } from './Sheet'

// Every flag goes through the dialog, also another attempt after a failure.
export function FlagControl({ report }) {
  const { t } = useTranslation()
  const {
    isFlagged,
    isSending,
    isRepeat,
    failure,
    reason: lastReason,
    send,
    dismiss
  } = useFlag(report.id)
  const [isAsking, setIsAsking] = useState(false)
  const isWaitOver = useHasPassed(failure?.retryAt)
  useAnnouncement(isFlagged ? t('flag.done') : null)

  const handleConfirm = reason => {
    setIsAsking(false)
    send(reason)
  }

  if (isFlagged) {
    return (
      <>
        <ActionButton disabled icon="check" label={t('flag.done')} />
        {lastReason && (
          <Notice
            text={t(`flag.effect.${effectOf(report, lastReason, isRepeat)}`, {
              flags: FLAGS_TO_DISPUTE
            })}
          />
        )}
      </>
    )
  }

  return (
    <>
      {failure && !isWaitOver && (
        <Notice
          tone="warning"
          title={t('flag.unconfirmed')}
          text={describeFailure('flag', failure)}
          onClose={dismiss}
        />
      )}
      <ActionButton
        icon="help-circle-outline"
        label={t('flag.action')}
        busy={isSending}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <OverSheet>
          <FlagDialog
            initialReason={lastReason}
            onCancel={() => setIsAsking(false)}
            onConfirm={handleConfirm}
          />
        </OverSheet>
      )}
    </>
  )
}

// What came of the flag, read from the report as the server now lists it.
function effectOf({ status, covered, notes, photoUrl }, reason, isRepeat) {
  if (reason !== 'offensive') return status === 'disputed' ? 'disputed' : 'undisputed'
  if (isRepeat && !covered) return 'firstReasonStands'
  if (notes === null && photoUrl === null) return 'forReview'
  return covered ? 'covered' : 'notCovered'
}

// A flag cannot be changed, so no reason is chosen but that of the person's own earlier attempt.
function FlagDialog({ initialReason, onCancel, onConfirm }) {
  const { t } = useTranslation()
  const [reason, setReason] = useState(initialReason)

  return (
    <ConfirmDialog
      title={t('flag.question')}
      text={t('flag.chooseReason')}
      confirmLabel={t('flag.confirm')}
      confirmDisabled={!reason}
      onCancel={onCancel}
      onConfirm={() => onConfirm(reason)}
    >
      <View role="radiogroup" aria-label={t('flag.reason')}>
        {FLAG_REASONS.map(choice => (
          <RadioRow
            key={choice}
            title={t(`flag.reasons.${choice}.name`)}
            description={t(`flag.reasons.${choice}.description`)}
            isChosen={choice === reason}
            onPress={() => setReason(choice)}
          />
        ))}
      </View>
      <Hint>{t('flag.explanation', { flags: FLAGS_TO_DISPUTE })}</Hint>
    </ConfirmDialog>
  )
}
