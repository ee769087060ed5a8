import { useSyncExternalStore } from 'react'

import { onlineManager, useQuery } from '@tanstack/react-query'

import { MINUTE } from '../../../rules/time'

import { readCache, writeCache } from './cache'
import { getReports } from './reportsApi'

// One list holds all 30 days, so that a filter answers at once, also offline.
const LIST = {
  queryKey: ['reports'],
  // An unchanged list is the very same object already, so there is nothing to compare.
  structuralSharing: false,
  queryFn: async query => {
    const known = query.client.getQueryData(query.queryKey)
    const { signal } = query
    const fresh = await getReports(known?.etag, signal)
    // An answer that an edit has overtaken must not bring a deleted report back into the cache.
    if (fresh && !signal.aborted) writeCache(fresh)
    return fresh ?? known
  }
}

const watchOnline = listener => onlineManager.subscribe(listener)

// `reports` is undefined until there are any to show. Nothing is fetched unless `isShowing`.
export function useReports(isShowing) {
  const isOnline = useSyncExternalStore(watchOnline, () => onlineManager.isOnline())
  const { data, dataUpdatedAt, isError, isFetching, refetch } = useQuery({
    ...LIST,
    enabled: isShowing,
    refetchInterval: MINUTE,
    refetchOnReconnect: true
  })

  return {
    reports: data?.reports,
    isFetching,
    isOffline: isError || !isOnline,
    isFromEarlierLaunch: dataUpdatedAt === 0,
    refresh: () => refetch()
  }
}

export async function restoreReports(client) {
  const list = await readCache()
  if (list) client.setQueryData(LIST.queryKey, list, { updatedAt: 0 })
}

// Starts afresh, since a request that is under way may predate the change that is wanted.
export async function reloadReports(client) {
  await client.cancelQueries(LIST)
  await client.prefetchQuery(LIST)
}

export const upsertReport = (client, report) =>
  editReports(client, reports => [report, ...reports.filter(({ id }) => id !== report.id)])

export const setReportStatus = (client, id, status) =>
  editReports(client, reports =>
    reports.map(report => (report.id === id ? { ...report, status } : report))
  )

export const removeReport = (client, id) =>
  editReports(client, reports => reports.filter(report => report.id !== id))

async function editReports(client, edit) {
  await client.cancelQueries(LIST)
  const known = client.getQueryData(LIST.queryKey)
  if (!known) return client.invalidateQueries(LIST)

  // The edited list is no longer the one that the server's tag names.
  const edited = { etag: null, reports: edit(known.reports) }
  client.setQueryData(LIST.queryKey, edited)
  await writeCache(edited)
}
