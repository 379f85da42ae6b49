import { contract } from '@cargo/domain'
import { DONE, type Router } from '../../infra/http/router'
import type { Context } from '../../services/context'
import { blockUser, listBlocks, unblockUser } from './blocks'
import { createReport } from './reports'

export function safetyRoutes(route: Router, context: Context): void {
  route(contract.listBlocks, ({ caller, query }) => listBlocks(context, caller, query))
  route(contract.blockUser, ({ caller, body }) => blockUser(context, caller, body.userId))
  route(contract.unblockUser, ({ caller, params }) => unblockUser(context, caller, params.userId).then(DONE))
  route(contract.createReport, ({ caller, body }) => createReport(context, caller, body))
}
