const MAX_WAITING = 32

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
