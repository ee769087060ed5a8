import { useEffect, useEffectEvent } from 'react'

import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useQueryClient } from '@tanstack/react-query'

import { dropDraft } from '../../store/draft'
import { useLateReceipts } from '../../store/sends'

// Replaces the form with its receipt, whether that came as the answer or was found afterwards.
// Returns whether there is a receipt.
export function useReceiptRedirect(formId, answeredReceipt) {
  const client = useQueryClient()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const { receipts, markShown } = useLateReceipts()

  const receipt = answeredReceipt ?? receipts.find(({ key }) => key === formId)

  const redirect = useEffectEvent(() => {
    markShown(formId)
    // An edit may have saved the draft again since the receipt dropped it.
    dropDraft(client, formId)
    navigation.replace('Receipt', { receipt })
  })

  const hasReceipt = Boolean(receipt)
  useEffect(() => {
    if (hasReceipt && isFocused) redirect()
  }, [hasReceipt, isFocused])

  return hasReceipt
}
