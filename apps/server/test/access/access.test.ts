import { channels } from '@cargo/domain'
import { beforeAll, expect, test } from 'vitest'
import { send, TestSocket, TOWN } from '../support'
import { bodyFor, CALLERS, clearScene, fillPath, newCast, paramsFor, setScene, startFullMarket } from './scene'
import { CHANNELS, ROUTES } from './table'

let market
let cast

beforeAll(async () => {
  const full = await startFullMarket()
  market = full.market
  cast = await newCast(market)
  return full.stop
})

const byCaller = (values) => Object.fromEntries(CALLERS.map((name, index) => [name, values[index]]))

test('the table lists every route and channel, and no other', () => {
  // A HEAD route is tried with its GET.
  const served = market.routes.map(({ method, url }) => `${method === 'HEAD' ? 'GET' : method} ${url}`)
  expect(new Set(ROUTES.map(([route]) => route))).toEqual(new Set(served))
  expect(new Set(CHANNELS.map(([name]) => name))).toEqual(new Set(Object.keys(channels)))
})

for (const [route, expected, { stage, params, query, body, recast, about } = {}] of ROUTES) {
  const [method, pattern] = route.split(' ')

  test([route, stage && `when ${stage}`, about].filter(Boolean).join(', '), async () => {
    let scene = await setScene(cast, stage)
    let values = await paramsFor(route, scene, params)
    const statuses = []
    for (const name of CALLERS) {
      const caller = cast[name]
      const url = market.url + fillPath(pattern, values) + (query ? `?${query}` : '')
      const token = (await caller?.tokens())?.sessionToken
      const { status } = await send(url, { method, token, body: await bodyFor(body, scene, caller) })
      statuses.push(status)
      if (method === 'GET' && market.routes.some((served) => served.method === 'HEAD' && served.url === pattern)) {
        expect.soft((await send(url, { method: 'HEAD', token })).status, `HEAD as ${name}`).toBe(status)
      }
      const changedOrder = status === 200 && method !== 'GET' && pattern.includes(':') && !recast
      if (changedOrder && name !== CALLERS.at(-1)) {
        await clearScene(scene)
        scene = await setScene(cast, stage)
        values = await paramsFor(route, scene, params)
      }
    }
    if (recast) cast = await newCast(market)
    else await clearScene(scene)
    expect(byCaller(statuses)).toEqual(byCaller(expected))
  })
}

for (const [name, allowed, channelOf, stage = 'assigned'] of CHANNELS) {
  test(`the ${name} channel, when ${stage}`, async () => {
    const scene = await setScene(cast, stage)
    const answers = []
    for (const caller of CALLERS) {
      const socket = await (cast[caller]?.connect() ?? TestSocket.open(market.url))
      answers.push(await socket.subscribe(channelOf(scene), TOWN))
      socket.socket.close()
    }
    await clearScene(scene)
    const answerTo = (caller) => (allowed.includes(caller) ? 'subscribed' : cast[caller] ? 'refused' : 'closed')
    expect(byCaller(answers)).toEqual(byCaller(CALLERS.map(answerTo)))
  })
}
