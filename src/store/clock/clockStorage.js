import AsyncStorage from '@react-native-async-storage/async-storage'

import { logError } from '../../tools/logger'
import { clockOffset, resetClock } from '../../tools/serverClock'
import { storageKey } from '../recordStore'

const KEY = storageKey('clockOffset')

// Saved so that ages and filters are also right after a start with no signal.
export const saveClock = () => AsyncStorage.setItem(KEY, String(clockOffset())).catch(logError)

export async function restoreClock() {
  resetClock(Number(await AsyncStorage.getItem(KEY).catch(logError)) || 0)
}
