import { useEffect, useEffectEvent, useState } from 'react'

import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native'

import { widenFilter } from '../../../rules/filters'
import { useMapSettings } from '../../store/map'
import { serverNow } from '../../tools/serverClock'

import { viewOfReport } from './views'

// Another screen asks for one of the person's own `reports` with the route's `reportId`. The map then
// centres on it or, with `opensSheet`, opens it. Returns the ids to ring while it is centred so.
//
// Such a view shows who sent the report, so it must not be stored, and ends when the tab is left.
export function useRequestedReport({ reports, mapCamera, selection, onRequest }) {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const { reportId, opensSheet } = useRoute().params ?? {}
  const [{ filter }, updateSettings] = useMapSettings()
  const [centred, setCentred] = useState(null)

  const { view, moveTo } = mapCamera

  const show = useEffectEvent(() => {
    navigation.setParams({ reportId: undefined, opensSheet: undefined })
    onRequest()
    const report = reports.find(({ id }) => id === reportId)
    if (report) updateSettings({ filter: widenFilter(filter, report, serverNow()) })

    if (!report) selection.open([{ id: reportId }], view)
    else if (opensSheet) selection.open([report], viewOfReport(report, reports))
    else {
      setCentred({ ids: new Set([reportId]), viewBefore: centred?.viewBefore ?? view })
      moveTo(viewOfReport(report, reports), { isAnimated: false })
    }
  })
  useEffect(() => {
    if (isFocused && reportId) show()
  }, [isFocused, reportId])

  if (centred && !isFocused) {
    setCentred(null)
    moveTo(centred.viewBefore, { isAnimated: false })
  }

  return centred?.ids
}
