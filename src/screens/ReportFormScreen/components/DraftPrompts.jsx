import { useState } from 'react'

import { usePreventRemove } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { ActionButton, ConfirmDialog, Notice } from '../../../ui'

export function RestoredNotice({ form, mayHaveArrived, onDiscard }) {
  const { t } = useTranslation()

  const sentences = [
    t(mayHaveArrived ? 'form.restored.unanswered' : 'form.restored.unsent'),
    form.isPhotoLost && t('form.restored.photoLost')
  ]

  return (
    <Notice
      tone={mayHaveArrived ? 'warning' : 'info'}
      icon="history"
      title={t('form.restored.title')}
      text={sentences.filter(Boolean).join(' ')}
    >
      <ActionButton
        mode="text"
        icon="delete-outline"
        label={t('form.restored.discard')}
        onPress={onDiscard}
      />
    </Notice>
  )
}

// Asks before any way of leaving: the bar's arrow, Android's Back and the iOS swipe. While there is
// an `onBack`, they call that instead.
export function LeaveGuard({ isGuarding, mayHaveArrived, onBack, onSave, onDiscard }) {
  const { t } = useTranslation()
  const [isAsking, setIsAsking] = useState(false)

  usePreventRemove(isGuarding || Boolean(onBack), onBack ?? (() => setIsAsking(true)))

  if (!isAsking || !isGuarding) return null

  return (
    <ConfirmDialog
      title={t('form.leave.title')}
      text={t(mayHaveArrived ? 'form.leave.unanswered' : 'form.leave.text')}
      cancelLabel={t('form.leave.stay')}
      confirmLabel={t('form.leave.discard')}
      onCancel={() => setIsAsking(false)}
      onConfirm={onDiscard}
    >
      <ActionButton
        mode="main"
        icon="content-save-outline"
        label={t('form.leave.save')}
        onPress={onSave}
      />
    </ConfirmDialog>
  )
}
