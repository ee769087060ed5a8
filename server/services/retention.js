import { KILL_SOURCE_HOURS } from '../../rules/limits.js'
import { HOUR } from '../../rules/time.js'
import { removePhotosExcept } from '../storage/store.js'
import { keepingCutoff, mapCutoff } from './lifetimes.js'

export function applyRetention(store, now) {
  const photoKeys = store.transaction(() => {
    store.counters.removeUpTo(now - HOUR)
    store.reports
      .unlinkKillsUpTo(now - KILL_SOURCE_HOURS * HOUR)
      .forEach(store.tokens.resetLastSeen)
    store.reports.expireUpTo(mapCutoff(now)).forEach(store.flags.unlinkOn)
    store.tokens.removeIdleSince(mapCutoff(now))

    const keys = store.reports.removeUpTo(keepingCutoff(now))
    store.decisions.removeUpTo(keepingCutoff(now))
    store.deletionMarks.removeBefore(keepingCutoff(now))
    store.reports.forgetDaysBefore(mapCutoff(now))
    return keys
  })
  for (const key of photoKeys) store.photos.remove(key)
}

// Only safe while no upload is under way: a photo is written before its report.
export const sweepOrphanPhotos = store =>
  removePhotosExcept(store.photos, store.reports.photoKeys())
