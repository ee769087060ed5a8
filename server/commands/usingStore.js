import { visitStore } from '../storage/store.js'

export async function using(store, work) {
  try {
    return await work(store)
  } finally {
    store.close()
  }
}

// Makes a command of work that needs only the store, and can be done while the server runs.
export const visiting =
  work =>
  (settings, ...args) =>
    using(visitStore(settings.dataDir), store => work(store, ...args))
