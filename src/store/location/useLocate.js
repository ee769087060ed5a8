import { useEffect, useId, useState } from 'react'

import { isAllowed } from '../../device/fix'
import { takeFix } from '../../device/location'
import { useSingleFlightMutation } from '../useSingleFlightMutation'

import { useLocationAccess } from './useLocationAccess'

// A mutation that asks for access if need be, and resolves to a fresh `{ lat, lng, accuracy }`.
// It resolves to null if access is refused.
export function useLocate(onSuccess) {
  const { askForAccess, setAccess } = useLocationAccess()
  // Leaving the screen ends the search.
  const [unmounting] = useState(() => new AbortController())
  useEffect(() => () => unmounting.abort(), [unmounting])

  return useSingleFlightMutation({
    mutationKey: ['locate', useId()],
    mutationFn: async () => {
      const access = await askForAccess()
      if (!isAllowed(access)) return null
      return takeFix({ approximate: access === 'approximate', signal: unmounting.signal })
    },
    onSuccess,
    onError: ({ reason }) => {
      if (reason === 'denied' || reason === 'off') setAccess(reason)
    }
  })
}
