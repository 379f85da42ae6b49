import { canProve, distanceKm, type Fix, LIMITS, type Page, type Proof, type ProofForm } from '@cargo/domain'
import { v7 as uuid } from 'uuid'
import type { Caller } from '../../infra/caller'
import { found, Refusal } from '../../infra/refusal'
import { fileIdOf } from '../../records/files'
import { loadJob, lockOwnOrder, otherSide } from '../../records/orders/access'
import { loadOrder, saveOrder, touchOrder } from '../../records/orders/orderRecord'
import { dropoffOf, type OrderRow, pickupOf } from '../../records/orders/orders'
import { proofsOf, proofView } from '../../records/orders/proofs'
import { transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { attachFiles } from '../../services/files/attachments'
import { notify } from '../../services/notifications/notify'
import { isFresh } from '../../services/presence/presence'

export async function listProof({ db, clock }: Context, caller: Caller, orderId: string): Promise<Page<Proof>> {
  const order = await loadJob({ db, clock }, caller, orderId)
  return { items: (await proofsOf(db, orderId)).map((proof) => proofView(proof, order)) }
}

const kmFromPickup = (order: OrderRow, fix: Fix | null, now: number): number | null =>
  isFresh(fix, now) ? Math.round(distanceKm(fix, pickupOf(order)) * 100) / 100 : null

export async function addProof(
  context: Context,
  caller: Caller,
  orderId: string,
  { type, photoUrl }: ProofForm,
): Promise<Proof> {
  const isArrival = type === 'arrived'
  const fix = isArrival ? await context.presence.fixOf(caller.id) : null
  return transact(context, async (tx) => {
    const { order } = await lockOwnOrder(tx, caller, { id: orderId, only: 'provider' })
    const fileId = photoUrl ? fileIdOf(photoUrl) : null
    const sameType = (await proofsOf(tx.db, orderId)).filter((proof) => proof.type === type)
    const earlier = sameType.find((proof) => proof.fileId === fileId)
    if (earlier) return proofView(earlier, found(await loadOrder(tx.db, orderId)))
    if (!canProve(type, { status: order.status, dropoff: dropoffOf(order) })) throw new Refusal('wrong_status')
    if (sameType.length >= LIMITS.proofPhotos) throw new Refusal('limit_reached')
    await attachFiles(tx, caller, { field: 'photoUrl', urls: photoUrl ? [photoUrl] : [] })

    const proof = {
      id: uuid(),
      orderId,
      type,
      fileId,
      distanceKm: kmFromPickup(order, fix, tx.now),
      at: tx.now,
    }
    await tx.db.insertInto('proofs').values(proof).execute()
    if (!isArrival) return proofView(proof, await touchOrder(tx, order))
    await notify(tx, otherSide(order, 'provider'), { type, orderId, vehicleKind: order.vehicleKind })
    return proofView(proof, await saveOrder(tx, order, { arrivedAt: tx.now }))
  })
}
