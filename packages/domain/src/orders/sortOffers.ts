import type { Offer } from './offer'

export const OFFER_ORDERS = ['price', 'rating', 'arrival'] as const
export type OfferOrder = (typeof OFFER_ORDERS)[number]

const UNKNOWN_LAST = Number.MAX_SAFE_INTEGER

const RANKS: Record<OfferOrder, (a: Offer, b: Offer) => number> = {
  price: (a, b) => a.total - b.total,
  rating: (a, b) => b.provider.ratingAvg - a.provider.ratingAvg || b.provider.ratingCount - a.provider.ratingCount,
  arrival: (a, b) => (a.etaMin ?? UNKNOWN_LAST) - (b.etaMin ?? UNKNOWN_LAST),
}

/** Best first. Ties go to the cheaper offer, then the earlier one. */
export const sortOffers = (offers: Offer[], by: OfferOrder): Offer[] =>
  [...offers].sort((a, b) => RANKS[by](a, b) || RANKS.price(a, b) || (a.id < b.id ? -1 : 1))

/** The one offer that beats all the others. An unknown arrival beats none, and is beaten by none. */
export function soleBest(offers: Offer[], by: OfferOrder): Offer | undefined {
  const [best, second] = sortOffers(by === 'arrival' ? offers.filter(({ etaMin }) => etaMin !== null) : offers, by)
  return best && second && RANKS[by](best, second) < 0 ? best : undefined
}
