import { type Offer, type OfferOrder, sortOffers } from '@cargo/domain'
import { useState } from 'react'

interface Arrangement {
  pending: Offer[]
  /** Null once a later offer has broken the sort order, so that the same tap sorts again. */
  sortedBy: OfferOrder | null
  /** Changes with each sort. */
  round: number
  sort(by: OfferOrder): void
}

/** Only the client's tap moves rows: a newcomer joins the end, and a changed price keeps its provider's place. */
export function useArrangement(offers: Offer[]): Arrangement {
  const [last, setLast] = useState({ by: null as OfferOrder | null, providerIds: [] as string[], round: 0 })
  const places = [...last.providerIds, ...offers.map(({ providerId }) => providerId)]
  const pending = offers
    .filter(({ status }) => status === 'pending')
    .sort((a, b) => places.indexOf(a.providerId) - places.indexOf(b.providerId))
  const holds = last.by !== null && sortOffers(pending, last.by).every((offer, index) => offer === pending[index])
  return {
    pending,
    sortedBy: holds ? last.by : null,
    round: last.round,
    sort: (by) =>
      setLast({ by, providerIds: sortOffers(pending, by).map(({ providerId }) => providerId), round: last.round + 1 }),
  }
}
