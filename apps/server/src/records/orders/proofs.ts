import { type Proof, toIso } from '@cargo/domain'
import type { ProofRow } from '../../infra/database/agreementTables'
import type { Database } from '../../infra/database/tables'
import { fileUrlOrNull } from '../files'
import { hasDeletedSide, type OrderRecord } from './orderRecord'

export const proofsOf = (db: Database, orderId: string): Promise<ProofRow[]> =>
  db.selectFrom('proofs').selectAll().where('orderId', '=', orderId).orderBy('id').execute()

/** The provider took the photos and they show the client's things, so deleting either account hides them. */
export const proofView = (proof: ProofRow, order: OrderRecord): Proof => ({
  id: proof.id,
  orderId: proof.orderId,
  type: proof.type,
  photoUrl: hasDeletedSide(order) ? null : fileUrlOrNull(proof.fileId),
  distanceKm: proof.distanceKm,
  at: toIso(proof.at),
})
