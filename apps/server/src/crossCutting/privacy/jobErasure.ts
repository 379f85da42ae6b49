import type { Transaction } from '../../records/transaction'

/** Takes a user's words and photos out of what was asked and recorded on their orders. Prices and hours stay. */
export async function eraseFromJobRecords({ db, now }: Transaction, userId: string): Promise<void> {
  const ordersAs = (side: 'client' | 'provider') => db.selectFrom('orders').select('id').where(`${side}Id`, '=', userId)
  const askedAbout = db.selectFrom('questions').select('orderId').where('providerId', '=', userId)
  await db.deleteFrom('pushOutbox').where('type', '=', 'question').where('orderId', 'in', askedAbout).execute()
  await db.deleteFrom('questions').where('providerId', '=', userId).execute()
  await db.deleteFrom('questions').where('orderId', 'in', ordersAs('client')).execute()
  await db.updateTable('shifts').set({ disputeReason: null }).where('orderId', 'in', ordersAs('client')).execute()
  for (const side of ['client', 'provider'] as const) {
    await db
      .updateTable('amendments')
      .set({ reason: '' })
      .where('proposedBy', '=', side)
      .where('orderId', 'in', ordersAs(side))
      .execute()
    const photos = db
      .selectFrom('proofs')
      .select('fileId')
      .where('orderId', 'in', ordersAs(side))
      .$narrowType<{ fileId: string }>()
    await db.updateTable('files').set({ checkAt: now }).where('id', 'in', photos).execute()
    await db.updateTable('proofs').set({ fileId: null }).where('orderId', 'in', ordersAs(side)).execute()
  }
}
