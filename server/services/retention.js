import { DAY } from '../../rules/time.js'
import { removePhotosExcept } from '../storage/store.js'
import { keepingCutoff, mapCutoff } from './lifetimes.js'

export function applyRetention(store, now) {
  const photoKeys = store.transaction(() => {
    store.reports.expireUpTo(mapCutoff(now))
    store.flags.unlinkExpired()
    store.tokens.removeIdleSince(mapCutoff(now))
    store.deletedSends.removeBefore(mapCutoff(now))
    store.counters.removeUpTo(now - DAY)
    const keys = store.reports.removeUpTo(keepingCutoff(now))
    store.reports.forgetDaysBefore(mapCutoff(now))
    return keys
  })
  for (const key of photoKeys) store.photos.remove(key)
}

// Only safe while no upload is under way: a photo is written before its report.
export const sweepOrphanPhotos = store =>
  removePhotosExcept(store.photos, store.reports.photoKeys())
