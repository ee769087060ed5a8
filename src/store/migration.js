import AsyncStorage from '@react-native-async-storage/async-storage'

import { cacheStorage } from '../device/cacheStorage'
import { parseJson } from '../tools/json'

import { migrateDraft } from './migrateDraft'
import { STATE_KEY } from './recordStore'

// Moves what releases 1.0 and 1.1 stored into today's shapes. Only this file and migrateDraft.js
// know the old ones.

const DRAFT = /^v1\/draft\//
const OLD_LIST = /^v1\/(reports$|list\/)/
const OLD_STATE = /^v1\/((clockOffset|termsAccepted|mapSettings|visit)$|(flag|hidden)\/)/

const matching = (keys, pattern) => keys.filter(key => pattern.test(key))

// Damaged values are passed on, since each slice checks what it is given.
function toState(texts) {
  const read = name => parseJson(texts[`v1/${name}`])
  const byReport = (name, convert) =>
    Object.fromEntries(
      Object.keys(texts)
        .filter(key => key.startsWith(`v1/${name}/`))
        .map(key => [key.split('/')[2], convert(parseJson(texts[key]))])
    )

  const visit = read('visit')
  return {
    clock: { offset: read('clockOffset') },
    terms: { isAccepted: read('termsAccepted') },
    mapSettings: read('mapSettings'),
    visit: { shownAt: visit?.startedAt, newIds: visit?.newIds },
    flags: byReport('flag', record => ({ at: record?.flaggedAt })),
    hidden: byReport('hidden', record => record?.hiddenAt)
  }
}

// A damaged draft stays as it is.
async function migrateDrafts(keys) {
  for (const [key, text] of Object.entries(await AsyncStorage.getMany(keys))) {
    const record = parseJson(text)
    if (record && typeof record === 'object')
      await AsyncStorage.setItem(key, JSON.stringify(migrateDraft(record)))
  }
}

// It can be cut short anywhere and run again: the old keys go only once the state is written.
export async function migrateStorage() {
  const keys = await AsyncStorage.getAllKeys()
  const oldKeys = matching(keys, OLD_STATE)

  if (!keys.includes(STATE_KEY)) {
    // The list is fetched anew. It goes first, which makes room on a full phone.
    for (const storage of new Set([AsyncStorage, cacheStorage])) {
      await storage.removeMany(matching(await storage.getAllKeys(), OLD_LIST))
    }
    await migrateDrafts(matching(keys, DRAFT))
    const state = toState(await AsyncStorage.getMany(oldKeys))
    await AsyncStorage.setItem(STATE_KEY, JSON.stringify(state))
  }
  if (oldKeys.length > 0) await AsyncStorage.removeMany(oldKeys)
}
