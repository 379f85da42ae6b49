import {
  canProve,
  canProveLate,
  distanceKm,
  type Fix,
  LIMITS,
  type Page,
  type Proof,
  type ProofForm,
  plausibleAddedAt,
} from '@cargo/domain'
import { v7 as uuid } from 'uuid'
import type { Caller } from '../../infra/caller'
import { found, Refusal } from '../../infra/refusal'
import { fileIdOf } from '../../records/files'
import { loadJob, lockOwnOrder, otherSide, sideOf } from '../../records/orders/access'
import { hasDeletedSide, loadOrder, type OrderRecord, saveOrder, touchOrder } from '../../records/orders/orderRecord'
import { dropoffOf, type OrderRow, pickupOf } from '../../records/orders/orders'
import { insertProof, type ProofRow, proofsOf, proofView } from '../../records/orders/proofs'
import { transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { attachFiles } from '../../services/files/attachments'
import { notify } from '../../services/notifications/notify'
import { isFresh } from '../../services/presence/presence'

export async function listProof({ db, clock }: Context, caller: Caller, orderId: string): Promise<Page<Proof>> {
  const order = await loadJob({ db, clock }, caller, orderId)
  return { items: (await proofsOf(db, [orderId])).map((proof) => proofView(proof, order)) }
}

const kmFromPickup = (order: OrderRow, fix: Fix | null, now: number): number | null =>
  isFresh(fix, now) ? Math.round(distanceKm(fix, pickupOf(order)) * 100) / 100 : null

function takesLate(type: ProofForm['type'], order: OrderRecord, now: number): boolean {
  const cancelledByModerator = order.cancelledBy !== null && sideOf(order, order.cancelledBy) === null
  // The photos of a deleted client's job are erased once, so no more may follow.
  return !hasDeletedSide(order) && canProveLate(type, { ...order, cancelledByModerator }, now)
}

export async function addProof(
  context: Context,
  caller: Caller,
  orderId: string,
  { type, photoUrl, addedAt }: ProofForm,
): Promise<Proof> {
  const isArrival = type === 'arrived'
  const fix = isArrival ? await context.presence.fixOf(caller.id) : null
  return transact(context, async (tx) => {
    const { order } = await lockOwnOrder(tx, caller, { id: orderId, only: 'provider' })
    const fileId = photoUrl ? fileIdOf(photoUrl) : null
    const sameType = (await proofsOf(tx.db, [orderId])).filter((proof) => proof.type === type)
    const earlier = sameType.find((proof) => proof.fileId === fileId)
    if (earlier) return proofView(earlier, found(await loadOrder(tx.db, orderId)))
    const late = !canProve(type, { status: order.status, dropoff: dropoffOf(order) })
    if (late && !takesLate(type, found(await loadOrder(tx.db, orderId)), tx.now)) throw new Refusal('wrong_status')
    if (sameType.length >= LIMITS.proofPhotos) throw new Refusal('limit_reached')
    await attachFiles(tx, caller, { field: 'photoUrl', urls: photoUrl ? [photoUrl] : [] })

    const proof: ProofRow = {
      id: uuid(),
      orderId,
      type,
      fileId,
      distanceKm: kmFromPickup(order, fix, tx.now),
      at: tx.now,
      late,
      addedAt: isArrival ? null : plausibleAddedAt(addedAt, order.acceptedAt ?? order.createdAt, tx.now),
    }
    await insertProof(tx, proof)
    if (!isArrival) return proofView(proof, await touchOrder(tx, order))
    await notify(tx, otherSide(order, 'provider'), { type, orderId, vehicleKind: order.vehicleKind })
    return proofView(proof, await saveOrder(tx, order, { arrivedAt: tx.now }))
  })
}
