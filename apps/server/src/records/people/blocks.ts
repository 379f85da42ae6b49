import { type Block, toIso } from '@cargo/domain'
import type { Database } from '../../infra/database/tables'
import { codecOf, type NewRow } from '../codec'
import type { Transaction } from '../transaction'
import { isDeleted } from './users'

/** Everyone whom this user has blocked, or who has blocked them: a block works both ways. */
export async function blockedWith(db: Database, userId: string): Promise<Set<string>> {
  const pairs = await db
    .selectFrom('blocks')
    .select(['blockerId', 'blockedId'])
    .where((block) => block('blockerId', '=', userId).or('blockedId', '=', userId))
    .execute()
  return new Set(pairs.map(({ blockerId, blockedId }) => (blockerId === userId ? blockedId : blockerId)))
}

const blocks = codecOf<'blocks'>({ knowsName: 'flag' })

const blocksBy = (db: Database, blockerId: string) =>
  db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['blockedId', 'knowsName', 'blocks.createdAt', 'name', 'phone'])
    .where('blockerId', '=', blockerId)
    .orderBy('blockedId')
type BlockQuery = ReturnType<typeof blocksBy>

/** The blocks that this user has made, as they see them. */
export async function findBlocks(db: Database, blockerId: string, narrow = (all: BlockQuery) => all): Promise<Block[]> {
  return (await narrow(blocksBy(db, blockerId)).execute()).map(blocks.decode).map((block) => ({
    userId: block.blockedId,
    name: block.knowsName && !isDeleted(block) ? block.name : '',
    createdAt: toIso(block.createdAt),
  }))
}

export async function insertBlock({ db }: Transaction, block: NewRow<'blocks'>): Promise<void> {
  await db.insertInto('blocks').values(blocks.encode(block)).execute()
}
