import { contract } from '@cargo/domain'
import type { Context } from '../context'
import type { Router } from '../http/router'
import { getPriceGuide } from './priceGuide'

export function priceGuideRoutes(route: Router, context: Context): void {
  route(contract.getPriceGuide, async ({ query }) => ({ guide: await getPriceGuide(context, query) }))
}
