import type { Database } from '../infra/database/tables'

/** Everyone whom this user has blocked, or who has blocked them: a block works both ways. */
export async function blockedWith(db: Database, userId: string): Promise<Set<string>> {
  const blocks = await db
    .selectFrom('blocks')
    .select(['blockerId', 'blockedId'])
    .where((block) => block('blockerId', '=', userId).or('blockedId', '=', userId))
    .execute()
  return new Set(blocks.map(({ blockerId, blockedId }) => (blockerId === userId ? blockedId : blockerId)))
}
