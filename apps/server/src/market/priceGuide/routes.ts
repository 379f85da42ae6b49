import { contract } from '@cargo/domain'
import type { Router } from '../../infra/http/router'
import type { Context } from '../../services/context'
import { getPriceGuide } from './priceGuide'

export function priceGuideRoutes(route: Router, context: Context): void {
  route(contract.getPriceGuide, async ({ query }) => ({ guide: await getPriceGuide(context, query) }))
}
