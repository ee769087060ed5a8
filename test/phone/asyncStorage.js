import { Platform } from 'react-native'

import { deviceState } from './deviceState'

// Android reads rows through a window of this size, and fails on a row that does not fit.
const CURSOR_WINDOW_BYTES = 2 * 2 ** 20

const isTooBig = key =>
  Platform.OS === 'android' &&
  Buffer.byteLength(deviceState.storage.get(key) ?? '') >= CURSOR_WINDOW_BYTES

function refuseIf(fails, keys, message) {
  if (typeof fails === 'function' ? keys.some(fails) : fails) throw new Error(message)
}

async function getMany(keys) {
  refuseIf(deviceState.storage.failsReads, keys, 'disk I/O error')
  refuseIf(isTooBig, keys, 'Row too big to fit into CursorWindow')
  return Object.fromEntries(keys.map(key => [key, deviceState.storage.get(key) ?? null]))
}

async function setMany(entries) {
  refuseIf(deviceState.storage.failsWrites, Object.keys(entries), 'database or disk is full')
  if (Object.values(entries).some(value => typeof value !== 'string')) {
    throw new TypeError('AsyncStorage holds only strings')
  }
  await deviceState.storage.beforeWrite?.(entries)
  Object.entries(entries).forEach(([key, value]) => deviceState.storage.set(key, value))
}

async function removeMany(keys) {
  refuseIf(deviceState.storage.failsWrites, keys, 'database or disk is full')
  keys.forEach(key => deviceState.storage.delete(key))
}

export default {
  getMany,
  setMany,
  removeMany,
  getItem: async key => (await getMany([key]))[key],
  setItem: (key, value) => setMany({ [key]: value }),
  removeItem: key => removeMany([key]),
  getAllKeys: async () => [...deviceState.storage.keys()]
}
