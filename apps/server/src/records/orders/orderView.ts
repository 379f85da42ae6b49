import {
  isContactOpen,
  type Order,
  type OrderViewer,
  type Party,
  type Place,
  type Review,
  toIso,
  toIsoOrNull,
} from '@cargo/domain'
import { fileUrlOrNull } from '../files'
import { reviewView } from '../reviews'
import { DELETED_USER } from '../users'
import { sideOf } from './access'
import { agreementView } from './agreementView'
import { dropoffOf, hasDeletedSide, type OrderRecord, photoUrlsOf, pickupOf } from './orders'

const NOWHERE: Place = { address: '', lat: 0, lng: 0 }
const DELETED: Party = { name: DELETED_USER, photoUrl: null, phone: null, deleted: true }

function partyOf(order: OrderRecord, side: 'client' | 'provider', showsPhone: boolean): Party {
  const phone = order[`${side}Phone`]
  if (phone === null) return DELETED
  const photoUrl = fileUrlOrNull(order[`${side}PhotoId`])
  return { name: order[`${side}Name`] ?? '', photoUrl, phone: showsPhone ? phone : null, deleted: false }
}

function providerOf(order: OrderRecord, showsPhone: boolean): Order['provider'] {
  if (order.providerId === null) return null
  const party = partyOf(order, 'provider', showsPhone)
  if (party.deleted) return { plate: '', ratingAvg: 0, ratingCount: 0, ...party }
  return { plate: order.plate ?? '', ratingAvg: order.ratingAvg ?? 0, ratingCount: order.ratingCount ?? 0, ...party }
}

function reviewOf(order: OrderRecord): Review | null {
  const { id: orderId, clientId, providerId, reviewId: id, reviewStars: stars, reviewCreatedAt: createdAt } = order
  if (id === null || providerId === null || stars === null || createdAt === null) return null
  const text = order.clientPhone === null ? '' : (order.reviewText ?? '')
  return reviewView({
    id,
    orderId,
    clientId,
    providerId,
    stars,
    text,
    paidAsAgreed: order.paidAsAgreed,
    hidden: order.reviewHidden ?? 0,
    createdAt,
    editedAt: order.reviewEditedAt,
  })
}

/** What a deleted user wrote is hidden at once, before erasure removes it. */
function wordsOf(order: OrderRecord, authorId: string | null, words: string | null): string | null {
  const side = authorId === null ? null : sideOf(order, authorId)
  return side && order[`${side}Phone`] === null ? null : words
}

/** A call for help may be about the other side, so they do not read it. */
function helpReasonFor(order: OrderRecord, viewer: OrderViewer): string | null {
  const reasons = (['client', 'provider'] as const)
    .filter((side) => viewer === 'moderator' || viewer === side)
    .map((side) => wordsOf(order, order[`${side}Id`], order[`${side}HelpReason`]))
    .filter((reason) => reason !== null)
  return reasons.length > 0 ? reasons.filter(Boolean).join('\n') : null
}

export const isChatOpen = (order: OrderRecord, now: number): boolean =>
  isContactOpen(order, now) && order.blockCount === 0 && !hasDeletedSide(order)

export function orderView(order: OrderRecord, viewer: OrderViewer, now: number): Order {
  const isErased = order.clientPhone === null
  const isParty = viewer === 'client' || viewer === 'provider'
  // Blocked or not, two people with a load between them can still call.
  const showsPhones = isContactOpen(order, now) && (order.blockCount === 0 || order.endedAt === null)
  const dropoff = dropoffOf(order)
  return {
    id: order.id,
    viewer,
    version: order.version,
    revision: order.revision,
    editedAt: toIsoOrNull(order.editedAt),
    clientId: order.clientId,
    vehicleKind: order.vehicleKind,
    pickup: isErased ? NOWHERE : pickupOf(order),
    dropoff: dropoff && isErased ? NOWHERE : dropoff,
    scheduledAt: toIso(order.scheduledAt),
    isBooking: order.isBooking === 1,
    description: isErased ? '' : order.description,
    weightKg: order.weightKg,
    photoUrls: isErased ? [] : photoUrlsOf(order),
    pricingMode: order.shiftCount === null ? 'trip' : 'shift',
    shiftCount: order.shiftCount,
    clientPrice: order.clientPrice,
    currency: order.currency,
    timeZone: order.timeZone,
    status: order.status,
    acceptedOfferId: order.acceptedOfferId,
    providerId: order.providerId,
    agreedPrice: order.agreedPrice,
    agreedTotal: order.agreedTotal,
    cancelledBy: order.cancelledBy,
    cancelledByRole: order.cancelledBy === null ? null : (sideOf(order, order.cancelledBy) ?? 'moderator'),
    cancelReason: wordsOf(order, order.cancelledBy, order.cancelReason),
    helpRequestedAt: toIsoOrNull(order.helpRequestedAt),
    helpReason: helpReasonFor(order, viewer),
    delayed: order.delayed === 1,
    createdAt: toIso(order.createdAt),
    expiresAt: toIso(order.expiresAt),
    acceptedAt: toIsoOrNull(order.acceptedAt),
    completedAt: toIsoOrNull(order.status === 'completed' ? order.endedAt : null),
    endedAt: toIsoOrNull(order.endedAt),
    client: viewer === 'bidder' ? null : partyOf(order, 'client', showsPhones),
    provider: providerOf(order, showsPhones),
    alertedCount: viewer === 'client' ? order.alertedCount : 0,
    offerCount: viewer === 'client' ? order.offerCount : 0,
    chatOpen: isParty && isChatOpen(order, now),
    unreadCount: isParty ? order[`${viewer}Unread`] : 0,
    review: reviewOf(order),
    // Last: V8 is many times slower to add fields after a spread.
    ...agreementView(order, viewer, showsPhones, now),
  }
}
