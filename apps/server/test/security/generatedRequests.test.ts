import { channels, clientFrameSchema, DAY, HOUR } from '@cargo/domain'
import fc from 'fast-check'
import { beforeAll, expect, test } from 'vitest'
import { z } from 'zod'
import { bodyFor, CALLERS, clearScene, newCast, paramsFor, setScene, startFullMarket } from '../access/scene'
import { ROUTES } from '../access/table'
import { send, TOWN } from '../support'
import { changed, oddHeaders, oddValue, toJson, toUrlPart, withEachFieldSpoilt } from './arbitraries'

// The OpenAPI document says what each call takes. The access table, which has to list every route, gives a scene and
// a request that works in it, so that changed requests reach the use case and not a 404.

const SEED = Number(process.env.FUZZ_SEED ?? 1)
const RUNS = Number(process.env.FUZZ_RUNS ?? 18)

let market
let paths
let cast
let lastScene
const statuses = []

beforeAll(async () => {
  const full = await startFullMarket()
  market = full.market
  paths = (await send(`${market.url}/openapi.json`)).body.paths
  cast = await newCast(market)
  return full.stop
})

const asTemplate = (route) => route.replace(/:(\w+)/g, '{$1}')

async function stageFor(route, { stage, params, body }) {
  if (lastScene) await clearScene(lastScene)
  const scene = await setScene(cast, stage)
  lastScene = scene
  return { scene, params: await paramsFor(route, scene, params), body: async (caller) => bodyFor(body, scene, caller) }
}

/** A request that went through may have signed someone out, blocked them or changed their vehicle. */
const freshStage = (route, options) =>
  stageFor(route, options).catch(async (error) => {
    if (error.status >= 500) throw error
    cast = await newCast(market)
    lastScene = undefined
    return stageFor(route, options)
  })

function knownIn({ order, offer, client, provider, rival }, params) {
  return {
    town: TOWN,
    ids: [order.id, offer.id, client.id, provider.id, rival.id, String(Object.values(params).at(-1))],
    times: [0, -HOUR, HOUR, 29 * DAY].map((ms) => market.in(ms)),
    fileUrls: [order.photoUrls[0], provider.documents[0].fileUrl],
  }
}

/** A page or a tile has no entry in the document, so its parts are taken as text. */
function schemasOf(operation, pattern) {
  const objectOf = (entries) => ({ type: 'object', properties: Object.fromEntries(entries) })
  const listed = (place) =>
    (operation.parameters ?? []).filter((one) => one.in === place).map(({ name, schema }) => [name, schema])
  const asText = (names) => objectOf(names.map((name) => [name, { type: 'string' }]))
  if (!operation) return { params: asText(pattern.match(/(?<=:)\w+|\*/g) ?? []), query: asText(['lang', 'v']) }
  const body = operation.requestBody?.content['application/json'].schema
  return { params: objectOf(listed('path')), query: objectOf(listed('query')), ...(body && { body }) }
}

function requestsLike(working, schemas, known) {
  const change = (part, weight) => ({
    weight: schemas[part] && Object.keys(schemas[part].properties ?? { any: 1 }).length > 0 ? weight : 0,
    arbitrary: changed(working[part], schemas[part] ?? {}, part, known).map((value) => ({ ...working, [part]: value })),
  })
  const odd = fc.oneof(fc.record({ headers: oddHeaders }), fc.record({ body: oddValue }))
  return fc.oneof(change('body', 12), change('query', 12), change('params', 3), {
    weight: 2,
    arbitrary: odd.map((extra) => ({ ...working, ...extra })),
  })
}

function addressOf(pattern, { params, query }) {
  const path = pattern.replace(/:(\w+)|\*/g, (_, name = '*') => toUrlPart(params?.[name] ?? 'x'))
  const pairs = Object.entries(typeof query === 'object' && query ? query : {}).filter(
    ([, value]) => value !== undefined,
  )
  return `${path}?${pairs.map(([name, value]) => `${name}=${toUrlPart(value)}`).join('&')}`
}

