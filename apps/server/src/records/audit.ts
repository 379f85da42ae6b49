import { createHash } from 'node:crypto'
import { type AuditDetail, MINUTE, type ModeratorAction, type ModeratorView } from '@cargo/domain'
import { v7 as uuid } from 'uuid'
import type { Caller } from '../infra/caller'
import type { Row } from './codec'
import type { RecordsContext, Transaction } from './transaction'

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
  { otherUserId = null, ...subject }: Subject & { otherUserId?: string | null },
): Promise<void> {
  await db
    .insertInto('auditLog')
    .values({
      id: uuid(),
      at: now,
      moderatorId: moderator.id,
      action,
      ...columnsOf(subject),
      otherUserId,
      viewKey: null,
    })
    .execute()
}

/** What is done to a job shows in the log of both its sides. The entry names `userId`. */
export function recordJobAction(
  tx: Transaction,
  moderator: Caller,
  action: ModeratorAction,
  { job, userId }: { job: Pick<Row<'orders'>, 'id' | 'clientId' | 'providerId'>; userId: string },
): Promise<void> {
  const otherUserId = userId === job.clientId ? job.providerId : job.clientId
  return recordAction(tx, moderator, action, { orderId: job.id, userId, otherUserId })
}

/** Await it before replying, so that a moderator sees nothing unless it has been logged. */
export async function recordView(
  { db, clock }: Pick<RecordsContext, 'db' | 'clock'>,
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
