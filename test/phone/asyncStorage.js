import { world } from './world'

function refuseIf(fails, keys, message) {
  if (typeof fails === 'function' ? keys.some(fails) : fails) throw new Error(message)
}

async function getMany(keys) {
  refuseIf(world.storage.failsReads, keys, 'disk I/O error')
  return Object.fromEntries(keys.map(key => [key, world.storage.get(key) ?? null]))
}

async function setMany(entries) {
  refuseIf(world.storage.failsWrites, Object.keys(entries), 'database or disk is full')
  if (Object.values(entries).some(value => typeof value !== 'string')) {
    throw new TypeError('AsyncStorage holds only strings')
  }
  Object.entries(entries).forEach(([key, value]) => world.storage.set(key, value))
}

async function removeMany(keys) {
  refuseIf(world.storage.failsWrites, keys, 'database or disk is full')
  keys.forEach(key => world.storage.delete(key))
}

export default {
  getMany,
  setMany,
  removeMany,
  getItem: async key => (await getMany([key]))[key],
  setItem: (key, value) => setMany({ [key]: value }),
  removeItem: key => removeMany([key]),
  getAllKeys: async () => [...world.storage.keys()]
}
