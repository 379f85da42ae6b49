import type { Server } from 'node:net'
import type { Soon } from '../soon'
import { turnstile } from '../turnstile'

const REQUESTS_PER_TURN = 4
const ARRIVING_MS = 20

/**
 * Holds the most frequent requests to a few for each turn of the event loop while connections are arriving.
 * Node accepts one connection a turn, so a server that answered every waiting ping first would, when busy,
 * accept a few sockets a second, and phones would give up before it came to them.
 */
export function givingWayToConnections(server: Server): () => Soon<void> {
  const awaitTurn = turnstile(REQUESTS_PER_TURN)
  let acceptedAt = Number.NEGATIVE_INFINITY
  server.on('connection', () => {
    acceptedAt = performance.now()
  })
  return () => (performance.now() - acceptedAt < ARRIVING_MS ? awaitTurn() : undefined)
}
