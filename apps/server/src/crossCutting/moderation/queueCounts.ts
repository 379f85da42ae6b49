import { QUEUE_COUNT_CAP, type QueueCounts } from '@cargo/domain'
import { type RawBuilder, sql } from 'kysely'
import type { Caller } from '../../infra/caller'
import { found } from '../../infra/refusal'
import type { Context } from '../../services/context'
import { awaitsDecision } from './applications'
import { urgentJobIds } from './jobs'

const sizeOf = (queue: { limit(most: number): unknown }): RawBuilder<number> =>
  sql`(select count(*) from ${queue.limit(QUEUE_COUNT_CAP)} as "queue")`

export async function getQueueCounts({ db, clock }: Context, caller: Caller): Promise<QueueCounts> {
  const applications = db.selectFrom('profiles').select('userId').where(awaitsDecision).where('userId', '!=', caller.id)
  const reports = db
    .selectFrom('reports')
    .select('id')
    .where('resolvedAt', 'is', null)
    .where('accusedId', '!=', caller.id)
    .where('reporterId', '!=', caller.id)
    .orderBy('id')
  const { rows } = await sql<QueueCounts>`select ${sizeOf(applications)} as "applications",
    ${sizeOf(urgentJobIds(db, caller, clock.now()))} as "urgentJobs", ${sizeOf(reports)} as "reports"`.execute(db)
  return found(rows[0])
}
