import { useEffect, useState } from 'react'

import { MINUTE } from '../../../rules/limits'

// The time, good to within a minute, for what is drawn from it.
export function useNow() {
  const [now, setNow] = useState(Date.now)

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE)
    return () => clearInterval(timer)
  }, [])

  return now
}
