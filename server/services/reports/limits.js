import { LRUCache } from 'lru-cache'

import { TOKEN_LIMITS } from '../../../rules/limits.js'
import { DAY, HOUR } from '../../../rules/time.js'
import { ApiError } from '../../errors.js'

const MAX_COUNTERS = 100_000

const SHARED_LIMIT_MESSAGE = 'Der er for mange forsøg fra andre lige nu. Prøv igen senere'
const PAUSE_MESSAGES = {
  reports: 'Der er midlertidigt lukket for nye rapporter. Prøv igen senere',
  flags: 'Der er midlertidigt lukket for spørgsmålstegn. Prøv igen senere'
}

export const PAUSABLE = Object.keys(PAUSE_MESSAGES)

// Sliding windows in memory. Each key has the times of its actions, oldest first.
function createCounters(keptMs, now) {
  const timesByKey = new LRUCache({ max: MAX_COUNTERS })

  return {
    add(key, time) {
      if (!timesByKey.has(key)) timesByKey.set(key, [])
      timesByKey.get(key).push(time)
    },

    // Returns the milliseconds until one more action fits, which is 0 or less if it does now.
    waitFor(key, { max, windowMs }) {
      const oldest = timesByKey.get(key)?.at(-max) ?? -Infinity
      // Times from a clock that ran days ahead must not lock anyone out for days.
      return oldest > now() + windowMs ? 0 : oldest + windowMs - now()
    },

    forgetOld() {
      for (const [key, times] of [...timesByKey.entries()]) {
        const firstRecent = times.findIndex(time => time > now() - keptMs)
        if (firstRecent === -1) timesByKey.delete(key)
        else times.splice(0, firstRecent)
      }
    }
  }
}

// What a caller, `{ tokenHash, network }`, may do. An action is a key of TOKEN_LIMITS.
export function createLimits({ store, settings, now }) {
  // Counting in memory keeps addresses off the disk, and keeps a deletion from refunding a report.
  const byToken = createCounters(DAY, now)
  const shared = createCounters(HOUR, now)
  for (const { tokenHash, action, countedAt } of store.counters.since(now() - DAY)) {
    byToken.add(`${action} ${tokenHash}`, countedAt)
  }

  const ceilingsOf = (action, { network }) =>
    [
      { key: `${action} ${network}`, max: settings.addressCeilings[action], windowMs: HOUR },
      { key: action, max: settings.serverCeilings[action], windowMs: HOUR }
    ].filter(ceiling => ceiling.max)

  return {
    refuseBlocked({ tokenHash }) {
      if (store.tokens.isBlocked(tokenHash)) throw new ApiError('blocked')
    },

    refusePaused(what) {
      if (!store.state.isPaused(what)) return
      throw new ApiError('paused', { message: PAUSE_MESSAGES[what] })
    },

    refuseExcess(action, caller) {
      const ownWaitMs = Math.max(
        ...TOKEN_LIMITS[action].map(limit =>
          byToken.waitFor(`${action} ${caller.tokenHash}`, limit)
        )
      )
      const sharedWaits = ceilingsOf(action, caller).map(limit => shared.waitFor(limit.key, limit))
      const waitMs = Math.max(ownWaitMs, ...sharedWaits)
      if (waitMs <= 0) return

      throw ownWaitMs > 0
        ? new ApiError('rate_limited', { waitMs, details: { limit: 'install' } })
        : new ApiError('rate_limited', {
            waitMs,
            message: SHARED_LIMIT_MESSAGE,
            details: { limit: 'shared' }
          })
    },

    count(action, caller) {
      byToken.add(`${action} ${caller.tokenHash}`, now())
      for (const { key } of ceilingsOf(action, caller)) shared.add(key, now())
    },

    forgetOldCounts() {
      byToken.forgetOld()
      shared.forgetOld()
    }
  }
}
