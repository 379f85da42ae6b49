import { expect } from 'vitest'
import { outcome, test } from '../fixtures'
import { DROPOFF, north } from '../support'

test.for([
  [
    'van',
    { volumeM3: 12, loaders: 2 },
    { volumeM3: 12, loaders: 2, pickupFloor: 9 },
    [{ volumeM3: 12.5 }, { loaders: 3 }],
  ],
  ['crane', { heightM: 20, reachM: '14,5 м' }, { heightM: 20, reachM: '14.5' }, [{ heightM: 21 }, { reachM: 15 }]],
  [
    'excavator',
    { depthM: 4, attachments: ['bucket'] },
    { depthM: '3,5', attachment: 'bucket' },
    [{ depthM: 5 }, { attachment: 'breaker' }],
  ],
  [
    'towTruck',
    { towedVehicles: ['car'], hasWinch: false },
    { towedVehicle: 'car', wheelsRoll: true },
    [{ towedVehicle: 'truck' }, { wheelsRoll: false }],
  ],
])('a %s gets only jobs within its stated limits', async ([vehicleKind, limits, within, beyond], { market }) => {
  const client = await market.client()
  const [limited, unstated] = [await market.provider({ vehicleKind, limits }), await market.provider({ vehicleKind })]
  const post = (details) => client.order({ vehicleKind, dropoff: DROPOFF, details })
  const fitting = await post(within)
  for (const details of beyond) {
    const order = await post(details)
    expect(order.alertedCount).toBe(1)
    expect(await outcome(limited.offer(order))).toBe('not_found')
  }
  expect(await limited.feed()).toMatchObject([{ id: fitting.id }])
  expect(await unstated.feed()).toHaveLength(3)
})

test('answers for another kind are dropped, and a changed answer withdraws offers', async ({ market }) => {
  const [client, provider] = [await market.client(), await market.provider()]
  const order = await client.order({
    details: { heightM: '12', reachM: '', depthM: 3 },
    dropoff: DROPOFF,
    stops: [DROPOFF],
  })
  expect(order.details).toEqual({ heightM: 12 })
  await provider.offer(order)
  await client.api.editOrder({ params: order, body: { clientPrice: 25_000 } })
  expect(await client.offers(order)).toMatchObject([{ status: 'pending' }])
  await client.api.editOrder({ params: order, body: { details: { heightM: 18 } } })
  expect(await client.offers(order)).toMatchObject([{ status: 'withdrawn' }])
})

const stops = [1, 2, 3].map((km) => ({
  address: `Stop ${km}`,
  ...north(km),
  contactName: 'Gatehouse',
  contactPhone: '8 (7172) 55-00-11',
  note: 'Ring',
}))

test('stop contacts open on acceptance, and stops are ticked off in order before the end', async ({ market }) => {
  const [client, provider] = [await market.client(), await market.provider()]
  const order = await client.order({ dropoff: DROPOFF, stops })
  expect((await provider.read(order)).stops[0]).toMatchObject({ contactName: '', contactPhone: '', note: '' })
  await client.accept(await provider.offer(order))
  expect((await provider.read(order)).stops[0]).toMatchObject({ contactName: 'Gatehouse', contactPhone: '87172550011' })

  const tick = (number) => outcome(provider.api.finishStop({ params: { id: order.id, number } }))
  expect(await tick(1)).toBe('wrong_status')
  await provider.advance(order, 'enRoute', 'loading', 'inTransit')
  expect([await tick(2), await tick(1), await tick(1), await tick(2), await tick(4)]).toEqual([
    'stops_remaining',
    'ok',
    'ok',
    'ok',
    'not_found',
  ])
  expect(await outcome(provider.advance(order, 'completed'))).toBe('stops_remaining')
  await tick(3)
  expect(await outcome(provider.advance(order, 'completed'))).toBe('ok')
})

test('more than five stops, or stops with no end, are refused', async ({ market }) => {
  const client = await market.client()
  await expect(client.order({ dropoff: DROPOFF, stops: [...stops, ...stops] })).rejects.toMatchObject({
    errors: [{ field: 'stops' }],
  })
  await expect(client.order({ stops })).rejects.toMatchObject({ errors: [{ field: 'dropoff' }] })
})
