import { useEffect, useMemo, useState } from 'react'

import { widenFilter } from '../../../../rules/filters'
import { settings } from '../../../device/settings'
import { useMapSettings, useNewReportIds, useShownReports } from '../../../store/map'
import { boundsOfView } from '../../../tools/mercator'
import { serverNow } from '../../../tools/serverClock'
import { useMapCamera } from '../../components/map/useMapCamera'
import { useStableCallback } from '../../components/map/useStableCallback'
import { groupReports } from '../groupReports'
import { useControlLayout } from '../useControlLayout'
import { useNearMe } from '../useNearMe'
import { useReportFromReceipt } from '../useReportFromReceipt'
import { useSelectedTerritory } from '../useSelectedTerritory'
import { useSelection } from '../useSelection'
import { viewOfGroup, viewOfReport, viewToSplit } from '../views'

import { FailedFlagNotice } from './FailedFlagNotice'
import { Layer } from './Layer'
import { ListPanel } from './ListPanel'
import { MapControls } from './MapControls'
import { MapNotices } from './MapNotices'
import { ReportMap } from './ReportMap'
import { ReportSheet } from './ReportSheet'

// All that lies under the filter bar: the map with its controls, the list, and the sheet.
export function MapArea({ list, size }) {
  const [{ view: savedView, filter, showsTerritories }, updateSettings] = useMapSettings()
  const shown = useShownReports()
  const newIds = useNewReportIds()
  const controls = useControlLayout(size)
  const mapCamera = useMapCamera({ size, controlInsets: controls.insets, startView: savedView })
  const { view, isOverview, moveTo } = mapCamera
  const selection = useSelection(mapCamera, size)
  const nearMe = useNearMe(moveTo)
  const [territory, selectTerritory] = useSelectedTerritory(showsTerritories, view, size)
  const [showsList, setShowsList] = useState(false)
  const [justSentIds, setJustSentIds] = useState(null)

  const bounds = useMemo(() => boundsOfView(view, size), [view, size])
  const isSheetOpen = Boolean(selection.ids)

  // The controls are hidden while the sheet is open.
  const groups = useMemo(
    () =>
      selection.camera
        ? groupReports(shown, selection.camera, size)
        : groupReports(shown, view, size, controls.boxes),
    [shown, selection.camera, view, size, controls.boxes]
  )
  selection.followMarker(groups)

  useEffect(() => {
    updateSettings({ view: isOverview ? null : view })
  }, [view, isOverview, updateSettings])

  useReportFromReceipt(list.reports, report => {
    updateSettings({ filter: widenFilter(filter, report, serverNow()) })
    setShowsList(false)
    setJustSentIds(new Set([report.id]))
    moveTo(viewOfReport(report, list.reports, size), { isAnimated: false })
  })

  // A move that makes room for the sheet is not the person's view.
  const handleViewChange = useStableCallback(reached => {
    if (!isSheetOpen) mapCamera.handleViewChange(reached)
  })

  const handleGroupPress = group => {
    setJustSentIds(null)
    const closer = viewToSplit(group, view, size)
    if (closer) moveTo(closer)
    else selection.open(group.reports, viewOfGroup(group, view.zoom))
  }

  const openReport = report => selection.open([report], viewOfReport(report, shown, size))

  const reportContext = { newIds, ownPosition: nearMe.position }
  const flagNotice = !isSheetOpen && <FailedFlagNotice reports={list.reports} onOpen={openReport} />

  return (
    <>
      <Layer isCovered={showsList && !isSheetOpen}>
        {settings.hasMapKey && (
          <ReportMap
            groups={groups}
            size={size}
            view={selection.camera ?? view}
            camera={selection.camera ?? mapCamera.camera}
            selectedIds={selection.ids ?? justSentIds}
            showsTerritories={showsTerritories}
            selectedTerritory={territory}
            {...reportContext}
            onViewChange={handleViewChange}
            onGroupPress={handleGroupPress}
            onTerritoryPress={selectTerritory}
          />
        )}
        <Layer isHidden={isSheetOpen}>
          <MapControls
            layout={controls}
            list={list}
            mapCamera={mapCamera}
            nearMe={nearMe}
            onShowList={() => setShowsList(true)}
          >
            {!showsList && flagNotice}
            <MapNotices
              list={list}
              bounds={bounds}
              isEmpty={!isSheetOpen && groups.length === 0}
              nearMe={nearMe}
              territory={territory}
              onShowDenmark={mapCamera.showDenmark}
              onCloseTerritory={() => selectTerritory(null)}
            />
          </MapControls>
        </Layer>
      </Layer>
      {showsList && (
        <Layer isHidden={isSheetOpen}>
          <ListPanel
            list={list}
            shown={shown}
            bounds={bounds}
            {...reportContext}
            notice={flagNotice}
            onOpen={openReport}
            onShowDenmark={mapCamera.showDenmark}
            onClose={() => setShowsList(false)}
          />
        </Layer>
      )}
      {isSheetOpen && (
        <ReportSheet
          ids={selection.ids}
          reports={list.reports}
          maxHeight={selection.maxSheetHeight}
          {...reportContext}
          onClose={selection.close}
        />
      )}
    </>
  )
}
