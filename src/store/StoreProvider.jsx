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
import { Provider } from 'react-redux'

import { watchConnection } from '../device/connection'
import { logError } from '../tools/logger'
import { clockOffset, resetClock } from '../tools/serverClock'

import { startClock } from './clock'
import { createStore } from './createStore'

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

// Tells both stores of the connection, the clock and the app's state. Returns a function that stops.
function watchPhone(client, { store, persistor, save }) {
  // A request that left before may hang until its timeout, and react-query would wait for it.
  const restartRequests = () => client.cancelQueries({ predicate: ({ meta }) => meta?.isRequest })

  function handleAppState(state) {
    if (state === 'active') restartRequests()
    focusManager.setFocused(state === 'active')
    if (state !== 'background') return
    // The phone's clock may be set while the app is away, and the system may close the app.
    resetClock(clockOffset())
    save()
  }

  const appState = AppState.addEventListener('change', handleAppState)
  const stopClock = startClock(store)
  const stopConnection = watchConnection(isOnline => {
    if (isOnline && !onlineManager.isOnline()) restartRequests()
    onlineManager.setOnline(isOnline)
  })

  return () => {
    appState.remove()
    stopClock()
    stopConnection()
    persistor.flush()
    persistor.pause()
  }
}

// Renders its children once the stored state is read, so that no default flashes by.
export function StoreProvider({ children }) {
  const [client] = useState(createClient)
  const [store, setStore] = useState(null)

  useEffect(() => {
    const watching = createStore().then(redux => {
      const stop = watchPhone(client, redux)
      setStore(redux.store)
      return stop
    })
    return () => watching.then(stop => stop())
  }, [client])

  return (
    <QueryClientProvider client={client}>
      {store && <Provider store={store}>{children}</Provider>}
    </QueryClientProvider>
  )
}
