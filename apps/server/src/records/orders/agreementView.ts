import { LIMITS, type Order, type OrderViewer, toIso, toIsoOrNull } from '@cargo/domain'
import { isDeleted } from '../people/users'
import { billOfJob, openSheetOf } from './bill'
import type { OrderRecord } from './orderRecord'

export const SHARE_PREFIX = '/share/'

/** The part of an order's view that says exactly what the job is, what was agreed and what has been proved. */
export function agreementView(order: OrderRecord, viewer: OrderViewer, now: number) {
  const isClient = viewer === 'client'
  const isClientDeleted = isDeleted(order.client)
  const { clientStars: stars, clientRatedAt } = order
  const ratingCount = isClientDeleted ? 0 : order.client.clientRatingCount
  const sheet = openSheetOf(order, now)
  return {
    details: isClientDeleted ? {} : order.details,
    bill: order.agreedPrice === null ? null : billOfJob(order, now),
    includes: order.includes,
    hourlyRate: order.hourlyRate,
    amendmentFrom: order.amendmentFrom,
    shiftsToConfirm: sheet.filter(({ status }) => status === 'submitted').length,
    shiftsToCorrect: sheet.filter(({ status }) => status === 'disputed').length,
    unansweredCount: order.status === 'open' ? order.unansweredCount : 0,
    arrivedAt: toIsoOrNull(order.arrivedAt),
    wantsCode: order.handoverCode !== null,
    handoverCode: isClient ? order.handoverCode : null,
    codeTriesLeft: LIMITS.handoverTries - order.codeTries,
    sharePath: isClient && order.shareToken ? SHARE_PREFIX + order.shareToken : null,
    clientRating: { ratingAvg: ratingCount && order.client.clientStarSum / ratingCount, ratingCount },
    clientReview: viewer === 'provider' && stars && clientRatedAt ? { stars, createdAt: toIso(clientRatedAt) } : null,
  } satisfies Partial<Order>
}
