import { useEffect, useEffectEvent, useState } from 'react'

import { useNavigation } from '@react-navigation/native'

import { dropDraft } from '../../store/draft'
import { useLateReceipts } from '../../store/sends'

const UNANSWERED = ['no_answer', 'server_error', 'cancelled']

// Replaces the form with its receipt, whether that came as the answer or was found afterwards.
export function useHandover(form, sending, restoredDraft) {
  const navigation = useNavigation()
  const { receipts, markShown } = useLateReceipts()
  // A restored draft may have been sent before the app was closed.
  const [firstTried, setFirstTried] = useState(restoredDraft ? form : null)

  const late = receipts.find(({ key }) => key === form.id)
  const receipt = sending.receipt ?? late

  const handOver = useEffectEvent(() => {
    const isFromEarlierTry = !sending.receipt || sending.receipt.isRepeat
    const earlierTry = isFromEarlierTry ? { isEditedSince: firstTried !== form } : null
    markShown(form.id)
    // An edit may have saved the draft again while the receipt was being filed.
    dropDraft(form.id).catch(() => {})
    navigation.replace('Receipt', { receipt, earlierTry })
  })

  const isDone = Boolean(receipt)
  useEffect(() => {
    if (isDone) handOver()
  }, [isDone])

  return {
    isDone,
    noteTry: () => setFirstTried(first => first ?? form),
    mayHaveArrived: sending.isSending || UNANSWERED.includes(sending.failure?.reason)
  }
}
