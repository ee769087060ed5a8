import { createContext, useContext, useMemo } from 'react'

import { passesFilter } from '../../../rules/filters'
import { useNow } from '../clock'
import { useHiddenIds } from '../hidden'
import { useReports } from '../reports'

import { useMapSettings } from './mapSettings'

const ShownReportsContext = createContext()

// Filters the list once for both the header and the map.
export function ShownReportsProvider({ children }) {
  const { reports } = useReports(false)
  const [{ filter }] = useMapSettings()
  const hiddenIds = useHiddenIds()
  const now = useNow()

  const shown = useMemo(() => {
    const passing = reports.filter(report => passesFilter(report, filter, now))
    const hidden = new Set(hiddenIds)
    return hidden.size > 0 ? passing.filter(({ id }) => !hidden.has(id)) : passing
  }, [reports, filter, hiddenIds, now])

  return <ShownReportsContext value={shown}>{children}</ShownReportsContext>
}

// The reports that pass the map's filter and are not hidden on this phone.
export const useShownReports = () => useContext(ShownReportsContext)
