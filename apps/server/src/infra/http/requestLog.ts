import { SECOND } from '@cargo/domain'
import { type FastifyReply, type FastifyRequest, LogController } from 'fastify'
import type { Logger } from 'pino'
import type { Metrics } from '../monitoring/metrics'

const SLOW_MS = SECOND

/** Gives the route's pattern. The URL itself is never logged: it holds positions, search text and share links. */
function routeOf(request: FastifyRequest): string {
  const { url } = request.routeOptions.config
  return url ? `${request.method} ${url}` : 'unmatched'
}

/** What every line about a request starts with. */
export const aboutRequest = (request: FastifyRequest): object => ({
  requestId: request.id,
  route: routeOf(request),
  userId: request.caller?.id,
})

/** Reads, pings and rate-limited requests are too many for the `info` level. */
function levelOf(
  { method, routeOptions }: FastifyRequest,
  { statusCode, elapsedTime }: FastifyReply,
): 'info' | 'debug' {
  if (statusCode >= 500 || elapsedTime >= SLOW_MS) return 'info'
  const isRoutine = method === 'GET' || method === 'HEAD' || routeOptions.config.isBare || statusCode === 429
  return isRoutine ? 'debug' : 'info'
}

/** Counts and logs each finished request, in place of Fastify's own lines. */
export class RequestLog extends LogController {
  constructor(private readonly context: { log: Logger; metrics: Metrics }) {
    super({ disableRequestLogging: true })
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { log, metrics } = this.context
    const { statusCode: status, elapsedTime } = reply
    metrics.countRequest(routeOf(request), status, elapsedTime)
    const level = levelOf(request, reply)
    if (log.isLevelEnabled(level))
      log[level]({ ...aboutRequest(request), status, ms: Math.round(elapsedTime) }, 'request')
  }
}
