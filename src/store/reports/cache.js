import AsyncStorage from '@react-native-async-storage/async-storage'

import { KINDS } from '../../../rules/limits'
import { parseJson } from '../../tools/json'
import { logError } from '../../tools/logger'
import { storageKey } from '../recordStore'

const KEY = storageKey('reports')

const isTextOrNull = value => value === null || typeof value === 'string'

const isWhole = ({ id, kind, lat, lng, observedAt, wolfCount, notes, photoUrl }) =>
  typeof id === 'string' &&
  KINDS.includes(kind) &&
  [lat, lng, observedAt, wolfCount].every(Number.isFinite) &&
  [notes, photoUrl].every(isTextOrNull)

const isWholeList = list =>
  Array.isArray(list?.reports) &&
  isTextOrNull(list.etag) &&
  list.reports.every(report => report && isWhole(report))

// The server has the same list, so a cache that cannot be read or written is simply dropped.
const drop = () => AsyncStorage.removeItem(KEY).catch(logError)

export const writeCache = list => AsyncStorage.setItem(KEY, JSON.stringify(list)).catch(drop)

export async function readCache() {
  const list = parseJson(await AsyncStorage.getItem(KEY).catch(() => null))
  if (isWholeList(list)) return list

  await drop()
  return null
}
