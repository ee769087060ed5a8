import { useEffect, useEffectEvent, useState } from 'react'
import { AppState } from 'react-native'

import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useQueryClient } from '@tanstack/react-query'

import { dropDraft, newDraft, saveDraft } from '../../store/draft'
import { useLateReceipts, useSend } from '../../store/sends'

// The form from its opening to its end: each change is saved as a draft, until the form is put
// away for later, discarded, or replaced by its receipt.
export function useForm({ kind, draft }) {
  const client = useQueryClient()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const [form, setForm] = useState(() => draft ?? newDraft(kind))
  const [isClosed, setIsClosed] = useState(false)
  const sending = useSend(form.id)
  const { receipts, markShown } = useLateReceipts()

  const receipt = sending.receipt ?? receipts.find(({ key }) => key === form.id)
  const isOver = isClosed || Boolean(receipt)
  const hasDraft = !isOver && (Boolean(draft) || form.revision > 0)

  const save = useEffectEvent(() => hasDraft && saveDraft(client, form, { isInUse: true }))
  useEffect(() => void save(), [form])
  // Saving as the app is left dates the draft, so that the app knows whether to reopen on it.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', save)
    return () => subscription.remove()
  }, [])

  const leave = useEffectEvent(() => {
    if (!receipt) return navigation.goBack()
    markShown(form.id)
    // An edit may have saved the draft again since the receipt dropped it.
    dropDraft(client, form.id)
    navigation.replace('Receipt', { receipt })
  })
  useEffect(() => {
    if (isOver && isFocused) leave()
  }, [isOver, isFocused])

  function close() {
    sending.cancel()
    setIsClosed(true)
  }

  return {
    form,
    change: (update, value) => setForm(current => update(current, value)),
    sending,
    hasDraft,
    isOver,
    saveForLater() {
      saveDraft(client, form, { isInUse: false })
      close()
    },
    discard() {
      dropDraft(client, form.id)
      close()
    }
  }
}
