import type { Marker } from '@cargo/domain'
import type { Availability } from '../../records/availability'
import { currencyAt } from '../geo/search/locality'

/** An availability as presence holds it, with all that a marker shows. */
export interface PresenceState {
  orderId: string | null
  listing: Required<Omit<Marker, 'id' | 'lat' | 'lng'>> | null
}

/** Finds the rate's currency once, so that no ping has to. It is the region's, wherever the vehicle drives. */
export function presenceStateOf(availability: Availability | null | undefined): PresenceState | null {
  if (!availability) return null
  const { orderId, listing } = availability
  if (!listing) return { orderId, listing }
  const { regionCenter, ...shown } = listing
  return { orderId, listing: { ...shown, currency: currencyAt(regionCenter) } }
}
