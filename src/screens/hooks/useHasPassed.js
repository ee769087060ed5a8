import { useEffect, useState } from 'react'

import { serverNow } from '../../tools/serverClock'

// Whether this time on the server's clock has come. False if there is no time.
export function useHasPassed(time) {
  const [passed, setPassed] = useState(null)

  useEffect(() => {
    if (!time) return
    const timer = setTimeout(() => setPassed(time), time - serverNow())
    return () => clearTimeout(timer)
  }, [time])

  return Boolean(time) && passed === time
}
