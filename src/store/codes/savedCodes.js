import { useQuery, useQueryClient } from '@tanstack/react-query'

import { clearImageCache } from '../../device/files'
import { logError } from '../../tools/logger'
import { deleteByCode } from './codesApi'
import { removeReport, reloadReports } from '../reports'
import { recordStore } from '../recordStore'
import { useErrands } from '../useErrands'

// The code is the record's id, so it outlives any damage to the rest.
const codes = recordStore('code')
const queryKey = ['codes']

async function listCodes() {
  return (await codes.list())
    .map(({ id, ...details }) => ({ ...details, code: id }))
    .sort((a, b) => (b.createdAt ?? 0) - (a.createdAt ?? 0))
}

export const useSavedCodes = () => useQuery({ queryKey, queryFn: listCodes })

export async function saveCode(client, { code, reportId, kind, createdAt }) {
  await codes.put({ id: code, reportId, kind, createdAt })
  await client.invalidateQueries({ queryKey })
}

// Deletes the report that a code belongs to. Nothing else ever clears a saved code.
async function deleteWith(client, code) {
  const clear = async reportId => {
    await Promise.all([removeReport(client, reportId), clearImageCache()])
    // The report is gone either way; a code that stays behind does no harm.
    await codes.remove(code).catch(logError)
    await client.invalidateQueries({ queryKey })
  }

  const { id } = await deleteByCode(code).catch(async failure => {
    if (failure.reason === 'not_found') {
      await clear(client.getQueryData(queryKey)?.find(saved => saved.code === code)?.reportId)
      // It may have been deleted by an earlier try, whose answer was lost.
      reloadReports(client)
    }
    throw failure
  })
  await clear(id)
}

// Each of the `deletions` has its code as `id`.
export function useDeletions() {
  const client = useQueryClient()
  const { errands, run, dismiss } = useErrands('delete')

  const deleteReport = code => {
    // Old outcomes make room, but for those that still need a retry.
    const finished = errands.filter(
      ({ isDone, failure }) => isDone || failure?.reason === 'not_found'
    )
    finished.forEach(({ id }) => dismiss(id))
    return run(code, () => deleteWith(client, code))
  }

  return { deletions: errands, deleteReport, dismiss }
}
