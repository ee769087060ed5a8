import { useMemo, useState } from 'react'
import { RefreshControl } from 'react-native'

import useLatestCallback from 'use-latest-callback'

// Returns a scroll view's `refreshControl`. It spins after a pull only, not at each automatic refresh.
export function usePullToRefresh(refresh) {
  const [isPulled, setIsPulled] = useState(false)

  const handlePull = useLatestCallback(async () => {
    setIsPulled(true)
    await refresh()
    setIsPulled(false)
  })

  return useMemo(
    () => <RefreshControl refreshing={isPulled} onRefresh={handlePull} />,
    [isPulled, handlePull]
  )
}
