const GRACE_MS = 30_000
const CHECK_EVERY_MS = 50

// On close, lets the requests under way finish, and closes idle connections at once.
export function gracefulShutdown(fastify) {
  const { server } = fastify
  const sockets = new Set()
  server.on('connection', socket => {
    sockets.add(socket)
    socket.once('close', () => sockets.delete(socket))
  })

  function closeIdle() {
    server.closeIdleConnections()
    // Browsers open spare connections, and Node counts one that has sent nothing as busy.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy()
  }

  fastify.addHook('preClose', async () => {
    if (!server.listening) return
    const checks = setInterval(closeIdle, CHECK_EVERY_MS)
    const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS)
    server.once('close', () => {
      clearInterval(checks)
      clearTimeout(deadline)
    })
  })
}
