import { useState } from 'react'
import { RefreshControl } from 'react-native'

// Returns a scroll view's `refreshControl`. It spins after a pull only, not at each automatic refresh.
export function usePullToRefresh(refresh) {
  const [isPulled, setIsPulled] = useState(false)

  const handlePull = async () => {
    setIsPulled(true)
    await refresh()
    setIsPulled(false)
  }

  return <RefreshControl refreshing={isPulled} onRefresh={handlePull} />
}
