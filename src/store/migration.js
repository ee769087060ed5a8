import AsyncStorage from '@react-native-async-storage/async-storage'

import { HOUR } from '../../rules/time'
import { cacheStorage } from '../device/cacheStorage'
import { parseJson } from '../tools/json'

import { STATE_KEY } from './recordStore'

// Moves what releases 1.0 and 1.1 stored into today's shapes. No other file knows the old ones.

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

const timeOf = stamp => stamp?.serverTime ?? stamp?.phoneTime

// Turns a draft of release 1.0 or 1.1 into today's. Any other record is returned as it is.
export function migrateDraft(record) {
  if ('observedAt' in record) return from10(record)
  return 'fix' in record ? from11(record) : record
}

function from10({ observedAt, ...fields }) {
  const stamp = { serverTime: observedAt }
  const time = { source: 'picker', stamp }
  return { ...fields, openedAt: stamp, time, place: null, photo: null, isPhotoLost: false }
}

// Release 1.1 took the fix for the place unless it had a doubt. A doubt leaves the place unanswered.
function from11({ fix, place, placeDoubt, isTimeInDoubt, ...fields }) {
  const draft = { ...fields, place: null, photo: null }
  if (place && place.source !== 'fix') return { ...draft, place }
  if (!fix) return draft

  const { lat, lng, accuracy, takenAt } = fix
  const msFromFix = Math.abs(timeOf(fields.time?.stamp ?? fields.openedAt) - timeOf(takenAt))
  const isInDoubt = !place && (placeDoubt || (isTimeInDoubt && !fields.time) || msFromFix > HOUR)
  return isInDoubt ? draft : { ...draft, place: { source: 'fix', lat, lng, accuracy, takenAt } }
}
