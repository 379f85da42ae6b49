import { contract } from '@cargo/domain'
import type { Context } from '../context'
import { DONE, type Router } from '../http/router'
import { decideApplication, listApplications } from './applications'
import { listJobs, settleJob } from './jobs'
import { listReports, resolveReport } from './reportCases'
import { liftSuspension, listSuspensions } from './suspensions'

/** The gate lets only moderators through to these. */
export function moderationRoutes(route: Router, context: Context): void {
  route(contract.listApplications, ({ caller, query }) => listApplications(context, caller, query))
  route(contract.approveProvider, ({ caller, params, body }) =>
    decideApplication(context, caller, { ...params, ...body, status: 'approved' }),
  )
  route(contract.rejectProvider, ({ caller, params, body }) =>
    decideApplication(context, caller, { ...params, ...body, status: 'rejected' }),
  )
  route(contract.listReports, ({ caller, query }) => listReports(context, caller, query))
  route(contract.resolveReport, ({ caller, params, body }) => resolveReport(context, caller, params.id, body))
  route(contract.listSuspensions, ({ query }) => listSuspensions(context, query))
  route(contract.liftSuspension, ({ params }) => liftSuspension(context, params.userId).then(DONE))
  route(contract.listJobs, ({ caller, query }) => listJobs(context, caller, query))
  route(contract.completeJob, ({ caller, params }) => settleJob(context, caller, params.id, { status: 'completed' }))
  route(contract.cancelJob, ({ caller, params, body }) =>
    settleJob(context, caller, params.id, {
      status: 'cancelled',
      reason: body.reason || null,
    }),
  )
}
