import { setImmediate as nextTurn } from 'node:timers/promises'
import { DAY } from '@cargo/domain'
import { sql } from 'kysely'
import { inBatches } from '../../infra/batches'
import { orders } from '../../records/orders/orders'
import { updateUser } from '../../records/people/users'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { removeUnusedFiles } from '../../services/files/attachments'
import { eraseFromJobRecords } from './jobErasure'

/** How long an open report can hold erasure up. A day short of the promised 30, to leave room for downtime. */
const LONGEST_HOLD = 29 * DAY

/** Other people keep the jobs that they shared with this user, with nothing that the user wrote or uploaded. */
async function eraseFromOrders({ db }: Transaction, userId: string): Promise<void> {
  const posted = db.selectFrom('orders').select('id').where('clientId', '=', userId)
  const involved = db
    .selectFrom('orders')
    .select('id')
    .where((order) => order('clientId', '=', userId).or('providerId', '=', userId))
  await db.deleteFrom('pushOutbox').where('orderId', 'in', involved).execute()
  await db.deleteFrom('orderPhotos').where('orderId', 'in', posted).execute()
  await db.deleteFrom('orders').where('clientId', '=', userId).where('providerId', 'is', null).execute()
  await db
    .updateTable('orders')
    .set({
      pickupAddress: '',
      pickupLat: 0,
      pickupLng: 0,
      dropoffAddress: sql`case when "dropoffAddress" is not null then '' end`,
      dropoffLat: null,
      dropoffLng: null,
      description: '',
      priceArea: null,
      clientHelpReason: null,
      ...orders.encode({ stops: [], pickupDirections: {}, dropoffDirections: {}, details: {} }),
    })
    .where('clientId', '=', userId)
    .execute()
  const shared = db.updateTable('orders').where('id', 'in', involved)
  await shared.set({ plate: null, providerHelpReason: null }).where('providerId', '=', userId).execute()
  await shared.set({ cancelReason: null }).where('cancelledBy', '=', userId).execute()
  await db.deleteFrom('messages').where('senderId', '=', userId).execute()
  await db.deleteFrom('offers').where('providerId', '=', userId).where('status', '!=', sql.lit('accepted')).execute()
  await db.updateTable('reviews').set({ text: '' }).where('clientId', '=', userId).execute()
}

/** What remains of the user is a random id, which other people's history points to. */
async function eraseUser(tx: Transaction, userId: string): Promise<void> {
  const { db } = tx
  await eraseFromJobRecords(tx, userId)
  await eraseFromOrders(tx, userId)
  await db.deleteFrom('places').where('userId', '=', userId).execute()
  await db
    .deleteFrom('favourites')
    .where((favourite) => favourite('userId', '=', userId).or('providerId', '=', userId))
    .execute()
  await db.deleteFrom('profiles').where('userId', '=', userId).execute()
  await db.deleteFrom('locationPings').where('providerId', '=', userId).execute()
  await db
    .deleteFrom('blocks')
    .where((block) => block('blockerId', '=', userId).or('blockedId', '=', userId))
    .execute()
  await db.deleteFrom('reports').where('accusedId', '=', userId).execute()
  await db.updateTable('reports').set({ reason: '' }).where('reporterId', '=', userId).execute()
  await db.deleteFrom('idempotencyKeys').where('userId', '=', userId).execute()
  await db.updateTable('files').set({ checkAt: tx.now }).where('ownerId', '=', userId).execute()
  await updateUser(tx, userId, {
    name: '',
    removedName: null,
    photoId: null,
    city: '',
    isClient: false,
    isProvider: false,
    activeRole: null,
    notifications: {},
    clientStarSum: 0,
    clientRatingCount: 0,
  })
}

export async function eraseDeletedUsers(context: Context): Promise<void> {
  const { db, clock, engine } = context
  const underReport = db.selectFrom('reports').select('accusedId').where('resolvedAt', 'is', null)
  const due = await db
    .selectFrom('users')
    .select('id')
    .where('eraseAt', '<=', clock.now())
    .where((user) => user('id', 'not in', underReport).or('eraseAt', '<=', clock.now() - LONGEST_HOLD))
    .execute()
  if (due.length === 0) return
  for (const { id } of due) {
    await transact(context, (tx) => eraseUser(tx, id))
    await nextTurn()
  }
  await removeUnusedFiles(context)
  if (!(await engine.scrub(db))) return
  // `eraseAt` is cleared last, so that an interrupted erasure runs again.
  for (const ids of inBatches(due.map(({ id }) => id)))
    await db.updateTable('users').set({ eraseAt: null }).where('id', 'in', ids).execute()
}
