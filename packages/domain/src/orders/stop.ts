import { z } from 'zod'
import { placeSchema, pointSchema } from '../geo/point'
import { isoTime } from '../input/common'
import { plainDigits } from '../input/digits'
import { issue } from '../input/issue'
import { text } from '../input/text'
import type { OrderStatus } from './status'

/** Only ever dialled by a driver, so a local or landline number will do. */
const contactPhone = z
  .string()
  .overwrite((typed) => plainDigits(typed).replace(/[\s().‐-―-]/g, ''))
  .refine((phone) => /^(\+?\d{5,15})?$/.test(phone), { error: issue('phoneInvalid') })

/** A place between the pickup and the drop-off. */
export const stopFormSchema = placeSchema.extend({
  contactName: text({ max: 80 }).default(''),
  contactPhone: contactPhone.default(''),
  note: text({ max: 200 }).default(''),
})

export const stopSchema = pointSchema.extend({
  address: z.string(),
  contactName: z.string().describe('The contact is empty for a provider before acceptance, and a day after the end.'),
  contactPhone: z.string(),
  note: z.string(),
  doneAt: isoTime.nullable(),
})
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
