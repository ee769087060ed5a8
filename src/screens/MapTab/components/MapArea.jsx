import { useEffect, useEffectEvent, useMemo, useState } from 'react'

import useLatestCallback from 'use-latest-callback'

import { isInPolygon, isWithin } from '../../../../rules/geography'
import { settings } from '../../../device/settings'
import { useMapSettings, useShownReports } from '../../../store/map'
import { useNewReportIds } from '../../../store/visit'
import { boundsOfView } from '../../../tools/mercator'
import { useMapCamera } from '../../hooks/useMapCamera'
import { groupReports } from '../groupReports'
import { useNearMe } from '../useNearMe'
import { useRequestedReport } from '../useRequestedReport'
import { useSelection } from '../useSelection'
import { viewOfReport, viewToSplit } from '../views'

import { FailureNotices } from './FailureNotices'
import { Layer } from './Layer'
import { ListPanel } from './ListPanel'
import { ListStateNotice } from './ListStateNotice'
import { MapControls, useControlsHeight } from './MapControls'
import { ReportMap } from './ReportMap'
import { ReportSheet } from './ReportSheet'

// All that lies under the filter bar: the map with its controls, the list, and the sheet.
export function MapArea({ list, size }) {
  const [{ view: savedView, showsTerritories }, updateSettings] = useMapSettings()
  const shown = useShownReports()
  const newIds = useNewReportIds()
  const mapCamera = useMapCamera({ size, bottomInset: useControlsHeight(), startView: savedView })
  const { view, isOverview, moveTo } = mapCamera
  const selection = useSelection(mapCamera, size)
  const nearMe = useNearMe(moveTo)
  const [territory, setTerritory] = useState(null)
  // 'inView' or 'new', while a list takes the map's place.
  const [openList, setOpenList] = useState(null)

  const closeList = () => setOpenList(null)
  const requestedIds = useRequestedReport({
    reports: list.reports,
    mapCamera,
    selection,
    onRequest: closeList
  })
  useEffect(() => {
    if (!requestedIds) updateSettings({ view: isOverview ? null : view })
  }, [view, isOverview, requestedIds, updateSettings])

  const isSheetOpen = Boolean(selection.ids)
  const { onMap } = selection
  const drawnView = onMap?.camera ?? view
  const { zoom } = drawnView
  const groups = useMemo(() => groupReports(shown, zoom, size), [shown, zoom, size])
  const followMarker = useEffectEvent(selection.followMarker)
  useEffect(() => followMarker(groups), [groups])

  const bounds = useMemo(() => boundsOfView(view, size), [view, size])
  const inView = useMemo(() => shown.filter(report => isWithin(report, bounds)), [shown, bounds])
  const newReports = useMemo(() => shown.filter(({ id }) => newIds.has(id)), [shown, newIds])

  const isInView = ({ corners }) =>
    corners.some(corner => isWithin(corner, bounds)) || isInPolygon(view, corners)
  if (territory && !(showsTerritories && isInView(territory))) setTerritory(null)

  // A move that makes room for the sheet is not the person's view.
  const handleViewChange = useLatestCallback(reached => {
    if (!isSheetOpen) mapCamera.handleViewChange(reached)
  })

  const handleGroupPress = group => {
    const closer = viewToSplit(group, view, size)
    if (closer) moveTo(closer)
    else selection.open(group.reports, { lat: group.lat, lng: group.lng, zoom })
  }

  const openReport = useLatestCallback(report =>
    selection.open([report], viewOfReport(report, shown))
  )
  const closeSheet = useLatestCallback(selection.close)

  const reportContext = { newIds, ownPosition: nearMe.position }
  const notices = !isSheetOpen && (
    <>
      <FailureNotices reports={list.reports} onOpen={openReport} />
      {openList !== 'new' && (inView.length === 0 || !list.hasList) && (
        <ListStateNotice
          list={list}
          bounds={bounds}
          ownPosition={nearMe.position}
          onShowDenmark={mapCamera.showDenmark}
        />
      )}
    </>
  )

  return (
    <>
      <Layer isBehind={openList && !onMap}>
        {settings.hasMapKey && (
          <ReportMap
            groups={groups}
            size={size}
            view={drawnView}
            camera={onMap?.camera ?? mapCamera.camera}
            selectedIds={onMap?.ids ?? requestedIds}
            showsTerritories={showsTerritories}
            selectedTerritory={territory}
            {...reportContext}
            onViewChange={handleViewChange}
            onGroupPress={handleGroupPress}
            onTerritoryPress={setTerritory}
          />
        )}
        <Layer isHidden={onMap}>
          <MapControls
            mapCamera={mapCamera}
            nearMe={nearMe}
            newCount={newReports.length}
            territory={territory}
            onCloseTerritory={() => setTerritory(null)}
            onOpenList={setOpenList}
          >
            {!openList && notices}
          </MapControls>
        </Layer>
      </Layer>
      {openList && (
        <Layer isHidden={onMap}>
          <ListPanel
            subject={openList}
            reports={openList === 'new' ? newReports : inView}
            {...reportContext}
            onPull={list.refresh}
            onOpen={openReport}
            onClose={closeList}
          >
            {notices}
          </ListPanel>
        </Layer>
      )}
      {isSheetOpen && (
        <ReportSheet
          ids={selection.ids}
          reports={list.reports}
          maxHeight={selection.maxSheetHeight}
          {...reportContext}
          onClose={closeSheet}
        />
      )}
    </>
  )
}
