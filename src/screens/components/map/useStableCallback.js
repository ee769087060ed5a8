import { useCallback, useLayoutEffect, useRef } from 'react'

// Returns one function for good, which calls the latest `callback`. Memoised markers and rows that
// are given it do not render again when their parent does.
export function useStableCallback(callback) {
  const latest = useRef(callback)
  useLayoutEffect(() => {
    latest.current = callback
  })
  return useCallback((...args) => latest.current(...args), [])
}
