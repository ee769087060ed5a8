import AsyncStorage from '@react-native-async-storage/async-storage'
import { combineSlices, configureStore } from '@reduxjs/toolkit'
import { createTransform, FLUSH, PERSIST, persistReducer, persistStore } from 'redux-persist'

import { parseJson } from '../tools/json'
import { logError } from '../tools/logger'

import { clockPart } from './clock'
import { deletionsPart } from './deletions'
import { draftsSlice } from './drafts'
import { flagsPart } from './flags'
import { hiddenPart } from './hidden'
import { mapSettingsPart } from './map'
import { migrateStorage } from './migration'
import { STATE_KEY } from './recordStore'
import { lateReceiptsPart } from './receipts'
import { termsPart } from './terms'
import { visitPart } from './visit'

// The slices that are stored, as `{ slice, toStored, fromStored }`. `toStored(state)` leaves out what
// must stay in memory. `fromStored(stored)` returns the intact fields, and the rest get defaults.
const PARTS = [
  clockPart,
  deletionsPart,
  flagsPart,
  hiddenPart,
  lateReceiptsPart,
  mapSettingsPart,
  termsPart,
  visitPart
]

// Resolves to `{ store, persistor, save }` once the stored state is in the store.
export function createStore() {
  const storage = createStateStorage()
  let persistor
  const save = () => persistor.flush().then(storage.confirm)

  const store = configureStore({
    reducer: persistParts(combineSlices(draftsSlice, ...PARTS.map(({ slice }) => slice)), storage),
    middleware: getDefault =>
      getDefault({
        thunk: { extraArgument: { save } },
        serializableCheck: { ignoredActions: [FLUSH, PERSIST] }
      })
  })

  return new Promise(resolve => {
    persistor = persistStore(store, null, () => resolve({ store, persistor, save }))
  })
}

// The storage engine for redux-persist. Given AsyncStorage itself, the library writes the defaults
// over a state that it failed to read, and tells no caller that a write has failed.
function createStateStorage() {
  let isRead = false
  let text = null
  let isWritten = Promise.resolve(false)

  async function write() {
    try {
      await AsyncStorage.setItem(STATE_KEY, text)
      return true
    } catch (error) {
      logError(error)
      return false
    }
  }

  return {
    async getItem() {
      try {
        await migrateStorage()
        const state = parseJson(await AsyncStorage.getItem(STATE_KEY))
        isRead = true
        return state
      } catch (error) {
        logError(error)
        return null
      }
    },
    async setItem(_key, state) {
      const newText = JSON.stringify(state)
      if (!isRead || newText === text) return
      text = newText
      isWritten = write()
    },
    // Resolves to whether storage holds the last state, after another try if its write failed.
    async confirm() {
      if (isRead && !(await isWritten)) isWritten = write()
      return isWritten
    }
  }
}

function persistParts(reducer, storage) {
  const transforms = PARTS.map(({ slice, toStored = state => state, fromStored }) =>
    createTransform(
      toStored,
      stored => ({ ...slice.getInitialState(), ...fromStored(stored ?? {}) }),
      { whitelist: [slice.name] }
    )
  )
  const whitelist = PARTS.map(({ slice }) => slice.name)
  // After its timeout, too, the library would write the defaults over the state.
  const config = { key: 'state', storage, timeout: 0, serialize: false, deserialize: false }
  return persistReducer({ ...config, whitelist, transforms }, reducer)
}
