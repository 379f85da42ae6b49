import { DAY, HOUR } from '@cargo/domain'
import { expect } from 'vitest'

// The marketplace's rules, written again without the domain's help so that they check it.

const UNDER_WAY = ['enRoute', 'loading', 'inTransit']
const HELD = ['assigned', ...UNDER_WAY]
const MAY_FOLLOW = {
  open: ['assigned', 'cancelled', 'expired'],
  assigned: ['enRoute', 'cancelled'],
  enRoute: ['loading', 'cancelled'],
  loading: ['inTransit', 'completed'],
  inTransit: ['completed'],
}

export async function readState({ db }) {
  const names = ['orders', 'offers', 'profiles', 'reviews', 'users']
  const tables = await db.transaction().execute(async (tx) => {
    const rows = []
    for (const name of names)
      rows.push(
        await tx
          .selectFrom(name)
          .selectAll()
          .orderBy(name === 'profiles' ? 'userId' : 'id')
          .execute(),
      )
    return rows
  })
  return Object.fromEntries(names.map((name, index) => [name, tables[index]]))
}

const startOf = ({ isBooking, scheduledAt, acceptedAt }) => (isBooking ? scheduledAt : acceptedAt)
const endOf = (job) => startOf(job) + (job.shiftCount ? (job.shiftCount - 1) * DAY + 8 * HOUR : 3 * HOUR)
const overlap = (a, b) => startOf(a) < endOf(b) && startOf(b) < endOf(a)

function orderRules(order, state, before, byModerator) {
  const offers = state.offers.filter(({ orderId }) => orderId === order.id)
  const accepted = offers.filter(({ status }) => status === 'accepted')
  const bidders = offers.filter(({ status }) => status === 'pending').map(({ providerId }) => providerId)
  const was = before.orders.find(({ id }) => id === order.id)
  const isSettled = byModerator && HELD.includes(was?.status)
  const isDeleted = (id) => state.users.some((user) => user.id === id && user.phone === null)
  return {
    'statuses follow the table':
      !was || was.status === order.status || isSettled || MAY_FOLLOW[was.status]?.includes(order.status),
    'only a job without a drop-off skips transit':
      was?.status !== 'loading' || order.status !== 'completed' || isSettled || order.dropoffAddress === null,
    'a provider never changes': !was?.providerId || was.providerId === order.providerId,
    'a job has one accepted offer': accepted.length === (order.providerId ? 1 : 0),
    'the agreed price is the accepted one': accepted.every(
      (offer) =>
        offer.providerId === order.providerId &&
        offer.price === order.agreedPrice &&
        order.agreedTotal === offer.price * (order.shiftCount ?? 1),
    ),
    'offers are pending only on an open order': order.status === 'open' || bidders.length === 0,
    'one pending offer for each provider': new Set(bidders).size === bidders.length,
    'nobody bids on their own order': offers.every(({ providerId }) => providerId !== order.clientId),
    'a bidder is approved, fit for the load, and online unless it is a booking': bidders.every((id) => {
      const profile = state.profiles.find(({ userId }) => userId === id)
      return (
        profile?.status === 'approved' &&
        profile.capacityKg >= (order.weightKg ?? 0) &&
        (profile.online || order.isBooking)
      )
    }),
    'an active order has no deleted party':
      !['open', ...HELD].includes(order.status) || !(isDeleted(order.clientId) || isDeleted(order.providerId)),
  }
}

function providerRules(profile, { orders, reviews }) {
  const held = orders.filter(({ providerId, status }) => providerId === profile.userId && HELD.includes(status))
  const stars = reviews.filter(({ providerId }) => providerId === profile.userId).map((review) => review.stars)
  return {
    'one job under way': held.filter(({ status }) => UNDER_WAY.includes(status)).length <= 1,
    'one job for now': held.filter(({ isBooking }) => !isBooking).length <= 1,
    'held jobs do not overlap': held.every((job, index) => held.slice(0, index).every((other) => !overlap(job, other))),
    'only the approved work': profile.status === 'approved' || (!profile.online && held.length === 0),
    'the rating is that of the reviews':
      profile.ratingCount === stars.length &&
      Math.abs(profile.ratingAvg * stars.length - stars.reduce((sum, one) => sum + one, 0)) < 1e-6,
  }
}

export function expectRulesToHold(before, state, { byModerator }) {
  const rules = [
    ...state.orders.map((order) => orderRules(order, state, before, byModerator)),
    ...state.profiles.map((profile) => providerRules(profile, state)),
    ...state.offers.map((offer) => {
      const was = before.offers.find(({ id }) => id === offer.id) ?? offer
      return {
        "an offer's price and ending never change":
          was.price === offer.price && ['pending', offer.status].includes(was.status),
      }
    }),
    ...state.reviews.map((review) => ({
      'a review is by the client of a completed order': state.orders.some(
        (order) => order.id === review.orderId && order.status === 'completed' && order.clientId === review.clientId,
      ),
    })),
  ]
  expect(rules.flatMap((named) => Object.keys(named).filter((name) => !named[name]))).toEqual([])
}
