import { channels } from '@cargo/domain'
import { expect } from 'vitest'
import { test } from './fixtures'
import { DROPOFF, north } from './support'

test('a van job goes from posting to review, live', async ({ market }) => {
  const client = await market.client()
  const provider = await market.provider({ vehicleKind: 'van', at: north(3) })
  await provider.registerDevice()
  const order = await client.order({ vehicleKind: 'van', dropoff: DROPOFF, photoUrls: [await client.upload()] })
  expect(order).toMatchObject({ status: 'open', currency: 'KZT', timeZone: 'Asia/Almaty', alertedCount: 1 })
  await market.pass()
  expect(market.outside.pushes).toMatchObject([
    { title: 'New order: Van', data: { orderId: order.id, type: 'newOrder' } },
  ])
  expect(await provider.feed()).toMatchObject([{ id: order.id, distanceKm: 3, photoUrls: order.photoUrls }])

  const socket = await client.connect(channels.order(order.id))
  await client.accept(await provider.offer(order, '22 000'))
  await socket.subscribe(channels.location(provider.id))
  await provider.ping(north(2.9))
  await provider.say(order, 'On my way')
  await provider.advance(order, 'enRoute', 'loading', 'inTransit', 'completed')
  await client.api.saveReview({ params: { id: order.id }, body: { stars: 4, text: 'On time' } })

  expect((await socket.events('offer')).map(({ status }) => status)).toEqual(['pending', 'accepted'])
  expect((await socket.events('location')).at(-1)).toMatchObject(north(2.9))
  expect(await socket.events('message')).toMatchObject([{ text: 'On my way' }])
  expect([...new Set((await socket.events('status')).map(({ status }) => status))]).toEqual([
    'assigned',
    'enRoute',
    'loading',
    'inTransit',
    'completed',
  ])
  expect(await provider.api.getProfile()).toMatchObject({ ratingAvg: 4, ratingCount: 1 })
  expect(await provider.api.getEarnings()).toMatchObject({ weeks: [{ total: 22_000, currency: 'KZT', jobCount: 1 }] })
})
