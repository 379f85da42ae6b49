import type { Amendment } from '@cargo/domain'
import { useCached } from '../../../data'
import { api } from '../../../session'

/** Oldest first. */
export const useAmendments = (id: string): Amendment[] =>
  useCached(['amendments', id], () => api.listAmendments({ params: { id } })).data?.items ?? []
