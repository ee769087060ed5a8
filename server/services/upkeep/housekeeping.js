import { summariseError } from '../../../common/errorSummary.js'
import { MINUTE, SECOND } from '../../../rules/time.js'
import { applyRetention } from './retention.js'

// Runs the periodic tasks at once, and then while the server is up. Returns the stop function.
export function startHousekeeping({ store, limits, mapLists, now, log }) {
  let retentionRanAt = performance.now()
  const tasks = [
    periodic('limits', MINUTE, limits.forgetOldCounts),
    periodic('retention', MINUTE, () => {
      const uptime = performance.now()
      applyRetention(store, now(), uptime - retentionRanAt)
      retentionRanAt = uptime
    }),
    periodic('scrub', 0, store.scrubStep),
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
    runRound()
    periodic('scrub', 0, store.scrub)()
  }
}
