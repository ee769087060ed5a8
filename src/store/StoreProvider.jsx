import { createContext, useContext, useEffect, useState } from 'react'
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
import { sweepFiles } from '../device/files'
import { logError } from '../tools/logger'
import { clockOffset, resetClock } from '../tools/serverClock'

import { startClock } from './clock'
import { createStore } from './createStore'
import { restoreDrafts } from './drafts'
import { restoreReports } from './reports'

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

// Reads all that the phone has stored. A step that fails does not stop the launch.
async function launch(client) {
  const restoring = Promise.all([restoreReports(client).catch(logError), sweepFiles()])
  const redux = await createStore()
  const stop = watchPhone(client, redux)
  // The drafts wait for the store, since that has run the migration.
  const draft = await redux.store.dispatch(restoreDrafts).catch(logError)
  await restoring
  return { store: redux.store, draft, stop }
}

const LaunchDraftContext = createContext()

// The draft whose form was in use when the app was closed, if there is one.
export const useLaunchDraft = () => useContext(LaunchDraftContext)

// Renders its children once the launch is over, so that no default flashes by.
export function StoreProvider({ children }) {
  const [client] = useState(createClient)
  const [launched, setLaunched] = useState(null)

  useEffect(() => {
    const launching = launch(client)
    launching.then(setLaunched)
    return () => launching.then(({ stop }) => stop())
  }, [client])

  if (!launched) return null

  return (
    <QueryClientProvider client={client}>
      <Provider store={launched.store}>
        <LaunchDraftContext value={launched.draft}>{children}</LaunchDraftContext>
      </Provider>
    </QueryClientProvider>
  )
}
