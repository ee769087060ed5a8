import { useState } from 'react'

import { snapToGrid } from '../../../rules/blur'
import { isInDenmark } from '../../../rules/geography'
import { useLocate } from '../../store/location'
import { useVisit } from '../../store/map'

// About 30 km across a phone.
const NEAR_ME_ZOOM = 10

// Centres the map on the person when `locate` is called. `problem` says why it could not.
export function useNearMe(moveTo) {
  const [position, setPosition] = useState(null)
  const { mutate, reset, data, error, isPending } = useLocate(fix => {
    // Google learns what the map shows, so the map is never given the exact position.
    const rounded = fix && isInDenmark(fix) ? snapToGrid(fix) : null
    setPosition(rounded)
    if (rounded) moveTo({ ...rounded, zoom: NEAR_ME_ZOOM })
  })

  // By the next visit the person may be anywhere.
  const visit = useVisit()
  const [lastVisit, setLastVisit] = useState(visit)
  if (visit !== lastVisit) {
    setLastVisit(visit)
    setPosition(null)
  }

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
