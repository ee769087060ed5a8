import { openExclusive, openMemoryStore } from '../storage/store.js'
import { startHousekeeping } from './housekeeping.js'
import { createLimits } from './limits.js'
import { createMapLists } from './mapLists.js'
import { replayMarks } from './markReplay.js'
import { sweepOrphanPhotos } from './retention.js'
import { openKeyring, temporaryKeyring } from './secret.js'
import { createSending } from './sending.js'

export async function openServices({ settings, memory, now, log }) {
  const store = memory ? openMemoryStore() : openExclusive(settings)
  try {
    const keyring = memory ? temporaryKeyring() : await openKeyring(store, settings.secretFile, log)
    await store.markLog.create()
    replayMarks(store)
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
