import { type Page, type PageQuery, type ReportCase, reportOutcome, toIsoOrNull, type Verdict } from '@cargo/domain'
import { sql } from 'kysely'
import type { Caller } from '../../infra/caller'
import type { Database } from '../../infra/database/tables'
import { idCursor, toPage } from '../../infra/paging'
import { found, Refusal } from '../../infra/refusal'
import { SUBJECTS } from '../../market/safety/subjects'
import { recordAction } from '../../records/audit'
import { alreadyHolds } from '../../records/codec'
import { fileUrlOf } from '../../records/files'
import { refreshModerationQueue } from '../../records/people/moderators'
import { lockReport, type ReportRow, reportPhotoIds, reportView, updateReport } from '../../records/reports'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { releaseFiles } from '../../services/files/attachments'
import { suspend } from './suspensions'

const cases = (db: Database) =>
  db
    .selectFrom('reports')
    .innerJoin('users as reporter', 'reporter.id', 'reports.reporterId')
    .innerJoin('users as accused', 'accused.id', 'reports.accusedId')
    .leftJoin('suspensions', 'suspensions.phoneHash', 'reports.accusedPhoneHash')
    .selectAll('reports')
    .select([
      'reporter.name as reporterName',
      'reporter.phone as reporterPhone',
      'accused.name as accusedName',
      'accused.phone as accusedPhone',
      'suspensions.suspendedAt',
      sql<number>`(select count(*) from "reports" as "others" where "others"."accusedId" = "reports"."accusedId")`.as(
        'reportCount',
      ),
      reportPhotoIds.as('photoIds'),
    ])

type CaseRecord = Awaited<ReturnType<ReturnType<typeof cases>['executeTakeFirstOrThrow']>>

const caseView = (report: CaseRecord): ReportCase => ({
  content: report.content,
  photoUrls: report.photoIds?.split(' ').map(fileUrlOf) ?? [],
  reporter: { id: report.reporterId, name: report.reporterName, phone: report.reporterPhone },
  accused: {
    id: report.accusedId,
    name: report.accusedName,
    phone: report.accusedPhone,
    suspended: report.suspendedAt !== null,
    reportCount: report.reportCount,
  },
  resolvedAt: toIsoOrNull(report.resolvedAt),
  ...reportView(report),
})

export async function listReports(
  { db }: Context,
  caller: Caller,
  { cursor = '', limit }: PageQuery,
): Promise<Page<ReportCase>> {
  const open = cases(db)
    .where('resolvedAt', 'is', null)
    .where('accusedId', '!=', caller.id)
    .where('reporterId', '!=', caller.id)
  return toPage(
    await open
      .where('reports.id', '>', cursor)
      .orderBy('reports.id')
      .limit(limit + 1)
      .execute(),
    limit,
    idCursor,
    caseView,
  )
}

/** Logs what was really done: a person who is suspended already is not suspended twice. */
async function carryOut(tx: Transaction, moderator: Caller, report: ReportRow, verdict: Verdict): Promise<void> {
  const subject = { userId: report.accusedId, orderId: report.subject === 'order' ? report.subjectId : null }
  if (verdict.hideContent) await recordAction(tx, moderator, 'hidContent', subject)
  const hasSuspended =
    verdict.suspend && (await suspend(tx, moderator, report.accusedPhoneHash, { ...subject, detail: 'report' }))
  if (verdict.hideContent) {
    // A client's report on their own job holds nothing of the provider's to hide.
    const isAboutConduct = report.subject === 'order' && report.content === ''
    if (!isAboutConduct) await SUBJECTS[report.subject].hide(tx, moderator, report.subjectId)
  } else if (!hasSuspended) {
    const action = reportOutcome(verdict) === 'dismiss' ? 'dismissedReport' : 'upheldReport'
    await recordAction(tx, moderator, action, subject)
  }
}

export function resolveReport(context: Context, caller: Caller, id: string, verdict: Verdict): Promise<ReportCase> {
  return transact(context, async (tx) => {
    const { db } = tx
    const report = found(await lockReport(tx, id))
    if (caller.id === report.accusedId || caller.id === report.reporterId) throw new Refusal('own_account')

    if (report.verdict !== null && !alreadyHolds(report, { verdict })) throw new Refusal('already_resolved')
    if (report.verdict === null) {
      await carryOut(tx, caller, report, verdict)
      const photos = await db.deleteFrom('reportPhotos').where('reportId', '=', id).returning('fileId').execute()
      await releaseFiles(
        tx,
        photos.map(({ fileId }) => fileId),
      )
      await updateReport(tx, id, { resolvedAt: tx.now, resolvedBy: caller.id, verdict })
      await refreshModerationQueue(tx)
    }
    return caseView(await cases(db).where('reports.id', '=', id).executeTakeFirstOrThrow())
  })
}
