import { openExclusive, openMemoryStore } from '../storage/store.js'
import { createMapLists } from './list/mapLists.js'
import { createLimits } from './reports/limits.js'
import { createSending } from './reports/sending.js'
import { startHousekeeping } from './upkeep/housekeeping.js'
import { sweepOrphanPhotos } from './upkeep/retention.js'
import { openKeyring, temporaryKeyring } from './upkeep/secret.js'

export async function openServices({ settings, memory, now, log }) {
  const store = memory ? openMemoryStore() : openExclusive(settings)
  try {
    const keyring = memory ? temporaryKeyring() : await openKeyring(store, settings.secretFile, log)
    sweepOrphanPhotos(store)
    return startServices({ store, keyring, settings, now, log })
  } catch (error) {
    store.close()
    throw error
  }
}

function startServices(basics) {
  const context = { ...basics, limits: createLimits(basics), mapLists: createMapLists(basics) }
  const sending = createSending(context)
  const stopHousekeeping = startHousekeeping(context)

  return {
    ...context,
    sending,
    async close() {
      await sending.finish()
      stopHousekeeping()
      context.store.close()
    }
  }
}
