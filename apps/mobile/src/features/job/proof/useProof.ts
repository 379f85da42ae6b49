import type { Proof, ProofForm } from '@cargo/domain'
import { revalidate, useCached } from '../../../data'
import { api } from '../../../session'

/** Oldest first. */
export const useProof = (id: string): Proof[] =>
  useCached(['proof', id], () => api.listProof({ params: { id } })).data?.items ?? []

export async function addProof(id: string, body: ProofForm): Promise<void> {
  await api.addProof({ params: { id }, body })
  await Promise.all([revalidate('proof', id), revalidate('order', id)])
}
