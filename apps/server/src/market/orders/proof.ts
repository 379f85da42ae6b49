import { canProve, distanceKm, LIMITS, type Page, type Proof, type ProofForm, toIso } from '@cargo/domain'
import { v7 as uuid } from 'uuid'
import type { ProofRow } from '../../infra/database/agreementTables'
import type { Database, OrderRow } from '../../infra/database/tables'
import { found, Refusal } from '../../infra/refusal'
import { fileIdOf, fileUrlOrNull } from '../../records/files'
import { lockOwnOrder, otherSide } from '../../records/orders/access'
import {
  dropoffOf,
  hasDeletedSide,
  loadOrder,
  type OrderRecord,
  pickupOf,
  saveOrder,
} from '../../records/orders/orders'
import { type Transaction, transact } from '../../records/transaction'
import type { Caller, Context } from '../../services/context'
import { claimFiles } from '../../services/files/attachments'
import { notify } from '../../services/notifications/notify'
import { isFresh } from '../../services/presence/presence'
import { loadJob } from './jobAccess'

const proofsOf = (db: Database, orderId: string): Promise<ProofRow[]> =>
  db.selectFrom('proofs').selectAll().where('orderId', '=', orderId).orderBy('id').execute()

/** The photos are the provider's, and show the client's things, so they go with either account. */
export const proofView = (proof: ProofRow, order: OrderRecord): Proof => ({
  id: proof.id,
  orderId: proof.orderId,
  type: proof.type,
  photoUrl: hasDeletedSide(order) ? null : fileUrlOrNull(proof.fileId),
  distanceKm: proof.distanceKm,
  at: toIso(proof.at),
})

export async function listProof({ db, clock }: Context, caller: Caller, orderId: string): Promise<Page<Proof>> {
  const order = await loadJob({ db, clock }, caller, orderId)
  return { items: (await proofsOf(db, orderId)).map((proof) => proofView(proof, order)) }
}

async function kmFromPickup({ context, now }: Transaction, order: OrderRow): Promise<number | null> {
  const fix = await context.presence.fixOf(found(order.providerId))
  return isFresh(fix, now) ? Math.round(distanceKm(fix, pickupOf(order)) * 100) / 100 : null
}

export function addProof(
  context: Context,
  caller: Caller,
  orderId: string,
  { type, photoUrl }: ProofForm,
): Promise<Proof> {
  return transact(context, async (tx) => {
    const { order } = await lockOwnOrder(tx, caller, { id: orderId, only: 'provider' })
    const fileId = photoUrl ? fileIdOf(photoUrl) : null
    const sameType = (await proofsOf(tx.db, orderId)).filter((proof) => proof.type === type)
    const earlier = sameType.find((proof) => proof.fileId === fileId)
    if (earlier) return proofView(earlier, found(await loadOrder(tx.db, orderId)))
    if (!canProve(type, { status: order.status, dropoff: dropoffOf(order) })) throw new Refusal('wrong_status')
    if (sameType.length >= LIMITS.proofPhotos) throw new Refusal('limit_reached')
    await claimFiles(tx, caller, { field: 'photoUrl', urls: photoUrl ? [photoUrl] : [] })
    const isArrival = type === 'arrived'
    const proof = {
      id: uuid(),
      orderId,
      type,
      fileId,
      distanceKm: isArrival ? await kmFromPickup(tx, order) : null,
      at: tx.now,
    }
    await tx.db.insertInto('proofs').values(proof).execute()
    if (isArrival) await notify(tx, otherSide(order, 'provider'), { type, orderId, vehicleKind: order.vehicleKind })
    return proofView(proof, await saveOrder(tx, order, isArrival ? { arrivedAt: tx.now } : {}))
  })
}
