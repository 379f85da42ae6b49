import { z } from 'zod'
import { alongsideOtherIssues, choice, fileUrl, isoTime } from '../input/common'
import { issue } from '../input/issue'
import { optionalPriceField, type Priced } from '../input/money'
import { text } from '../input/text'
import { optionalWholeNumber } from '../input/wholeNumber'
import { LIMITS } from '../limits'
import { detailsFormSchema } from '../vehicles/details'
import { needsDropoff, VEHICLE_KINDS } from '../vehicles/kinds'
import { orderPlaceFormSchema } from './orderPlace'

export const PRICING_MODES = ['trip', 'shift'] as const
export type PricingMode = (typeof PRICING_MODES)[number]

const orderFields = z.object({
  vehicleKind: choice(VEHICLE_KINDS),
  pickup: orderPlaceFormSchema,
  dropoff: orderPlaceFormSchema.nullish(),
  stops: z
    .array(orderPlaceFormSchema)
    .max(LIMITS.stops, { error: issue('tooMany', { max: LIMITS.stops }) })
    .optional(),
  details: detailsFormSchema.optional().describe('Answers that do not belong to the kind are dropped.'),
  scheduledAt: isoTime.nullish().describe('Absent or null means now.'),
  description: text(LIMITS.description),
  weightKg: optionalWholeNumber({ min: 1, max: LIMITS.weightKg, unit: 'kg' }),
  photoUrls: z
    .array(fileUrl)
    .max(LIMITS.orderPhotos, { error: issue('tooMany', { max: LIMITS.orderPhotos }) })
    .optional(),
  pricingMode: choice(PRICING_MODES),
  shiftCount: optionalWholeNumber({ min: 1, max: LIMITS.shifts }),
  clientPrice: optionalPriceField,
  wantsCode: z.boolean().optional().describe('The provider needs a code from the client to complete the job.'),
})

/** The start time also has to pass `scheduleIssue`, which needs a clock. */
export const orderFormSchema = orderFields
  .extend({
    repeatOf: z.uuid().optional().describe('"Post again": leaves out a provider who cancelled that order.'),
  })
  .refine((order) => Boolean(order.dropoff) || !needsDropoff(order.vehicleKind), {
    path: ['dropoff'],
    error: issue('dropoffRequired'),
    when: alongsideOtherIssues,
  })
  .refine((order) => Boolean(order.dropoff) || needsDropoff(order.vehicleKind) || !order.stops?.length, {
    path: ['dropoff'],
    error: issue('dropoffAfterStops'),
    when: alongsideOtherIssues,
  })
  .refine((order) => order.pricingMode !== 'shift' || Boolean(order.shiftCount), {
    path: ['shiftCount'],
    error: issue('shiftCountRequired'),
    when: alongsideOtherIssues,
  })
export type TypedOrderForm = z.output<typeof orderFormSchema>
export type OrderForm = Priced<TypedOrderForm>
export type OrderFormInput = z.input<typeof orderFormSchema>

/** Null clears an optional field. The changed order has to pass `orderFormSchema` as a whole. */
export const orderChangesSchema = orderFields.partial()
export type TypedOrderChanges = z.output<typeof orderChangesSchema>
export type OrderChanges = Priced<TypedOrderChanges>

export const optionalReasonSchema = z.object({ reason: text(LIMITS.reason).nullish() })
