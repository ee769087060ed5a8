import { DAYS_ON_MAP } from '../../rules/limits'
import { DAY } from '../../rules/time'
import { logError } from '../tools/logger'
import { serverNow } from '../tools/serverClock'

import { recordStore } from './recordStore'

// By then the report has long left the map, however new it was when its id was stored.
const KEPT_MS = 2 * DAYS_ON_MAP * DAY

// The reports that this phone has done something to, such as flagged. Each record holds when, under
// `timeField`. `query` resolves to their ids.
export function reportIdStore(name, timeField) {
  const records = recordStore(name)
  const isKept = record => serverNow() - record[timeField] < KEPT_MS

  async function load() {
    const stored = (await records.list().catch(logError)) ?? []
    const expired = stored.filter(record => !isKept(record))
    await Promise.all(expired.map(({ id }) => records.remove(id).catch(logError)))
    return stored.filter(isKept).map(({ id }) => id)
  }

  return {
    query: { queryKey: [name, 'ids'], queryFn: load, staleTime: Infinity },
    put: id => records.put({ id, [timeField]: serverNow() }),
    remove: records.remove
  }
}
