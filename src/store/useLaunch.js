import { useQuery } from '@tanstack/react-query'

import { sweepFiles } from '../device/files'

import { loadDraft } from './draft'
import { restoreFlags } from './flags'
import { restoreReports } from './reports'

// Returns `{ draft }` once the first screen can show. No step that fails keeps the app from opening.
export function useLaunch() {
  const { data } = useQuery({
    queryKey: ['launch'],
    staleTime: Infinity,
    queryFn: async ({ client }) => {
      const steps = [loadDraft(), restoreReports(client), restoreFlags(client), sweepFiles()]
      const [draft] = await Promise.all(steps.map(step => step.catch(() => null)))
      return { draft }
    }
  })
  return data
}
