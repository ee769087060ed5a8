import { useEffect, useState } from 'react'

import { MINUTE } from '../../../rules/time'
import { serverNow } from '../../tools/serverClock'

// The server's time, good to within a minute, for what is drawn from it.
export function useNow() {
  const [now, setNow] = useState(serverNow)

  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), MINUTE)
    return () => clearInterval(timer)
  }, [])

  return now
}
