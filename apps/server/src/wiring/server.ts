import type { AddressInfo } from 'node:net'
import { setTimeout as delay } from 'node:timers/promises'
import { SECOND } from '@cargo/domain'
import { Hub } from '../crossCutting/sockets/hub'
import { serveSockets } from '../crossCutting/sockets/socketServer'
import { Closers } from '../infra/closers'
import { drainable } from '../infra/http/drain'
import { type Settings, SetupError } from '../infra/settings'
import { createAuthenticator } from '../market/accounts/authenticator'
import type { Context } from '../services/context'
import { type AppOptions, buildApp } from './app'
import { type BackgroundJobs, startBackgroundJobs } from './backgroundJobs'
import { serveMetrics } from './metricsServer'
import { type ContextOptions, openContext } from './openContext'

const JOBS_PATIENCE_MS = 5 * SECOND

/** After a restart every phone connects at once. The system may allow fewer: Linux's `somaxconn` is 4,096. */
const WAITING_CONNECTIONS = 16_384

export type ServerOptions = AppOptions & ContextOptions

export interface RunningServer {
  url: string
  metricsPort: number | undefined
  context: Context
  /** Does the timed work that is due: expiry, erasure, pushes, stale markers. */
  sweep(): Promise<void>
  /** Lets requests in flight finish first. */
  stop(): Promise<void>
}

async function stopBackgroundJobs(jobs: BackgroundJobs, { push, webPush }: Context): Promise<void> {
  // A push service that hangs must not hold up the stop. What it has not taken stays in the outbox.
  const jobsDone = jobs.stop()
  await Promise.race([jobsDone, delay(JOBS_PATIENCE_MS, undefined, { ref: false })])
  await Promise.all([push.close(), webPush.close(), jobsDone])
}

async function start(settings: Settings, options: ServerOptions, closers: Closers): Promise<RunningServer> {
  const context = await openContext(settings, options, closers)
  const metricsServer = await serveMetrics(context)
  closers.add(() => metricsServer?.stop())
  await context.presence.catchUp()
  const authenticate = createAuthenticator(context)
  const hub = new Hub(context)
  const app = await buildApp(context, authenticate, options)
  const finishRequests = drainable(app)
  const closeSockets = serveSockets(app.server, { hub, authenticate, log: context.log })
  context.metrics.countSockets(app.server)
  const jobs = startBackgroundJobs(context, hub)
  closers.add(() => stopBackgroundJobs(jobs, context))
  closers.add(finishRequests)
  closers.add(closeSockets)
  await app.ready()
  await app.listen({ host: settings.HOST, port: settings.PORT, backlog: WAITING_CONNECTIONS }).catch((error: Error) => {
    throw new SetupError(`HOST, PORT: cannot listen on ${settings.HOST}:${settings.PORT} (${error.message})`)
  })
  void jobs.runAll()

  const { port } = app.server.address() as AddressInfo
  const host = ['0.0.0.0', '::'].includes(settings.HOST) ? 'localhost' : settings.HOST
  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${port}`,
    metricsPort: metricsServer?.port,
    context,
    sweep: jobs.runAll,
    async stop() {
      context.readiness.drain()
      // Time for a load balancer to notice, so that it sends nobody to a closed port.
      await delay(settings.DRAIN_SECONDS * SECOND)
      await closers.closeAll()
    },
  }
}

export function startServer(settings: Settings, options: ServerOptions = {}): Promise<RunningServer> {
  const closers = new Closers()
  return start(settings, options, closers).catch(async (error: unknown) => {
    await closers.closeAll()
    throw error
  })
}
