import { z } from 'zod'
import { isoTime } from '../input/common'
import { jobDetailsSchema } from '../vehicles/details'
import { INCLUSIONS } from '../vehicles/inclusions'
import { VEHICLE_KINDS } from '../vehicles/kinds'
import { offerSchema } from './offer'
import { PRICING_MODES } from './orderForm'
import { orderPlaceSchema } from './orderPlace'
import { billSchema } from './price'
import { reviewSchema } from './review'
import type { Timing } from './schedule'
import { ORDER_STATUSES, type OrderStatus } from './status'
import { stopSchema } from './stop'

const partySchema = z.object({
  name: z.string(),
  photoUrl: z.string().nullable(),
  phone: z.string().nullable().describe('From acceptance until a day after the end.'),
  deleted: z.boolean().describe('Show "Deleted user". A deleted client leaves no places, description or photos.'),
  suspended: z.boolean().describe('Suspended before the order ended, and not restored since.'),
})
export type Party = z.infer<typeof partySchema>

const ORDER_VIEWERS = ['client', 'provider', 'bidder', 'moderator'] as const
/** The caller's relation to an order. A bidder is a provider whom an open order matches. */
export type OrderViewer = (typeof ORDER_VIEWERS)[number]

export const orderSchema = z.object({
  id: z.string(),
  viewer: z.enum(ORDER_VIEWERS),
  version: z.int().describe('A copy with a lower version is older.'),
  revision: z.int().describe('Grows when the client edits the order.'),
  clientId: z.string(),
  vehicleKind: z.enum(VEHICLE_KINDS),
  pickup: orderPlaceSchema,
  dropoff: orderPlaceSchema.nullable(),
  stops: z.array(stopSchema),
  details: jobDetailsSchema,
  scheduledAt: isoTime.describe('For an order for "now", the time of posting.'),
  isBooking: z.boolean(),
  description: z.string(),
  weightKg: z.int().nullable(),
  photoUrls: z.array(z.string()),
  pricingMode: z.enum(PRICING_MODES),
  shiftCount: z.int().nullable(),
  clientPrice: z.int().nullable(),
  currency: z.string(),
  timeZone: z.string(),
  status: z.enum(ORDER_STATUSES),
  acceptedOfferId: z.string().nullable(),
  providerId: z.string().nullable(),
  agreedPrice: z.int().nullable(),
  agreedTotal: z.int().nullable().describe("The bill's total."),
  bill: billSchema.nullable(),
  includes: z.array(z.enum(INCLUSIONS)),
  hourlyRate: z.int().nullable(),
  amendmentFrom: z.enum(['client', 'provider']).nullable().describe('Whose proposed change waits for an answer.'),
  shiftsToConfirm: z.int(),
  shiftsToCorrect: z.int().describe('Days that the client disputes.'),
  unansweredCount: z.int().describe('Questions.'),
  arrivedAt: isoTime.nullable(),
  wantsCode: z.boolean(),
  handoverCode: z.string().nullable().describe('For the client alone, like `sharePath`.'),
  codeTriesLeft: z.int(),
  sharePath: z.string().nullable(),
  clientRating: z
    .object({ ratingAvg: z.number(), ratingCount: z.int() })
    .describe('What providers think of the client.'),
  clientReview: z.object({ stars: z.int(), createdAt: isoTime }).nullable().describe("For the job's provider alone."),
  completedByModerator: z.boolean(),
  cancelledBy: z.string().nullable().describe('A user id.'),
  cancelledByRole: z.enum(['client', 'provider', 'moderator']).nullable(),
  cancelReason: z.string().nullable(),
  helpRequestedAt: isoTime.nullable(),
  helpReason: z.string().nullable().describe('Null until you ask for help. A moderator reads both sides’ reasons.'),
  helpCalls: z
    .array(z.object({ side: z.enum(['client', 'provider']), reason: z.string() }))
    .describe('The same reasons, each with its author.'),
  delayed: z.boolean().describe('The provider is still on an earlier job.'),
  offShift: z.boolean().describe("A hire is between shifts, so the provider's position is hidden."),
  hasLink: z.boolean().describe('The client has made a tracking link.'),
  unseen: z.boolean().describe('It was ended by someone else, and you have not looked at it since.'),
  createdAt: isoTime,
  editedAt: isoTime.nullable(),
  expiresAt: isoTime,
  acceptedAt: isoTime.nullable(),
  completedAt: isoTime.nullable(),
  endedAt: isoTime.nullable(),
  client: partySchema.nullable().describe('Null for a bidder.'),
  provider: partySchema.extend({ plate: z.string(), ratingAvg: z.number(), ratingCount: z.int() }).nullable(),
  alertedCount: z.int().describe('Providers alerted. For the client alone, like `offerCount`.'),
  offerCount: z.int().describe('Pending offers.'),
  chatOpen: z.boolean().describe('False too once either side has blocked the other.'),
  unreadCount: z.int(),
  review: reviewSchema.nullable(),
})
export type Order = z.infer<typeof orderSchema>

export const feedOrderSchema = orderSchema.extend({
  distanceKm: z
    .number()
    .nullable()
    .describe("To the pickup in a straight line. Null if the caller's position is unknown."),
  clashes: z.boolean().describe('The provider holds another job at that time.'),
  myOffer: offerSchema.nullable().describe("The caller's pending offer."),
})
export type FeedOrder = z.infer<typeof feedOrderSchema>

/** The fields of an order that `clashes` needs. */
export const timingOf = (order: Order): Timing & { status: OrderStatus } => ({
  status: order.status,
  isBooking: order.isBooking,
  shiftCount: order.shiftCount,
  timeZone: order.timeZone,
  startsAt: Date.parse(order.isBooking ? order.scheduledAt : (order.acceptedAt ?? order.scheduledAt)),
})

/** Whether to ask for a review. Nobody would read one of a provider who has deleted their account. */
export const awaitsReview = ({ viewer, status, review, provider }: Order): boolean =>
  viewer === 'client' && status === 'completed' && !review && !provider?.deleted

/** A number that is short enough to read out. An id starts with a timestamp, so its random end is used. */
export const receiptNumber = (orderId: string): string => orderId.slice(-8).toUpperCase()
