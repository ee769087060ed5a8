import { summariseError } from '../../../common/errorSummary.js'
import { MINUTE, SECOND } from '../../../rules/time.js'
import { applyRetention } from './retention.js'

// Just under a minute, so that the scrub is done within a minute of any erasure.
const VACUUM_REST_MS = 55 * SECOND

// Runs the periodic tasks at once, and then while the server is up. Returns the stop function.
export function startHousekeeping({ store, limits, mapLists, now, log }) {
  let retentionRanAt = performance.now()
  let isStopping = false
  const tasks = [
    periodic('limits', MINUTE, limits.forgetOldCounts),
    periodic('retention', MINUTE, () => {
      const uptime = performance.now()
      applyRetention(store, now(), uptime - retentionRanAt)
      retentionRanAt = uptime
    }),
    periodic('scrub', 0, () => store.scrub(isStopping ? 0 : VACUUM_REST_MS)),
    periodic('lists', 0, mapLists.dropOutdated),
    periodic('headroom', 0, store.headroom.keep)
  ]

  // A task that fails, on a full disk for example, is logged once and tried again each round.
  function periodic(name, everyMs, work) {
    let doneAt = -Infinity
    let isFailing = false
    return () => {
      if (Math.abs(now() - doneAt) < everyMs) return
      try {
        work()
        doneAt = now()
        isFailing = false
      } catch (error) {
        if (!isFailing) log({ chore: name, ...summariseError(error) })
        isFailing = true
      }
    }
  }

  const runRound = () => tasks.forEach(run => run())
  runRound()
  const timer = setInterval(runRound, SECOND).unref()

  return function stop() {
    clearInterval(timer)
    isStopping = true
    runRound()
  }
}