/** Gives a function that sends what `make` makes of the row's working request, and keeps the scene fit for the next. */
async function senderFor(route, options, allowed) {
  const [method, pattern] = route.split(' ')
  let stage = await freshStage(route, options)
  let hasChanged = false
  return async (name, make) => {
    const query = Object.fromEntries(new URLSearchParams(options.query))
    // Making the body can be refused too, by what earlier requests changed.
    const body = await stage.body(cast[name]).catch(() => undefined)
    const request = make({ params: stage.params, query, body }, knownIn(stage.scene, stage.params))
    if (!request) return false
    const address = addressOf(pattern, request)
    const sent = method === 'GET' ? undefined : request.body instanceof FormData ? request.body : toJson(request.body)
    const token = (await cast[name]?.tokens())?.sessionToken
    const { status } = await send(market.url + address, { method, token, body: sent, headers: request.headers })
    statuses.push(status)
    const described = `${name}: ${method} ${address} ${toJson(request.headers) ?? ''} ${sent ?? ''}`.slice(0, 1500)
    expect.soft(status, `${described}\n${toJson(market.logs.at(-1)?.err)}`).toBeLessThan(500)
    if (hasChanged && allowed.includes(name) && [401, 403, 404, 409].includes(status)) {
      stage = await freshStage(route, options)
      hasChanged = false
    }
    hasChanged ||= method !== 'GET' && status === 200
    return true
  }
}

const spoiltRequests = (working, schemas, known) =>
  Object.entries(schemas).flatMap(([part, schema]) =>
    withEachFieldSpoilt(working[part], schema, part, known).map((value) => ({ ...working, [part]: value })),
  )

for (const [row, [route, expected, options = {}]] of ROUTES.entries()) {
  const [method, pattern] = route.split(' ')
  const allowed = CALLERS.filter((_, index) => expected[index] < 400)

  test([route, options.stage, options.about].filter(Boolean).join(', '), { timeout: 10_000 * RUNS }, async () => {
    const schemas = schemasOf(paths[asTemplate(pattern)]?.[method.toLowerCase()], pattern)
    const sendAs = await senderFor(route, options, allowed)
    for (let index = 0, hasMore = allowed.length > 0; hasMore; index++) {
      hasMore = await sendAs(allowed.at(-1), (working, known) => spoiltRequests(working, schemas, known)[index])
    }
    const takesInput = schemas.body || Object.keys(schemas.query.properties).length > 0
    for (let run = 0; run < (takesInput ? RUNS : RUNS / 3); run++) {
      const sampling = { seed: SEED * 1_000_003 + row * 1009 + run, numRuns: 1, unbiased: true }
      // Each role has a turn, and those who are let in have the rest.
      const name = CALLERS[run] ?? allowed[run % allowed.length] ?? 'client'
      await sendAs(name, (working, known) => fc.sample(requestsLike(working, schemas, known), sampling)[0])
    }
    if (options.recast) cast = await newCast(market)
  })
}

test('every call in the document was tried, and many requests got through', () => {
  const tried = ROUTES.map(([route]) => asTemplate(route))
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  )
  expect(documented.filter((route) => !tried.includes(route))).toEqual([])
  const shareOf = (wanted) => statuses.filter((status) => status === wanted).length / statuses.length
  expect(shareOf(200)).toBeGreaterThan(0.25)
  expect(shareOf(400)).toBeGreaterThan(0.1)
})

test('an odd socket frame is answered or closes its socket, and logs no fault', async () => {
  const { scene, params } = await freshStage('GET /orders/:id', {})
  const now = market.in(0)
  const working = [
    { type: 'subscribe', channel: channels.order(scene.order.id) },
    { type: 'subscribe', channel: channels.region('all', 'Springfield'), ...TOWN },
    { type: 'location', id: 1, pings: [{ ...TOWN, at: now }], sentAt: now },
  ]
  const schemas = z.toJSONSchema(clientFrameSchema, { io: 'input' }).oneOf
  const frames = working.map((frame) => {
    const schema = schemas.find(({ properties }) => properties.type.const === frame.type)
    return changed(frame, schema, 'frame', knownIn(scene, params))
  })
  const faults = market.logs.length
  let socket
  for (const frame of fc.sample(fc.oneof(...frames), { seed: SEED, numRuns: 10 * RUNS, unbiased: true })) {
    socket ??= await scene.provider.connect()
    socket.socket.send(toJson(frame) ?? '')
    if ((await socket.settle()) !== 'closed') continue
    expect(socket.closeCode, toJson(frame)).toBeOneOf([1008, 1009])
    socket = undefined
  }
  expect(market.logs.slice(faults)).toEqual([])
})
