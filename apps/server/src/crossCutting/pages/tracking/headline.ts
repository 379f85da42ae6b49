import {
  distanceKm,
  type Fix,
  headingOf,
  isOffShift,
  type Language,
  MINUTE,
  sharesPosition,
  statusWord,
  TIMES,
  toIso,
} from '@cargo/domain'
import { translate } from '@cargo/domain/translate'
import { dropoffOf, type OrderRow, pickupOf } from '../../../records/orders/orders'
import { writeDuration, writeMoment } from '../../wording'
import type { RouteKeeper } from './routeKeeper'

const ARRIVING_KM = 0.1

export interface Sighting {
  order: OrderRow
  /** Null while the position is unknown, or not to be seen. */
  fix: Fix | null
  now: number
}

export const isStale = (fix: Fix, now: number): boolean => now - fix.at > TIMES.markerLifetime

/** What is happening, and how long it will be. */
export async function headlineOf(
  { order, fix, now }: Sighting,
  language: Language,
  routeFor: RouteKeeper,
): Promise<[title: string, detail?: string]> {
  const journey = { status: order.status, pickup: pickupOf(order), stops: order.stops, dropoff: dropoffOf(order) }
  const status = translate(language, `status.${statusWord(journey)}`)
  if (isOffShift(order, now))
    return [translate(language, 'trackingPage.offShift'), translate(language, 'trackingPage.offShiftHint')]
  if (!sharesPosition(order, now)) {
    return [writeMoment(language, toIso(order.scheduledAt), order.timeZone), translate(language, 'trackingPage.booked')]
  }
  if (!fix) return [status, translate(language, 'trackingPage.locating')]
  if (isStale(fix, now)) {
    const time = writeDuration(language, Math.floor((now - fix.at) / MINUTE))
    return [translate(language, 'trackingPage.lastSeen', { time }), translate(language, 'trackingPage.noSignal')]
  }
  const heading = headingOf(journey)
  if (!heading) return [status]
  if (order.status === 'assigned') return [status, translate(language, 'trackingPage.notStarted')]
  if (heading.kind === 'pickup' && order.arrivedAt !== null) return [translate(language, 'trackingPage.arrived')]
  const place = { number: heading.kind === 'stop' ? heading.number : 0, stops: journey.stops.length }
  if (distanceKm(fix, heading.place) <= ARRIVING_KM)
    return [
      translate(language, 'trackingPage.arriving'),
      translate(language, `trackingPage.near.${heading.kind}`, place),
    ]
  const route = await routeFor({ id: order.id, vehicleKind: order.vehicleKind, from: fix, to: heading.place })
  if (route.noRoadFits) return [status]
  const time = writeDuration(language, route.etaMin)
  return [
    route.source === 'road' ? time : translate(language, 'trackingPage.estimate', { time }),
    translate(language, `trackingPage.to.${heading.kind}`, place),
  ]
}
