import { MINUTE } from '@cargo/domain'
import { expect } from 'vitest'
import { idsOf, outcome, test } from '../fixtures'
import { send } from '../support'

const about = ({ id }) => ({ params: { userId: id } })

test("a person's page has their vehicle, documents, reports and orders on both sides", async ({ market }) => {
  const { client, provider, order } = await market.job()
  const { api } = await market.moderator()
  await provider.api.updateMe({ body: { activeRole: 'client' } })
  const own = await provider.order()
  await client.api.createReport({ body: { subject: 'user', subjectId: provider.id, reason: 'Rude' } })

  expect(await api.getPersonDossier(about(provider))).toMatchObject({
    phone: provider.phone,
    roles: ['client', 'provider'],
    suspendedAt: null,
    profile: { plate: provider.profile.plate, documents: provider.documents, lastLocation: null },
    reports: [{ reason: 'Rude', reporter: { id: client.id }, verdict: null }],
  })
  const first = await api.listPersonOrders({ ...about(provider), query: { limit: 1 } })
  const second = await api.listPersonOrders({ ...about(provider), query: { limit: 1, cursor: first.next } })
  expect(idsOf([...first.items, ...second.items])).toEqual([own.id, order.id])
})

test("an order's page tells its history, and leaves out the hand-over code", async ({ market }) => {
  const { client, provider, order } = await market.job({ wantsCode: true })
  const { api } = await market.moderator()
  await provider.advance(order, 'enRoute', 'loading')
  await client.api.askForHelp({ params: order })
  await api.completeJob({ params: order })
  const page = await api.getOrderDossier({ params: order })
  expect(page).toMatchObject({
    client: { id: client.id },
    provider: { id: provider.id },
    order: { handoverCode: null },
  })
  expect(page.history.map(({ type }) => type)).toEqual(['posted', 'offered', 'accepted', 'help', 'completed'])
})

test('moderators cannot suspend themselves, open their own order, or learn who reported them', async ({ market }) => {
  const moderator = await market.moderator()
  await moderator.api.updateMe({ body: { activeRole: 'client' } })
  const { provider, order } = await market.job({ client: moderator })
  await provider.api.createReport({ body: { subject: 'user', subjectId: moderator.id, reason: 'Rude' } })
  expect(await outcome(moderator.api.suspendUser(about(moderator)))).toBe('own_account')
  expect(await outcome(moderator.api.getOrderDossier({ params: order }))).toBe('own_account')
  expect((await moderator.api.getPersonDossier(about(moderator))).reports).toEqual([])
})

test('a suspension from the page ends sessions and orders, and restoring lets the person back', async ({ market }) => {
  const { client, provider, order } = await market.job()
  const { api } = await market.moderator()
  await Promise.all([api.suspendUser(about(client)), api.suspendUser(about(client))])
  expect((await client.send('GET', '/me')).status).toBe(401)
  expect((await provider.read(order)).status).toBe('cancelled')
  expect((await api.getPersonDossier(about(client))).suspendedAt).not.toBeNull()

  await Promise.all([api.liftSuspension(about(client)), api.liftSuspension(about(client))])
  expect((await market.signIn(client.phone)).id).toBe(client.id)
  const { items } = await api.listAuditLog({ query: { userId: client.id, only: 'actions' } })
  expect(items.map(({ action }) => action)).toEqual(['restored', 'cancelledJob', 'suspended'])
})

test('deleting a suspended account is no way back in, and the number still finds it to restore', async ({ market }) => {
  const client = await market.client()
  const { phone } = client
  const { api } = await market.moderator()
  await api.suspendUser(about(client))
  await market.anonymous.requestCode({ body: { phone } })
  await send(`${market.url}/delete-account`, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: String(new URLSearchParams({ phone, code: market.codeFor(phone) })),
  })
  await market.pass(MINUTE)
  expect(await api.getPersonDossier(about(client))).toMatchObject({
    name: '',
    phone: null,
    suspendedAt: expect.any(String),
  })
  expect(await outcome(market.signIn(phone))).toBe('suspended')

  const { people } = await api.searchMarket({ body: { text: phone.replace('+7', '8') } })
  expect(people).toMatchObject([{ id: client.id, suspended: true }])
  await api.liftSuspension(about(client))
  await market.pass(MINUTE)
  expect((await market.signIn(phone)).id).not.toBe(client.id)
})

test("a suspension of a deleted account shows on its successor's page, and is lifted there", async ({ market }) => {
  const { client, provider, order } = await market.job()
  const { api } = await market.moderator()
  const report = await client.api.createReport({ body: { subject: 'user', subjectId: provider.id, reason: 'Rude' } })
  await client.cancel(order)
  await provider.api.deleteMe()
  const successor = await market.signIn(provider.phone)
  await api.resolveReport({ params: report, body: { suspend: true } })
  expect((await api.getPersonDossier(about(successor))).suspendedAt).not.toBeNull()
  await api.liftSuspension(about(successor))
  expect((await market.signIn(provider.phone)).id).toBe(successor.id)
})
