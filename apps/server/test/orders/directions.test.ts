import { DAY, HOUR, LIMITS } from '@cargo/domain'
import { expect } from 'vitest'
import { test } from '../fixtures'
import { DROPOFF, north, TOWN } from '../support'
import { remaining } from '../support/traces'

const directions = (name, digit) => ({
  note: `${name}-note`,
  contactName: `${name}-contact`,
  contactPhone: `555000123${digit}`,
})
const PLACES = {
  pickup: { address: '12 Industrial Street', ...TOWN, ...directions('pickup', 1) },
  stops: [{ address: 'The garage', ...north(1), ...directions('stop', 2) }],
  dropoff: { ...DROPOFF, ...directions('dropoff', 3) },
}
const SECRETS = ['pickup', 'stop', 'dropoff'].flatMap((name, index) => Object.values(directions(name, index + 1)))
const secretsIn = (reply) => SECRETS.filter((secret) => JSON.stringify(reply).includes(secret))

test('notes and contacts open and close with the phone numbers', async ({ market }) => {
  const [client, provider, moderator] = [await market.client(), await market.provider(), await market.moderator()]
  await provider.registerDevice()
  const order = await client.order(PLACES)
  expect(order).toMatchObject(PLACES)
  const socket = await provider.connect(`order.${order.id}`)
  await client.api.editOrder({ params: order, body: { clientPrice: 90_000 } })
  const [feed, events] = [await provider.feed(), await socket.events('status')]
  expect([feed.length, events.length > 0]).toEqual([1, true])
  const dossier = await moderator.send('GET', `/moderation/orders/${order.id}`)
  expect(JSON.stringify(dossier)).toContain('The garage')
  await provider.api.createReport({ body: { subject: 'order', subjectId: order.id, reason: 'Looks odd to me' } })
  const offer = await provider.offer(order)
  const read = [await provider.read(order), await provider.api.exportData()]
  expect(secretsIn([feed, events, dossier, offer, read])).toEqual([])

  await client.accept(offer)
  expect(await provider.read(order)).toMatchObject(PLACES)
  await provider.advance(order, 'enRoute', 'loading', 'inTransit')
  await provider.api.finishStop({ params: { id: order.id, number: 1 } })
  await provider.advance(order, 'completed')
  await market.pass(DAY)
  expect(secretsIn([await provider.read(order), await provider.api.exportData(), market.outside.pushes])).toEqual([])
  expect(await client.read(order)).toMatchObject(PLACES)
})

test('an edit keeps them, and editing only them keeps the offers', async ({ market }) => {
  const [client, provider] = [await market.client(), await market.provider()]
  const order = await client.order(PLACES)
  await provider.offer(order)
  const edit = (body) => client.api.editOrder({ params: order, body })
  expect(await edit({ clientPrice: 90_000 })).toMatchObject(PLACES)

  const changes = { pickup: { ...PLACES.pickup, note: '' }, stops: [{ ...PLACES.stops[0], note: 'Gate 3' }] }
  await edit(changes)
  expect(await client.read(order)).toMatchObject({ ...PLACES, ...changes, offerCount: 1 })
  expect(await edit({ stops: [{ ...PLACES.stops[0], ...north(3) }] })).toMatchObject({ offerCount: 0 })
})

test('they are exported, and erased with the client', async ({ market }) => {
  const { client, provider, order } = await market.job(PLACES)
  await client.api.savePlace({ body: { ...DROPOFF, label: 'Home', note: 'saved-note' } })
  await client.cancel(order, 'Plans changed')
  const exported = await client.api.exportData()
  expect(secretsIn(exported)).toEqual(SECRETS)
  expect(exported.places).toMatchObject([{ note: 'saved-note' }])

  await client.api.deleteMe()
  expect(secretsIn(await provider.read(order))).toEqual([])
  await market.pass(HOUR)
  expect(await remaining(market, [...SECRETS, 'saved-note'])).toEqual([])
})

test('a saved place is renamed in one repeatable call, even in a full list', async ({ market }) => {
  const { api } = await market.client()
  const save = (label, fields) => api.savePlace({ body: { ...DROPOFF, label, ...fields } })
  const list = async () => (await api.listPlaces({ query: { limit: LIMITS.savedPlaces } })).items
  const { id } = await save('Home')
  for (let count = 1; count < LIMITS.savedPlaces; count++) await save(`Site ${count}`)

  for (const _try of [1, 2]) await save('Parents', { replaces: id, note: 'Flat 4' })
  expect((await list())[0]).toMatchObject({ id, label: 'Parents', note: 'Flat 4' })
  await save('site 1', { replaces: id })
  expect((await list()).filter(({ label }) => /^site 1$/i.test(label))).toMatchObject([{ id }])
})
