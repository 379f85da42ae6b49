import { type Proof, toIso } from '@cargo/domain'
import type { Database } from '../../infra/database/tables'
import { codecOf, type Row } from '../codec'
import { fileUrlOrNull } from '../files'
import type { Transaction } from '../transaction'
import { hasDeletedSide, type OrderRecord } from './orderRecord'

const proofs = codecOf<'proofs'>({ late: 'flag' })

export type ProofRow = Row<'proofs'>

export const proofsOf = async (db: Database, orderIds: string[]): Promise<ProofRow[]> =>
  (await db.selectFrom('proofs').selectAll().where('orderId', 'in', orderIds).orderBy('id').execute()).map(
    proofs.decode,
  )

export async function insertProof({ db }: Transaction, proof: ProofRow): Promise<void> {
  await db.insertInto('proofs').values(proofs.encode(proof)).execute()
}

/** The provider took the photos and they show the client's things, so deleting either account hides them. */
export const proofView = (proof: ProofRow, order: OrderRecord): Proof => ({
  id: proof.id,
  orderId: proof.orderId,
  type: proof.type,
  photoUrl: hasDeletedSide(order) ? null : fileUrlOrNull(proof.fileId),
  distanceKm: proof.distanceKm,
  at: toIso(proof.at),
  late: proof.late,
  addedAt: proof.addedAt === null ? null : toIso(proof.addedAt),
})
