import { useState } from 'react'

import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { ActionButton, ConfirmDialog } from '../../../ui'

// Asks before any way of leaving: the bar's arrow, Android's Back and the iOS swipe.
export function LeaveGuard({ isGuarding, mayHaveArrived, onLeave, onSave, onDiscard }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [leaveAction, setLeaveAction] = useState(null)

  usePreventRemove(isGuarding, ({ data }) => setLeaveAction(data.action))

  if (!leaveAction || !isGuarding) return null

  const leaveAfter = handleDraft => () => {
    setLeaveAction(null)
    onLeave()
    handleDraft()
    navigation.dispatch(leaveAction)
  }

  return (
    <ConfirmDialog
      title={t('form.leave.title')}
      text={t(mayHaveArrived ? 'form.leave.unanswered' : 'form.leave.text')}
      cancelLabel={t('form.leave.stay')}
      confirmLabel={t('form.leave.discard')}
      onCancel={() => setLeaveAction(null)}
      onConfirm={leaveAfter(onDiscard)}
    >
      <ActionButton
        mode="main"
        icon="content-save-outline"
        label={t('form.leave.save')}
        onPress={leaveAfter(onSave)}
      />
    </ConfirmDialog>
  )
}
