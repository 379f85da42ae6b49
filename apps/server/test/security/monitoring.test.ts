import { expect, onTestFinished } from 'vitest'
import { outcome, startMarket, test, times } from '../fixtures'
import { send } from '../support'

async function scrape({ server }) {
  const text = String((await send(`http://127.0.0.1:${server.metricsPort}/metrics`)).body)
  return Object.fromEntries([...text.matchAll(/^(\w.*) (\S+)$/gm)].map(([, name, value]) => [name, Number(value)]))
}

test('metrics are off by default, and never on the public port', async ({ market }) => {
  expect(market.server.metricsPort).toBeUndefined()
  const measured = await startMarket({ settings: { METRICS_PORT: '0' } })
  expect((await send(`${measured.url}/metrics`)).status).toBe(404)
})

test('metrics follow requests, sockets, providers, texts, the outbox and sweeps', async () => {
  const market = await startMarket({ settings: { METRICS_PORT: '0' } })
  const { client, provider, order } = await market.job()
  market.outside.answerPush = () => 503
  await provider.registerDevice()
  await client.say(order, 'Hello')
  const { socket } = await client.connect()
  market.outside.relayStatus = 500
  await outcome(market.signIn())
  market.logs.length = 0
  await market.pass()

  const metrics = await scrape(market)
  expect(metrics).toMatchObject({
    'cargo_http_request_seconds_count{route="POST /orders/:id/messages",status="200"}': 1,
    'cargo_http_request_seconds_count{route="POST /provider/location",status="200"}': 1,
    'cargo_sms_total{outcome="sent"}': 3,
    'cargo_sms_total{outcome="failed"}': 1,
    'cargo_sweep_seconds_count{sweep="expireOrders",outcome="done"}': expect.any(Number),
    cargo_sockets: 1,
    cargo_providers_online: 1,
    cargo_outbox_pushes: 1,
    nodejs_eventloop_lag_p99_seconds: expect.any(Number),
  })
  expect(metrics.cargo_outbox_oldest_seconds).toBeGreaterThan(0)
  expect(metrics.cargo_outbox_oldest_seconds).toBeLessThan(600)
  socket.close()
  await expect.poll(async () => (await scrape(market)).cargo_sockets, { timeout: 20_000 }).toBe(0)
})

test('addresses that people make up add no series', async () => {
  const market = await startMarket({ settings: { METRICS_PORT: '0' } })
  await times(20, (index) => Promise.all([`/x${index}`, `/share/${index}`].map((path) => send(market.url + path))))
  expect(
    Object.keys(await scrape(market))
      .filter((name) => name.startsWith('cargo_http_request_seconds_count'))
      .sort(),
  ).toEqual([
    'cargo_http_request_seconds_count{route="GET /share/:token",status="404"}',
    'cargo_http_request_seconds_count{route="unmatched",status="404"}',
  ])
})

const probe = async ({ url }) => {
  const [health, ready] = [await send(`${url}/health`), await send(`${url}/ready`)]
  return [health.status, ready.status, ...ready.body.obstacles]
}

test('with its database stuck, a server is alive and not ready, and still gives metrics', async () => {
  const market = await startMarket({ settings: { METRICS_PORT: '0' } })
  expect(await probe(market)).toEqual([200, 200])
  let release
  const released = new Promise((resolve) => {
    release = resolve
  })
  // More than either database has connections.
  const held = times(100, () => market.db.connection().execute(() => released))
  onTestFinished(() => release())
  expect(await probe(market)).toEqual([200, 503, 'database'])
  expect(await scrape(market)).toMatchObject({ cargo_sockets: 0, cargo_providers_online: Number.NaN })
  release()
  await held
  expect(await probe(market)).toEqual([200, 200])
})

test('a draining server is alive and not ready', async ({ market }) => {
  market.server.context.readiness.drain()
  expect(await probe(market)).toEqual([200, 503, 'draining'])
})

test('probes are answered when their address has used up its requests', async () => {
  const market = await startMarket({ settings: { REQUESTS_PER_MINUTE: '1' } })
  await times(10, () => send(`${market.url}/config`))
  expect((await send(`${market.url}/config`)).status).toBe(429)
  expect(await probe(market)).toEqual([200, 200])
})
