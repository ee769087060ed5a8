import { useEffect, useState } from 'react'

import { focusManager } from '@tanstack/react-query'

import { MINUTE } from '../../../rules/time'
import { serverNow, subscribeToClock } from '../../tools/serverClock'

// The server's time, good to within a minute, for what is drawn from it.
export function useNow() {
  const [now, setNow] = useState(serverNow)

  useEffect(() => {
    const update = () => setNow(serverNow())
    const timer = setInterval(update, MINUTE)
    const unsubscribe = subscribeToClock(update)
    // Timers stop while the phone sleeps.
    const stopWatchingFocus = focusManager.subscribe(update)
    return () => {
      clearInterval(timer)
      unsubscribe()
      stopWatchingFocus()
    }
  }, [])

  return now
}
