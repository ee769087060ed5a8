import { join, sep } from 'node:path'
import staticFiles from '@fastify/static'

// The build puts a hash of each file's content in its name under assets/, so those never change.
export async function webBuild(server, { root }) {
  const assets = join(root, 'assets') + sep
  server.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const isHashed = path.startsWith(assets)
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache')
    }
  })
}
