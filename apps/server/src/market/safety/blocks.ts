import { type Block, HELD_STATUSES, LIMITS, type Page, type PageQuery, TIMES } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { literals } from '../../infra/database/literals'
import { toPage } from '../../infra/paging'
import { found, Refusal } from '../../infra/refusal'
import { announceChange } from '../../records/events'
import { withdrawProviderOffers } from '../../records/orders/offerClosing'
import { loadOrders } from '../../records/orders/orderRecord'
import { acquaintance } from '../../records/people/acquaintance'
import { findBlocks, insertBlock } from '../../records/people/blocks'
import { lockProfile } from '../../records/people/profiles'
import { lockCaller } from '../../records/people/users'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'

const JOBS_REFRESHED = 10

export async function listBlocks(
  { db }: Context,
  caller: Caller,
  { cursor = '', limit }: PageQuery,
): Promise<Page<Block>> {
  const blocks = await findBlocks(db, caller.id, (all) => all.where('blockedId', '>', cursor).limit(limit + 1))
  return toPage(blocks, limit, ({ userId }) => userId)
}

/** Refreshes what the two see of each other: feeds, open subscriptions, and the chats of their latest jobs. */
async function announcePair(tx: Transaction, pair: string[]): Promise<void> {
  for (const userId of pair) tx.publish({ type: 'accessChanged', userId })
  announceChange(tx, pair, null)
  const between = tx.db.selectFrom('orders').select('id').where('providerId', 'in', pair).where('clientId', 'in', pair)
  // As two queries, each reads a short range of an index, however long the two have worked together.
  const inContact = between
    .where('status', 'in', literals(HELD_STATUSES))
    .unionAll(
      between
        .where('status', 'in', literals(['completed', 'cancelled']))
        .where('endedAt', '>=', tx.now - TIMES.contactAfterEnd),
    )
  const latest = await inContact.orderBy('id', 'desc').limit(JOBS_REFRESHED).execute()
  for (const order of await loadOrders(tx.db, latest)) tx.publish({ type: 'order', order })
}

export function blockUser(context: Context, caller: Caller, userId: string): Promise<Block> {
  return transact(context, async (tx) => {
    await lockCaller(tx, caller)
    const blocks = await findBlocks(tx.db, caller.id)
    const earlier = blocks.find((block) => block.userId === userId)
    if (earlier) return earlier
    const knowsName = found(await acquaintance(tx.db, caller.id, userId)) === 'named'
    if (blocks.length >= LIMITS.blocks) throw new Refusal('limit_reached')
    const pair = [caller.id, userId].sort()
    for (const providerId of pair) {
      await lockProfile(tx, providerId)
      await withdrawProviderOffers(tx, providerId, ({ clientId }) => pair.includes(clientId))
    }
    await insertBlock(tx, { blockerId: caller.id, blockedId: userId, knowsName, createdAt: tx.now })
    await announcePair(tx, pair)
    return found((await findBlocks(tx.db, caller.id, (all) => all.where('blockedId', '=', userId)))[0])
  })
}

export function unblockUser(context: Context, caller: Caller, userId: string): Promise<void> {
  return transact(context, async (tx) => {
    const removal = tx.db.deleteFrom('blocks').where('blockerId', '=', caller.id).where('blockedId', '=', userId)
    if (await removal.returning('blockedId').executeTakeFirst()) await announcePair(tx, [caller.id, userId])
  })
}
