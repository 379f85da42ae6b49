import { expect } from 'vitest'
import { outcome, startMarket, test } from '../fixtures'

test('an edit changes the hand-over code with the rest, or not at all', async ({ market }) => {
  const [client, provider] = [await market.client(), await market.provider()]
  const order = await client.order({ wantsCode: true })
  await provider.offer(order, 22_000)
  const params = { id: order.id }
  const edit = (body) => client.api.editOrder({ params, body })

  expect(await outcome(edit({ wantsCode: false, vehicleKind: 'van', dropoff: null }))).not.toBe('ok')
  expect(await edit({ clientPrice: 21_000 })).toMatchObject({ handoverCode: order.handoverCode, revision: 2 })
  expect(await edit({ wantsCode: false })).toMatchObject({ handoverCode: null, revision: 2, offerCount: 1 })

  const both = { wantsCode: true, description: 'Lift seven roof slabs' }
  const { handoverCode } = await edit(both)
  expect(handoverCode).toMatch(/^\d+$/)
  expect(await edit(both)).toMatchObject({ ...both, handoverCode, revision: 3 })
})

test('a retry uses none of the day’s orders or messages, and gets its answer after the last', async () => {
  const market = await startMarket({ settings: { ORDERS_PER_DAY: '3', MESSAGES_PER_DAY: '2' } })
  const { client, order } = await market.job()
  const body = { vehicleKind: 'crane', pickup: order.pickup, description: 'Lift six roof slabs', pricingMode: 'trip' }
  const writes = {
    too_many_orders: (idempotencyKey) => client.api.createOrder({ body, idempotencyKey }),
    too_many_messages: (idempotencyKey) =>
      client.api.sendMessage({ params: { id: order.id }, body: { text: 'At the gate' }, idempotencyKey }),
  }
  for (const [problem, write] of Object.entries(writes)) {
    for (const key of [`${problem} first`, `${problem} last`]) expect((await write(key)).id).toBe((await write(key)).id)
    expect(await outcome(write(`${problem} more`))).toBe(problem)
  }
})
