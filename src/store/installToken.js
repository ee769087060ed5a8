import AsyncStorage from '@react-native-async-storage/async-storage'

import { isToken, TOKEN_BYTES, TOKEN_HEADER } from '../../common/api'
import { randomBytes, toBase64 } from '../device/random'
import { rethrowAs } from '../tools/errors'
import { storageKey } from './recordStore'

const KEY = storageKey('token')

let reading = null

export const tokenHeader = async () => ({
  [TOKEN_HEADER]: await installToken().catch(rethrowAs('storage'))
})

// Callers share one read. Otherwise two calls at the first launch would each create a token.
function installToken() {
  reading ??= readOrCreate().finally(() => {
    reading = null
  })
  return reading
}

// A failed read rejects: the token may well be there, and must not be written over.
async function readOrCreate() {
  const stored = await AsyncStorage.getItem(KEY)
  if (isToken(stored)) return stored

  // The server refuses a damaged token for ever, so it is set aside for a new one.
  if (stored !== null) await AsyncStorage.setItem(storageKey('damagedToken'), stored)
  const token = toBase64(randomBytes(TOKEN_BYTES))
  await AsyncStorage.setItem(KEY, token)
  return token
}
