import { contract } from '@cargo/domain'
import type { Router } from '../../infra/http/router'
import type { Context } from '../../services/context'
import { decideAmendment, listAmendments, proposeAmendment } from './amendments'
import { setHandoverCode } from './handoverCode'
import { addProof, listProof } from './proof'
import { setSharing } from './sharing'
import { answerShift, listShifts, removeShift, saveShift } from './shifts'
import { finishStop } from './stops'

export function jobRoutes(route: Router, context: Context): void {
  route(contract.finishStop, ({ caller, params }) => finishStop(context, caller, params))
  route(contract.listAmendments, ({ caller, params }) => listAmendments(context, caller, params.id))
  route(contract.proposeAmendment, ({ caller, params, body, idempotencyKey }) =>
    proposeAmendment(context, caller, { orderId: params.id, form: body, key: idempotencyKey }),
  )
  route(contract.acceptAmendment, ({ caller, params }) => decideAmendment(context, caller, params.id, 'accepted'))
  route(contract.refuseAmendment, ({ caller, params }) => decideAmendment(context, caller, params.id, 'refused'))
  route(contract.withdrawAmendment, ({ caller, params }) => decideAmendment(context, caller, params.id, 'withdrawn'))
  route(contract.listShifts, ({ caller, params }) => listShifts(context, caller, params.id))
  route(contract.saveShift, ({ caller, params, body }) => saveShift(context, caller, params, body))
  route(contract.removeShift, ({ caller, params }) => removeShift(context, caller, params))
  route(contract.confirmShift, ({ caller, params, body }) => answerShift(context, caller, params, body))
  route(contract.disputeShift, ({ caller, params, body }) => answerShift(context, caller, params, body))
  route(contract.listProof, ({ caller, params }) => listProof(context, caller, params.id))
  route(contract.addProof, ({ caller, params, body }) => addProof(context, caller, params.id, body))
  route(contract.setHandoverCode, ({ caller, params, body }) =>
    setHandoverCode(context, caller, params.id, body.wantsCode),
  )
  route(contract.shareOrder, ({ caller, params }) => setSharing(context, caller, params.id, true))
  route(contract.unshareOrder, ({ caller, params }) => setSharing(context, caller, params.id, false))
}
