// These are about other people, so none of them may be kept on the device.
import {
  type AuditEntry,
  type AuditQuery,
  type DemandQuery,
  type FiguresQuery,
  type MarketFigures,
  type Order,
  type OrderBrief,
  type OrderDossier,
  type Page,
  type PersonDossier,
  type Point,
  type ProviderProfile,
  type ReportCase,
  type SearchResults,
  type Suspension,
  TIMES,
  type UnmetArea,
} from '@cargo/domain'
import type { PagedResource, Resource } from '../../data'
import { api } from '../../session'
import { nameOf } from '../shared/places'

const ORDERS_AT_A_TIME = 6

/** Pending providers, longest wait first. */
export const applicationsResource: PagedResource<Page<ProviderProfile>> = {
  key: ['applications'],
  fetchPage: (cursor) => api.listApplications({ query: { cursor } }),
  refreshOn: 'anyChange',
}

/** Open reports, longest wait first. */
export const reportsResource: PagedResource<Page<ReportCase>> = {
  key: ['reports'],
  fetchPage: (cursor) => api.listReports({ query: { cursor } }),
  refreshOn: 'anyChange',
}

export const suspensionsResource: PagedResource<Page<Suspension>> = {
  key: ['suspensions'],
  fetchPage: (cursor) => api.listSuspensions({ query: { cursor } }),
  refreshOn: 'anyChange',
}

export const jobsResource: PagedResource<Page<Order>> = {
  key: ['jobs'],
  fetchPage: (cursor) => api.listJobs({ query: { cursor } }),
  refreshOn: 'anyChange',
}

export const orderDossierResource = (id: string): Resource<OrderDossier> => ({
  key: ['orderDossier', id],
  fetch: () => api.getOrderDossier({ params: { id } }),
  refreshOn: 'anyChange',
  refreshEvery: TIMES.pollInterval,
})

export const personResource = (userId: string): Resource<PersonDossier> => ({
  key: ['person', userId],
  fetch: () => api.getPersonDossier({ params: { userId } }),
  refreshOn: 'anyChange',
})

export const personOrdersResource = (userId: string): PagedResource<Page<OrderBrief>> => ({
  key: ['personOrders', userId],
  fetchPage: (cursor) => api.listPersonOrders({ params: { userId }, query: { cursor, limit: ORDERS_AT_A_TIME } }),
  refreshOn: 'anyChange',
})

export const searchResource = (text: string): Resource<SearchResults> => ({
  key: ['search', text],
  fetch: () => api.searchMarket({ body: { text } }),
  refreshOn: 'anyChange',
})

export const auditLogResource = (
  query: Pick<AuditQuery, 'userId' | 'orderId' | 'only'>,
): PagedResource<Page<AuditEntry>> => ({
  key: ['auditLog', query],
  fetchPage: (cursor) => api.listAuditLog({ query: { ...query, cursor } }),
  refreshOn: 'anyChange',
})

export const figuresResource = (query: FiguresQuery): Resource<MarketFigures> => ({
  key: ['figures', query],
  fetch: () => api.getMarketFigures({ query }),
  refreshOn: 'anyChange',
})

export const unmetDemandResource = (query: DemandQuery): Resource<{ items: UnmetArea[] }> => ({
  key: ['unmetDemand', query],
  fetch: () => api.listUnmetDemand({ query }),
  refreshOn: 'anyChange',
})

export const areaNameResource = ({ lat, lng }: Point): Resource<string> => ({
  key: ['areaName', lat, lng],
  fetch: () => nameOf({ lat, lng }),
  refreshOn: 'never',
})
