import { randomUUID } from 'node:crypto'
import { type AppConfig, contract, MINUTE, toIso } from '@cargo/domain'
import fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify'
import { validatorCompiler } from 'fastify-type-provider-zod'
import { moderationRoutes } from '../crossCutting/moderation/routes'
import { hasContact } from '../crossCutting/pages/legalPages'
import { pageRoutes } from '../crossCutting/pages/routes'
import { privacyRoutes } from '../crossCutting/privacy/routes'
import { receiptRoutes } from '../crossCutting/receipts/routes'
import type { Authenticator } from '../infra/caller'
import { serveApiDocs } from '../infra/http/apiDocs'
import { installGate } from '../infra/http/gate'
import { installHeaders } from '../infra/http/headers'
import { healthRoutes } from '../infra/http/health'
import { sendProblem } from '../infra/http/problems'
import { RequestLog } from '../infra/http/requestLog'
import { type Router, routerFor } from '../infra/http/router'
import { serveWebApp } from '../infra/http/webApp'
import { Refusal } from '../infra/refusal'
import { examplePhone } from '../market/accounts/phone'
import { accountRoutes } from '../market/accounts/routes'
import { chatRoutes } from '../market/chat/routes'
import { geoRoutes } from '../market/geocoding/routes'
import { liveMapRoutes } from '../market/liveMap/routes'
import { offerRoutes } from '../market/offers/routes'
import { jobRoutes } from '../market/orders/jobRoutes'
import { orderRoutes } from '../market/orders/routes'
import { priceGuideRoutes } from '../market/priceGuide/routes'
import { providerRoutes } from '../market/providers/routes'
import { questionRoutes } from '../market/questions/routes'
import { reviewRoutes } from '../market/reviews/routes'
import { safetyRoutes } from '../market/safety/routes'
import { shortcutRoutes } from '../market/shortcuts/routes'
import { fileRoutes } from '../market/uploads/routes'
import type { Context } from '../services/context'

export interface AppOptions {
  /** The web export, served at /app/. */
  webDir?: string
  /** Only the demo passes this. */
  demo?: { config: NonNullable<AppConfig['demo']>; addRoutes(route: Router): void }
  /** Hears each route as it is added. */
  onRoute?(route: { method: string; url: string }): void
}

const BODY_BYTES = 256 * 1024
/** Validating a value costs far more than reading it, so their number has a limit, well above a batch of pings. */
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
    hasContact: hasContact(settings),
    webPushKey: context.webPush.publicKey,
    demo: options.demo?.config ?? null,
  }
  healthRoutes(app, context.readiness)
  route(contract.getConfig, () => ({ ...config, now: toIso(context.clock.now()) }))
  const subjects = [
    accountRoutes,
    privacyRoutes,
    providerRoutes,
    liveMapRoutes,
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
  receiptRoutes(app, context)
  await app.register((scope) => fileRoutes(scope, context))
  await app.register(async (scope) => geoRoutes(scope, context))
  await app.register((scope) => pageRoutes(scope, context))
  options.demo?.addRoutes(route)
  return app
}
