import { channels, contract, MINUTE } from '@cargo/domain'
import { sql } from 'kysely'
import { beforeAll, describe, expect } from 'vitest'
import { bodyFor, clearScene, fillPath, newCast, paramsFor, setScene, startFullMarket } from '../access/scene'
import { ROUTES } from '../access/table'
import { inTurn, outcome, test } from '../fixtures'
import { send } from '../support'

const entriesBy = (market, { id }) =>
  market.db.selectFrom('auditLog').selectAll().where('moderatorId', '=', id).orderBy('id').execute()

describe('whatever a moderator may do and a stranger may not', () => {
  /** These give totals, or change only the moderator's own account. */
  const ABOUT_NOBODY = [
    'GET /moderation/counts',
    'GET /moderation/figures',
    'GET /moderation/unmet-demand',
    'PATCH /me',
  ]
  // The access test fails for a route that its table lacks, so a new route cannot miss this one.
  const privileged = ROUTES.filter(
    ([route, statuses]) => statuses[5] === 200 && statuses[1] !== 200 && !ABOUT_NOBODY.includes(route),
  )
  let cast
  beforeAll(async () => {
    const { market, stop } = await startFullMarket()
    cast = await newCast(market)
    return stop
  })

  test('includes every moderator call of the contract', () => {
    const calls = Object.values(contract).filter(({ access }) => access === 'moderator')
    expect([...ABOUT_NOBODY, ...privileged.map(([route]) => route)]).toEqual(
      expect.arrayContaining(calls.map(({ method, path }) => `${method} ${path}`)),
    )
  })

  for (const [route, , { stage, params, query, body, about } = {}] of privileged) {
    test(`is logged: ${[route, stage, about].filter(Boolean).join(', ')}`, async () => {
      const { market, moderator } = cast
      const [method, pattern] = route.split(' ')
      const scene = await setScene(cast, stage)
      const url = market.url + fillPath(pattern, await paramsFor(route, scene, params)) + (query ? `?${query}` : '')
      const request = {
        method,
        token: (await moderator.tokens()).sessionToken,
        body: await bodyFor(body, scene, moderator),
      }
      await market.db.deleteFrom('auditLog').execute()
      const { status } = await send(url, request)
      const entries = await entriesBy(market, moderator)
      await clearScene(scene)
      expect({ status, logged: entries.length }).toEqual({ status: 200, logged: 1 })
    })
  }

  test("is logged: following a job's channel", async () => {
    const { order } = await setScene(cast)
    const socket = await cast.moderator.connect(channels.order(order.id))
    socket.socket.close()
    expect((await entriesBy(cast.market, cast.moderator)).at(-1)).toMatchObject({
      action: 'viewedOrder',
      orderId: order.id,
    })
  })
})

test('the log is filtered by person, by order and to actions, newest first', async ({ market }) => {
  const { client, provider, order } = await market.job()
  const moderator = await market.moderator()
  const { api } = moderator
  await moderator.send('GET', provider.documents[1].fileUrl)
  await api.getOrderDossier({ params: order })
  await api.cancelJob({ params: order })
  await api.suspendUser({ params: { userId: client.id }, body: { ground: 'fraud' } })
  const log = async (query) =>
    (await api.listAuditLog({ query })).items.map(({ action, detail }) => [action, detail].join(' ').trim())

  expect(await log({ userId: provider.id })).toEqual(['cancelledJob', 'viewedDocument licence', 'approved'])
  expect(await log({ orderId: order.id })).toEqual(['cancelledJob', 'viewedOrder'])
  expect(await log({ userId: moderator.id, only: 'actions' })).toEqual(['suspended fraud', 'cancelledJob', 'approved'])
  const { next } = await api.listAuditLog({ query: { only: 'actions', limit: 2 } })
  expect(await log({ only: 'actions', cursor: next })).toEqual(['approved'])
})

test('a repeated view is one entry in a quarter of an hour, and a repeated or refused action adds none', async ({
  market,
}) => {
  const provider = await market.provider()
  const moderator = await market.moderator()
  const params = { userId: provider.id }
  await inTurn(3, () => moderator.api.getPersonDossier({ params }))
  await moderator.api.approveProvider({ params })
  expect(await outcome(moderator.api.rejectProvider({ params, body: { reason: 'Late' } }))).toBe('not_pending')
  await provider.send('GET', provider.documents[0].fileUrl)
  market.moveClock(16 * MINUTE)
  await moderator.api.getPersonDossier({ params })
  const entries = await market.db.selectFrom('auditLog').select('action').orderBy('id').execute()
  expect(entries.map(({ action }) => action)).toEqual(['approved', 'viewedPerson', 'viewedPerson'])
})

test('what cannot be logged is neither done nor shown', async ({ market }) => {
  const provider = await market.pendingProvider()
  const moderator = await market.moderator()
  await sql`alter table "auditLog" rename to "gone"`.execute(market.db)
  expect((await moderator.send('POST', `/moderation/providers/${provider.id}/approve`)).status).toBe(500)
  expect((await moderator.send('GET', provider.documents[0].fileUrl)).status).toBe(500)
  expect((await provider.api.getProfile()).status).toBe('pending')
  market.logs.length = 0
})

test('the log outlives an erased person, and holds nothing of theirs', async ({ market }) => {
  const provider = await market.pendingProvider({ name: 'Zhanibek', plate: '707 XYZ 05' })
  const { api } = await market.moderator()
  await api.searchMarket({ body: { text: 'Zhanibek' } })
  await api.rejectProvider({ params: { userId: provider.id }, body: { reason: 'Zhanibek is not on the licence' } })
  await provider.api.deleteMe()
  await market.pass()
  expect((await api.listAuditLog({ query: { userId: provider.id } })).items).toMatchObject([
    { action: 'rejected', person: { id: provider.id, name: '', phone: null } },
  ])
  const stored = JSON.stringify(await market.db.selectFrom('auditLog').selectAll().execute())
  for (const trace of ['Zhanibek', provider.phone, '707 XYZ']) expect(stored).not.toContain(trace)
})
