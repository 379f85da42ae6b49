import { randomUUID } from 'node:crypto'
import { type AppConfig, contract, MINUTE, toIso } from '@cargo/domain'
import fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify'
import { validatorCompiler } from 'fastify-type-provider-zod'
import type { Authenticator } from '../accounts/authenticator'
import { examplePhone } from '../accounts/phone'
import { accountRoutes } from '../accounts/routes'
import { chatRoutes } from '../chat/routes'
import type { Context } from '../context'
import { fileRoutes } from '../files/routes'
import { geoRoutes } from '../geo/routes'
import { Refusal } from '../infra/refusal'
import { jobRoutes } from '../jobs/routes'
import { moderationRoutes } from '../moderation/routes'
import { RequestLog } from '../monitoring/requestLog'
import { healthRoutes } from '../monitoring/routes'
import { offerRoutes } from '../offers/routes'
import { orderRoutes } from '../orders/routes'
import { pageRoutes } from '../pages/routes'
import { paperRoutes } from '../papers/routes'
import { presenceRoutes } from '../presence/routes'
import { priceGuideRoutes } from '../priceGuide/routes'
import { providerRoutes } from '../providers/routes'
import { questionRoutes } from '../questions/routes'
import { reviewRoutes } from '../reviews/routes'
import { safetyRoutes } from '../safety/routes'
import { shortcutRoutes } from '../shortcuts/routes'
import { serveApiDocs } from './apiDocs'
import { installGate } from './gate'
import { installHeaders } from './headers'
import { sendProblem } from './problems'
import { type Router, routerFor } from './router'
import { serveWebApp } from './webApp'

export interface AppOptions {
  /** The web export, served at /app/. */
  webDir?: string
  /** Only the demo passes this. */
  demo?: { config: NonNullable<AppConfig['demo']>; addRoutes(route: Router): void }
  /** Hears each route as it is added. */
  onRoute?(route: { method: string; url: string }): void
}

const BODY_BYTES = 256 * 1024
/** Checking a value costs far more than its bytes. Well above the largest batch of pings. */
const BODY_VALUES = 10_000

const hasTooManyValues = (json: string): boolean =>
  json.length > BODY_VALUES && json.split(',', BODY_VALUES + 1).length > BODY_VALUES

/** Many HTTP clients name JSON as the type even when they send nothing. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error')
  app.removeAllContentTypeParsers()
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined)
    else if (hasTooManyValues(body)) done(new Refusal('too_large'))
    else void parse(request, body, done)
  })
}

export async function buildApp(
  context: Context,
  authenticate: Authenticator,
  options: AppOptions,
): Promise<FastifyInstance> {
  const { settings } = context
  const app = fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new RequestLog(context),
    genReqId: () => randomUUID(),
    // Few requests log anything, and those that do name their id.
    childLoggerFactory: (log) => log,
    bodyLimit: BODY_BYTES,
    requestTimeout: 5 * MINUTE,
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    frameworkErrors: sendProblem,
  })
  app.addHook('onRoute', ({ method, url }) => {
    for (const one of [method].flat()) options.onRoute?.({ method: one, url })
  })
  app.setValidatorCompiler(validatorCompiler)
  // Views list their fields, and the tests check each reply against its schema.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply))
  app.setErrorHandler(sendProblem)
  app.setNotFoundHandler((request, reply) => sendProblem(new Refusal('not_found'), request, reply))
  acceptEmptyJson(app)
  installHeaders(app)
  installGate(app, authenticate, context)
  await serveApiDocs(app)
  if (options.webDir) await serveWebApp(app, options.webDir, settings)

  const route = routerFor(app)
  const config: AppConfig = {
    examplePhone: examplePhone(settings.PHONE_COUNTRIES),
    codesInTerminal: !settings.SMS_RELAY_URL,
    webPushKey: context.webPush.publicKey,
    demo: options.demo?.config ?? null,
  }
  healthRoutes(app, context)
  route(contract.getConfig, () => ({ ...config, now: toIso(context.clock.now()) }))
  const subjects = [
    accountRoutes,
    providerRoutes,
    presenceRoutes,
    orderRoutes,
    offerRoutes,
    questionRoutes,
    priceGuideRoutes,
    shortcutRoutes,
    jobRoutes,
    chatRoutes,
    reviewRoutes,
    safetyRoutes,
    moderationRoutes,
  ]
  for (const addRoutes of subjects) addRoutes(route, context)
  paperRoutes(app, context)
  await app.register((scope) => fileRoutes(scope, context))
  await app.register(async (scope) => geoRoutes(scope, context))
  await app.register((scope) => pageRoutes(scope, context))
  options.demo?.addRoutes(route)
  return app
}
