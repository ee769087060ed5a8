import { KILL_SOURCE_HOURS } from '../../rules/limits.js'
import { HOUR } from '../../rules/time.js'
import { removePhotosExcept } from '../storage/photoFolder.js'
import { acceptClock, retentionHold } from './clockCheck.js'
import { keepingCutoff, mapCutoff } from './lifetimes.js'

// Erases what has passed its time. If the clock is in doubt, it returns the reason to wait instead.
export function applyRetention(store, now) {
  const hold = retentionHold(store, now)
  if (hold) return hold

  const photoKeys = store.transaction(() => {
    acceptClock(store, now)
    store.counters.removeUpTo(now - HOUR)
    for (const tokenHash of store.reports.unlinkKillsUpTo(now - KILL_SOURCE_HOURS * HOUR)) {
      store.tokens.resetLastSeen(tokenHash)
    }
    store.reports.expireUpTo(mapCutoff(now)).forEach(store.flags.unlinkOn)
    store.tokens.removeIdleSince(mapCutoff(now))

    const keys = store.reports.removeUpTo(keepingCutoff(now))
    store.decisions.removeUpTo(keepingCutoff(now))
    store.deletionMarks.removeBefore(keepingCutoff(now))
    store.markLog.removeBefore(keepingCutoff(now))
    store.reports.forgetDaysBefore(mapCutoff(now))
    return keys
  })
  for (const key of photoKeys) store.photos.remove(key)
  return null
}

// Only safe while no upload is under way: a photo is written before its report.
export const sweepOrphanPhotos = store =>
  removePhotosExcept(store.photos, store.reports.photoKeys())
