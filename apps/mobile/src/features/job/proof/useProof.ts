import type { Order, Page, Proof, ProofForm } from '@cargo/domain'
import { type Resource, readCached, revalidate, useCached, writeCached } from '../../../data'
import { api } from '../../../session'
import { isOwnOrder, orderResource } from '../orders/resources'

const proofResource = (id: string, keep: boolean): Resource<Page<Proof>> => ({
  key: ['proof', id],
  fetch: () => api.listProof({ params: { id } }),
  refreshOn: { order: id },
  keep,
})

/** Oldest first. */
export const useProof = (order: Order): Proof[] =>
  useCached(proofResource(order.id, isOwnOrder(order))).data?.items ?? []

export async function addProof({ id }: Pick<Order, 'id'>, body: ProofForm): Promise<void> {
  const added = await api.addProof({ params: { id }, body })
  const resource = proofResource(id, true)
  // A photo leaves the outbox now, and must not vanish if the signal goes before the list is read again.
  const others = readCached(resource)?.items.filter((proof) => proof.id !== added.id) ?? []
  writeCached(resource, { items: [...others, added] })
  await revalidate(resource, orderResource(id))
}
