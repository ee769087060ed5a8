import { useCallback, useMemo, useSyncExternalStore } from 'react'

import { useNavigation } from '@react-navigation/native'
import useLatestCallback from 'use-latest-callback'

import { TERRITORIES } from '../../../data/territories'
import { MapCanvas } from '../../../device/map'
import { describeGroup } from '../describeReport'
import { groupsInView } from '../groupReports'

export function ReportMap({
  groups,
  view,
  size,
  newIds,
  selectedIds,
  showsTerritories,
  onGroupPress,
  ...canvasProps
}) {
  const isBehindScreen = useIsBehindScreen()

  const drawn = useMemo(() => groupsInView(groups, view, size), [groups, view, size])
  const markers = useMemo(
    () => drawn.map(group => toMarker(group, newIds, selectedIds)),
    [drawn, newIds, selectedIds]
  )

  const handleMarkerPress = useLatestCallback(key => {
    // A phone may report a tap on a marker that has just been replaced.
    const group = drawn[markers.findIndex(marker => marker.key === key)]
    if (group) onGroupPress(group)
  })

  return (
    <MapCanvas
      {...canvasProps}
      isBehindScreen={isBehindScreen}
      view={view}
      width={size.width}
      markers={markers}
      territories={showsTerritories ? TERRITORIES : undefined}
      onMarkerPress={handleMarkerPress}
    />
  )
}

const includesAny = (reports, ids) => ids?.size > 0 && reports.some(({ id }) => ids.has(id))

function toMarker(group, newIds, selectedIds) {
  const { id, lat, lng, reports, appearances } = group
  const count = reports.length
  const isNew = includesAny(reports, newIds)
  const isSelected = includesAny(reports, selectedIds)
  // A native marker keeps its picture for as long as its key, so the key holds all that is drawn.
  const key = [id, count, appearances, isNew, isSelected].join('/')
  const label = describeGroup(group, isNew)
  return { key, lat, lng, label, count, appearances, isNew, isSelected }
}

// Whether a screen has been pushed over the tabs.
function useIsBehindScreen() {
  const home = useNavigation().getParent()
  const subscribe = useCallback(listener => home.addListener('state', listener), [home])
  return useSyncExternalStore(subscribe, () => !home.isFocused())
}
