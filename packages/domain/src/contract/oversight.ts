import { z } from 'zod'
import { choice } from '../input/common'
import { text } from '../input/text'
import { auditEntrySchema } from '../oversight/audit'
import {
  orderBriefSchema,
  orderDossierSchema,
  personDossierSchema,
  queueCountsSchema,
  searchResultsSchema,
} from '../oversight/dossiers'
import { marketFiguresSchema, PERIODS, unmetAreaSchema } from '../oversight/figures'
import { SUSPENSION_GROUNDS } from '../safety/report'
import { VEHICLE_KINDS } from '../vehicles/kinds'
import { done, type Endpoints, idParams, pageOf, pageQuery, userParams } from './endpoint'

export const SEARCH_LENGTH = { min: 2, max: 200 }

const auditQuery = pageQuery.extend({
  userId: z.uuid().optional().describe('Entries about this person, or by them.'),
  orderId: z.uuid().optional(),
  only: choice(['actions']).optional().describe('Leaves out views.'),
})
export type AuditQuery = z.output<typeof auditQuery>

const demandQuery = z.object({ period: choice(PERIODS).default('month'), kind: choice(VEHICLE_KINDS).optional() })
export type DemandQuery = z.output<typeof demandQuery>

const figuresQuery = demandQuery.extend({
  today: z.iso.date().startsWith('2').optional().describe("The last day, by the caller's calendar. Default: by UTC."),
})
export type FiguresQuery = z.output<typeof figuresQuery>

export const oversightEndpoints = {
  getQueueCounts: {
    method: 'GET',
    path: '/moderation/counts',
    summary: 'Count pending providers, urgent jobs and open reports',
    access: 'moderator',
    reply: queueCountsSchema,
  },
  // A POST, so that numbers and names stay out of proxies' logs.
  searchMarket: {
    method: 'POST',
    path: '/moderation/search',
    summary: 'Find people by phone, name or plate, and orders by number',
    access: 'moderator',
    body: z.object({ text: text(SEARCH_LENGTH) }),
    reply: searchResultsSchema,
  },
  getPersonDossier: {
    method: 'GET',
    path: '/moderation/users/:userId',
    summary: "Read a person's profile, vehicle, documents, reports and suspension",
    access: 'moderator',
    params: userParams,
    reply: personDossierSchema,
  },
  listPersonOrders: {
    method: 'GET',
    path: '/moderation/users/:userId/orders',
    summary: "List a person's orders and jobs, newest first",
    access: 'moderator',
    params: userParams,
    query: pageQuery,
    reply: pageOf(orderBriefSchema),
  },
  suspendUser: {
    method: 'PUT',
    path: '/moderation/suspensions/:userId',
    summary: 'Suspend an account and bar its number',
    access: 'moderator',
    params: userParams,
    body: z.object({ ground: choice(SUSPENSION_GROUNDS).default('other') }),
    reply: done,
  },
  getOrderDossier: {
    method: 'GET',
    path: '/moderation/orders/:id',
    summary: 'Read any order, with its parties and history',
    access: 'moderator',
    params: idParams,
    reply: orderDossierSchema,
  },
  listAuditLog: {
    method: 'GET',
    path: '/moderation/log',
    summary: 'List what moderators did and looked at, newest first',
    access: 'moderator',
    query: auditQuery,
    reply: pageOf(auditEntrySchema),
  },
  getMarketFigures: {
    method: 'GET',
    path: '/moderation/figures',
    summary: 'Chart orders, the share filled, the time to a first offer and SMS sent',
    access: 'moderator',
    query: figuresQuery,
    reply: marketFiguresSchema,
  },
  listUnmetDemand: {
    method: 'GET',
    path: '/moderation/unmet-demand',
    summary: 'List the 50 areas where most orders found no provider',
    access: 'moderator',
    query: demandQuery,
    reply: z.object({ items: z.array(unmetAreaSchema) }),
  },
} as const satisfies Endpoints
