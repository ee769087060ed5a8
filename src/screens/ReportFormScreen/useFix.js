import { useEffect, useEffectEvent, useRef, useState } from 'react'

import { isInDenmark } from '../../../rules/geography'
import { isRefused, useLocate, useLocationAccess } from '../../store/location'

// The phone's position. `findHere` takes a new fix and hands it to `onHere`. A report about another
// place needs a fix too, so one is taken once `isElsewhere` is set. That one is only kept in here.
export function useFix({ isElsewhere, onHere }) {
  const { access } = useLocationAccess()
  const [latest, setLatest] = useState(null)
  const [isForHere, setIsForHere] = useState(false)
  // The search may end before the next render, so it cannot go by the state.
  const isForHereNow = useRef(false)

  const search = useLocate(found => {
    if (!found) return
    setLatest(found)
    if (isForHereNow.current && isInDenmark(found)) onHere(found)
  })
  const fix = latest && isInDenmark(latest) ? latest : null

  function setPurpose(forHere) {
    isForHereNow.current = forHere
    setIsForHere(forHere)
  }

  function find(forHere) {
    setPurpose(forHere)
    search.mutate()
  }

  // The search starts again by itself once access is given or location is switched on.
  const shouldSearch = isElsewhere && !latest && !isRefused(access) && access !== 'off'
  const findInBackground = useEffectEvent(() => search.isPending || find(false))
  useEffect(() => {
    if (shouldSearch) findInBackground()
  }, [shouldSearch])

  // LocationNotice explains a refusal, and location being off.
  const isNotFound = search.error && !['denied', 'off'].includes(search.error.reason)
  const problem = (isNotFound && 'notFound') || (latest && !fix && 'abroad')

  return {
    access,
    fix,
    problem: !search.isPending && problem,
    isSearching: search.isPending,
    isFindingHere: search.isPending && isForHere,
    findHere: () => find(true),
    retry: () => find(false),
    // The search goes on, but its fix is no longer the answer.
    withdrawHere: () => setPurpose(false)
  }
}
