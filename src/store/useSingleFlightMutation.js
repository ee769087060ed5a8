import { useMutation, useQueryClient } from '@tanstack/react-query'

// A mutation that a double tap runs once: the second tap comes before any button is disabled.
export function useSingleFlightMutation(options) {
  const client = useQueryClient()
  const mutation = useMutation(options)

  const mutate = (...args) => {
    if (!client.isMutating({ mutationKey: options.mutationKey })) mutation.mutate(...args)
  }

  return { ...mutation, mutate }
}
