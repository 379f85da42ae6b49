import swagger from '@fastify/swagger'
import swaggerUi from '@fastify/swagger-ui'
import type { FastifyInstance } from 'fastify'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import manifest from '../../../../../package.json' with { type: 'json' }
import { makeScopePublic } from './gate'
import { addDocumentHeaders, contentPolicy } from './headers'

const POLICY = contentPolicy({
  'script-src': "'self'",
  'connect-src': "'self'",
  'style-src': "'self' 'unsafe-inline'",
  'img-src': "'self' data: blob:",
})

/** Must come before the routes that it describes. */
export async function serveApiDocs(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Cargo Transport Booking', version: manifest.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
  })
  await app.register(async (scope) => {
    makeScopePublic(scope)
    scope.addHook('preHandler', async (_request, reply) => void addDocumentHeaders(reply, POLICY))
    let description: Buffer | undefined
    scope.get('/openapi.json', { schema: { hide: true } }, (_request, reply) => {
      description ??= Buffer.from(JSON.stringify(app.swagger()))
      return reply.type('application/json; charset=utf-8').send(description)
    })
    await scope.register(swaggerUi, { routePrefix: '/docs', uiConfig: { layout: 'BaseLayout' } })
  })
}
