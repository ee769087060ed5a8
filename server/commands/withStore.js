import { setTimeout as sleep } from 'node:timers/promises'

import { closeAfter, isStorageError } from '../storage/database.js'
import { openShared } from '../storage/store.js'

const SCRUB_TRIES = 50
const SCRUB_RETRY_MS = 100

// Wraps a command that can run beside the server. It gets the context that the services take.
export const withStore =
  command =>
  (settings, ...args) =>
    closeAfter(openShared(settings), store => command({ store, settings, now: Date.now }, ...args))

// For a command that has erased something, since there may be no server running to scrub.
export async function scrubNow(store) {
  try {
    for (let tries = 0; tries < SCRUB_TRIES; tries++) {
      if (store.scrub()) return
      await sleep(SCRUB_RETRY_MS)
    }
  } catch (error) {
    if (!isStorageError(error)) throw error
  }
  console.log(
    'The database is busy or the disk full. The server erases the last bytes when it can.'
  )
}
