import { PRICE_RANGE } from '../input/money'
import { LIMITS } from '../limits'
import type { Offer } from '../orders/offer'
import type { Order } from '../orders/order'

/** The client's counter-offer, while it is the provider's turn to answer it. Otherwise the client is to choose. */
export const waitingCounter = ({ status, counter }: Pick<Offer, 'status' | 'counter'>): number | null =>
  status === 'pending' && counter && !counter.declined ? counter.price : null

export type OfferMove = 'accept' | 'counter'

/** What the client can do about one offer. */
export function offerMoves({
  status,
  countersLeft,
  price,
}: Pick<Offer, 'status' | 'countersLeft' | 'price'>): OfferMove[] {
  if (status !== 'pending') return []
  return countersLeft > 0 && price > PRICE_RANGE.min ? ['accept', 'counter'] : ['accept']
}

export interface Bidder {
  /** All their offers on this order, in any status. */
  offers: Offer[]
  isOnline: boolean
  /** They hold another job at that time. */
  clashes: boolean
  /** The revision of the order that they have read. */
  seenRevision: number
}

export type BidObstacle = 'clash' | 'limit' | 'changed' | 'offline'

export interface PriceToTake {
  from: 'counter' | 'order'
  price: number
}

export interface BidderMoves {
  /** The offer that the client can accept. It can always be withdrawn. */
  standing: Offer | null
  /** The counter-offer that waits for an answer. It can always be declined. */
  counterPrice: number | null
  /** Why no new price can be named. It hides neither of the above. */
  obstacle: BidObstacle | null
  /** The client's latest price, where one tap can take it. */
  take: PriceToTake | null
}

function obstacleTo(revision: number, bidder: Bidder): BidObstacle | null {
  if (bidder.clashes) return 'clash'
  if (bidder.offers.length >= LIMITS.offersPerProviderPerOrder) return 'limit'
  if (bidder.seenRevision !== revision) return 'changed'
  return bidder.isOnline ? null : 'offline'
}

/** What a provider can do about an open order. */
export function bidderMoves(
  { revision, clientPrice }: Pick<Order, 'revision' | 'clientPrice'>,
  bidder: Bidder,
): BidderMoves {
  const standing = bidder.offers.find(({ status }) => status === 'pending') ?? null
  const counterPrice = standing && waitingCounter(standing)
  const moves = { standing, counterPrice, obstacle: obstacleTo(revision, bidder), take: null }
  if (moves.obstacle) return moves
  if (counterPrice !== null) return { ...moves, take: { from: 'counter', price: counterPrice } }
  const paysMore = clientPrice !== null && clientPrice > (standing?.price ?? 0)
  return paysMore ? { ...moves, take: { from: 'order', price: clientPrice } } : moves
}

/** An offer on a booking stands, since its provider need not be online until the day. */
export const lapsesOffline = ({ isBooking }: Pick<Order, 'isBooking'>): boolean => !isBooking
