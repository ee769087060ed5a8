import AsyncStorage from '@react-native-async-storage/async-storage'

import { KINDS } from '../../../rules/limits'
import { storageKey } from '../shelf'

const KEY = storageKey('reports')

const isTextOrNull = value => value === null || typeof value === 'string'

const isWhole = ({ id, kind, lat, lng, observedAt, wolfCount, notes, photoUrl }) =>
  typeof id === 'string' &&
  KINDS.includes(kind) &&
  [lat, lng, observedAt, wolfCount].every(Number.isFinite) &&
  [notes, photoUrl].every(isTextOrNull)

// The server has the same list, so a cache that cannot be read or written is simply dropped.
const drop = () => AsyncStorage.removeItem(KEY).catch(() => {})

export const writeCache = list => AsyncStorage.setItem(KEY, JSON.stringify(list)).catch(drop)

export async function readCache() {
  try {
    const list = JSON.parse(await AsyncStorage.getItem(KEY))
    if (list === null || (isTextOrNull(list.etag) && list.reports.every(isWhole))) return list
  } catch {
    // Damaged, like a list that is not whole.
  }
  await drop()
  return null
}
