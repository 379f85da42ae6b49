import { isHeld, jobSteps, type Language, statusWord } from '@cargo/domain'
import { translate } from '@cargo/domain/translate'
import type { FastifyInstance } from 'fastify'
import { SHARE_PREFIX } from '../../../records/orders/agreementView'
import { dropoffOf, findOrders, type OrderRow } from '../../../records/orders/orders'
import type { Context } from '../../../services/context'
import { sharedFixOf } from '../../../services/presence/sharedFix'
import { type Html, html, sendPage } from '../html'
import { pageLanguage } from '../pageLanguage'
import { headlineOf, isStale, type Sighting } from './headline'
import { HEAD, SCRIPT } from './pageParts'
import { createRouteKeeper } from './routeKeeper'
import { vehicleMap } from './vehicleMap'

/** Anyone with the address can open the page, so search engines must not list it. */
const UNLISTED = { 'x-robots-tag': 'noindex, nofollow' }

async function findSighting({ db, presence, clock }: Context, token: string): Promise<Sighting | null> {
  if (!/^[\w-]+$/.test(token)) return null
  const [order] = await findOrders(db, (all) => all.where('shareToken', '=', token))
  if (!order?.providerId || !isHeld(order.status)) return null
  return { order, fix: await sharedFixOf({ presence, clock }, order), now: clock.now() }
}

function stepsOf(order: OrderRow, language: Language): Html[] {
  const dropoff = dropoffOf(order)
  const steps = jobSteps({ dropoff })
  const current = steps.indexOf(order.status)
  return steps.map((status, index) => {
    const state = index === current ? html` aria-current="step"` : index < current && html` class="done"`
    return html`<li${state}>${translate(language, `status.${statusWord({ status, dropoff })}`)}</li>`
  })
}

/** For whoever receives the load. It shows nothing that a user wrote. */
export function trackingPage(app: FastifyInstance, context: Context): void {
  const routeFor = createRouteKeeper(context)
  app.get<{ Params: { token: string } }>(
    `${SHARE_PREFIX}:token`,
    { schema: { hide: true } },
    async (request, reply) => {
      const language = pageLanguage(request)
      const sighting = await findSighting(context, request.params.token)
      reply.headers(UNLISTED)
      if (!sighting) {
        const gone = html`<p>${translate(language, 'trackingPage.gone')}</p>`
        return sendPage(reply.status(404), language, translate(language, 'trackingPage.goneTitle'), gone)
      }
      const { order, fix, now } = sighting
      const [title, detail] = await headlineOf(sighting, language, routeFor)
      const content = html`<p id="offline" role="alert" hidden>${translate(language, 'trackingPage.offline')}</p>
<p class="kind">${translate(language, `vehicle.${order.vehicleKind}`)}</p>
<div id="headline" role="status"><h2>${title}</h2>${detail && html`<p>${detail}</p>`}</div>
<div id="position">${fix && (await vehicleMap(context.geography, fix, language, isStale(fix, now)))}</div>
<ol id="steps">${stepsOf(order, language)}</ol>
<small>${translate(language, 'trackingPage.note')}</small>`
      return sendPage(reply, language, translate(language, 'trackingPage.title'), content, {
        head: HEAD,
        script: SCRIPT,
      })
    },
  )
}
