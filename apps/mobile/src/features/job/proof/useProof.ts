import type { Order, Page, Proof, ProofForm } from '@cargo/domain'
import { type Resource, revalidate, useCached } from '../../../data'
import { api } from '../../../session'
import { isOwnOrder, orderResource } from '../orders'

const proofResource = (order: Order): Resource<Page<Proof>> => ({
  key: ['proof', order.id],
  fetch: () => api.listProof({ params: { id: order.id } }),
  refreshOn: { order: order.id },
  keep: isOwnOrder(order),
})

/** Oldest first. */
export const useProof = (order: Order): Proof[] => useCached(proofResource(order)).data?.items ?? []

export async function addProof(order: Order, body: ProofForm): Promise<void> {
  await api.addProof({ params: { id: order.id }, body })
  await revalidate(proofResource(order), orderResource(order.id))
}
