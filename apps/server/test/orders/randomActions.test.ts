import { DAY, HOUR, isActive, isHeld, MINUTE, nextStatus, ORDER_STATUSES } from '@cargo/domain'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { inTurn, outcome } from '../fixtures'
import { DROPOFF, Market } from '../support'
import { expectRulesToHold, readState } from './rules'

const pick = (items, roll) => items[roll % items.length]

/**
 * Each action has a weight, and turns three dice into a call, or into nothing if it has no subject.
 * Most aim at something that can work, since blind calls never get past the first refusal.
 */
function actionsFor({ market, clients, providers, moderator }, { orders, offers, profiles }) {
  const person = (id) => [...clients, ...providers].find((one) => one.id === id)
  const on = (items, act) => (a, b, c) => items.length > 0 && act(pick(items, a), b, c)
  const withStatus = (fits) => orders.filter(({ status }) => fits(status))
  const open = withStatus((status) => status === 'open')
  const pending = offers.filter(({ status }) => status === 'pending')
  const clientOf = (offer) => person(orders.find(({ id }) => id === offer.orderId).clientId)
  const sideOf = (order, roll) => person(roll % 2 && order.providerId ? order.providerId : order.clientId)
  const start = (roll) => pick([null, null, market.in(2 * HOUR), market.in(6 * HOUR), market.in(DAY)], roll)
  return {
    post: [
      8,
      on(clients, (client, b, c) =>
        client.order({
          scheduledAt: start(b),
          dropoff: c % 2 ? DROPOFF : null,
          weightKg: c % 5 ? null : 20_000,
          ...(c % 3 === 0 && { pricingMode: 'shift', shiftCount: 2 }),
        }),
      ),
    ],
    offer: [20, on(open, (order, b, c) => pick(providers, b).offer(order, c % 3 ? 100 + c : undefined))],
    accept: [14, on(pending, (offer) => clientOf(offer).accept(offer))],
    acceptAny: [2, on(offers, (offer) => clientOf(offer)?.accept(offer))],
    withdraw: [1, on(offers, (offer) => person(offer.providerId)?.api.withdrawOffer({ params: offer }))],
    edit: [
      2,
      on(open, (order, b, c) =>
        person(order.clientId).api.editOrder({
          params: order,
          body: pick([{ clientPrice: 1 + c }, { scheduledAt: start(c) }, { weightKg: 20_000 }], b),
        }),
      ),
    ],
    advance: [
      10,
      on(withStatus(isHeld), (order) =>
        person(order.providerId).advance(order, nextStatus({ status: order.status, dropoff: order.dropoffAddress })),
      ),
    ],
    setAnyStatus: [2, on(orders, (order, b, c) => sideOf(order, b)?.advance(order, pick(ORDER_STATUSES, c)))],
    cancel: [2, on(withStatus(isActive), (order, b) => sideOf(order, b).cancel(order))],
    settle: [
      1,
      on(withStatus(isHeld), (order, b) => moderator.api[b % 2 ? 'completeJob' : 'cancelJob']({ params: order })),
    ],
    review: [
      3,
      on(
        withStatus((status) => !isActive(status)),
        (order, b) => person(order.clientId)?.api.saveReview({ params: order, body: { stars: 1 + (b % 5) } }),
      ),
    ],
    setOnline: [5, on(providers, (provider, b) => provider.api.setOnline({ body: { online: b % 4 > 0 } }))],
    changeVehicle: [
      1,
      on(providers, (provider, b) =>
        provider.api.saveProfile({
          body: { ...provider.profile, ...(b % 2 ? { plate: `${b} NEW` } : { capacityKg: 5000 }) },
        }),
      ),
    ],
    approve: [
      5,
      on(
        profiles.filter(({ status }) => status === 'pending'),
        (params) => moderator.api.approveProvider({ params }),
      ),
    ],
    leave: [
      1,
      on([...clients.slice(1), ...providers.slice(1)], async (leaver) => {
        await leaver.api.deleteMe()
        const group = clients.includes(leaver) ? clients : providers
        group[group.indexOf(leaver)] = await (group === clients ? market.client() : market.provider())
      }),
    ],
    setOff: [
      5,
      on(
        withStatus((status) => status === 'assigned'),
        (order) => person(order.providerId).advance(order, 'enRoute'),
      ),
    ],
    leaveMidOrder: [1, on(withStatus(isActive), (order, b) => sideOf(order, b).api.deleteMe())],
    newPlateMidJob: [
      1,
      on(
        withStatus(isHeld).map(({ providerId }) => person(providerId)),
        (provider) => provider.api.saveProfile({ body: { ...provider.profile, plate: 'MID JOB' } }),
      ),
    ],
    wait: [3, (a) => market.pass(pick([20 * MINUTE, 3 * HOUR, 9 * HOUR, 25 * HOUR], a))],
  }
}

const WEIGHTED = Object.entries(
  actionsFor({ clients: [], providers: [], moderator: {} }, { orders: [], offers: [], profiles: [] }),
).flatMap(([name, [weight]]) => Array(weight).fill(name))
const die = fc.noBias(fc.nat(999))
const steps = fc.array(fc.tuple(fc.noBias(fc.constantFrom(...WEIGHTED)), die, die, die), {
  minLength: 220,
  maxLength: 220,
})

async function play(market, script, reached) {
  const [clients, providers] = [await inTurn(3, () => market.client()), await inTurn(3, () => market.provider())]
  // One person is on both sides.
  await providers[0].api.updateMe({ body: { activeRole: 'client' } })
  clients[0] = providers[0]
  const cast = { market, clients, providers, moderator: await market.moderator() }
  let state = await readState(market)
  for (const [name, ...dice] of script) {
    const call = actionsFor(cast, state)[name][1](...dice)
    if (!call) continue
    const result = await outcome(call)
    expect(result).not.toBe('internal')
    const before = state
    state = await readState(market)
    expectRulesToHold(before, state, { byModerator: name === 'settle' })
    if (name === 'wait') {
      const overdue = ({ status, isBooking, scheduledAt }) =>
        status === 'open' && scheduledAt + (isBooking ? 2 * HOUR : DAY) < market.now() - MINUTE
      expect(state.orders.filter(overdue)).toEqual([])
    }
    for (const fact of [`${name}: ${result}`, ...state.orders.map(({ status }) => status)]) reached.add(fact)
  }
}

test('random actions by several people break no rule, and reach every stage', { timeout: 300_000 }, async () => {
  const reached = new Set()
  const property = fc.asyncProperty(steps, async (script) => {
    const market = await Market.start()
    await play(market, script, reached).finally(() => market.stop())
  })
  await fc.assert(property, { seed: 2027, numRuns: 4, endOnFailure: true })
  const deepStates = [
    ...ORDER_STATUSES,
    ...['review', 'settle', 'leave', 'approve', 'edit', 'withdraw'].map((name) => `${name}: ok`),
    'accept: provider_busy',
    'setOff: job_under_way',
    'newPlateMidJob: holds_job',
    'leaveMidOrder: has_active_order',
    'cancel: wrong_status',
  ]
  expect(deepStates.filter((fact) => !reached.has(fact))).toEqual([])
})
