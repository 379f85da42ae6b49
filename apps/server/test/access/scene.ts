import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { DROPOFF, Market, SECOND_MODERATOR_PHONE } from '../support'

export const CALLERS = ['signedOut', 'stranger', 'rival', 'client', 'provider', 'moderator']

/** The stranger is another client. The rival is an approved provider who matches the order and bids on it. */
export async function newCast(market) {
  const [stranger, rival, client, provider, moderator] = await Promise.all([
    market.client(),
    market.provider(),
    market.client(),
    market.provider(),
    market.signIn(SECOND_MODERATOR_PHONE),
  ])
  return { market, stranger, rival, client, provider, moderator }
}

const LOADING = ['enRoute', 'loading']
const STEPS = {
  assigned: [],
  enRoute: ['enRoute'],
  loading: LOADING,
  onShift: LOADING,
  inTransit: [...LOADING, 'inTransit'],
  completed: [...LOADING, 'completed'],
}
const FIELDS = { onShift: { pricingMode: 'shift', shiftCount: 2 }, inTransit: { dropoff: DROPOFF, stops: [DROPOFF] } }

/** The client's order, with an offer from both providers, taken as far as `stage` by the one who is not the rival. */
export async function setScene(cast, stage = 'assigned') {
  const { client, provider, rival } = cast
  const order = await client.order({ ...FIELDS[stage], photoUrls: [await client.upload()] })
  const [offer] = await Promise.all([provider.offer(order), rival.offer(order)])
  if (stage !== 'open') {
    await client.accept(offer)
    await provider.advance(order, ...STEPS[stage])
  }
  return { ...cast, order, offer }
}

/** Frees the cast for the next scene. */
export async function clearScene({ market, client, order }) {
  const { status } = await client.read(order)
  if (status === 'open') await client.cancel(order)
  else if (!['completed', 'cancelled'].includes(status)) {
    await (await market.moderator()).api.cancelJob({ params: { id: order.id } })
  }
}

const resolve = (option, ...context) => (typeof option === 'function' ? option(...context) : option)

/** The values for a route's path, as a row of the table asks for them. */
export async function paramsFor(route, scene, params) {
  return { id: route.includes(' /offers/') ? scene.offer.id : scene.order.id, ...(await resolve(params, scene)) }
}

export const bodyFor = (body, scene, caller) => resolve(body, scene, caller)

export const fillPath = (pattern, params) => pattern.replace(/:(\w+)|\*/g, (_, name = '*') => params[name])

/** A server that has every route, the web app's included. */
export async function startFullMarket() {
  const webDir = await mkdtemp(join(tmpdir(), 'cargo-web-'))
  await writeFile(join(webDir, 'index.html'), '<!doctype html><title>App</title>')
  const market = await Market.start({
    webDir,
    settings: { CODES_PER_NUMBER_DAY: '1000', REQUESTS_PER_MINUTE: '1000000' },
  })
  return { market, stop: () => market.stop().finally(() => rm(webDir, { recursive: true })) }
}
