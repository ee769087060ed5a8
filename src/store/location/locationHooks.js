import { useEffect, useState } from 'react'

import { useQuery, useQueryClient } from '@tanstack/react-query'

import { isAllowed } from '../../device/fix'
import { checkLocationAccess, requestLocationAccess, takeFix } from '../../device/location'
import { useSingleFlightMutation } from '../useSingleFlightMutation'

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
      // On Android only a request reveals a refusal; a check takes it for never asked.
      return checked === 'unasked' && isRefused(known) ? known : checked
    }
  })

  const askForAccess = async () => client.setQueryData(queryKey, await requestLocationAccess())

  return { access, askForAccess }
}

// Asks for access if need be, then takes a fresh fix. Without access, `onFix` gets null.
export function useFixTaking(formId, onFix) {
  const client = useQueryClient()
  const { askForAccess } = useLocationAccess()
  // Leaving the form ends the search.
  const [leaving] = useState(() => new AbortController())
  useEffect(() => () => leaving.abort(), [leaving])

  return useSingleFlightMutation({
    mutationKey: ['fix', formId],
    mutationFn: async () => {
      const access = await askForAccess()
      if (!isAllowed(access)) return null
      const fix = await takeFix({ approximate: access === 'approximate', signal: leaving.signal })
      return { ...fix, takenAt: Date.now() }
    },
    onSuccess: onFix,
    onError: ({ reason }) => {
      if (reason === 'denied' || reason === 'off') client.setQueryData(queryKey, reason)
    }
  })
}
