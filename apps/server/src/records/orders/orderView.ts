import { isContactOpen, isOffShift, type Order, type OrderViewer, type Party, toIso, toIsoOrNull } from '@cargo/domain'
import { fileUrlOf, fileUrlOrNull } from '../files'
import { DELETED_USER, isDeleted } from '../people/users'
import { sideOf } from './access'
import { agreementView } from './agreementView'
import { hasDeletedSide, isSideDeleted, type OrderRecord, type Person } from './orderRecord'
import { placesView } from './placesView'
import { reviewView } from './reviews'

const DELETED: Party = { name: DELETED_USER, photoUrl: null, phone: null, deleted: true, suspended: false }

function partyOf(person: Person, showsPhone: boolean): Party {
  if (isDeleted(person)) return DELETED
  const { name, photoId, phone, suspended } = person
  return { name, photoUrl: fileUrlOrNull(photoId), phone: showsPhone ? phone : null, deleted: false, suspended }
}

function providerOf({ provider, plate }: OrderRecord, showsPhone: boolean): Order['provider'] {
  if (!provider) return null
  if (isDeleted(provider)) return { plate: '', ratingAvg: 0, ratingCount: 0, ...DELETED }
  const { ratingAvg, ratingCount } = provider
  return { plate: plate ?? '', ratingAvg, ratingCount, ...partyOf(provider, showsPhone) }
}

/** What a deleted user wrote is hidden at once, before erasure removes it. */
function wordsOf(order: OrderRecord, authorId: string | null, words: string | null): string | null {
  const side = authorId === null ? null : sideOf(order, authorId)
  return side && isSideDeleted(order, side) ? null : words
}

/** A call for help may be about the other side, so they do not read it. */
function helpFor(order: OrderRecord, viewer: OrderViewer): Pick<Order, 'helpCalls' | 'helpReason'> {
  const helpCalls = (['client', 'provider'] as const).flatMap((side) => {
    const reason = wordsOf(order, order[`${side}Id`], order[`${side}HelpReason`])
    return reason !== null && (viewer === 'moderator' || viewer === side) ? { side, reason } : []
  })
  const reasons = helpCalls.map(({ reason }) => reason).filter(Boolean)
  return { helpCalls, helpReason: helpCalls.length > 0 ? reasons.join('\n') : null }
}

export const isChatOpen = (order: OrderRecord, now: number): boolean =>
  isContactOpen(order, now) && order.blockCount === 0 && !hasDeletedSide(order)

export function orderView(order: OrderRecord, viewer: OrderViewer, now: number): Order {
  const isClientDeleted = isDeleted(order.client)
  const isParty = viewer === 'client' || viewer === 'provider'
  // Blocked or not, two people with a load between them can still call.
  const showsPhones = isContactOpen(order, now) && (order.blockCount === 0 || order.endedAt === null)
  const { pickup, stops, dropoff } = placesView(order, viewer === 'client' || showsPhones)
  const { helpCalls, helpReason } = helpFor(order, viewer)
  return {
    id: order.id,
    viewer,
    version: order.version,
    revision: order.revision,
    editedAt: toIsoOrNull(order.editedAt),
    clientId: order.clientId,
    vehicleKind: order.vehicleKind,
    pickup,
    stops,
    dropoff,
    scheduledAt: toIso(order.scheduledAt),
    isBooking: order.isBooking,
    description: isClientDeleted ? '' : order.description,
    weightKg: order.weightKg,
    photoUrls: isClientDeleted ? [] : order.photoIds.map(fileUrlOf),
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
    completedByModerator: order.completedBy !== null && order.completedBy !== order.providerId,
    cancelledBy: order.cancelledBy,
    cancelledByRole: order.cancelledBy === null ? null : (sideOf(order, order.cancelledBy) ?? 'moderator'),
    cancelReason: wordsOf(order, order.cancelledBy, order.cancelReason),
    helpRequestedAt: toIsoOrNull(order.helpRequestedAt),
    helpReason,
    helpCalls,
    delayed: order.delayingCount > 0,
    offShift: isOffShift(order, now),
    hasLink: order.shareToken !== null,
    unseen: isParty && order[`${viewer}Unseen`],
    createdAt: toIso(order.createdAt),
    expiresAt: toIso(order.expiresAt),
    acceptedAt: toIsoOrNull(order.acceptedAt),
    completedAt: toIsoOrNull(order.status === 'completed' ? order.endedAt : null),
    endedAt: toIsoOrNull(order.endedAt),
    client: viewer === 'bidder' ? null : partyOf(order.client, showsPhones),
    provider: providerOf(order, showsPhones),
    alertedCount: viewer === 'client' ? order.alertedCount : 0,
    offerCount: viewer === 'client' ? order.offerCount : 0,
    chatOpen: isParty && isChatOpen(order, now),
    unreadCount: isParty ? order[`${viewer}Unread`] : 0,
    review: order.review && reviewView(order.review, order.client),
    // Last: V8 is many times slower to add fields after a spread.
    ...agreementView(order, viewer, now),
  }
}
