import { openExclusive, openMemoryStore } from '../storage/store.js'
import { startHousekeeping } from './housekeeping.js'
import { createLimits } from './limits.js'
import { createMapLists } from './mapLists.js'
import { sweepOrphanPhotos } from './retention.js'
import { openKeyring, throwawayKeyring } from './secret.js'
import { createSending } from './sending.js'

export async function openServices({ settings, memory, now, log }) {
  const store = memory ? openMemoryStore() : openExclusive(settings.dataDir)
  try {
    const keyring = memory ? throwawayKeyring() : await openKeyring(store, settings.secretFile, log)
    sweepOrphanPhotos(store)
    return startServices({ store, keyring, settings, now, log })
  } catch (error) {
    store.close()
    throw error
  }
}

function startServices(basics) {
  const context = { ...basics, limits: createLimits(basics) }
  const sending = createSending(context)
  const stopHousekeeping = startHousekeeping(context)

  return {
    ...context,
    sending,
    listFor: createMapLists(context),
    async close() {
      await sending.finish()
      stopHousekeeping()
      context.store.close()
    }
  }
}
