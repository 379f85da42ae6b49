import type { FastifyInstance } from 'fastify'
import { makeScopePublic } from '../../infra/http/gate'
import type { Context } from '../../services/context'
import { appLinks } from './appLinks'
import { deletionPage } from './deletionPage'
import { legalPages } from './legalPages'
import { trackingPage } from './tracking/trackingPage'

export async function pageRoutes(scope: FastifyInstance, context: Context): Promise<void> {
  makeScopePublic(scope)
  legalPages(scope, context.settings)
  deletionPage(scope, context)
  trackingPage(scope, context)
  appLinks(scope, context.settings)
}
