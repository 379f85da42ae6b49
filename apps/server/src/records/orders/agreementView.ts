import {
  billOf,
  type Inclusion,
  isSheetOpen,
  LIMITS,
  type Order,
  type OrderViewer,
  type Stop,
  toIso,
  toIsoOrNull,
} from '@cargo/domain'
import { detailsOf, type OrderRecord, stopsOf, termsOf } from './orders'

export const SHARE_PREFIX = '/share/'

function stopsFor(order: OrderRecord, showsContacts: boolean): Stop[] {
  if (order.clientPhone === null) return []
  return stopsOf(order).map((stop) => (showsContacts ? stop : { ...stop, contactName: '', contactPhone: '' }))
}

/** The part of an order's view that says exactly what the job is, what was agreed and what has been proved. */
export function agreementView(order: OrderRecord, viewer: OrderViewer, showsPhones: boolean, now: number) {
  const isClient = viewer === 'client'
  const isErased = order.clientPhone === null
  const { clientStars: stars, clientRatedAt } = order
  const ratingCount = isErased ? 0 : order.clientRatingCount
  return {
    stops: stopsFor(order, isClient || showsPhones),
    details: isErased ? {} : detailsOf(order),
    bill: order.agreedPrice === null ? null : billOf(termsOf(order)),
    includes: JSON.parse(order.includes) as Inclusion[],
    hourlyRate: order.hourlyRate,
    amendmentFrom: order.amendmentFrom,
    shiftsToConfirm: isSheetOpen(order, now) ? order.shiftsToConfirm : 0,
    shiftsToCorrect: isSheetOpen(order, now) ? order.shiftsToCorrect : 0,
    unansweredCount: order.status === 'open' ? order.unansweredCount : 0,
    arrivedAt: toIsoOrNull(order.arrivedAt),
    wantsCode: order.handoverCode !== null,
    handoverCode: isClient ? order.handoverCode : null,
    codeTriesLeft: LIMITS.handoverTries - order.codeTries,
    sharePath: isClient && order.shareToken ? SHARE_PREFIX + order.shareToken : null,
    clientRating: { ratingAvg: ratingCount && order.clientStarSum / ratingCount, ratingCount },
    clientReview: viewer === 'provider' && stars && clientRatedAt ? { stars, createdAt: toIso(clientRatedAt) } : null,
  } satisfies Partial<Order>
}
