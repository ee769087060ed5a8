// New connections are refused meanwhile, and a send that is cut off can be repeated.
const GRACE_MS = 3000
const CHECK_EVERY_MS = 50
const MAX_WAITING = 32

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

// A client can send many requests on one connection and read no answer. Node would start them all,
// and hold every answer in memory. This hook starts each only when the one before it has been sent.
export function oneRequestAtATime() {
  const waitingOn = new WeakMap()
  const addWaiting = (socket, count) => waitingOn.set(socket, (waitingOn.get(socket) ?? 0) + count)

  return ({ socket }, { raw: response }, done) => {
    // Node gives a response its socket when it is the next to be sent.
    if (response.socket) return done()

    addWaiting(socket, 1)
    if (waitingOn.get(socket) > MAX_WAITING) socket.destroy()
    response.once('socket', () => {
      addWaiting(socket, -1)
      process.nextTick(done)
    })
  }
}
