import { useQuery, useQueryClient } from '@tanstack/react-query'

import { MINUTE } from '../../../rules/time'
import { useSavedCodes } from '../codes'

import { recoverReceipts } from './receipts'

// Its data is the receipts found since the launch, by the key of their send.
const SEARCH = {
  queryKey: ['lateReceipts'],
  queryFn: async ({ client, queryKey, signal }) => {
    const found = await recoverReceipts(client, signal)
    const receipts = { ...client.getQueryData(queryKey) }
    for (const receipt of found) receipts[receipt.key] = { ...receipts[receipt.key], ...receipt }
    return receipts
  }
}

// Searches at launch, on reconnecting, on return to the app and each minute. It never sends a report.
export function useLateReceiptSearch() {
  useQuery({ ...SEARCH, refetchOnReconnect: true, refetchInterval: MINUTE })
}

// Receipts of sends that arrived unanswered, and that the person has not yet been shown.
export function useLateReceipts() {
  const client = useQueryClient()
  const { data: found = {} } = useQuery({ ...SEARCH, enabled: false })
  const { data: codes } = useSavedCodes()

  const markShown = key =>
    client.setQueryData(SEARCH.queryKey, receipts => ({ ...receipts, [key]: { isShown: true } }))

  const isDeleted = ({ code, isSaved }) => isSaved && codes?.every(saved => saved.code !== code)
  const receipts = Object.values(found).filter(receipt => !receipt.isShown && !isDeleted(receipt))

  return { receipts, markShown }
}
