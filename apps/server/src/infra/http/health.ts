import { contract } from '@cargo/domain'
import type { FastifyInstance } from 'fastify'
import { z } from 'zod'
import type { Readiness } from '../monitoring/readiness'
import { DONE, routerFor } from './router'

const READY_PATH = '/ready'

/** A load balancer's checks pass no gate: they must not fail because its address is busy, or the limiter's store is down. */
export const isProbe = (url: string | undefined): boolean => url === contract.health.path || url === READY_PATH

const readinessSchema = z.object({
  ok: z.boolean(),
  obstacles: z.array(z.string()).describe('Any of `database`, `valkey` and `draining`.'),
})

export function healthRoutes(app: FastifyInstance, readiness: Readiness): void {
  routerFor(app)(contract.health, DONE)
  app.get(
    READY_PATH,
    {
      config: { access: 'public' },
      schema: {
        summary: 'Check that the server can take traffic',
        tags: ['health'],
        security: [],
        response: { 200: readinessSchema, 503: readinessSchema },
      },
    },
    async (_request, reply) => {
      const obstacles = await readiness.obstacles()
      const ok = obstacles.length === 0
      return reply
        .status(ok ? 200 : 503)
        .header('cache-control', 'no-store')
        .send({ ok, obstacles })
    },
  )
}
