import type { Page, ReportCase } from '@cargo/domain'
import { type Paged, usePaged } from '../../../data'
import { api } from '../../../session'

/** Open reports, longest wait first. */
export const useReports = (): Paged<Page<ReportCase>> =>
  usePaged(['reports'], (cursor) => api.listReports({ query: { cursor } }))
