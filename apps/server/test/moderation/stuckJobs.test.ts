import { HOUR, MINUTE } from '@cargo/domain'
import { expect } from 'vitest'
import { idsOf, test } from '../fixtures'
import { SECOND_MODERATOR_PHONE } from '../support/market'

/** Gives a function that delivers what is due, and lists the orders of this person's pushes of one type. */
async function watchPushes(market, person, type) {
  const token = await person.registerDevice()
  return async (ms) => {
    await market.pass(ms)
    return market.outside.pushes
      .filter(({ to, data }) => to === token && data.type === type)
      .map(({ data }) => data.orderId)
  }
}

async function startedJob(market, fields) {
  const job = await market.job(fields)
  await job.provider.advance(job.order, 'enRoute', 'loading')
  return job
}

test('each deadline that a job misses is pushed once, across a restart too', async ({ market }) => {
  const pushedAfter = await watchPushes(market, await market.moderator(), 'overdue')
  const { provider, order } = await market.job()
  expect(await pushedAfter(28 * MINUTE)).toEqual([])
  expect(await pushedAfter(3 * MINUTE)).toEqual([order.id])
  await market.restart()
  expect(await pushedAfter(HOUR)).toEqual([order.id])

  await provider.advance(order, 'enRoute')
  expect(await pushedAfter(HOUR)).toEqual([order.id])
  expect(await pushedAfter(5 * HOUR)).toEqual([order.id, order.id])
  expect(await pushedAfter(HOUR)).toHaveLength(2)
})

test("neither a call for help nor a moderator's own job is pushed as overdue", async ({ market }) => {
  const moderator = await market.client({ phone: SECOND_MODERATOR_PHONE })
  const pushedAfter = await watchPushes(market, moderator, 'overdue')
  await market.job({ client: moderator })
  const calling = await startedJob(market)
  await calling.client.api.askForHelp({ params: calling.order })
  const { order } = await startedJob(market)
  expect(await pushedAfter(5 * HOUR)).toEqual([order.id])
})

test.for([
  ['provider', 'client'],
  ['client', 'provider'],
])(
  'a %s suspended in mid-job is explained to the %s and the moderators, until restored',
  async ([side, other], { market }) => {
    const { order, ...people } = await startedJob(market)
    const { api } = await market.moderator()
    const params = { userId: people[side].id }
    const toOtherSide = await watchPushes(market, people[other], 'interrupted')
    const toColleague = await watchPushes(market, await market.signIn(SECOND_MODERATOR_PHONE), 'help')
    await api.suspendUser({ params, body: { ground: 'fraud' } })

    expect([await toOtherSide(), await toColleague()]).toEqual([[order.id], [order.id]])
    const seen = await people[other].read(order)
    expect(seen).toMatchObject({ [side]: { suspended: true }, [other]: { suspended: false } })
    expect((await api.getOrderDossier({ params: order })).history.slice(-2)).toMatchObject([
      { type: 'accepted' },
      { type: 'suspended', side, moderator: { name: 'Test Moderator' } },
    ])

    await api.liftSuspension({ params })
    expect(await people[other].read(order)).toMatchObject({
      [side]: { suspended: false },
      helpRequestedAt: null,
      version: seen.version + 1,
    })
  },
)

test('a suspension shows on the job that it cancelled, and not on earlier ones', async ({ market }) => {
  const earlier = await startedJob(market)
  const { provider } = earlier
  await provider.advance(earlier.order, 'completed')
  const { client, order } = await market.job({ provider })
  await (await market.moderator()).api.suspendUser({ params: { userId: provider.id } })
  expect(await client.read(order)).toMatchObject({ status: 'cancelled', provider: { suspended: true } })
  expect((await earlier.client.read(earlier.order)).provider.suspended).toBe(false)
})

test('each call for help has its author and time, and outlasts a restored account', async ({ market }) => {
  const { client, provider, order } = await startedJob(market)
  const { api } = await market.moderator()
  await provider.api.askForHelp({ params: order, body: { reason: 'The gate is locked' } })
  market.moveClock(MINUTE)
  await client.api.askForHelp({ params: order })
  await api.suspendUser({ params: { userId: provider.id } })
  await api.liftSuspension({ params: { userId: provider.id } })

  expect(idsOf((await api.listJobs({ query: { only: 'help' } })).items)).toEqual([order.id])
  const dossier = await api.getOrderDossier({ params: order })
  expect(dossier.history.filter(({ type }) => type === 'help').map(({ side }) => side)).toEqual(['provider', 'client'])
  expect(dossier.order.helpCalls).toEqual([
    { side: 'client', reason: '' },
    { side: 'provider', reason: 'The gate is locked' },
  ])
  expect((await client.read(order)).helpCalls).toEqual([{ side: 'client', reason: '' }])
})

test.for([
  ['completeJob', 'completed'],
  ['cancelJob', 'cancelled'],
])("%s shows in the log of both sides and in the order's history", async ([call, type], { market }) => {
  const { client, provider, order } = await startedJob(market)
  const { api, id } = await market.moderator()
  await api[call]({ params: order })
  for (const person of [client, provider]) {
    const { items } = await api.listAuditLog({ query: { userId: person.id } })
    expect(items.filter(({ orderId }) => orderId)).toMatchObject([{ action: `${type}Job`, orderId: order.id }])
  }
  const { history } = await api.getOrderDossier({ params: order })
  expect(history.filter((step) => step.type === type)).toMatchObject([{ moderator: { id } }])
  expect((await client.read(order)).completedByModerator).toBe(type === 'completed')
})
