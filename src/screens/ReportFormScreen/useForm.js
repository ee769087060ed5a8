import { useEffect, useEffectEvent, useState } from 'react'

import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useDispatch } from 'react-redux'

import { dropDraft, newDraft, saveDraft } from '../../store/drafts'
import { useLateReceipts } from '../../store/receipts'
import { useSend } from '../../store/sends'
import { logError } from '../../tools/logger'

// The form from its opening to its end: each change is saved as a draft, until the form is put
// away for later, discarded, or replaced by its receipt.
export function useForm({ kind, draft }) {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const [form, setForm] = useState(() => draft ?? newDraft(kind))
  const [isClosed, setIsClosed] = useState(false)
  const sending = useSend(form.id)
  const { receipts, markShown } = useLateReceipts()

  const receipt = sending.receipt ?? receipts.find(({ key }) => key === form.id)
  const isOver = isClosed || Boolean(receipt)
  const hasDraft = !isOver && (Boolean(draft) || form.revision > 0)

  const drop = () => dispatch(dropDraft(form.id)).catch(logError)

  useEffect(() => {
    if (hasDraft) dispatch(saveDraft(form, { isInUse: true }))
  }, [dispatch, form, hasDraft])

  const leave = useEffectEvent(() => {
    if (!receipt) return navigation.goBack()
    markShown(form.id)
    // An edit may have saved the draft again since the receipt dropped it.
    drop()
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
      dispatch(saveDraft(form, { isInUse: false }))
      close()
    },
    discard() {
      drop()
      close()
    }
  }
}
