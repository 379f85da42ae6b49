import { contract, type ModeratorView } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { DONE, type Router } from '../../infra/http/router'
import { recordView, type Subject } from '../../records/audit'
import type { Context } from '../../services/context'
import { decideApplication, listApplications } from './applications'
import { listAuditLog } from './audit'
import { getMarketFigures } from './figures/marketFigures'
import { listUnmetDemand } from './figures/unmetDemand'
import { listJobs, settleJob } from './jobs'
import { listPersonOrders } from './orderBriefs'
import { getOrderDossier } from './orderDossier'
import { getPersonDossier } from './personDossier'
import { getQueueCounts } from './queueCounts'
import { listReports, resolveReport } from './reportCases'
import { searchMarket } from './search'
import { liftSuspension, listSuspensions, suspendUser } from './suspensions'

/** Each of these shows people, so the reply waits for its entry in the audit log. */
function viewRoutes(route: Router, context: Context): void {
  async function logged<Reply>(
    caller: Caller,
    view: ModeratorView,
    reading: Promise<Reply>,
    subject?: Subject,
  ): Promise<Reply> {
    const reply = await reading
    await recordView(context, caller, view, subject)
    return reply
  }
  route(contract.listApplications, ({ caller, query }) =>
    logged(caller, 'listedApplications', listApplications(context, caller, query)),
  )
  route(contract.listJobs, ({ caller, query }) => logged(caller, 'listedJobs', listJobs(context, caller, query)))
  route(contract.listReports, ({ caller, query }) =>
    logged(caller, 'listedReports', listReports(context, caller, query)),
  )
  route(contract.listSuspensions, ({ caller, query }) =>
    logged(caller, 'listedSuspensions', listSuspensions(context, query)),
  )
  route(contract.listAuditLog, ({ caller, query }) => logged(caller, 'readLog', listAuditLog(context, query)))
  route(contract.searchMarket, ({ caller, body }) => logged(caller, 'searched', searchMarket(context, body.text)))
  route(contract.getPersonDossier, ({ caller, params }) =>
    logged(caller, 'viewedPerson', getPersonDossier(context, caller, params.userId), params),
  )
  route(contract.listPersonOrders, ({ caller, params, query }) =>
    logged(caller, 'viewedPerson', listPersonOrders(context, params.userId, query), params),
  )
  route(contract.getOrderDossier, ({ caller, params }) =>
    logged(caller, 'viewedOrder', getOrderDossier(context, caller, params.id), { orderId: params.id }),
  )
}

/** The gate lets only moderators through to these. An action writes its own entry, in its own transaction. */
export function moderationRoutes(route: Router, context: Context): void {
  viewRoutes(route, context)
  route(contract.getQueueCounts, ({ caller }) => getQueueCounts(context, caller))
  route(contract.getMarketFigures, ({ query }) => getMarketFigures(context, query))
  route(contract.listUnmetDemand, async ({ query }) => ({ items: await listUnmetDemand(context, query) }))

  route(contract.approveProvider, ({ caller, params, body }) =>
    decideApplication(context, caller, { ...params, ...body, status: 'approved' }),
  )
  route(contract.rejectProvider, ({ caller, params, body }) =>
    decideApplication(context, caller, { ...params, ...body, status: 'rejected' }),
  )
  route(contract.resolveReport, ({ caller, params, body }) => resolveReport(context, caller, params.id, body))
  route(contract.suspendUser, ({ caller, params, body }) =>
    suspendUser(context, caller, params.userId, body.ground).then(DONE),
  )
  route(contract.liftSuspension, ({ caller, params }) => liftSuspension(context, caller, params.userId).then(DONE))
  route(contract.completeJob, ({ caller, params }) => settleJob(context, caller, params.id, { status: 'completed' }))
  route(contract.cancelJob, ({ caller, params, body }) =>
    settleJob(context, caller, params.id, { status: 'cancelled', reason: body.reason || null }),
  )
}
