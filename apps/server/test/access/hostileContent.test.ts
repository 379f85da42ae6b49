import { contract } from '@cargo/domain'
import fc from 'fast-check'
import { beforeAll, expect, test } from 'vitest'
import { DROPOFF, orderForm, send, TOWN } from '../support'
import { bodyFor, CALLERS, clearScene, fillPath, newCast, paramsFor, setScene, startFullMarket } from './scene'
import { ROUTES } from './table'

const TEXTS = [
  '',
  '\0',
  'Ten letters\0 and more',
  'Half an emoji \ud83d here',
  "'; drop table users; --",
  '{{x}} $t(a) %s',
  '../../..',
  '%',
  '__proto__',
  'issue:[',
  'ж'.repeat(2100),
  '1e999',
  '-0',
  '9'.repeat(30),
  `${'9'.repeat(15)}_x`,
]
const TIMES = ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2031-02-30T00:00:00Z']
const NUMBERS = [0, -1, 0.5, 90, -90, 180, -180, 2 ** 31, 2 ** 53, 1e308, 5e-324]
const SHAPES = [null, true, false, [], [null], {}, { toString: 1 }]
const ANYTHING = [...TEXTS, ...TIMES, ...NUMBERS, ...SHAPES]

/** Valid bodies with every optional field, where the table's leave some out. */
const FULL_BODIES = {
  'POST /orders': () =>
    orderForm({
      dropoff: DROPOFF,
      weightKg: 5,
      pricingMode: 'shift',
      shiftCount: 2,
      wantsCode: true,
      details: { heightM: 5 },
      stops: [{ ...DROPOFF, contactName: 'Gate', contactPhone: '12345', note: 'Ring' }],
    }),
  'POST /orders/:id/amendments': ({ market }) => ({ price: 5, scheduledAt: market.in(60_000), reason: 'Rain' }),
  'PATCH /orders/:id': () => orderForm({ dropoff: DROPOFF }),
  'POST /provider/location': ({ market }) => ({ pings: [{ ...TOWN, at: market.in(0) }], sentAt: market.in(0) }),
}

/** A copy of `value` for each of its parts and each replacement. */
function* damaged(value, replacementsFor) {
  for (const replacement of replacementsFor(value)) yield replacement
  if (typeof value !== 'object' || value === null) return
  for (const key of Object.keys(value)) {
    for (const part of damaged(value[key], replacementsFor)) {
      yield Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: part })
    }
  }
}

let market
let cast
let seed = 0

/** Values of a field's own type get furthest, so all of those are tried, with a sample of the rest. */
function replacementsFor(value) {
  const ownType = { number: NUMBERS, string: /^\d{4}-/.test(value) ? TIMES : TEXTS }[typeof value] ?? []
  const others = fc.oneof(fc.constantFrom(...ANYTHING), fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }))
  return [...ownType, ...fc.sample(others, { seed: seed++, numRuns: 3 })]
}

beforeAll(async () => {
  const full = await startFullMarket()
  market = full.market
  cast = await newCast(market)
  return full.stop
})

const firstRows = ROUTES.filter(([route], index) => ROUTES.findIndex(([other]) => other === route) === index)
const escaped = (value) =>
  encodeURIComponent(String(typeof value === 'object' ? JSON.stringify(value) : value).toWellFormed())

for (const [route, statuses, { stage, params, query, body, recast } = {}] of firstRows) {
  const [method, pattern] = route.split(' ')
  const endpoint = Object.values(contract).find((one) => one.method === method && one.path === pattern)
  const blanks = (schema) => Object.fromEntries(Object.keys(schema?.shape ?? {}).map((name) => [name, undefined]))
  if (!endpoint?.body && !endpoint?.query && !/[:*]/.test(pattern)) continue

  test(`${route} answers any content without a fault`, async () => {
    const scene = await setScene(cast, stage)
    const caller = cast[CALLERS[statuses.findLastIndex((status) => status < 400)]] ?? cast.provider
    const token = (await caller.tokens()).sessionToken
    const given = await paramsFor(route, scene, params)
    const valid = {
      params: Object.fromEntries([...pattern.matchAll(/:(\w+)|\*/g)].map(([, name = '*']) => [name, given[name]])),
      query: { ...blanks(endpoint?.query), ...Object.fromEntries(new URLSearchParams(query)) },
      body: endpoint?.body && {
        ...blanks(endpoint.body),
        ...(await bodyFor(FULL_BODIES[route] ?? body, scene, caller)),
      },
    }
    const inUrl = (part) =>
      Object.keys(valid[part]).flatMap((name) =>
        [...TEXTS, ...(part === 'query' || /[zxy]/.test(name) ? NUMBERS : [])].map((value) => ({
          [part]: { ...valid[part], [name]: value },
        })),
      )
    const bodies = valid.body ? [...damaged(valid.body, (value) => replacementsFor(value ?? ''))] : []
    const changes = [...inUrl('params'), ...inUrl('query'), ...bodies.map((part) => ({ body: JSON.stringify(part) }))]
    if (endpoint?.idempotent)
      changes.push(...['', 'é\'"', 'k'.repeat(999)].map((key) => ({ headers: { 'idempotency-key': key } })))

    const faults = []
    for (const change of changes) {
      const request = { ...valid, ...change }
      const pairs = (part) =>
        Object.entries(request[part]).flatMap(([name, value]) => (value === undefined ? [] : [[name, escaped(value)]]))
      const url = `${market.url}${fillPath(pattern, Object.fromEntries(pairs('params')))}?${pairs('query')
        .map((pair) => pair.join('='))
        .join('&')}`
      const reply = await send(url, { method, token, body: request.body, headers: request.headers })
      const isOutsideSchema =
        reply.status === 200 && !change.params && endpoint?.reply.safeParse(reply.body).success === false
      if (reply.status >= 500 || isOutsideSchema)
        faults.push({ status: reply.status, change, logs: market.logs.splice(0) })
      if (route === 'POST /orders' && reply.status === 200) await caller.cancel(reply.body)
    }
    // What was stored has to be readable too.
    await caller.api.listOrders()
    if (caller.profile) await caller.api.getProfile()
    if (recast || route === 'PUT /provider') cast = await newCast(market)
    else await clearScene(scene)
    expect(faults).toEqual([])
  })
}
