import { channels } from '@cargo/domain'
import { expect } from 'vitest'
import { outcome, test } from '../fixtures'
import { DROPOFF, north } from '../support'

test('arrival and photos are recorded, each at its own stage', async ({ market }) => {
  const { client, provider, order } = await market.job({ dropoff: DROPOFF })
  const prove = async (type, photoUrl) => outcome(provider.api.addProof({ params: order, body: { type, photoUrl } }))
  const socket = await client.connect()
  await provider.advance(order, 'enRoute')
  await provider.ping(north(0.2))
  expect([await prove('arrived'), await prove('arrived'), await prove('loading', await provider.upload())]).toEqual([
    'ok',
    'ok',
    'wrong_status',
  ])
  await provider.advance(order, 'loading')
  expect([await prove('loading', await client.upload()), await prove('loading', await provider.upload())]).toEqual([
    'invalid_input',
    'ok',
  ])
  await provider.advance(order, 'inTransit')
  await prove('handover', await provider.upload())

  const { items } = await client.api.listProof({ params: order })
  expect(items).toMatchObject([{ type: 'arrived', distanceKm: 0.2 }, { type: 'loading' }, { type: 'handover' }])
  expect(await outcome(client.api.download(items[2].photoUrl))).toBe('ok')
  expect((await socket.events('notification')).filter(({ data }) => data.type === 'arrived')).toHaveLength(1)
})

test('a hand-over code is known to the client alone, and allows five tries', async ({ market }) => {
  const { client, provider, order } = await market.job({ wantsCode: true })
  const socket = await provider.connect(channels.order(order.id))
  const inbox = await client.connect()
  await provider.advance(order, 'enRoute', 'loading')
  const complete = (code) => outcome(provider.api.setStatus({ params: order, body: { status: 'completed', code } }))
  const wrong = [...'012345678'].map((digit) => digit.repeat(4)).filter((code) => code !== order.handoverCode)
  const seen = [
    await provider.read(order),
    await (await market.moderator()).read(order),
    ...(await socket.events('status')),
  ]
  expect(new Set(seen.map(({ handoverCode }) => handoverCode))).toEqual(new Set([null]))

  expect(await complete(undefined)).toBe('invalid_input')
  const guesses = await Promise.all(wrong.map(complete))
  expect(guesses.filter((answer) => answer === 'code_incorrect')).toHaveLength(5)
  expect(await complete(order.handoverCode)).toBe('handover_locked')
  expect((await inbox.events('notification')).filter(({ data }) => data.type === 'codeSpent')).toHaveLength(1)

  const { handoverCode } = await client.api.setHandoverCode({ params: order, body: { wantsCode: true } })
  expect(handoverCode).not.toBe(order.handoverCode)
  expect(await complete(`${handoverCode.slice(0, 2)} ${handoverCode.slice(2)}`)).toBe('ok')
  expect((await client.api.listProof({ params: order })).items).toMatchObject([{ type: 'code' }])
})

test("a client's orders get different codes, and the client can do without one", async ({ market }) => {
  const { client, provider, order } = await market.job({ wantsCode: true })
  const others = await Promise.all(Array.from({ length: 10 }, () => client.order({ wantsCode: true })))
  expect(new Set([order, ...others].map(({ handoverCode }) => handoverCode)).size).toBe(11)
  await client.api.setHandoverCode({ params: order, body: { wantsCode: false } })
  expect((await provider.advance(order, 'enRoute', 'loading', 'completed')).status).toBe('completed')
})
