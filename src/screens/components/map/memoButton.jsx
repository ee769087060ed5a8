import { memo } from 'react'

import { useStableCallback } from './useStableCallback'

// Like `memo`, but a new `onPress` is no reason to render. The map's buttons would otherwise all
// render at each move and filter change.
export function memoButton(Button) {
  const Memoised = memo(Button)
  return function StableButton({ onPress, ...props }) {
    return <Memoised {...props} onPress={useStableCallback(onPress)} />
  }
}
