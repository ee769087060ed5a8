import { HOUR, MINUTE } from '../../rules/time.js'
import { classOf } from '../log.js'
import { applyRetention } from './retention.js'

// Often enough to scrub within five seconds of a deletion, seldom enough to take several at once.
const ROUND_MS = 2000

// Runs the chores now and then for as long as the server is up. Returns the function that stops it.
export function startHousekeeping({ store, limits, now, log }) {
  const chores = [
    chore('addresses', MINUTE, limits.forgetOldCounts),
    // Hourly, so that "24 hours" and "30 days" are true to the hour.
    chore('retention', HOUR, () => applyRetention(store, now())),
    chore('scrub', 0, store.scrub),
    chore('headroom', 0, store.headroom.keep)
  ]

  // One that fails, on a full disk say, is logged once and tried again each round.
  function chore(name, everyMs, work) {
    let doneAt = -Infinity
    let isFailing = false
    return () => {
      if (Math.abs(now() - doneAt) < everyMs) return
      try {
        work()
        doneAt = now()
        isFailing = false
      } catch (error) {
        if (!isFailing) log({ chore: name, error: classOf(error) })
        isFailing = true
      }
    }
  }

  const runRound = () => chores.forEach(run => run())
  runRound()
  const timer = setInterval(runRound, ROUND_MS).unref()

  return function stop() {
    clearInterval(timer)
    runRound()
  }
}
