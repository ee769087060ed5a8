import { summariseError } from '../../rules/errorSummary.js'
import { MINUTE } from '../../rules/time.js'
import { addHeldTime } from './clockCheck.js'
import { applyRetention } from './retention.js'

// Often enough to scrub within five seconds of a deletion, and one scrub serves several deletions.
const ROUND_MS = 1000

// Runs the periodic tasks at once, and then while the server is up. Returns the stop function.
export function startHousekeeping({ store, limits, mapLists, now, log }) {
  const tasks = [
    periodic('limits', MINUTE, limits.forgetOldCounts),
    periodic('retention', MINUTE, retentionTask({ store, now, log })),
    periodic('scrub', 0, store.scrub),
    periodic('lists', 0, mapLists.refreshAll),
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
  const timer = setInterval(runRound, ROUND_MS).unref()

  return function stop() {
    clearInterval(timer)
    runRound()
  }
}

function retentionTask({ store, now, log }) {
  // The uptime at the previous run, if retention was held then.
  let heldAt = null
  return () => {
    const hold = applyRetention(store, now())
    if (hold && heldAt === null) log({ warning: hold })
    if (hold) addHeldTime(store, heldAt === null ? 0 : performance.now() - heldAt)
    heldAt = hold ? performance.now() : null
  }
}
