import { type Block, HELD_STATUSES, LIMITS, type Page, type PageQuery, TIMES, toIso } from '@cargo/domain'
import { type Database, flag } from '../../infra/database/tables'
import { toPage } from '../../infra/paging'
import { found, Refusal } from '../../infra/refusal'
import { acquaintance } from '../../records/acquaintance'
import { withdrawProviderOffers } from '../../records/offers/closing'
import { loadOrders } from '../../records/orders/orders'
import { lockProfile } from '../../records/profiles'
import { type Transaction, transact } from '../../records/transaction'
import { lockCaller } from '../../records/users'
import type { Caller, Context } from '../../services/context'
import { announceChange } from '../../services/notifications/notify'

const JOBS_REFRESHED = 10

const blocksBy = (db: Database, blockerId: string) =>
  db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['blockedId', 'knowsName', 'blocks.createdAt', 'name', 'deletionRequestedAt'])
    .where('blockerId', '=', blockerId)
    .orderBy('blockedId')

type BlockRecord = Awaited<ReturnType<ReturnType<typeof blocksBy>['executeTakeFirstOrThrow']>>

const blockView = (block: BlockRecord): Block => ({
  userId: block.blockedId,
  name: block.knowsName && block.deletionRequestedAt === null ? block.name : '',
  createdAt: toIso(block.createdAt),
})

export const allBlocks = async (db: Database, userId: string): Promise<Block[]> =>
  (await blocksBy(db, userId).execute()).map(blockView)

export async function listBlocks(
  { db }: Context,
  caller: Caller,
  { cursor = '', limit }: PageQuery,
): Promise<Page<Block>> {
  const blocks = await blocksBy(db, caller.id)
    .where('blockedId', '>', cursor)
    .limit(limit + 1)
    .execute()
  return toPage(blocks, limit, ({ blockedId }) => blockedId, blockView)
}

/** Refreshes what the two see of each other: feeds, open subscriptions, and the chats of their latest jobs. */
async function announcePair(tx: Transaction, pair: string[]): Promise<void> {
  for (const userId of pair) tx.publish({ type: 'accessChanged', userId })
  announceChange(tx, pair, null)
  const between = tx.db.selectFrom('orders').select('id').where('providerId', 'in', pair).where('clientId', 'in', pair)
  // Apart, each is a short run of an index, however long the two have worked together.
  const inContact = between
    .where('status', 'in', HELD_STATUSES)
    .unionAll(
      between.where('status', 'in', ['completed', 'cancelled']).where('endedAt', '>=', tx.now - TIMES.contactAfterEnd),
    )
  const latest = await inContact.orderBy('id', 'desc').limit(JOBS_REFRESHED).execute()
  for (const order of await loadOrders(tx.db, latest)) tx.publish({ type: 'order', order })
}

export function blockUser(context: Context, caller: Caller, userId: string): Promise<Block> {
  return transact(context, async (tx) => {
    await lockCaller(tx, caller)
    const blocks = await allBlocks(tx.db, caller.id)
    const earlier = blocks.find((block) => block.userId === userId)
    if (earlier) return earlier
    const knowsName = flag(found(await acquaintance(tx.db, caller.id, userId)) === 'named')
    if (blocks.length >= LIMITS.blocks) throw new Refusal('limit_reached')
    const pair = [caller.id, userId].sort()
    for (const providerId of pair) {
      await lockProfile(tx, providerId)
      await withdrawProviderOffers(tx, providerId, ({ clientId }) => pair.includes(clientId))
    }
    await tx.db
      .insertInto('blocks')
      .values({ blockerId: caller.id, blockedId: userId, knowsName, createdAt: tx.now })
      .execute()
    await announcePair(tx, pair)
    return blockView(await blocksBy(tx.db, caller.id).where('blockedId', '=', userId).executeTakeFirstOrThrow())
  })
}

export function unblockUser(context: Context, caller: Caller, userId: string): Promise<void> {
  return transact(context, async (tx) => {
    const removal = tx.db.deleteFrom('blocks').where('blockerId', '=', caller.id).where('blockedId', '=', userId)
    if (await removal.returning('blockedId').executeTakeFirst()) await announcePair(tx, [caller.id, userId])
  })
}
