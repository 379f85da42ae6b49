import { beforeAll, expect, test } from 'vitest'
import { startFullMarket } from '../access/scene'
import { startMarket } from '../fixtures'
import { PDF, send } from '../support'

let market

beforeAll(async () => {
  const full = await startFullMarket()
  market = full.market
  return full.stop
})

const policyOf = ({ headers }) => headers.get('content-security-policy')

test('every route, and every refusal, has a policy that starts from nothing', async () => {
  const client = await market.client()
  const reads = market.routes.filter(({ method }) => method === 'GET').map(({ url }) => url.replace(/:\w+|\*/g, '0'))
  for (const path of [...reads, await client.upload(PDF), '/nowhere', '/%', '/docs/static/index.css']) {
    for (const reply of [await client.send('GET', path), await send(market.url + path)]) {
      expect(policyOf(reply), path).toMatch(/^default-src 'none';.* frame-ancestors '(none|self)'(;|$)/)
      expect(policyOf(reply), path).not.toMatch(/unsafe-eval|script-src[^;]*(unsafe|data:|blob:)|\*|https?:/)
      expect(Object.fromEntries(reply.headers), path).toMatchObject({
        'x-content-type-options': 'nosniff',
        'cross-origin-resource-policy': 'same-origin',
        'x-request-id': expect.stringMatching(/^[\w-]{36}$/),
      })
    }
  }
})

test('documents are kept apart from other sites, and an upload cannot run', async () => {
  for (const path of ['/app/', '/docs', '/terms', '/share/x']) {
    expect(Object.fromEntries((await send(market.url + path)).headers), path).toMatchObject({
      'cross-origin-opener-policy': 'same-origin',
      'referrer-policy': expect.stringMatching(/^(strict-origin|no-referrer)$/),
      'permissions-policy': expect.stringContaining('microphone=()'),
    })
  }
  const client = await market.client()
  expect(policyOf(await client.send('GET', await client.upload(PDF)))).toMatch(/; sandbox$/)
})

test("a ping's reply carries only what HTTP needs", async () => {
  const provider = await market.provider()
  const { status, headers } = await provider.send('POST', '/provider/location', { pings: [], sentAt: market.in(0) })
  expect(status).toBe(200)
  expect(['connection', 'content-length', 'content-type', 'date', 'keep-alive']).toEqual(
    expect.arrayContaining([...headers.keys()]),
  )
})

test.for([
  ['nobody', '', false],
  ['another address', '10.0.0.0/8', false],
  ['this address', '127.0.0.1', true],
])('trusting %s, forwarded headers count only from a proxy', async ([, TRUSTED_PROXIES, isBelieved]) => {
  const { url } = await startMarket({ settings: { TRUSTED_PROXIES, REQUESTS_PER_MINUTE: '1' } })
  const from = (address, path = '/config') =>
    send(url + path, {
      headers: { 'x-forwarded-for': address, 'x-forwarded-proto': 'https', 'x-forwarded-host': 'cargo.test' },
    })
  expect((await from('192.0.2.1', '/terms')).headers.has('strict-transport-security')).toBe(isBelieved)
  const style = await from('192.0.2.1', '/geo/style/light.json')
  expect(JSON.stringify(style.body).includes('https://cargo.test/')).toBe(isBelieved)
  // The proxy adds the last address. Anything before it is the sender's own claim.
  for (let index = 0; index < 8; index++) await from(`203.0.113.${index}, 192.0.2.1`)
  expect((await from('203.0.113.99, 192.0.2.1')).status).toBe(429)
  expect((await from('192.0.2.2')).status).toBe(isBelieved ? 200 : 429)
})
