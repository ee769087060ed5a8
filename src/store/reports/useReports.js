import { useEffect, useState, useSyncExternalStore } from 'react'

import { onlineManager, useQuery } from '@tanstack/react-query'

import { MINUTE, SECOND } from '../../../rules/time'

import { EMPTY_LIST, viewOf } from './reportList'
import { REPORTS_QUERY } from './reportsQuery'

// After this long without an answer, the list on screen can no longer pass for current.
const SLOW_REFRESH_MS = 2.5 * SECOND

const subscribeToOnline = listener => onlineManager.subscribe(listener)

// The list's view, for those who need not render as a refresh begins and ends.
export const useReportList = () =>
  viewOf(useQuery({ ...REPORTS_QUERY, enabled: false }).data ?? EMPTY_LIST)

// Nothing is fetched unless `isShowing`. Until `hasList`, `reports` holds at most one's own.
export function useReports(isShowing) {
  const isOnline = useSyncExternalStore(subscribeToOnline, () => onlineManager.isOnline())
  const {
    data = EMPTY_LIST,
    dataUpdatedAt,
    errorUpdatedAt,
    isFetching,
    refetch
  } = useQuery({
    ...REPORTS_QUERY,
    enabled: isShowing,
    refetchInterval: MINUTE,
    refetchOnReconnect: true
  })
  const isSlow = useHasLasted(isFetching, SLOW_REFRESH_MS)

  const { listed, confirmedAt } = data
  // The query's `isError` would be cleared by an edit.
  const isOffline = !isOnline || errorUpdatedAt > dataUpdatedAt

  return {
    ...viewOf(data),
    hasList: listed !== null,
    confirmedAt,
    isFetching,
    isOffline,
    isSavedData: listed !== null && (isOffline || isSlow),
    refresh: () => refetch()
  }
}

function useHasLasted(condition, ms) {
  const [hasLasted, setHasLasted] = useState(false)

  useEffect(() => {
    if (!condition) return
    const timer = setTimeout(() => setHasLasted(true), ms)
    return () => {
      clearTimeout(timer)
      setHasLasted(false)
    }
  }, [condition, ms])

  return hasLasted
}
