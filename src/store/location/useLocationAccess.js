import { useQuery, useQueryClient } from '@tanstack/react-query'

import { checkLocationAccess, requestLocationAccess } from '../../device/location'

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
