import { useEffect, useState, useSyncExternalStore } from 'react'

import { onlineManager, useQuery } from '@tanstack/react-query'

import { CURSOR_HEADER } from '../../common/api'
import { DAYS_ON_MAP } from '../../rules/limits'
import { MINUTE, SECOND } from '../../rules/time'
import { settings } from '../device/settings'
import { logError } from '../tools/logger'
import { serverNow } from '../tools/serverClock'

import { parseReport, readAnswer, request, tokenHeader } from './api'
import { loadList, saveList } from './listStorage'
import { applyAnswer, applyEdit, EMPTY_LIST, viewOf, withoutEdit } from './reportList'

// A busy month's list is 150 KB, and one bar of signal may carry only a few kilobytes a second.
const LIST_TIMEOUT_MS = 90 * SECOND

const isChanges = body => Array.isArray(body.changed) && Array.isArray(body.removed)

// Returns `{ cursor, changed, removed }` for what has changed since `cursor`. Where the server
// cannot tell, it returns `{ cursor, reports }` with the whole list.
async function getReports(cursor, signal) {
  // The map needs no token, so a phone that cannot store one still gets to see it.
  const headers = await tokenHeader().catch(logError)
  const path = `/reports?days=${DAYS_ON_MAP}&type=all${cursor ? `&since=${cursor}` : ''}`
  const answer = await request('GET', path, { headers, signal, timeoutMs: LIST_TIMEOUT_MS })
  const body = readAnswer(answer, body => Array.isArray(body) || isChanges(body))

  return {
    cursor: answer.headers.get(CURSOR_HEADER),
    ...(Array.isArray(body)
      ? { reports: body.map(parseReport) }
      : { changed: body.changed.map(parseReport), removed: body.removed })
  }
}

export const photoAddress = ({ photoUrl }, size) =>
  `${settings.apiUrl}${photoUrl}${size === 'small' ? '?size=small' : ''}`

const queryKey = ['reports']

const listIn = client => client.getQueryData(queryKey) ?? EMPTY_LIST

// One list holds all 30 days, so that a filter answers at once, also offline.
export const REPORTS_QUERY = {
  queryKey,
  // What has not changed keeps its identity already, so a deep comparison would only cost time.
  structuralSharing: false,
  meta: { isRequest: true },
  queryFn: async ({ client, signal }) => {
    const { cursor, edits } = listIn(client)
    const answer = await getReports(cursor, signal)
    const list = applyAnswer(listIn(client), answer, edits, serverNow())
    if (!signal.aborted) saveList(list)
    return list
  }
}

export async function restoreReports(client) {
  client.setQueryData(queryKey, await loadList(), { updatedAt: 0 })
}

// A refresh that is under way may predate the wanted change. It finishes, and another follows.
export async function reloadReports(client) {
  if (client.isFetching({ queryKey })) await client.prefetchQuery(REPORTS_QUERY)
  await client.prefetchQuery(REPORTS_QUERY)
}

function setList(client, list) {
  // An edit says nothing about the rest of the list, which is as old as it was.
  const updatedAt = client.getQueryState(queryKey)?.dataUpdatedAt ?? 0
  client.setQueryData(queryKey, list, { updatedAt })
  return saveList(list)
}

const editList = (client, id, report) => setList(client, applyEdit(listIn(client), id, report))

export const upsertReport = (client, report) => editList(client, report.id, report)

// A slow answer must not bring back a report that a refresh has since removed.
export async function updateReport(client, report) {
  const isListed = viewOf(listIn(client)).reports.some(({ id }) => id === report.id)
  if (isListed) await upsertReport(client, report)
}

export const removeReport = (client, id) => editList(client, id, null)

// Leaves the report as the server last listed it, if it has. Resolves to the list's view.
export async function forgetEdit(client, id) {
  await setList(client, withoutEdit(listIn(client), id))
  reloadReports(client)
  return viewOf(listIn(client))
}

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
