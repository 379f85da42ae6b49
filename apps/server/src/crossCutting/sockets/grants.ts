import type { OrderViewer } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { admitViewer, loadViewer, mayTrack, type Viewer } from '../../records/orders/access'
import { heldJobs, loadOrderRow } from '../../records/orders/orders'
import type { Context } from '../../services/context'

/** Why a socket may hear a private channel, with what it takes to check that again when the order changes. */
export type Grant =
  { type: 'order'; viewer: Viewer; standing: OrderViewer } | { type: 'location'; orderId: string | null }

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
    if (id === caller.id) return { type, orderId: null }
    const job = (await heldJobs(db, [id])).find((held) => mayTrack(held, caller.id))
    return job ? { type, orderId: job.id } : null
  }
  const viewer = await loadViewer(db, caller)
  const order = await loadOrderRow(db, id)
  const standing = order && (await admitViewer({ db, clock }, order, viewer))
  return standing ? { type, viewer, standing } : null
}
