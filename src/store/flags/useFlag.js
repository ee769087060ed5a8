import { useEffect } from 'react'

import { useMutationState, useQuery, useQueryClient } from '@tanstack/react-query'

import { logError } from '../../tools/logger'
import { reportIdStore } from '../reportIdStore'
import { reloadReports, removeReport, updateReport } from '../reports'
import { useSingleFlightMutation } from '../useSingleFlightMutation'

import { postFlag } from './flagsApi'

const flags = reportIdStore('flag', 'flaggedAt')
const MUTATION_KEY = ['flag']
const keyOf = reportId => [...MUTATION_KEY, reportId]

// A shown failure leaves the cache only after its sheet has closed, and would flash on the map.
const seenFailures = new WeakSet()

export const FLAGS_QUERY = flags.query

// Resolves to `{ isRepeat }`, which is true if the server had this install's flag already.
async function flagReport(client, reportId, reason) {
  const remember = async () => {
    // If this fails, the server still knows of the flag and refuses a second one.
    await flags.put(reportId).catch(logError)
    client.setQueryData(FLAGS_QUERY.queryKey, ids => [...ids, reportId])
  }

  try {
    await Promise.all([updateReport(client, await postFlag(reportId, reason)), remember()])
    return { isRepeat: false }
  } catch (failure) {
    if (failure.reason === 'not_found') await removeReport(client, reportId)
    if (failure.reason !== 'already_flagged') throw failure

    await remember()
    // An earlier attempt arrived, and may have been the flag that made the report disputed.
    reloadReports(client)
    return { isRepeat: true }
  }
}

// `send(reason)` goes on after its component has unmounted. A `failure` is forgotten when the
// component that has shown it unmounts.
export function useFlag(reportId) {
  const client = useQueryClient()
  const { data: flaggedIds } = useQuery(FLAGS_QUERY)
  const { mutate } = useSingleFlightMutation({
    mutationKey: keyOf(reportId),
    mutationFn: reason => flagReport(client, reportId, reason),
    // A failure that comes after the sheet has closed waits until it has been seen.
    gcTime: Infinity
  })
  const latest = useMutationState({ filters: { mutationKey: keyOf(reportId) } }).at(-1)
  const failure = latest?.error

  useEffect(() => {
    if (failure) seenFailures.add(failure)
  }, [failure])

  useEffect(() => {
    const cache = client.getMutationCache()
    const failures = { mutationKey: keyOf(reportId), status: 'error' }
    return () => cache.findAll(failures).forEach(mutation => cache.remove(mutation))
  }, [client, reportId])

  return {
    isFlagged: flaggedIds.includes(reportId),
    isSending: latest?.status === 'pending',
    isRepeat: Boolean(latest?.data?.isRepeat),
    failure,
    lastReason: latest?.variables,
    send: mutate
  }
}

// The ids of the reports whose flag has failed while no component was there to show it.
export const useUnseenFlagFailures = () =>
  useMutationState({
    filters: {
      mutationKey: MUTATION_KEY,
      status: 'error',
      predicate: ({ state }) => !seenFailures.has(state.error)
    },
    select: ({ options }) => options.mutationKey.at(-1)
  })
