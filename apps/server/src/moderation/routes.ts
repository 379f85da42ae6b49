import { contract } from '@cargo/domain'
import type { Context } from '../context'
import type { Router } from '../http/router'
import { decideApplication, listApplications } from './applications'
import { listJobs, settleJob } from './jobs'

/** The gate lets only moderators through to these. */
export function moderationRoutes(route: Router, context: Context): void {
  route(contract.listApplications, ({ caller, query }) => listApplications(context, caller, query))
  route(contract.approveProvider, ({ caller, params, body }) =>
    decideApplication(context, caller, { ...params, ...body, status: 'approved' }),
  )
  route(contract.rejectProvider, ({ caller, params, body }) =>
    decideApplication(context, caller, { ...params, ...body, status: 'rejected' }),
  )
  route(contract.listJobs, ({ caller, query }) => listJobs(context, caller, query))
  route(contract.completeJob, ({ caller, params }) => settleJob(context, caller, params.id, { status: 'completed' }))
  route(contract.cancelJob, ({ caller, params, body }) =>
    settleJob(context, caller, params.id, {
      status: 'cancelled',
      cancelledBy: caller.id,
      cancelReason: body.reason || null,
    }),
  )
}
