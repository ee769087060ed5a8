import { useCallback } from 'react'

import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query'

import { MINUTE } from '../../../rules/time'
import { useSavedCodes } from '../codes'
import { reloadReports } from '../reports'

import { recoverReceipts } from './pendingSends'

const SHOWN = ['shownReceipts']

const SEARCH = {
  queryKey: ['lateReceipts'],
  queryFn: async ({ client, queryKey }) => {
    const found = await recoverReceipts(client)
    if (found.length > 0) reloadReports(client)
    const earlier = client.getQueryData(queryKey) ?? []
    return [...earlier.filter(({ key }) => !found.some(news => news.key === key)), ...found]
  }
}

// Looks at launch, on reconnecting, on return to the app and each minute. It only ever asks.
export function useLateReceiptSearch() {
  useQuery({ ...SEARCH, refetchOnReconnect: true, refetchInterval: MINUTE })
}

// Receipts of sends that arrived unanswered, and that the person has not yet been shown.
export function useLateReceipts() {
  const client = useQueryClient()
  const found = useQuery({ ...SEARCH, enabled: false }).data ?? []
  const shownKeys = useQuery({ queryKey: SHOWN, queryFn: skipToken }).data ?? []
  const { data: codes } = useSavedCodes()

  const markShown = useCallback(
    key => client.setQueryData(SHOWN, (keys = []) => [...keys, key]),
    [client]
  )

  const isDeleted = ({ code, isSaved }) => isSaved && codes?.every(saved => saved.code !== code)
  const receipts = found.filter(receipt => !shownKeys.includes(receipt.key) && !isDeleted(receipt))

  return { receipts, markShown }
}
