import { DAY, MINUTE } from '@cargo/domain'
import { expect, vi } from 'vitest'
import { test, times } from '../fixtures'
import { DROPOFF, send, TOWN } from '../support'

const north = (km) => ({ lat: TOWN.lat + km / 111, lng: TOWN.lng })

async function sharedJob(market, fields) {
  const provider = await market.provider({ at: north(5) })
  const job = await market.job({ provider, ...fields })
  const { sharePath } = await job.client.api.shareOrder({ params: job.order })
  const visit = async (query = '', path = sharePath) => {
    const reply = await send(market.url + path + query)
    return { ...reply, body: String(reply.body) }
  }
  const headline = async (query) =>
    (await visit(query)).body
      .match(/id="headline".*?>(.*)/)[1]
      .replace(/(<.*?>)+/g, '|')
      .replace(/\s/g, ' ')
  return { ...job, visit, headline }
}

test('it follows the job, and owns up to an estimate and to an old position', async ({ market }) => {
  const { provider, order, headline } = await sharedJob(market, {
    dropoff: DROPOFF,
    stops: [{ ...north(2), address: 'Depot' }],
  })
  expect(await headline()).toBe('|Assigned|The driver has not set off yet.|')
  await provider.advance(order, 'enRoute')
  expect(await headline()).toBe('|About 14 min|To the pickup|')
  expect(await headline('?lang=ru')).toBe('|Около 14 мин|До места подачи|')
  market.moveClock(10 * MINUTE)
  expect(await headline()).toContain('|Last seen 10 min ago|')
  await provider.ping(TOWN)
  expect(await headline()).toBe('|Arriving now|Near the pickup|')
  await provider.advance(order, 'loading', 'inTransit')
  expect(await headline()).toBe('|About 6 min|To stop 1 of 1|')
  await provider.api.finishStop({ params: { id: order.id, number: 1 } })
  expect(await headline()).toContain('|To the drop-off|')
})

test('it holds nothing private, and is neither indexed, cached nor passed on as a referrer', async ({ market }) => {
  const stop = {
    ...north(2),
    address: 'Depot',
    contactName: 'Gatekeeper',
    contactPhone: '+77015550000',
    note: 'Ring twice',
  }
  const { client, provider, order, visit } = await sharedJob(market, {
    dropoff: DROPOFF,
    stops: [stop],
    clientPrice: 987_654,
  })
  await provider.advance(order, 'enRoute')
  const before = await visit()
  const secrets = [
    client.name,
    provider.name,
    client.phone.slice(2),
    provider.phone.slice(2),
    order.provider.plate,
    order.id,
    order.description,
    order.pickup.address,
    DROPOFF.address,
    stop.address,
    stop.contactName,
    stop.note,
    '5550000',
    '987',
    '₸',
    TOWN.lat,
    DROPOFF.lat,
  ]
  expect(secrets.filter((secret) => before.body.includes(secret))).toEqual([])
  expect(before.body).toContain(north(5).lat.toFixed(5))
  await client.api.setHandoverCode({ params: order, body: { wantsCode: true } })
  expect((await visit()).body).toBe(before.body)
  expect(Object.fromEntries(before.headers)).toMatchObject({
    'x-robots-tag': 'noindex, nofollow',
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
  })
  expect(before.body.length).toBeLessThan(10_000)
})

test('a booking shows no position until the provider sets off', async ({ market }) => {
  const { provider, order, visit } = await sharedJob(market, { scheduledAt: market.in(DAY) })
  expect((await visit()).body).toContain('<div id="position"></div>')
  await provider.advance(order, 'enRoute')
  expect((await visit()).body).toContain(north(5).lat.toFixed(5))
})

test('many views share one route, which is counted down until the vehicle leaves it', async ({ market }) => {
  const { provider, order, headline } = await sharedJob(market)
  const eta = vi
    .spyOn(market.server.context.geography, 'eta')
    .mockImplementation(async (from, to) => ({ etaMin: 10, distanceKm: 5, source: 'road', line: [from, to] }))
  await provider.advance(order, 'enRoute')
  const viewsFrom = async (position) => {
    market.moveClock(2 * MINUTE)
    await provider.ping(position)
    return [...new Set(await times(10, () => headline())), eta.mock.calls.length]
  }
  expect(await viewsFrom(north(5))).toEqual(['|10 min|To the pickup|', 1])
  expect(await viewsFrom(north(2))).toEqual(['|4 min|To the pickup|', 1])
  expect(await viewsFrom({ ...north(2), lng: TOWN.lng + 0.02 })).toEqual(['|10 min|To the pickup|', 2])
})

test('revoked, ended and unknown links get the very same page', async ({ market }) => {
  const [revoked, completed, cancelled] = await times(3, () => sharedJob(market))
  await revoked.client.api.unshareOrder({ params: revoked.order })
  await completed.provider.advance(completed.order, 'enRoute', 'loading', 'completed')
  await cancelled.client.cancel(cancelled.order)
  const unknown = ['/share/nothing', '/share/%00', '/share/'].map((path) => revoked.visit('', path))
  const replies = await Promise.all([revoked.visit(), completed.visit(), cancelled.visit(), ...unknown])
  expect(replies[0].body).toContain('This link has ended')
  for (const { status, body } of replies) expect({ status, body }).toEqual({ status: 404, body: replies[0].body })
})
