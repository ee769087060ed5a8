import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

import {
  focusManager,
  MutationCache,
  notifyManager,
  onlineManager,
  QueryCache,
  QueryClient,
  QueryClientProvider
} from '@tanstack/react-query'

import { watchConnection } from '../device/connection'
import { logError } from '../tools/logger'
import { clockOffset, resetClock, subscribeToClock } from '../tools/serverClock'

import { saveClock } from './clock'

// By default react-query holds an offline mutation and sends it later. Here nothing is ever
// queued or repeated: it is tried once, and the person decides what happens next.
const ONCE = { networkMode: 'always', retry: false }
const DEFAULTS = { queries: { ...ONCE, gcTime: Infinity }, mutations: { ...ONCE, gcTime: 0 } }

// With the default timer, a tap is drawn in one frame and its change to the store in the next.
notifyManager.setScheduler(queueMicrotask)

const createClient = () =>
  new QueryClient({
    defaultOptions: DEFAULTS,
    queryCache: new QueryCache({ onError: logError }),
    mutationCache: new MutationCache({ onError: logError })
  })

export function StoreProvider({ children }) {
  const [client] = useState(createClient)

  useEffect(() => {
    onlineManager.setEventListener(watchConnection)
    focusManager.setEventListener(setFocused => {
      const listener = AppState.addEventListener('change', state => {
        // The phone's clock may be set while the app is away.
        if (state === 'background') resetClock(clockOffset())
        setFocused(state === 'active')
      })
      return () => listener.remove()
    })
    return subscribeToClock(saveClock)
  }, [])

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>
}
