import type { Socket } from 'node:net'
import { SECOND } from '@cargo/domain'
import type { FastifyInstance } from 'fastify'

/** Longer than the SMS relay may take. */
const PATIENCE_MS = 12 * SECOND
const CHECK_EVERY_MS = 50

/** Gives a function that stops listening, and resolves once the requests in flight are answered. */
export function drainable(app: FastifyInstance): () => Promise<void> {
  const connections = new Set<Socket>()
  app.server.on('connection', (socket) => {
    connections.add(socket)
    socket.once('close', () => connections.delete(socket))
  })
  return async () => {
    const deadline = Date.now() + PATIENCE_MS
    const timer = setInterval(() => {
      app.server.closeIdleConnections()
      // Browsers open connections that they never use, which Node does not count as idle.
      for (const socket of connections) if (socket.bytesRead === 0 || Date.now() > deadline) socket.destroy()
    }, CHECK_EVERY_MS)
    await app.close().finally(() => clearInterval(timer))
  }
}
