import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query'

import { DAYS_ON_MAP } from '../../../rules/limits'
import { DAY } from '../../../rules/time'
import { logError } from '../../tools/logger'
import { postFlag } from './flagsApi'
import { removeReport, reloadReports, setReportStatus } from '../reports'
import { recordStore } from '../recordStore'
import { useErrands } from '../useErrands'

// By then the report has long left the map, however new it was when flagged.
const KEPT_MS = 2 * DAYS_ON_MAP * DAY

const flags = recordStore('flag')
const queryKey = ['flags']

export async function restoreFlags(client) {
  const stored = await flags.list()
  const isKept = ({ flaggedAt }) => Date.now() - flaggedAt < KEPT_MS
  client.setQueryData(
    queryKey,
    stored.filter(isKept).map(({ id }) => id)
  )
  await Promise.all(stored.filter(flag => !isKept(flag)).map(({ id }) => flags.remove(id)))
}

async function flagReport(client, reportId) {
  const remember = async () => {
    // The server knows of the flag too, and would answer another try with "already flagged".
    await flags.put({ id: reportId, flaggedAt: Date.now() }).catch(logError)
    client.setQueryData(queryKey, (ids = []) => [...ids, reportId])
  }

  try {
    const { status } = await postFlag(reportId)
    await Promise.all([setReportStatus(client, reportId, status), remember()])
  } catch (failure) {
    if (failure.reason === 'not_found') await removeReport(client, reportId)
    if (failure.reason !== 'already_flagged') throw failure

    await remember()
    // The lost answer may have been the one that turned it red.
    reloadReports(client)
  }
}

export function useFlag(reportId) {
  const client = useQueryClient()
  const { data: flaggedIds = [] } = useQuery({ queryKey, queryFn: skipToken })
  const { errands, run } = useErrands('flag')

  const { isPending, failure } = errands.find(({ id }) => id === reportId) ?? {}

  return {
    isFlagged: flaggedIds.includes(reportId),
    isSending: isPending,
    failure,
    send: () => run(reportId, () => flagReport(client, reportId))
  }
}
