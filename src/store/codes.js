import { useQuery } from '@tanstack/react-query'

import { DAYS_KEPT } from '../../rules/limits'
import { DAY, HOUR } from '../../rules/time'
import { rethrowAs } from '../tools/errors'
import { logError } from '../tools/logger'
import { isClockSynced, serverNow } from '../tools/serverClock'

import { recordStore } from './recordStore'

// With a margin, so that a code never goes before its report.
const KEPT_MS = DAYS_KEPT * DAY + 2 * HOUR

// The code is the record's id, so it survives any damage to the rest of the record.
const codes = recordStore('code')
const queryKey = ['codes']

// Both clocks must agree, so that one wrong clock cannot cost a code.
const hasExpired = ({ createdAt }) =>
  isClockSynced() && Math.min(serverNow(), Date.now()) - createdAt > KEPT_MS

// Returns the saved codes, newest first, and removes those whose report no longer exists.
export async function listCodes() {
  const stored = await codes.list()
  await Promise.all(stored.filter(hasExpired).map(({ id }) => codes.remove(id).catch(logError)))
  return stored
    .filter(record => !hasExpired(record))
    .map(({ id, ...details }) => ({ ...details, code: id }))
    .sort((a, b) => (b.createdAt ?? 0) - (a.createdAt ?? 0))
}

export const useSavedCodes = () => useQuery({ queryKey, queryFn: listCodes })

// `key` is that of the send, by which its draft and attempts are found.
export async function saveCode(client, { code, key, reportId, kind, createdAt }) {
  await codes.put({ id: code, sendKey: key, reportId, kind, createdAt })
  await client.invalidateQueries({ queryKey })
}

export async function removeCode(client, code) {
  await codes.remove(code).catch(rethrowAs('storage'))
  await client.invalidateQueries({ queryKey })
}
