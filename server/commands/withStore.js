import { openShared } from '../storage/store.js'

export async function closeAfter(store, work) {
  try {
    return await work(store)
  } finally {
    store.close()
  }
}

// Makes a command of work that needs only the store, and can be done while the server runs.
export const withStore =
  work =>
  (settings, ...args) =>
    closeAfter(openShared(settings.dataDir), store => work(store, ...args))
