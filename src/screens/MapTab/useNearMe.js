import { useIsFocused } from '@react-navigation/native'
import { useQuery, useQueryClient } from '@tanstack/react-query'

import { snapToGrid } from '../../../rules/blur'
import { isInDenmark } from '../../../rules/geography'
import { isAllowed } from '../../device/fix'
import { checkLocationAccess, takeFix } from '../../device/location'
import { useLocate } from '../../store/location'
import { useMapSettings } from '../../store/map'
import { useVisit } from '../../store/visit'

// About 30 km across a phone.
const NEAR_ME_ZOOM = 10

// Google learns what the map shows, so the map is never given the exact position.
const toPosition = fix => (fix && isInDenmark(fix) ? snapToGrid(fix) : null)

async function locateWithoutAsking({ signal }) {
  const access = await checkLocationAccess()
  if (!isAllowed(access)) return null
  return toPosition(await takeFix({ approximate: access === 'approximate', signal }))
}

// `locate` centres the map on the person, and `problem` says why it could not. Once it has worked,
// each later visit finds the `position` by itself, and leaves the map where it is.
export function useNearMe(moveTo) {
  const client = useQueryClient()
  const [{ hasUsedNearMe }, updateSettings] = useMapSettings()
  const isFocused = useIsFocused()

  // By the next visit the person may be anywhere.
  const queryKey = ['ownPosition', useVisit()]
  const { data: position = null } = useQuery({
    queryKey,
    queryFn: locateWithoutAsking,
    enabled: isFocused && hasUsedNearMe,
    staleTime: Infinity,
    gcTime: 0
  })

  const { mutate, reset, data, error, isPending } = useLocate(fix => {
    const found = toPosition(fix)
    client.setQueryData(queryKey, found)
    if (!found) return
    updateSettings({ hasUsedNearMe: true })
    moveTo({ ...found, zoom: NEAR_ME_ZOOM })
  })

  const findProblem = () => {
    if (data === null || error?.reason === 'denied') return 'denied'
    if (error) return error.reason === 'off' ? 'off' : 'failed'
    return data && !isInDenmark(data) ? 'abroad' : null
  }

  return {
    position,
    isLocating: isPending,
    problem: findProblem(),
    locate: () => mutate(),
    dismissProblem: reset
  }
}
