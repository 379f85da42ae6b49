import type { FastifyInstance } from 'fastify'
import type { Context } from '../context'
import { makeScopePublic } from '../http/gate'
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
