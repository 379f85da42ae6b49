import { acknowledged, type Entry, type Write } from '../history'
import { groupBy, isOccupying, isUnderWay, type Rule } from './evidence'

export const oneProviderPerOrder: Rule = ({ stored, history }) => {
  const acceptedOn = groupBy(
    stored.offers.filter(({ status }) => status === 'accepted'),
    ({ orderId }) => orderId,
  )
  const confirmedOn = groupBy(acknowledged(history, 'accept'), ({ orderId }) => orderId)
  return stored.orders.flatMap(({ id, providerId, acceptedOfferId }) => {
    const accepted = acceptedOn(id)
    const isSound =
      accepted.length === (providerId ? 1 : 0) &&
      accepted.every((offer) => offer.providerId === providerId && offer.id === acceptedOfferId) &&
      new Set(confirmedOn(id).map(({ offerId }) => offerId)).size <= 1
    return isSound ? [] : `order ${id}`
  })
}

export const oneJobPerProvider: Rule = ({ stored }) => {
  const jobsOf = groupBy(stored.orders.filter(isOccupying), ({ providerId }) => providerId)
  return stored.profiles.flatMap(({ userId }) => {
    const jobs = jobsOf(userId)
    const hasTwo = jobs.filter(isUnderWay).length > 1 || jobs.filter(({ isBooking }) => !isBooking).length > 1
    return hasTwo ? `provider ${userId} has ${jobs.map(({ id, status }) => `${id} ${status}`).join(' and ')}` : []
  })
}

function ratingBreach(userId: string, held: { sum: number; count: number }, stars: number[]): string[] {
  const sum = stars.reduce((total, one) => total + one, 0)
  const isEqual = held.count === stars.length && Math.abs(held.sum - sum) < 1e-6
  return isEqual ? [] : [`${userId} has ${held.sum} stars of ${held.count}, but was given ${sum} of ${stars.length}`]
}

export const ratingsEqualReviews: Rule = ({ stored }) => {
  const reviewsOf = groupBy(stored.reviews, ({ providerId }) => providerId)
  const ordersOf = groupBy(stored.orders, ({ clientId }) => clientId)
  const ofProviders = stored.profiles.flatMap(({ userId, ratingAvg, ratingCount }) => {
    const stars = reviewsOf(userId).map((review) => review.stars)
    return ratingBreach(userId, { sum: ratingAvg * ratingCount, count: ratingCount }, stars)
  })
  const ofClients = stored.users.flatMap(({ id, clientStarSum, clientRatingCount }) => {
    const stars = ordersOf(id).flatMap(({ clientStars }) => clientStars ?? [])
    return ratingBreach(id, { sum: clientStarSum, count: clientRatingCount }, stars)
  })
  return [...ofProviders, ...ofClients]
}

const KINDS: Write['kind'][] = [
  'signIn',
  'signOut',
  'online',
  'upload',
  'order',
  'offer',
  'accept',
  'status',
  'message',
  'cancel',
  'review',
  'clientRating',
]

export function tradeLacking(history: Entry[], leastJobs: number): string[] {
  const completions = acknowledged(history, 'status').filter(({ status }) => status === 'completed')
  const jobs = new Set(completions.map(({ orderId }) => orderId)).size
  return [
    ...(jobs < leastJobs ? [`only ${jobs} jobs were completed, of ${leastJobs}`] : []),
    ...KINDS.filter((kind) => acknowledged(history, kind).length === 0).map((kind) => `no ${kind} went through`),
  ]
}
