import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { SECOND } from '@cargo/domain'
import { collectDefaultMetrics, Gauge, type Registry } from 'prom-client'
import type { Database } from '../infra/database/tables'
import { withinTime } from '../infra/monitoring/withinTime'
import { SetupError } from '../infra/settings'
import { isOnline } from '../records/people/profiles'
import type { Context } from '../services/context'

export interface MetricsServer {
  port: number
  stop(): void
}

const unsentPushes = (db: Database) => db.selectFrom('pushOutbox').where('ticketId', 'is', null)

/** A UUIDv7 starts with the time when it was made. */
const secondsSince = (id: string): number =>
  (Date.now() - Number.parseInt(id.replace('-', '').slice(0, 12), 16)) / SECOND

/** Read from the database at each scrape, so every server gives the same. */
function addMarketGauges(registry: Registry, db: Database): void {
  const total = db.fn.countAll<number>().as('total')
  function gauge(name: string, help: string, read: () => Promise<number>): void {
    new Gauge({
      name,
      help,
      registers: [registry],
      // The other metrics matter most when the database is down.
      async collect() {
        this.set((await withinTime(read))?.result ?? Number.NaN)
      },
    })
  }
  gauge('cargo_providers_online', 'Providers who are online', async () => {
    const online = db.selectFrom('profiles').select(total).where(isOnline)
    return (await online.executeTakeFirstOrThrow()).total
  })
  gauge('cargo_outbox_pushes', 'Pushes that no push service has taken yet', async () => {
    return (await unsentPushes(db).select(total).executeTakeFirstOrThrow()).total
  })
  gauge('cargo_outbox_oldest_seconds', 'How long the oldest of them has waited', async () => {
    const oldest = unsentPushes(db).select(({ fn }) => fn.min<string | null>('id').as('id'))
    const { id } = await oldest.executeTakeFirstOrThrow()
    return id ? secondsSince(id) : 0
  })
}

/** A listener of its own, so that no rule in a proxy has to keep the public out. */
export async function serveMetrics({ settings, metrics, db }: Context): Promise<MetricsServer | undefined> {
  const { METRICS_HOST: host, METRICS_PORT: port } = settings
  if (port === undefined) return undefined
  const { registry } = metrics
  collectDefaultMetrics({ register: registry })
  addMarketGauges(registry, db)
  const server = createServer((request, response) => {
    if (request.url !== '/metrics') return void response.writeHead(404).end()
    registry.metrics().then(
      (text) => response.writeHead(200, { 'content-type': registry.contentType }).end(text),
      () => response.writeHead(500).end(),
    )
  })
  await once(server.listen(port, host), 'listening').catch((error: Error) => {
    throw new SetupError(`METRICS_HOST, METRICS_PORT: cannot listen on ${host}:${port} (${error.message})`)
  })
  // It must not keep alive a process whose start failed later on.
  server.unref()
  return { port: (server.address() as AddressInfo).port, stop: () => server.close().closeAllConnections() }
}
