import { useCallback, useMemo, useSyncExternalStore } from 'react'

import { useNavigation } from '@react-navigation/native'

import { TERRITORIES } from '../../../data/territories'
import { MapCanvas } from '../../../device/map'
import { useStableCallback } from '../../components/map/useStableCallback'
import { describeGroup } from '../describeReport'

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
  const isCovered = useIsCoveredByScreen()

  const markers = useMemo(
    () => groups.map(group => toMarker(group, newIds, selectedIds)),
    [groups, newIds, selectedIds]
  )

  const handleMarkerPress = useStableCallback(key => {
    // A phone may report a tap on a marker that has just been replaced.
    const group = groups[markers.findIndex(marker => marker.key === key)]
    if (group) onGroupPress(group)
  })

  return (
    <MapCanvas
      {...canvasProps}
      isCovered={isCovered}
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
  const { lat, lng, reports, appearances } = group
  const count = reports.length
  const isNew = includesAny(reports, newIds)
  const isSelected = includesAny(reports, selectedIds)
  // A native marker keeps its picture for as long as its key, so the key holds all that is drawn.
  const key = [reports[0].id, count, appearances, isNew, isSelected].join('/')
  const label = describeGroup(group, isNew)
  return { key, lat, lng, label, count, appearances, isNew, isSelected }
}

// Whether a screen has been pushed over the tabs.
function useIsCoveredByScreen() {
  const home = useNavigation().getParent()
  const subscribe = useCallback(listener => home.addListener('state', listener), [home])
  return useSyncExternalStore(subscribe, () => !home.isFocused())
}
