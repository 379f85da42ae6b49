import { type AuditEntry, type AuditQuery, type Page, toIso } from '@cargo/domain'
import { idCursor, toPage } from '../../infra/paging'
import type { Context } from '../../services/context'
import { accountView } from './accountView'

export async function listAuditLog({ db }: Context, query: AuditQuery): Promise<Page<AuditEntry>> {
  const { userId, orderId, only, cursor, limit } = query
  let entries = db
    .selectFrom('auditLog')
    .innerJoin('users as moderator', 'moderator.id', 'auditLog.moderatorId')
    .leftJoin('users as person', 'person.id', 'auditLog.userId')
    .selectAll('auditLog')
    .select(['moderator.name as byName', 'moderator.phone as byPhone', 'person.name', 'person.phone'])
    .orderBy('auditLog.id', 'desc')
    .limit(limit + 1)
  if (orderId) entries = entries.where('orderId', '=', orderId)
  if (only === 'actions') entries = entries.where('viewKey', 'is', null)
  if (cursor) entries = entries.where('auditLog.id', '<', cursor)
  // A query for each side lets each walk its own index in order.
  const queries = userId
    ? [
        entries.where('userId', '=', userId),
        entries.where('moderatorId', '=', userId).where('userId', 'is distinct from', userId),
        entries.where('otherUserId', '=', userId).where('moderatorId', '!=', userId),
      ]
    : [entries]
  const rows = (await Promise.all(queries.map((side) => side.execute()))).flat().sort((a, b) => (a.id < b.id ? 1 : -1))
  return toPage(rows, limit, idCursor, (row) => ({
    id: row.id,
    at: toIso(row.at),
    moderator: accountView(row.moderatorId, row.byName, row.byPhone),
    action: row.action,
    detail: row.detail,
    person: row.userId === null ? null : accountView(row.userId, row.name, row.phone),
    orderId: row.orderId,
  }))
}
