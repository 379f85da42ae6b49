import { createHash } from 'node:crypto'
import {
  type AuditDetail,
  type AuditEntry,
  type AuditQuery,
  MINUTE,
  type ModeratorAction,
  type ModeratorView,
  type Page,
  toIso,
} from '@cargo/domain'
import { v7 as uuid } from 'uuid'
import { idCursor, toPage } from '../../infra/paging'
import type { Transaction } from '../../records/transaction'
import type { Caller, Context } from '../../services/context'
import { accountView } from './accountView'

/** Screens refresh themselves, so the same view within this time is one entry. */
const SAME_VIEW = 15 * MINUTE

export interface Subject {
  userId?: string | null
  orderId?: string | null
  detail?: AuditDetail
}

const columnsOf = ({ userId = null, orderId = null, detail }: Subject) => ({ userId, orderId, detail: detail ?? null })

/** Commits with the action, or not at all. */
export async function recordAction(
  { db, now }: Transaction,
  moderator: Caller,
  action: ModeratorAction,
  subject: Subject,
): Promise<void> {
  await db
    .insertInto('auditLog')
    .values({ id: uuid(), at: now, moderatorId: moderator.id, action, ...columnsOf(subject), viewKey: null })
    .execute()
}

/** Await it before replying: what cannot be logged is not shown. */
export async function recordView(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  moderator: Pick<Caller, 'id'>,
  action: ModeratorView,
  subject: Subject & { fileId?: string } = {},
): Promise<void> {
  const at = clock.now()
  const entry = { moderatorId: moderator.id, action, ...columnsOf(subject) }
  const viewKey = createHash('sha256')
    .update(JSON.stringify([entry, subject.fileId]))
    .digest('base64url')
    .slice(0, 22)
  const recent = db
    .selectFrom('auditLog')
    .select('id')
    .where('viewKey', '=', viewKey)
    .where('at', '>', at - SAME_VIEW)
  if (await recent.executeTakeFirst()) return
  await db
    .insertInto('auditLog')
    .values({ ...entry, id: uuid(), at, viewKey })
    .execute()
}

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
