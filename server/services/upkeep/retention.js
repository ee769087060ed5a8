import { DAYS_ON_MAP, keepingCutoff, KILL_SOURCE_HOURS, mapCutoff } from '../../../rules/limits.js'
import { DAY, dayOf, HOUR } from '../../../rules/time.js'
import { removePhotosExcept } from '../../storage/photoFolder.js'

// What cannot be undone goes by the retention time. It follows the clock forwards, but at most this
// many times as fast as the server runs. So a wrong clock costs about a day for each day that it is
// wrong, and a stop is caught up in as long as it lasted.
const MAX_SPEED = 2

// The time to date a row by. One dated by a clock that is behind would be erased early.
export const timeToStore = (store, now) => Math.max(now, store.state.read().retentionTime)

// `runningMs` is how long the server has run since it last called this.
export function applyRetention(store, now, runningMs = 0) {
  const photoKeys = store.transaction(() => {
    unlinkTokens(store, timeToStore(store, now))

    // It begins with the first report, so that a wrong clock at the first start leaves nothing behind.
    const last = store.state.read().retentionTime ?? store.reports.firstCreatedAt()
    if (last === null) return []
    const time = Math.max(last, Math.min(now, last + Math.round(MAX_SPEED * runningMs)))
    store.state.setRetentionTime(time)

    store.reports.expireUpTo(mapCutoff(time))
    const keys = store.reports.removeUpTo(keepingCutoff(time))
    store.decisions.removeUpToDay(dayOf(keepingCutoff(time)))
    store.tombstones.removeBeforeDay(dayOf(keepingCutoff(time)))
    return keys
  })
  for (const key of photoKeys.filter(Boolean)) store.photos.remove(key)
}

// Does not wait for the retention time, since unlinking too early costs little and too late breaks a
// promise. That is also why it takes what a wrong clock has dated in the future.
function unlinkTokens(store, now) {
  const last = ms => ({ from: now - ms, to: now + HOUR })
  const onMap = last(DAYS_ON_MAP * DAY)
  store.flags.unlinkOutside(onMap)
  for (const { id, tokenHash } of [
    ...store.reports.linkedOutside({ kind: 'kill', ...last(KILL_SOURCE_HOURS * HOUR) }),
    ...store.reports.linkedOutside({ kind: 'sighting', ...onMap })
  ]) {
    store.reports.unlink(id)
    store.tokens.removeIfUnused(tokenHash)
    store.tokens.resetLastSeen(tokenHash)
  }
  store.tokens.removeSeenOutside(onMap)
  store.counters.removeOutside(last(HOUR))
}

export function acceptClock(store, now) {
  store.state.setRetentionTime(now)
  applyRetention(store, now)
}

// Only safe while no upload is under way: a photo is written before its report.
export const sweepOrphanPhotos = store =>
  removePhotosExcept(store.photos, store.reports.photoKeys())
