import AsyncStorage from '@react-native-async-storage/async-storage'
import { createTransform, persistReducer } from 'redux-persist'

import { AppError } from '../tools/errors'
import { parseJson } from '../tools/json'
import { logError } from '../tools/logger'

import { migrateStorage } from './migration'
import { STATE_KEY } from './recordStore'

// The storage engine for redux-persist. Given AsyncStorage itself, the library writes the defaults
// over a state that it failed to read, and tells no caller that a write has failed.
export function createStateStorage() {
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

// `parts` are `{ slice, toStored, fromStored }`. `toStored(state)` leaves out what must stay in
// memory. `fromStored(stored)` returns the fields that are intact, and the rest get their defaults.
export function persistParts(reducer, parts, storage) {
  const transforms = parts.map(({ slice, toStored = state => state, fromStored }) =>
    createTransform(
      toStored,
      stored => ({ ...slice.getInitialState(), ...fromStored(stored ?? {}) }),
      { whitelist: [slice.name] }
    )
  )
  const whitelist = parts.map(({ slice }) => slice.name)
  // After its timeout, too, the library would write the defaults over the state.
  const config = { key: 'state', storage, timeout: 0, serialize: false, deserialize: false }
  return persistReducer({ ...config, whitelist, transforms }, reducer)
}

// A thunk that writes the state now, and rejects if the phone could not store it.
export async function saveState(_dispatch, _getState, { save }) {
  if (!(await save())) throw new AppError('storage')
}

// The fields of `stored` that pass their function in `checks`.
export const intactFields = checks => stored =>
  Object.fromEntries(Object.entries(stored).filter(([name, value]) => checks[name]?.(value)))

// The entries of `stored` whose value passes `check`.
export const entriesWhere = check => stored =>
  Object.fromEntries(Object.entries(stored).filter(([, value]) => check(value)))
