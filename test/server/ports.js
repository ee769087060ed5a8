import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'

// For programs that cannot be told to pick a port themselves.
export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address()
  await once(server.close(), 'close')
  return port
}

export async function untilListening(port, triesLeft = 200) {
  const socket = connect(port, '127.0.0.1')
  try {
    await once(socket, 'connect')
    socket.destroy()
  } catch (error) {
    if (triesLeft === 0) throw error
    await sleep(50)
    await untilListening(port, triesLeft - 1)
  }
}
