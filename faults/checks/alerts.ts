import type { NotificationType } from '@cargo/domain'
import { pushTokenOf } from '../../testkit/standIns'
import { type Evidence, groupBy, type Rule, type Stored, stepsOf } from './evidence'

interface Due {
  type: NotificationType
  orderId: string
  count: number
  /** Who should get the push. If this is left out, any recipient counts. */
  userId?: string
  body?: string
}

type Order = Stored['orders'][number]

const otherThan = (userId: string | null, { clientId, providerId }: Order): string[] =>
  [clientId, providerId].filter((id): id is string => id !== null && id !== userId)

/** Worked out from what happened in the market, without a look at the outbox. */
function dueAlerts({ stored }: Evidence): Due[] {
  const offersOn = groupBy(stored.offers, ({ orderId }) => orderId)
  const messagesOn = groupBy(stored.messages, ({ orderId }) => orderId)
  return stored.orders.flatMap((order) => {
    const { id: orderId, status, clientId, providerId } = order
    const due: Due[] = []
    const tell = (type: NotificationType, userIds: string[], more?: Partial<Due>): void => {
      for (const userId of userIds) due.push({ type, orderId, userId, count: 1, ...more })
    }
    const losers = offersOn(orderId).flatMap((offer) => (offer.status === 'declined' ? offer.providerId : []))
    // These two are dropped, by design, if the order closes before they leave.
    if (status === 'open') {
      due.push({ type: 'newOrder', orderId, count: order.alertedCount })
      tell('newOffer', [clientId], { count: offersOn(orderId).length })
    }
    if (providerId) {
      tell('offerAccepted', [providerId])
      tell('offerDeclined', losers)
      if (status !== 'cancelled') tell('status', [clientId], { count: stepsOf(order).indexOf(status) + 1 })
    }
    if (status === 'cancelled') tell('cancelled', providerId ? otherThan(order.cancelledBy, order) : losers)
    for (const { senderId, text } of messagesOn(orderId)) tell('message', otherThan(senderId, order), { body: text })
    return due
  })
}

/** A push may arrive twice, under one id, which the app shows once. Two ids for one event are a breach. */
export const dueAlertsWentOut: Rule = (evidence) => {
  const pushesOf = groupBy(evidence.pushes, ({ data }) => `${data.type} ${data.orderId}`)
  return dueAlerts(evidence).flatMap((due) => {
    const { type, orderId, userId, body } = due
    const fitting = pushesOf(`${type} ${orderId}`).filter(
      (push) => (!userId || push.to === pushTokenOf(userId)) && (!body || push.body === body),
    )
    const sent = new Set(fitting.map(({ data }) => data.id)).size
    return sent === due.count ? [] : `${sent} sent for ${JSON.stringify(due)}`
  })
}
