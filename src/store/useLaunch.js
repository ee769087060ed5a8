import { useQuery } from '@tanstack/react-query'
import { useDispatch } from 'react-redux'

import { sweepFiles } from '../device/files'
import { logError } from '../tools/logger'

import { restoreDrafts } from './drafts'
import { restoreReports } from './reports'

// Returns `{ draft }` once the first screen can show. A step that fails does not stop the launch.
export function useLaunch() {
  const dispatch = useDispatch()
  const { data } = useQuery({
    queryKey: ['launch'],
    staleTime: Infinity,
    queryFn: async ({ client }) => {
      const steps = [dispatch(restoreDrafts), restoreReports(client), sweepFiles()]
      const [draft] = await Promise.all(steps.map(step => step.catch(logError)))
      return { draft }
    }
  })
  return data
}
