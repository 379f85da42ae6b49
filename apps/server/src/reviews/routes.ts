import { contract } from '@cargo/domain'
import type { Context } from '../context'
import type { Router } from '../http/router'
import { saveReview } from './saveReview'

export function reviewRoutes(route: Router, context: Context): void {
  route(contract.saveReview, ({ caller, params, body }) => saveReview(context, caller, params.id, body))
}
