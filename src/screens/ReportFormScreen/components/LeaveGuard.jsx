import { useState } from 'react'

import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { dropDraft } from '../../../store/draft'
import { ConfirmDialog } from '../../../ui'

// Asks before any way of leaving: the bar's arrow, Android's Back and the iOS swipe.
export function LeaveGuard({ draftId, isGuarding, mayHaveArrived, onDiscard }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [heldAction, setHeldAction] = useState(null)

  usePreventRemove(isGuarding, ({ data }) => setHeldAction(data.action))

  if (!heldAction || !isGuarding) return null

  const handleDiscard = () => {
    setHeldAction(null)
    onDiscard()
    dropDraft(draftId).catch(() => {})
    navigation.dispatch(heldAction)
  }

  return (
    <ConfirmDialog
      title={t('form.leave.title')}
      text={t(mayHaveArrived ? 'form.leave.unanswered' : 'form.leave.text')}
      cancelLabel={t('form.leave.stay')}
      confirmLabel={t('form.leave.discard')}
      onCancel={() => setHeldAction(null)}
      onConfirm={handleDiscard}
    />
  )
}
