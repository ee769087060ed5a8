import { serverNow } from '../../tools/serverClock'

import { loadList, saveList } from './listStorage'
import { applyAnswer, applyEdit, EMPTY_LIST, visibleReports } from './reportList'
import { getReports } from './reportsApi'

const queryKey = ['reports']

const listIn = client => client.getQueryData(queryKey) ?? EMPTY_LIST

// One list holds all 30 days, so that a filter answers at once, also offline.
export const REPORTS_QUERY = {
  queryKey,
  // What has not changed keeps its identity already, so a deep comparison would only cost time.
  structuralSharing: false,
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

function editList(client, id, report) {
  const list = applyEdit(listIn(client), id, report)
  // An edit says nothing about the rest of the list, which is as old as it was.
  const updatedAt = client.getQueryState(queryKey)?.dataUpdatedAt ?? 0
  client.setQueryData(queryKey, list, { updatedAt })
  return saveList(list)
}

export const upsertReport = (client, report) => editList(client, report.id, report)

// A slow answer must not bring back a report that a refresh has since removed.
export async function updateReport(client, report) {
  const isListed = visibleReports(listIn(client)).some(({ id }) => id === report.id)
  if (isListed) await upsertReport(client, report)
}

export const removeReport = (client, id) => editList(client, id, null)
