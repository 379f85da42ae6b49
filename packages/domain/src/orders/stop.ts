import type { z } from 'zod'
import { isoTime } from '../input/common'
import { orderPlaceSchema } from './orderPlace'
import type { OrderStatus } from './status'

/** A place between the pickup and the drop-off. */
export const stopSchema = orderPlaceSchema.extend({ doneAt: isoTime.nullable() })
export type Stop = z.infer<typeof stopSchema>

/** The index of the stop to drive to, or -1 once all are ticked off. */
export const nextStopIndex = (stops: Pick<Stop, 'doneAt'>[]): number => stops.findIndex(({ doneAt }) => doneAt === null)

export type Heading<Place> =
  { kind: 'pickup' | 'dropoff'; place: Place } | { kind: 'stop'; place: Stop /** From 1. */; number: number }

interface Journey<Place> {
  status: OrderStatus
  pickup: Place
  stops: Stop[]
  dropoff: Place | null
}

/** Where a job's vehicle is going: the pickup, then each stop, then the drop-off. Null when it is not driving. */
export function headingOf<Place>({ status, pickup, stops, dropoff }: Journey<Place>): Heading<Place> | null {
  if (status === 'assigned' || status === 'enRoute') return { kind: 'pickup', place: pickup }
  if (status !== 'inTransit' || !dropoff) return null
  const index = nextStopIndex(stops)
  const stop = stops[index]
  return stop ? { kind: 'stop', place: stop, number: index + 1 } : { kind: 'dropoff', place: dropoff }
}
