import { useMemo } from 'react'

import { useQuery } from '@tanstack/react-query'

import { MINUTE } from '../../../rules/time'
import { useSavedCodes } from '../codes'

const VISIT_MS = 30 * MINUTE

// The set of others' reports that have come since the last visit. A visit starts at launch, or on a
// return to the app once the previous visit is half an hour old. At that moment the phone still
// holds the previous visit's list, so nothing more needs storing. On the first visit none is new.
export function useNewReportIds({ reports, hasList }) {
  const { data: codes } = useSavedCodes()
  const { data: knownIds } = useQuery({
    queryKey: ['reportsAtStartOfVisit'],
    queryFn: () => new Set(reports.map(({ id }) => id)),
    enabled: hasList,
    staleTime: VISIT_MS,
    refetchOnMount: false
  })

  return useMemo(() => {
    const arrived = knownIds ? reports.filter(({ id }) => !knownIds.has(id)) : []
    const newIds = new Set(arrived.map(({ id }) => id))
    codes?.forEach(({ reportId }) => newIds.delete(reportId))
    return newIds
  }, [reports, knownIds, codes])
}
