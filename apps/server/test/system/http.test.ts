import { contract } from '@cargo/domain'
import { expect } from 'vitest'
import { startMarket, test, times } from '../fixtures'
import { send } from '../support'

test('the OpenAPI document describes every call, and /docs shows it', async ({ market }) => {
  const { body: document } = await send(`${market.url}/openapi.json`)
  for (const { method, path, access, body, idempotent } of Object.values(contract)) {
    const operation = document.paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()]
    expect(
      {
        isPublic: operation.security?.length === 0,
        hasBody: 'requestBody' in operation,
        takesKey: operation.parameters?.some(({ name }) => name === 'idempotency-key') ?? false,
        hasReply: '200' in operation.responses,
      },
      `${method} ${path}`,
    ).toEqual({ isPublic: access === 'public', hasBody: Boolean(body), takesKey: Boolean(idempotent), hasReply: true })
  }
  const orderForm = document.paths['/orders'].post.requestBody.content['application/json'].schema
  expect(orderForm.required).toEqual(['vehicleKind', 'pickup', 'description', 'pricingMode'])
  expect(orderForm.properties.description).toMatchObject({ minLength: 10, maxLength: 500 })

  const page = String((await send(`${market.url}/docs`)).body)
  const assets = [...page.matchAll(/(?:src|href)="([^"]+)"/g)].map(([, path]) => new URL(path, `${market.url}/docs`))
  expect(assets.length).toBeGreaterThan(2)
  for (const asset of assets) {
    expect(asset.origin).toBe(market.url)
    expect((await send(asset)).status).toBe(200)
  }
})

test('every kind of bad request gets an RFC 9457 problem', async ({ market }) => {
  const client = await market.client()
  for (const [request, status, code] of [
    [['GET', '/nowhere'], 404, 'not_found'],
    [['GET', '/orders/not-an-id'], 404, 'not_found'],
    [['GET', '/orders/%E0%A4%A'], 400, 'malformed_request'],
    [['PATCH', '/me', '{"name":'], 400, 'malformed_request'],
    [['PATCH', '/me', '{"__proto__":{"name":"x"}}'], 400, 'malformed_request'],
    [['PATCH', '/me', '[]'], 400, 'invalid_input'],
    [['PATCH', '/me', 'name=x', { 'content-type': 'text/plain' }], 415, 'unsupported_media'],
    [['PATCH', '/me', { name: 'x'.repeat(300_000) }], 413, 'too_large'],
    [['GET', '/me', undefined, { authorization: 'Basic abc' }], 401, 'not_signed_in'],
  ]) {
    const reply = await client.send(...request)
    expect(reply).toMatchObject({ status, body: { status, code, type: expect.any(String), title: expect.any(String) } })
    expect(reply.headers.get('content-type')).toContain('application/problem+json')
  }
})

test('one person who floods the server is slowed, and their neighbours are not', async () => {
  const market = await startMarket({ settings: { REQUESTS_PER_MINUTE: '10' } })
  const [flooder, neighbour] = [await market.client(), await market.client()]
  const refused = (await times(30, () => flooder.send('GET', '/me'))).find(({ status }) => status !== 200)
  expect(refused.body).toMatchObject({ status: 429, code: 'rate_limited', retryAfterSeconds: expect.any(Number) })
  expect((await neighbour.send('GET', '/me')).status).toBe(200)
})
