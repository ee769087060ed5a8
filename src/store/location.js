import { useEffect, useId, useState } from 'react'

import { useQuery, useQueryClient } from '@tanstack/react-query'

import { isAllowed } from '../device/fix'
import { checkLocationAccess, requestLocationAccess, takeFix } from '../device/location'
import { useSingleFlightMutation } from './useSingleFlightMutation'

const queryKey = ['locationAccess']

export const isRefused = access => access === 'denied' || access === 'blocked'

// Checked again on each return to the app, which may be from the system's settings.
export function useLocationAccess() {
  const client = useQueryClient()

  const { data: access = 'unasked' } = useQuery({
    queryKey,
    queryFn: async () => {
      const checked = await checkLocationAccess()
      const known = client.getQueryData(queryKey)
      // On Android a check reports a refusal as never asked. Only a request tells them apart.
      return checked === 'unasked' && isRefused(known) ? known : checked
    }
  })

  const setAccess = value => client.setQueryData(queryKey, value)
  const askForAccess = async () => setAccess(await requestLocationAccess())

  return { access, askForAccess, setAccess }
}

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
