import { useQuery, useQueryClient } from '@tanstack/react-query'

import { deleteByCode } from '../api'
import { forgetReport } from '../reports'
import { shelf } from '../shelf'
import { useSoleMutation } from '../useSoleMutation'

// The code is the record's id, so it outlives any damage to the rest.
const codes = shelf('code')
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
export function useDeletion() {
  const client = useQueryClient()

  const clear = async (code, reportId) => {
    if (reportId) await forgetReport(client, reportId)
    // The report is gone either way; a code that stays behind does no harm.
    await codes.remove(code).catch(() => {})
    await client.invalidateQueries({ queryKey })
  }

  return useSoleMutation({
    mutationKey: ['delete'],
    mutationFn: deleteByCode,
    onSuccess: ({ id }, code) => clear(code, id),
    onError: async (failure, code) => {
      if (failure.reason !== 'not_found') return
      await clear(code, client.getQueryData(queryKey)?.find(saved => saved.code === code)?.reportId)
    }
  })
}
