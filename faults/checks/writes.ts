import type { Entry } from '../history'
import { type Evidence, groupBy, type Rule, stepsOf } from './evidence'

/** Finds the rows that a write made, or gives null for a write that only changes one. */
function rowFinder({ stored }: Evidence): (entry: Entry) => { id: string }[] | null {
  const orders = groupBy(stored.orders, ({ description }) => description)
  const offers = groupBy(stored.offers, ({ price }) => price)
  const messages = groupBy(stored.messages, ({ text }) => text)
  const users = groupBy(stored.users, ({ phone }) => phone)
  return (entry) => {
    if (entry.kind === 'order') return orders(entry.description)
    if (entry.kind === 'offer') return offers(entry.price)
    if (entry.kind === 'message') return messages(entry.text)
    return entry.kind === 'signIn' ? users(entry.phone) : null
  }
}

/** A later write of the same thing replaces an earlier one. */
function lastWords(history: Entry[]): Entry[] {
  const subjectOf = (entry: Entry): unknown => {
    if (entry.kind === 'online') return `online ${entry.userId}`
    return entry.kind === 'review' || entry.kind === 'clientRating' ? `${entry.kind} ${entry.orderId}` : entry
  }
  const acknowledged = history.filter(({ outcome }) => outcome === 'acknowledged')
  return [...new Map(acknowledged.map((entry) => [subjectOf(entry), entry])).values()]
}

export const acknowledgedWritesAreThere: Rule = (evidence) => {
  const { stored, files } = evidence
  const rowsOf = rowFinder(evidence)
  const orders = new Map(stored.orders.map((order) => [order.id, order]))
  const reviews = new Map(stored.reviews.map((review) => [review.orderId, review]))

  function isThere(entry: Entry): boolean | undefined {
    const order = 'orderId' in entry ? orders.get(entry.orderId) : undefined
    switch (entry.kind) {
      case 'signOut':
        // This write is checked elsewhere, by asking each server when the apps are compared.
        return true
      case 'upload':
        return files.get(entry.answer) === entry.content
      case 'online':
        return stored.profiles.some(({ userId, online }) => userId === entry.userId && online === Number(entry.online))
      case 'accept':
        return order?.acceptedOfferId === entry.offerId
      case 'status':
        if (order?.status === 'cancelled') return entry.status === 'enRoute'
        return order && stepsOf(order).indexOf(order.status) >= stepsOf(order).indexOf(entry.status)
      case 'cancel':
        return order?.status === 'cancelled'
      case 'review':
        return reviews.get(entry.orderId)?.stars === entry.stars
      case 'clientRating':
        return order?.clientStars === entry.stars
      default:
        return rowsOf(entry)?.some(({ id }) => id === entry.answer)
    }
  }
  return lastWords(evidence.history)
    .filter((entry) => !isThere(entry))
    .map((entry) => `lost: ${JSON.stringify(entry)}`)
}

export const writesHappenOnce: Rule = (evidence) => {
  const rowsOf = rowFinder(evidence)
  return evidence.history.flatMap((entry) => {
    const count = rowsOf(entry)?.length ?? 0
    return count > (entry.outcome === 'acknowledged' ? 1 : 0) ? `${count} rows for ${JSON.stringify(entry)}` : []
  })
}
