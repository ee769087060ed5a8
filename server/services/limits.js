import { LRUCache } from 'lru-cache'

import { TOKEN_LIMITS } from '../../rules/limits.js'
import { HOUR } from '../../rules/time.js'
import { ApiError } from './ApiError.js'

const MAX_NETWORKS = 100_000

// How long until one more fits in a sliding window, given the earlier times, oldest first.
function waitFor({ max, windowMs }, times, now) {
  // Times from a clock that ran days ahead must not lock anyone out for days.
  const oldest = times.length < max ? -Infinity : times.at(-max)
  return oldest > now + windowMs ? 0 : oldest + windowMs - now
}

// What a caller, `{ tokenHash, network }`, may do. An action is a key of TOKEN_LIMITS.
export function createLimits({ store, settings, now }) {
  // Addresses are personal data, so their counts never leave memory.
  const timesByNetwork = new LRUCache({ max: MAX_NETWORKS })
  const networkKey = (action, { network }) => `${action} ${network}`
  const networkTimes = (action, caller) => timesByNetwork.get(networkKey(action, caller)) ?? []

  return {
    refuseBlocked({ tokenHash }) {
      if (store.tokens.isBlocked(tokenHash)) throw new ApiError('blocked')
    },

    refuseExcess(action, caller) {
      const tokenTimes = store.counters.timesOf(caller.tokenHash, action)
      const ceiling = { max: settings.addressCeilings[action], windowMs: HOUR }
      const waitMs = Math.max(
        ...TOKEN_LIMITS[action].map(limit => waitFor(limit, tokenTimes, now())),
        waitFor(ceiling, networkTimes(action, caller), now())
      )
      if (waitMs > 0) throw new ApiError('rate_limited', { waitMs })
    },

    count(action, caller) {
      // Memory first: a full disk must not make guessing codes free.
      const times = networkTimes(action, caller)
      times.push(now())
      timesByNetwork.set(networkKey(action, caller), times)
      store.counters.add(caller.tokenHash, action, now())
    },

    forgetOldAddresses() {
      for (const [key, times] of [...timesByNetwork.entries()]) {
        const firstRecent = times.findIndex(time => time > now() - HOUR)
        if (firstRecent === -1) timesByNetwork.delete(key)
        else times.splice(0, firstRecent)
      }
    }
  }
}
