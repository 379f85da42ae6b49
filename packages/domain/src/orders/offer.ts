import { z } from 'zod'
import { isoTime } from '../input/common'
import { issue } from '../input/issue'
import { optionalWholeNumber } from '../input/wholeNumber'
import { PRICE_RANGE } from './price'

export const OFFER_STATUSES = ['pending', 'accepted', 'declined', 'withdrawn'] as const
export type OfferStatus = (typeof OFFER_STATUSES)[number]

export const offerSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  providerId: z.string(),
  price: z.int().describe('Per shift when the order is priced by the shift.'),
  total: z.int(),
  currency: z.string(),
  isClientPrice: z.boolean(),
  etaMin: z.int(),
  distanceKm: z.number(),
  etaSource: z.enum(['road', 'estimate']),
  status: z.enum(OFFER_STATUSES),
  createdAt: isoTime,
  provider: z.object({
    name: z.string(),
    photoUrl: z.string().nullable(),
    capacityKg: z.int(),
    ratingAvg: z.number(),
    ratingCount: z.int(),
  }),
})
export type Offer = z.infer<typeof offerSchema>

export const offerFormSchema = z
  .object({
    price: optionalWholeNumber(PRICE_RANGE),
    isClientPrice: z.boolean().optional(),
    revision: z.int().optional().describe('The revision of the order that the provider saw; a stale one gets 409.'),
  })
  .refine((offer) => Boolean(offer.price) !== Boolean(offer.isClientPrice), {
    path: ['price'],
    error: issue('priceOrClientPrice'),
  })
export type OfferForm = z.output<typeof offerFormSchema>
