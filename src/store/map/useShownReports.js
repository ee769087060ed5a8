import { useMemo } from 'react'

import { passesFilter } from '../../../rules/filters'
import { useNow } from '../clock'
import { useHiddenIds } from '../hidden'

import { useMapSettings } from './mapSettings'

// Those of `reports` that pass the map's filter and are not hidden on this phone.
export function useShownReports(reports) {
  const [{ filter }] = useMapSettings()
  const hiddenIds = useHiddenIds()
  const now = useNow()

  return useMemo(() => {
    const hidden = new Set(hiddenIds)
    return reports.filter(report => passesFilter(report, filter, now) && !hidden.has(report.id))
  }, [reports, filter, hiddenIds, now])
}
