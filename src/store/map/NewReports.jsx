import { createContext, useContext, useEffect, useMemo, useState } from 'react'

import { useSavedCodes } from '../codes'
import { useReports } from '../reports'

import { saveVisit, useVisit } from './visit'

const NewIdsContext = createContext()

// When a visit begins, the phone still holds the previous visit's list, and this remembers its ids.
// It lies above the tabs, since a browser unmounts a tab that another screen covers.
export function NewReportsProvider({ children }) {
  const { reports, hasList } = useReports(false)
  const { data: codes } = useSavedCodes()
  const visit = useVisit()
  const [known, setKnown] = useState(null)

  if (hasList && known?.visit !== visit) {
    const ids = new Set(reports.map(({ id }) => id))
    visit.newIds.forEach(id => ids.delete(id))
    setKnown({ visit, ids })
  }

  const newIds = useMemo(() => {
    const arrived = known ? reports.filter(({ id }) => !known.ids.has(id)) : []
    const ids = new Set(arrived.map(({ id }) => id))
    codes?.forEach(({ reportId }) => ids.delete(reportId))
    return ids
  }, [reports, known, codes])

  useEffect(() => {
    if (known) saveVisit(known.visit, newIds)
  }, [known, newIds])

  return <NewIdsContext value={newIds}>{children}</NewIdsContext>
}

// The set of others' reports that have come since the last visit. On the first visit none is new.
export const useNewReportIds = () => useContext(NewIdsContext)
