import { contract } from '@cargo/domain'
import type { Router } from '../../infra/http/router'
import type { Context } from '../../services/context'
import { acceptOffer } from './acceptance'
import { getOfferVehicle, listOfferReviews } from './bidderProfile'
import { makeOffer, withdrawOffer } from './bidding'
import { counterOffer, declineCounter } from './countering'
import { listOffers } from './listOffers'

export function offerRoutes(route: Router, context: Context): void {
  route(contract.listOffers, ({ caller, params, query }) => listOffers(context, caller, params.id, query))
  route(contract.makeOffer, ({ caller, params, body, idempotencyKey }) =>
    makeOffer(context, caller, { orderId: params.id, form: body, key: idempotencyKey }),
  )
  route(contract.counterOffer, ({ caller, params, body }) => counterOffer(context, caller, params.id, body.price))
  route(contract.declineCounter, ({ caller, params }) => declineCounter(context, caller, params.id))
  route(contract.getOfferVehicle, ({ caller, params }) => getOfferVehicle(context, caller, params.id))
  route(contract.listOfferReviews, ({ caller, params, query }) => listOfferReviews(context, caller, params.id, query))
  route(contract.acceptOffer, ({ caller, params }) => acceptOffer(context, caller, params.id))
  route(contract.withdrawOffer, ({ caller, params }) => withdrawOffer(context, caller, params.id))
}
