import AsyncStorage from '@react-native-async-storage/async-storage'
import { useQuery } from '@tanstack/react-query'

import { MINUTE } from '../../../rules/time'
import { parseJson } from '../../tools/json'
import { logError } from '../../tools/logger'
import { serverNow } from '../../tools/serverClock'
import { storageKey } from '../recordStore'

const KEY = storageKey('visit')
const VISIT_MS = 30 * MINUTE
// About 40 KB. Any more lose their mark at a relaunch.
const MAX_STORED_IDS = 1000

const isOngoing = visit => Math.abs(serverNow() - visit?.startedAt) < VISIT_MS

async function resumeVisit() {
  const stored = parseJson(await AsyncStorage.getItem(KEY).catch(logError))
  return isOngoing(stored) && Array.isArray(stored.newIds) ? stored : null
}

export function saveVisit({ startedAt }, newIds) {
  const visit = { startedAt, newIds: [...newIds].slice(0, MAX_STORED_IDS) }
  AsyncStorage.setItem(KEY, JSON.stringify(visit)).catch(logError)
}

// A visit begins at a launch or a return to the app, once the previous one is half an hour old. It
// is `{ startedAt, newIds }`, with the ids that were marked as new before this launch.
export const VISIT_QUERY = {
  queryKey: ['visit'],
  queryFn: async ({ client, queryKey }) => {
    const isLaunch = !client.getQueryData(queryKey)
    return (isLaunch && (await resumeVisit())) || { startedAt: serverNow(), newIds: [] }
  },
  staleTime: Infinity,
  refetchOnWindowFocus: ({ state }) => !isOngoing(state.data) && 'always'
}

// For a component that renders after VISIT_QUERY has loaded.
export const useVisit = () => useQuery(VISIT_QUERY).data
