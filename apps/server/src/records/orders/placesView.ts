import { type Directions, NO_DIRECTIONS, type Order, type OrderPlace, type Place } from '@cargo/domain'
import { isDeleted } from '../people/users'
import type { OrderRecord } from './orderRecord'
import { dropoffOf, pickupOf } from './orders'

const NOWHERE: OrderPlace = { address: '', lat: 0, lng: 0, ...NO_DIRECTIONS }

/** An order's places. Their notes and contacts leave the server only through here. */
export function placesView(order: OrderRecord, showsDirections: boolean): Pick<Order, 'pickup' | 'stops' | 'dropoff'> {
  const dropoff = dropoffOf(order)
  if (isDeleted(order.client)) return { pickup: NOWHERE, stops: [], dropoff: dropoff && NOWHERE }

  function shown({ address, lat, lng }: Place, directions: Partial<Directions>): OrderPlace {
    const { contactName = '', contactPhone = '', note = '' } = showsDirections ? directions : NO_DIRECTIONS
    return { address, lat, lng, contactName, contactPhone, note }
  }
  return {
    pickup: shown(pickupOf(order), order.pickupDirections),
    stops: order.stops.map((stop) => ({ ...shown(stop, stop), doneAt: stop.doneAt })),
    dropoff: dropoff && shown(dropoff, order.dropoffDirections),
  }
}
