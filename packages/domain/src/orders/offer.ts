import { z } from 'zod'
import { choice, isoTime } from '../input/common'
import { issue } from '../input/issue'
import { optionalPriceField, type Priced, pricedIn, priceField } from '../input/money'
import { vehicleLimitsSchema } from '../vehicles/details'
import { INCLUSIONS } from '../vehicles/inclusions'

export const OFFER_STATUSES = ['pending', 'accepted', 'declined', 'withdrawn'] as const
export type OfferStatus = (typeof OFFER_STATUSES)[number]

/** How many clients answered "Did you pay what was agreed?", and how many said yes. */
export const priceKeptSchema = z.object({ answers: z.int(), yes: z.int() })

export const offerSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  providerId: z.string(),
  price: z.int().describe('Per shift when the order is priced by the shift.'),
  total: z.int(),
  currency: z.string(),
  isClientPrice: z.boolean(),
  isCounterPrice: z.boolean().describe("It takes the client's counter-offer."),
  counter: z.object({ price: z.int(), declined: z.boolean() }).nullable(),
  countersLeft: z.int(),
  includes: z.array(z.enum(INCLUSIONS)),
  hourlyRate: z.int().nullable().describe('For overtime and waiting. Null means that neither costs extra.'),
  etaMin: z
    .int()
    .nullable()
    .describe("Null, like the next two, if the provider's position was unknown or no road fits."),
  distanceKm: z.number().nullable(),
  etaSource: z.enum(['road', 'estimate']).nullable(),
  noRoadFits: z.boolean().describe('Every road from the provider to the pickup is too low, narrow or weak.'),
  status: z.enum(OFFER_STATUSES),
  createdAt: isoTime,
  provider: z.object({
    name: z.string(),
    photoUrl: z.string().nullable(),
    capacityKg: z.int(),
    ratingAvg: z.number(),
    ratingCount: z.int(),
    priceKept: priceKeptSchema,
  }),
})
export type Offer = z.infer<typeof offerSchema>

export const offerFormSchema = z
  .object({
    price: optionalPriceField,
    isClientPrice: z.boolean().optional(),
    includes: z.array(choice(INCLUSIONS)).max(INCLUSIONS.length).optional(),
    hourlyRate: optionalPriceField,
    revision: z.int().optional().describe('The revision of the order that the provider saw; a stale one gets 409.'),
  })
  .refine((offer) => Boolean(offer.price) !== Boolean(offer.isClientPrice), {
    path: ['price'],
    error: issue('priceOrClientPrice'),
  })
export type TypedOfferForm = z.output<typeof offerFormSchema>
export type OfferForm = Priced<TypedOfferForm>

export const counterFormSchema = z.object({ price: priceField })
export type PriceFormSchema = z.ZodType<{ price: number }, z.input<typeof counterFormSchema>>

/** "Raise the price". Editing the order can still lower it. */
export const raiseFormSchema = (current: number | null, currency: string): PriceFormSchema =>
  pricedIn(currency, counterFormSchema).refine(({ price }) => price > (current ?? 0), {
    path: ['price'],
    error: issue('priceNotHigher', { price: current ?? 0 }),
  })

export const offerVehicleSchema = z.object({
  photoUrls: z.array(z.string()).describe('Read them like uploads.'),
  limits: vehicleLimitsSchema,
})
export type OfferVehicle = z.infer<typeof offerVehicleSchema>
