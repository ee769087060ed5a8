import { useMutation, useQueryClient } from '@tanstack/react-query'

// Ignores `mutate` while the mutation runs. The second half of a double tap arrives before React
// has disabled the button.
export function useSingleFlightMutation(options) {
  const client = useQueryClient()
  const mutation = useMutation(options)

  const mutate = (...args) => {
    if (!client.isMutating({ mutationKey: options.mutationKey })) mutation.mutate(...args)
  }

  return { ...mutation, mutate }
}
