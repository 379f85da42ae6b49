import { z } from 'zod'
import { ROLES } from '../accounts/user'
import { isoTime } from '../input/common'
import { orderSchema } from '../orders/order'
import { billSchema } from '../orders/price'
import { ORDER_STATUSES } from '../orders/status'
import { providerProfileSchema } from '../providers/profile'
import { accountSchema, reportSchema, verdictSchema } from '../safety/report'
import { VEHICLE_KINDS } from '../vehicles/kinds'

const foundPersonSchema = accountSchema.extend({
  vehicle: z.object({ kind: z.enum(VEHICLE_KINDS), plate: z.string() }).nullable(),
  suspended: z.boolean(),
})
export type FoundPerson = z.infer<typeof foundPersonSchema>

export const orderBriefSchema = z.object({
  id: z.string(),
  clientId: z.string(),
  vehicleKind: z.enum(VEHICLE_KINDS),
  status: z.enum(ORDER_STATUSES),
  hasDropoff: z.boolean(),
  createdAt: isoTime,
  agreedTotal: z.int().nullable(),
  bill: billSchema.nullable(),
  currency: z.string(),
})
export type OrderBrief = z.infer<typeof orderBriefSchema>

export const searchResultsSchema = z.object({
  people: z.array(foundPersonSchema),
  hasMorePeople: z.boolean(),
  orders: z.array(orderBriefSchema),
})
export type SearchResults = z.infer<typeof searchResultsSchema>

export const personDossierSchema = accountSchema.extend({
  photoUrl: z.string().nullable(),
  roles: z.array(z.enum(ROLES)),
  city: z.string(),
  createdAt: isoTime,
  suspendedAt: isoTime.nullable(),
  clientRating: orderSchema.shape.clientRating,
  profile: providerProfileSchema.nullable(),
  reports: z
    .array(reportSchema.extend({ reporter: accountSchema, verdict: verdictSchema.nullable() }))
    .describe('The latest 20 about this person.'),
})
export type PersonDossier = z.infer<typeof personDossierSchema>

const historyStepSchema = z.object({
  type: z.enum([
    'posted',
    'edited',
    'offered',
    'accepted',
    'arrived',
    'help',
    'suspended',
    'completed',
    'cancelled',
    'expired',
  ]),
  at: isoTime,
  offer: z.object({ provider: accountSchema, total: z.int() }).nullable(),
  side: z.enum(['client', 'provider']).nullable().describe('Who asked for help, or was suspended.'),
  moderator: accountSchema.nullable().describe('Who took the step, if a moderator did.'),
})
export type HistoryStep = z.infer<typeof historyStepSchema>

export const orderDossierSchema = z.object({
  order: orderSchema,
  client: accountSchema,
  provider: accountSchema.nullable(),
  history: z.array(historyStepSchema).describe('Oldest first, with the first 50 offers.'),
})
export type OrderDossier = z.infer<typeof orderDossierSchema>

export const QUEUE_COUNT_CAP = 100
const queueCount = z.int().describe(`Stops at ${QUEUE_COUNT_CAP}.`)
export const queueCountsSchema = z.object({ applications: queueCount, urgentJobs: queueCount, reports: queueCount })
export type QueueCounts = z.infer<typeof queueCountsSchema>
