import type { Endpoint } from '@cargo/domain'
import type { FastifyInstance } from 'fastify'
import type { Authenticator, Caller } from '../caller'
import type { RateLimiterFactory } from '../rateLimit'
import { Refusal } from '../refusal'
import type { Settings } from '../settings'
import { prioritiseConnections } from './connectionPriority'
import { isProbe } from './health'
import { networkOf } from './network'

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller
  }
  interface FastifyContextConfig {
    access?: Endpoint['access']
  }
}

/** An address gets this many times a user's limit, since a mobile carrier puts many people behind one. */
const NETWORK_ALLOWANCE = 10

const byVersion = new Intl.Collator('en', { numeric: true }).compare

/** Every route needs a session unless its config says `public`. Runs before the body is read. */
export function installGate(
  app: FastifyInstance,
  authenticate: Authenticator,
  { settings, rateLimiter }: { settings: Settings; rateLimiter: RateLimiterFactory },
): void {
  const perUser = rateLimiter({ name: 'user', uses: settings.REQUESTS_PER_MINUTE, perSeconds: 60 })
  const perNetwork = rateLimiter({
    name: 'network',
    uses: settings.REQUESTS_PER_MINUTE * NETWORK_ALLOWANCE,
    perSeconds: 60,
  })

  const yieldToConnections = prioritiseConnections(app.server)
  app.decorateRequest('caller')
  app.addHook('onRequest', async (request, reply) => {
    const version = request.headers['app-version']
    if (version && byVersion(String(version), settings.MIN_APP_VERSION) < 0) throw new Refusal('app_outdated')
    const { access, url, isBare } = request.routeOptions.config
    if (isProbe(url)) return
    if (isBare) await yieldToConnections()

    const isPublic = access === 'public' || request.is404
    const token = isPublic ? undefined : /^Bearer +(\S{1,200})$/i.exec(request.headers.authorization ?? '')?.[1]
    const caller = token ? await authenticate(token) : null
    const retryAfterMs = await (caller ? perUser(caller.id) : perNetwork(networkOf(request.ip)))
    if (retryAfterMs > 0) throw new Refusal('rate_limited', { retryAfterMs })
    if (isPublic) return
    if (request.method !== 'POST') reply.header('cache-control', 'no-store')
    if (!caller) throw new Refusal('not_signed_in')
    if (access === 'moderator' && !caller.isModerator) throw new Refusal('role_required')
    request.caller = caller
  })
}

/** For routes that a plugin adds, whose config we cannot write. */
export function makeScopePublic(scope: FastifyInstance): void {
  scope.addHook('onRoute', (route) => {
    route.config = Object.assign(route.config ?? {}, { access: 'public' as const })
  })
}
