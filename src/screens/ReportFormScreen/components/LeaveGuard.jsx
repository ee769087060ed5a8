import { useState } from 'react'

import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { dropDraft } from '../../../store/draft'
import { mayHaveArrived } from '../../../store/sends'
import { logError } from '../../../tools/logger'
import { ConfirmDialog } from '../../../ui'

// Asks before any way of leaving: the bar's arrow, Android's Back and the iOS swipe.
export function LeaveGuard({ formId, isGuarding, onDiscard }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [held, setHeld] = useState(null)

  usePreventRemove(isGuarding, async ({ data }) =>
    setHeld({ action: data.action, isUnanswered: await mayHaveArrived(formId) })
  )

  if (!held || !isGuarding) return null

  const handleDiscard = () => {
    setHeld(null)
    onDiscard()
    dropDraft(formId).catch(logError)
    navigation.dispatch(held.action)
  }

  return (
    <ConfirmDialog
      title={t('form.leave.title')}
      text={t(held.isUnanswered ? 'form.leave.unanswered' : 'form.leave.text')}
      cancelLabel={t('form.leave.stay')}
      confirmLabel={t('form.leave.discard')}
      onCancel={() => setHeld(null)}
      onConfirm={handleDiscard}
    />
  )
}
