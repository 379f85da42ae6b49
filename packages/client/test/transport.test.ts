import { HOUR } from '@cargo/domain'
import { Market, orderForm } from '@cargo/server/testing'
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest'
import { ApiError, createApi, memoryTokenStore, NetworkError } from '../src'
import { lossyNetwork, lostReply, noSignal, wifiPage } from './lossyNetwork'

let market

beforeAll(async () => {
  market = await Market.start()
  return () => market.stop()
})

async function signedIn() {
  const person = await market.client()
  const options = { tokens: memoryTokenStore(await person.tokens()), onSignedOut: vi.fn(), onReachability: vi.fn() }
  return { ...options, person, api: createApi({ baseUrl: `${market.url}/`, ...options }), network: lossyNetwork() }
}

test('a write whose reply is lost is repeated, and happens once', async () => {
  const { api, network, onReachability } = await signedIn()
  network.faults.push(lostReply, wifiPage(502))
  const { id } = await api.createOrder({ body: orderForm() })
  expect((await api.listOrders()).items).toMatchObject([{ id }])
  expect(onReachability).not.toHaveBeenCalledWith(false)
})

test('a refusal is not repeated, and names its fields', async () => {
  const { api, network } = await signedIn()
  const error = await api.createOrder({ body: orderForm({ description: 'Sofa' }) }).catch((refusal) => refusal)
  expect(error).toBeInstanceOf(ApiError)
  expect(error).toMatchObject({ status: 400, code: 'invalid_input', errors: [{ field: 'description' }] })
  expect(network.paths).toEqual(['/orders'])
})

test('asking for a code is tried once', async () => {
  const { api, network } = await signedIn()
  network.faults.push(noSignal)
  await expect(api.requestCode({ body: { phone: market.newPhone() } })).rejects.toBeInstanceOf(NetworkError)
  expect(network.paths).toEqual(['/auth/code'])
})

test("a Wi-Fi page's answer is no answer, and signs nobody out", async () => {
  const { api, network, tokens, onReachability } = await signedIn()
  market.moveClock(7 * HOUR)
  network.faults.push((deliver) => deliver(), wifiPage(401), wifiPage(200), noSignal)
  await expect(api.getMe()).rejects.toBeInstanceOf(NetworkError)
  expect(onReachability).toHaveBeenLastCalledWith(false)
  expect(await tokens.read()).not.toBeNull()
  await api.getMe()
  expect(onReachability).toHaveBeenLastCalledWith(true)
})

test('calls that find the token outdated share one refresh', async () => {
  const { api, network, person } = await signedIn()
  market.moveClock(7 * HOUR)
  const users = await Promise.all([1, 2, 3, 4, 5].map(() => api.getMe()))
  expect(users).toMatchObject(Array(5).fill({ id: person.id }))
  expect(network.paths.filter((path) => path === '/auth/refresh')).toHaveLength(1)
})

test('a refresh whose reply is lost signs nobody out', async () => {
  const { api, network, person } = await signedIn()
  market.moveClock(7 * HOUR)
  network.faults.push((deliver) => deliver(), lostReply)
  expect((await api.getMe()).id).toBe(person.id)
})

test('an ended session clears the tokens and says so once', async () => {
  const { api, person, tokens, onSignedOut } = await signedIn()
  await person.api.signOut()
  const results = await Promise.allSettled([api.getMe(), api.listOrders(), api.getMe()])
  expect(results).toMatchObject(Array(3).fill({ reason: { code: 'not_signed_in' } }))
  expect([await tokens.read(), onSignedOut.mock.calls.length]).toEqual([null, 1])
})

test('a request that is never answered gives up within a minute', async () => {
  const hanging = vi
    .spyOn(globalThis, 'fetch')
    .mockImplementation((_url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)))
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  onTestFinished(() => {
    vi.useRealTimers()
    hanging.mockRestore()
  })
  const failed = vi.fn()
  createApi({ baseUrl: market.url }).health().catch(failed)
  await vi.advanceTimersByTimeAsync(60_000)
  expect(failed).toHaveBeenCalledWith(expect.any(NetworkError))
})
