import { contract } from '@cargo/domain'
import type { Router } from '../../infra/http/router'
import type { Context } from '../../services/context'
import { rateClient } from './rateClient'
import { saveReview } from './saveReview'

export function reviewRoutes(route: Router, context: Context): void {
  route(contract.rateClient, ({ caller, params, body }) => rateClient(context, caller, params.id, body.stars))
  route(contract.saveReview, ({ caller, params, body }) => saveReview(context, caller, params.id, body))
}
