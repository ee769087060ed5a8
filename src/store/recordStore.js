import AsyncStorage from '@react-native-async-storage/async-storage'

import { parseJson } from '../tools/json'
import { logError } from '../tools/logger'

// Part of every key. It goes up, with a migration, only when a record's fields change their meaning.
const FORMAT_VERSION = 1

export const storageKey = name => `v${FORMAT_VERSION}/${name}`

// Holds the Redux store.
export const STATE_KEY = storageKey('state')

// Records of one kind, each under a key of its own, so that no write can lose or damage another.
// A damaged record is read as its bare `{ id }` and stays where it is.
export function recordStore(name) {
  const prefix = storageKey(`${name}/`)

  return {
    put: ({ id, ...fields }) => AsyncStorage.setItem(prefix + id, JSON.stringify(fields)),
    remove: id => AsyncStorage.removeItem(prefix + id),
    async list() {
      const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix))
      const texts = await Promise.all(keys.map(key => AsyncStorage.getItem(key).catch(logError)))
      return keys.map((key, index) => ({
        ...parseJson(texts[index]),
        id: key.slice(prefix.length)
      }))
    }
  }
}
