import { deviceState } from './deviceState'

function refuseIf(fails, keys, message) {
  if (typeof fails === 'function' ? keys.some(fails) : fails) throw new Error(message)
}

async function getMany(keys) {
  refuseIf(deviceState.storage.failsReads, keys, 'disk I/O error')
  return Object.fromEntries(keys.map(key => [key, deviceState.storage.get(key) ?? null]))
}

async function setMany(entries) {
  refuseIf(deviceState.storage.failsWrites, Object.keys(entries), 'database or disk is full')
  if (Object.values(entries).some(value => typeof value !== 'string')) {
    throw new TypeError('AsyncStorage holds only strings')
  }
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
