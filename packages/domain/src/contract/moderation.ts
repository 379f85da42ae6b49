import { z } from 'zod'
import { choice } from '../input/common'
import { text } from '../input/text'
import { LIMITS } from '../limits'
import { orderSchema } from '../orders/order'
import { optionalReasonSchema } from '../orders/orderForm'
import { providerProfileSchema } from '../providers/profile'
import { type Endpoints, idParams, pageOf, pageQuery, userParams } from './endpoint'

const decisionSchema = z.object({
  revision: z.int().optional().describe('The revision of the profile that the moderator saw; a stale one gets 409.'),
})
export const rejectionSchema = decisionSchema.extend({ reason: text({ min: 1, ...LIMITS.reason }) })

const jobsQuery = pageQuery.extend({ only: choice(['help']).optional() })
export type JobsQuery = z.output<typeof jobsQuery>

export const moderationEndpoints = {
  listApplications: {
    method: 'GET',
    path: '/moderation/providers',
    summary: 'List pending providers, longest wait first',
    access: 'moderator',
    query: pageQuery,
    reply: pageOf(providerProfileSchema),
  },
  approveProvider: {
    method: 'POST',
    path: '/moderation/providers/:userId/approve',
    summary: 'Approve a provider',
    access: 'moderator',
    params: userParams,
    body: decisionSchema,
    reply: providerProfileSchema,
  },
  rejectProvider: {
    method: 'POST',
    path: '/moderation/providers/:userId/reject',
    summary: 'Reject a provider, with a reason',
    access: 'moderator',
    params: userParams,
    body: rejectionSchema,
    reply: providerProfileSchema,
  },
  listJobs: {
    method: 'GET',
    path: '/moderation/orders',
    summary: 'List unfinished jobs: calls for help, then overdue jobs, then the rest as they fall due',
    access: 'moderator',
    query: jobsQuery,
    reply: pageOf(orderSchema),
  },
  completeJob: {
    method: 'POST',
    path: '/moderation/orders/:id/complete',
    summary: 'Complete a stuck job',
    access: 'moderator',
    params: idParams,
    reply: orderSchema,
  },
  cancelJob: {
    method: 'POST',
    path: '/moderation/orders/:id/cancel',
    summary: 'Cancel a stuck job',
    access: 'moderator',
    params: idParams,
    body: optionalReasonSchema,
    reply: orderSchema,
  },
} as const satisfies Endpoints
