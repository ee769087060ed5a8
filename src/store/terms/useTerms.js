import AsyncStorage from '@react-native-async-storage/async-storage'
import { useQuery, useQueryClient } from '@tanstack/react-query'

import { logError } from '../../tools/logger'
import { storageKey } from '../recordStore'

const KEY = storageKey('termsAccepted')
const queryKey = ['termsAccepted']

export function useTerms() {
  const client = useQueryClient()
  const { data: isAccepted = false } = useQuery({
    queryKey,
    queryFn: async () => (await AsyncStorage.getItem(KEY)) === 'true',
    staleTime: Infinity
  })

  function accept() {
    client.setQueryData(queryKey, true)
    AsyncStorage.setItem(KEY, 'true').catch(logError)
  }

  return { isAccepted, accept }
}
