import { z } from 'zod'
import { placeSchema, pointSchema } from '../geo/point'
import { isoTime } from '../input/common'
import { plainDigits } from '../input/digits'
import { issue } from '../input/issue'
import { text } from '../input/text'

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
export type StopForm = z.output<typeof stopFormSchema>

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
