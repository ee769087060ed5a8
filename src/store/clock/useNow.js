import { useEffect, useState } from 'react'

import { MINUTE } from '../../../rules/time'
import { serverNow, subscribeToClock } from '../../tools/serverClock'

// The server's time, good to within a minute, for what is drawn from it.
export function useNow() {
  const [now, setNow] = useState(serverNow)

  useEffect(() => {
    const update = () => setNow(serverNow())
    const timer = setInterval(update, MINUTE)
    const unsubscribe = subscribeToClock(update)
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  }, [])

  return now
}
