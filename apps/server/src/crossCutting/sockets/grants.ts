import { type OrderViewer, sharesPosition } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { admitViewer, loadViewer, sideOf, type Viewer } from '../../records/orders/access'
import { heldJobs, loadOrderRow, type OrderRow } from '../../records/orders/orders'
import type { Context } from '../../services/context'

/** Why a socket may hear a private channel, with what it takes to check that again when the order changes. */
export type Grant =
  | { type: 'order'; viewer: Viewer; standing: OrderViewer }
  /** `job` is null for a provider's own position. */
  | { type: 'location'; job: OrderRow | null }

export interface PrivateChannel {
  type: 'order' | 'location'
  id: string
}

export async function grantFor(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  caller: Caller,
  { type, id }: PrivateChannel,
): Promise<Grant | null> {
  if (type === 'location') {
    if (id === caller.id) return { type, job: null }
    const job = (await heldJobs(db, [id])).find((held) => sideOf(held, caller.id) && sharesPosition(held, clock.now()))
    return job ? { type, job } : null
  }
  const viewer = await loadViewer(db, caller)
  const order = await loadOrderRow(db, id)
  const standing = order && (await admitViewer({ db, clock }, order, viewer))
  return standing ? { type, viewer, standing } : null
}
