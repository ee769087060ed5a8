import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query'

import { clearImageCache } from '../../device/files'
import { logError } from '../../tools/logger'
import { isUnanswered } from '../api'
import { reloadReports, removeReport } from '../reports'

import { deleteByCode } from './codesApi'
import { listCodes, removeCode } from './savedCodes'

const mutationKey = ['delete']

async function deleteReport(client, { code, isRetry }) {
  const saved = (await listCodes().catch(logError))?.find(saved => saved.code === code)

  const { id } = await deleteByCode(code).catch(failure => {
    // A server with another secret or database does not know the code of a report that is still
    // public. So the code stays unless the server says that its report was deleted.
    if (failure.isDeleted && (saved || isRetry)) return { id: saved?.reportId }
    throw Object.assign(failure, { isSavedCode: Boolean(saved) })
  })

  if (id) await removeReport(client, id)
  else reloadReports(client)
  // The report is gone either way, so this must not turn the deletion into a failure.
  await Promise.all([clearImageCache(), removeCode(client, code).catch(logError)])
}

// `deletions` are those under way and the outcomes since the last one began, newest first. They
// outlive the screen that started them.
export function useDeletions(onDeleted) {
  const client = useQueryClient()
  const cache = client.getMutationCache()

  const { mutate } = useMutation({
    mutationKey,
    gcTime: Infinity,
    mutationFn: variables => deleteReport(client, variables),
    onSuccess: (_, { code }) => onDeleted?.(code)
  })

  const deletions = useMutationState({
    filters: { mutationKey },
    select: ({ mutationId, state }) => ({
      id: mutationId,
      code: state.variables?.code,
      isPending: state.status === 'pending',
      failure: state.error
    })
  })

  const dismiss = id =>
    cache
      .findAll({ predicate: ({ mutationId }) => mutationId === id })
      .forEach(old => cache.remove(old))

  function start(code) {
    const earlier = deletions.find(deletion => deletion.code === code)
    if (earlier?.isPending) return
    deletions.filter(({ isPending }) => !isPending).forEach(({ id }) => dismiss(id))
    mutate({ code, isRetry: isUnanswered(earlier?.failure) })
  }

  return { deletions: [...deletions].reverse(), deleteReport: start, dismiss }
}
