import { z } from 'zod'
import { isSamePlace, type Place, placeNote, placeSchema, pointSchema } from '../geo/point'
import { plainDigits } from '../input/digits'
import { issue } from '../input/issue'
import { text } from '../input/text'

/** Only ever dialled by a driver, so a local or landline number will do. */
const contactPhone = z
  .string()
  .overwrite((typed) => plainDigits(typed).replace(/[\s().‐-―-]/g, ''))
  // "+" can be dialled everywhere, and "00" cannot.
  .overwrite((phone) => phone.replace(/^00(?=[2-9]\d{7}|1\d{10}$)/, '+'))
  .refine((phone) => /^(\+?\d{5,15})?$/.test(phone), { error: issue('phoneInvalid') })

/** The pickup, a stop or the drop-off. */
export const orderPlaceFormSchema = placeSchema.extend({
  contactName: text({ max: 80 }).default(''),
  contactPhone: contactPhone.default(''),
  note: placeNote,
})
export type OrderPlaceInput = z.input<typeof orderPlaceFormSchema>

export const orderPlaceSchema = pointSchema.extend({
  address: z.string(),
  contactName: z.string(),
  contactPhone: z.string(),
  note: z.string().describe('Flat, entrance or gate. Others see it and the contact only while they see phone numbers.'),
})
export type OrderPlace = z.infer<typeof orderPlaceSchema>

/** The private part of a place: how to get in, and whom to find there. */
export type Directions = Omit<OrderPlace, keyof Place>
export const NO_DIRECTIONS: Directions = { contactName: '', contactPhone: '', note: '' }

interface Trip {
  pickup: Place
  stops?: Place[] | undefined
  dropoff?: Place | null | undefined
}

/** Most likely a slip, though a move within one building is real. A round trip has stops. */
export const goesNowhere = ({ pickup, stops = [], dropoff }: Trip): boolean =>
  dropoff ? stops.length === 0 && isSamePlace(pickup, dropoff) : false
