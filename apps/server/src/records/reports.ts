import { type Report, toIso } from '@cargo/domain'
import { sql } from 'kysely'
import type { Database } from '../infra/database/tables'
import { codecOf, type Row } from './codec'
import type { UserRow } from './people/users'
import type { Transaction } from './transaction'

const reports = codecOf<'reports'>({ verdict: 'json' })

export type ReportRow = Row<'reports'>

/** For a query on `reports`: the ids of the report's photos, between spaces. */
export const reportPhotoIds = sql<string | null>`(
  select string_agg("fileId", ' ') from "reportPhotos" where "reportId" = "reports"."id"
)`

export const reportView = ({
  id,
  subject,
  subjectId,
  orderId,
  reason,
  createdAt,
}: Omit<ReportRow, 'verdict'>): Report => ({
  id,
  subject,
  subjectId,
  orderId,
  reason,
  createdAt: toIso(createdAt),
})

export async function lockReport({ db, engine }: Transaction, id: string): Promise<ReportRow | undefined> {
  const report = await engine.lockRows(db.selectFrom('reports').selectAll().where('id', '=', id)).executeTakeFirst()
  return report && reports.decode(report)
}

export async function updateReport({ db }: Transaction, id: string, changes: Partial<ReportRow>): Promise<void> {
  await db.updateTable('reports').set(reports.encode(changes)).where('id', '=', id).execute()
}

/** The latest ones, each with its reporter's name and number. */
export async function reportsAbout(
  db: Database,
  accusedId: string,
  limit: number,
): Promise<(ReportRow & Pick<UserRow, 'name' | 'phone'>)[]> {
  const rows = await db
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.reporterId')
    .selectAll('reports')
    .select(['name', 'phone'])
    .where('accusedId', '=', accusedId)
    .orderBy('reports.id', 'desc')
    .limit(limit)
    .execute()
  return rows.map(reports.decode)
}
