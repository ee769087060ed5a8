import { openServer } from '../../server/openServer.js'
import { createModeration } from '../../server/services/moderation/moderation.js'
import { sourceOf } from '../../server/services/moderation/review.js'
import { acceptClock, applyRetention } from '../../server/services/upkeep/retention.js'
import { parseSettings } from '../../server/settings.js'

// Every test client comes from the one loopback address.
export const RAISED_CEILINGS = {
  ADDRESS_REPORTS_PER_HOUR: '1000000',
  ADDRESS_FLAGS_PER_HOUR: '1000000',
  ADDRESS_FAILED_CODES_PER_HOUR: '1000000',
  ADDRESS_UPLOADS_AT_ONCE: '1000000',
  ALL_FAILED_CODES_PER_HOUR: '1000000'
}

function createClock(ahead) {
  return {
    now: () => Date.now() + ahead,
    advance(ms) {
      ahead += ms
    }
  }
}

// The real server in this process: in memory, unless it is given a data folder.
export async function startServer({ dataDir, webRoot, port = 0, env, clockAhead = 0 } = {}) {
  const clock = createClock(clockAhead)
  const logs = []
  const fastify = await openServer({
    settings: parseSettings({ ...RAISED_CEILINGS, DATA_DIR: dataDir, ...env }),
    memory: !dataDir,
    webRoot,
    now: clock.now,
    log: entry => logs.push(entry)
  })
  // The app sets its clock by this header, which Node fills from the real clock.
  fastify.addHook('onSend', async (request, reply) => {
    reply.header('date', new Date(clock.now()).toUTCString())
  })
  const url = await fastify.listen({ host: '127.0.0.1', port })

  const { store, keyring, limits } = fastify.services
  const moderation = createModeration(fastify.services)

  return {
    url,
    clock,
    logs,
    store,
    keyring,
    limits,
    moderation: { ...moderation, show: id => moderation.showAll(id)[0] },
    // Also works for a token that has sent nothing yet.
    blockToken(token) {
      const tokenHash = keyring.hashToken(token)
      store.tokens.setLastSeen({ tokenHash, time: clock.now() })
      return moderation.block(sourceOf(tokenHash))
    },
    // Advances the clock as if the server had been running meanwhile.
    runFor(ms) {
      clock.advance(ms)
      applyRetention(store, clock.now(), ms)
    },
    // Applies retention now, as `wolfmap accept-clock` does after the clock has been advanced.
    acceptClock() {
      acceptClock(store, clock.now())
      store.scrub()
    },
    async stop() {
      fastify.server.closeAllConnections()
      await fastify.close()
    }
  }
}
