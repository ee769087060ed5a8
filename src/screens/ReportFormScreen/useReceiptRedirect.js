import { useEffect, useEffectEvent } from 'react'

import { useNavigation } from '@react-navigation/native'

import { dropDraft } from '../../store/draft'
import { useLateReceipts } from '../../store/sends'
import { logError } from '../../tools/logger'

// Replaces the form with its receipt, whether that came as the answer or was found afterwards.
// Returns whether it is doing so.
export function useReceiptRedirect(formId, answeredReceipt) {
  const navigation = useNavigation()
  const { receipts, markShown } = useLateReceipts()

  const receipt = answeredReceipt ?? receipts.find(({ key }) => key === formId)

  const redirect = useEffectEvent(() => {
    markShown(formId)
    // An edit may have saved the draft again while the receipt was being filed.
    dropDraft(formId).catch(logError)
    navigation.replace('Receipt', { receipt })
  })

  const isDone = Boolean(receipt)
  useEffect(() => {
    if (isDone) redirect()
  }, [isDone])

  return isDone
}
