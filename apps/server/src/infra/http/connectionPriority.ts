import type { Server } from 'node:http'

const REQUESTS_PER_TURN = 4
/** Connections count as arriving for this long after the last one. */
const ARRIVING_MS = 20

/**
 * Gives a function that frequent requests await. While connections are arriving, it lets only a few through in each
 * turn of the event loop. Node accepts one connection a turn, so a busy server would otherwise accept very few.
 * In the `scale` benchmark, every socket is back 32 s after a restart with this, and not within 66 s without it.
 */
export function prioritiseConnections(server: Server): () => Promise<void> {
  const waiting: (() => void)[] = []
  let acceptedAt = Number.NEGATIVE_INFINITY
  server.on('connection', () => {
    acceptedAt = performance.now()
  })

  function admitSome(): void {
    for (const admit of waiting.splice(0, REQUESTS_PER_TURN)) admit()
    if (waiting.length > 0) setImmediate(admitSome)
  }

  return async () => {
    if (performance.now() - acceptedAt >= ARRIVING_MS) return
    if (waiting.length === 0) setImmediate(admitSome)
    await new Promise<void>((admit) => waiting.push(admit))
  }
}
