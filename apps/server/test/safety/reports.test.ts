import { once } from 'node:events'
import { request } from 'node:http'
import { DAY } from '@cargo/domain'
import { expect } from 'vitest'
import { outcome, test } from '../fixtures'
import { until } from '../support'

const report = (person, subject, { id }) =>
  person.api.createReport({ body: { subject, subjectId: id, reason: 'Abusive' } })
const resolve = async (market, { id }, body) => (await market.moderator()).api.resolveReport({ params: { id }, body })
const queue = async (market) => (await (await market.moderator()).api.listReports()).items

test('a reported message reaches the moderators once, and can be hidden', async ({ market }) => {
  const { client, provider, order } = await market.job()
  const moderator = await (await market.moderator()).connect()
  const message = await provider.say(order, 'Pay double or else')
  const [made] = await Promise.all([report(client, 'message', message), report(client, 'message', message)])

  expect(await moderator.events('notification')).toMatchObject([{ data: { type: 'report' } }])
  expect(await queue(market)).toMatchObject([
    { content: 'Pay double or else', reporter: { id: client.id }, accused: { id: provider.id, reportCount: 1 } },
  ])
  await resolve(market, made, { hideContent: true })
  expect((await client.api.listMessages({ params: order })).items).toMatchObject([{ text: '', hidden: true }])
  expect(await queue(market)).toEqual([])
  expect(await outcome(resolve(market, made, { hideContent: true }))).toBe('ok')
  expect(await outcome(resolve(market, made, { suspend: true }))).toBe('already_resolved')
})

test('a report keeps an order as it stood, and hiding it takes it off the market', async ({ market }) => {
  const [client, provider, moderator] = [await market.client(), await market.provider(), await market.moderator()]
  const order = await client.order({ description: 'Something unlawful', photoUrls: [await client.upload()] })
  const made = await report(provider, 'order', order)
  await client.api.editOrder({ params: order, body: { description: 'Something harmless', photoUrls: [] } })
  await market.pass(DAY - 60_000)

  expect(await queue(market)).toMatchObject([
    { content: expect.stringContaining('unlawful'), photoUrls: order.photoUrls },
  ])
  expect((await moderator.send('GET', order.photoUrls[0])).status).toBe(200)
  await resolve(market, made, { hideContent: true })
  expect(await client.read(order)).toMatchObject({ status: 'cancelled', cancelledByRole: 'moderator', description: '' })
  expect((await moderator.send('GET', order.photoUrls[0])).status).toBe(404)
})

test('a hidden review stops counting, and editing does not bring it back', async ({ market }) => {
  const { client, provider, order } = await market.job()
  await provider.advance(order, 'enRoute', 'loading', 'completed')
  const review = await client.api.saveReview({ params: order, body: { stars: 1, text: 'An insult' } })
  await resolve(market, await report(provider, 'review', review), { hideContent: true })
  await client.api.saveReview({ params: order, body: { stars: 2, text: 'Another insult' } })
  expect(await provider.api.getProfile()).toMatchObject({ ratingAvg: 0, ratingCount: 0 })
  expect((await provider.read(order)).review).toMatchObject({ text: '', hidden: true })
})

test("hiding a person's content clears their name and photo", async ({ market }) => {
  const { client, provider } = await market.job()
  await provider.api.updateMe({ body: { name: 'An insult', photoUrl: await provider.upload() } })
  await resolve(market, await report(client, 'user', provider), { hideContent: true })
  expect(await provider.api.getMe()).toMatchObject({ name: '', photoUrl: null })
})

test('a suspension ends sessions and jobs at once, and can be lifted', async ({ market }) => {
  const { client, provider, order } = await market.job()
  const socket = await provider.connect()
  await resolve(market, await report(client, 'user', provider), { suspend: true })

  expect((await provider.send('GET', '/me')).status).toBe(401)
  await until(() => socket.closeCode)
  expect(await client.read(order)).toMatchObject({ status: 'cancelled', cancelledByRole: 'moderator' })
  expect(await client.nearby()).toEqual([])
  expect(await outcome(market.signIn(provider.phone))).toBe('suspended')

  const { api } = await market.moderator()
  expect((await api.listSuspensions()).items).toMatchObject([{ id: provider.id }])
  await api.liftSuspension({ params: { userId: provider.id } })
  await market.pass(60_000)
  expect((await market.signIn(provider.phone)).id).toBe(provider.id)
})

test('a suspended provider with a load on board leaves the job to the moderators', async ({ market }) => {
  const { client, provider, order } = await market.job()
  await provider.advance(order, 'enRoute', 'loading')
  await resolve(market, await report(client, 'order', order), { suspend: true })
  const { items } = await (await market.moderator()).api.listJobs({ query: { only: 'help' } })
  expect(items).toMatchObject([{ id: order.id, status: 'loading' }])
})

async function reportedAndDeleted(market) {
  const { client, provider, order } = await market.job()
  const made = await report(client, 'message', await provider.say(order, 'A threat'))
  await client.cancel(order)
  await provider.api.deleteMe()
  const storedName = async () =>
    (await market.db.selectFrom('users').select('name').where('id', '=', provider.id).executeTakeFirst()).name
  return { provider, made, storedName }
}

test('deleting the account is no escape: erasure waits for the report, and the number stays barred', async ({
  market,
}) => {
  const { provider, made, storedName } = await reportedAndDeleted(market)
  const again = await market.signIn(provider.phone)
  await market.pass(2 * DAY)
  expect(await storedName()).toBe('Test Provider')

  await resolve(market, made, { suspend: true })
  await market.pass()
  expect(await storedName()).toBe('')
  expect(await outcome(again.api.getMe())).toBe('not_signed_in')
  expect(await outcome(market.signIn(provider.phone))).toBe('suspended')
})

test('an open report holds erasure up for less than 30 days', async ({ market }) => {
  const { storedName } = await reportedAndDeleted(market)
  await market.pass(29.5 * DAY)
  expect(await storedName()).toBe('')
  expect(await market.db.selectFrom('reports').selectAll().execute()).toEqual([])
})

test('a photo can be hidden again, when its owner has no name left', async ({ market }) => {
  const { client, provider } = await market.job()
  await resolve(market, await report(client, 'user', provider), { hideContent: true })
  await provider.api.updateMe({ body: { photoUrl: await provider.upload() } })
  await resolve(market, await report(client, 'user', provider), { hideContent: true })
  expect(await provider.api.getMe()).toMatchObject({ photoUrl: null })
})

test('a write that was on its way during a suspension is refused', async ({ market }) => {
  const { client, provider } = await market.job()
  const headers = {
    authorization: `Bearer ${(await client.tokens()).sessionToken}`,
    'content-type': 'application/json',
  }
  const slow = request(`${market.url}/me`, { method: 'PATCH', headers })
  slow.write('{"name":')
  await resolve(market, await report(provider, 'user', client), { suspend: true })
  const [response] = await once(slow.end('"An insult"}'), 'response')
  expect(response.resume().statusCode).toBe(401)
})
