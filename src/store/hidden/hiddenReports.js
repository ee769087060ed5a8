import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import { rethrowAs } from '../../tools/errors'
import { reportIdStore } from '../reportIdStore'

const hidden = reportIdStore('hidden', 'hiddenAt')

export const HIDDEN_QUERY = hidden.query

const NONE = []

// The reports that the person has hidden on this phone. The server never hears of it.
export const useHiddenIds = () => useQuery(HIDDEN_QUERY).data ?? NONE

export function useHiding() {
  const client = useQueryClient()
  const { mutate, error } = useMutation({
    mutationFn: async ({ id, isHidden }) => {
      await (isHidden ? hidden.put(id) : hidden.remove(id)).catch(rethrowAs('storage'))
      client.setQueryData(HIDDEN_QUERY.queryKey, ids =>
        ids.filter(other => other !== id).concat(isHidden ? id : [])
      )
    }
  })

  return {
    hide: id => mutate({ id, isHidden: true }),
    unhide: id => mutate({ id, isHidden: false }),
    failure: error
  }
}
