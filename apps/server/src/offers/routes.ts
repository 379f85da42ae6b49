import { contract } from '@cargo/domain'
import type { Context } from '../context'
import type { Router } from '../http/router'
import { acceptOffer } from './acceptance'
import { makeOffer, withdrawOffer } from './bidding'
import { listOffers } from './listOffers'

export function offerRoutes(route: Router, context: Context): void {
  route(contract.listOffers, ({ caller, params, query }) => listOffers(context, caller, params.id, query))
  route(contract.makeOffer, ({ caller, params, body, idempotencyKey }) =>
    makeOffer(context, caller, { orderId: params.id, form: body, key: idempotencyKey }),
  )
  route(contract.acceptOffer, ({ caller, params }) => acceptOffer(context, caller, params.id))
  route(contract.withdrawOffer, ({ caller, params }) => withdrawOffer(context, caller, params.id))
}
