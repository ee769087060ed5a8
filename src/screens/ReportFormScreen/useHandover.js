import { useEffect, useEffectEvent } from 'react'

import { useNavigation } from '@react-navigation/native'

import { dropDraft } from '../../store/draft'
import { useLateReceipts } from '../../store/sends'

// Replaces the form with its receipt, whether that came as the answer or was found afterwards.
// Gives whether it is doing so.
export function useHandover(formId, answeredReceipt) {
  const navigation = useNavigation()
  const { receipts, markShown } = useLateReceipts()

  const receipt = answeredReceipt ?? receipts.find(({ key }) => key === formId)

  const handOver = useEffectEvent(() => {
    markShown(formId)
    // An edit may have saved the draft again while the receipt was being filed.
    dropDraft(formId).catch(() => {})
    navigation.replace('Receipt', { receipt })
  })

  const isDone = Boolean(receipt)
  useEffect(() => {
    if (isDone) handOver()
  }, [isDone])

  return isDone
}
