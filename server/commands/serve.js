import { existsSync } from 'node:fs'
import { join } from 'node:path'

import { OperatorError } from '../errors.js'

export async function serve(settings, { memory, webRoot }) {
  if (webRoot && !existsSync(join(webRoot, 'index.html'))) {
    throw new OperatorError(`There is no browser build in ${webRoot}. Run "npm run build" first.`)
  }

  // Loaded here, so that the other commands start without Fastify and sharp.
  const { openServer } = await import('../openServer.js')
  const server = await openServer({ settings, memory, webRoot })
  try {
    await server.listen({ host: settings.host, port: settings.port })
  } catch (error) {
    await server.close()
    throw new OperatorError(`Cannot listen (${error.message}). Check HOST and PORT.`)
  }

  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.close())
  console.log(`Ulvekort is at ${server.listeningOrigin}${memory ? ' (in memory only)' : ''}`)
}
