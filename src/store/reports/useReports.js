import { useEffect, useMemo, useState, useSyncExternalStore } from 'react'

import { onlineManager, useQuery } from '@tanstack/react-query'

import { MINUTE, SECOND } from '../../../rules/time'

import { EMPTY_LIST, visibleReports } from './reportList'
import { REPORTS_QUERY } from './reportsQuery'

// After this long without an answer, the list on screen can no longer pass for current.
const SLOW_REFRESH_MS = 2.5 * SECOND

const subscribeToOnline = listener => onlineManager.subscribe(listener)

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

  const { listed, edits, confirmedAt } = data
  const reports = useMemo(() => visibleReports({ listed, edits }), [listed, edits])
  // The query's `isError` would be cleared by an edit.
  const isOffline = !isOnline || errorUpdatedAt > dataUpdatedAt

  return {
    reports,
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
