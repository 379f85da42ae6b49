import { LIMITS, type Report, type ReportForm } from '@cargo/domain'
import { v7 as uuid } from 'uuid'
import type { Caller } from '../../infra/caller'
import type { Database } from '../../infra/database/tables'
import { found, Refusal } from '../../infra/refusal'
import { announceChange } from '../../records/events'
import { loadOrderRow } from '../../records/orders/orders'
import { moderatorIds } from '../../records/people/moderators'
import { lockCaller } from '../../records/people/users'
import { type ReportRow, reportPhotoIds, reportView } from '../../records/reports'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { asModerators, notify } from '../../services/notifications/notify'
import { type Evidence, SUBJECTS } from './subjects'

type OpenReport = Omit<ReportRow, 'verdict'> & { photoIds: string | null }

const openReportsBy = (db: Database, reporterId: string): Promise<OpenReport[]> =>
  db
    .selectFrom('reports')
    .selectAll()
    .select(reportPhotoIds.as('photoIds'))
    .where('reporterId', '=', reporterId)
    .where('resolvedAt', 'is', null)
    .execute()

const holdsEvidence = (report: OpenReport, { content, photoIds }: Evidence): boolean =>
  report.content === content && photoIds.every((id) => report.photoIds?.includes(id))

/** A repeat tells the moderators nothing new. Its subject may have gone out of sight since the first attempt. */
const isRepeatOf = (report: OpenReport, form: ReportForm, evidence: Evidence | null): boolean =>
  report.subjectId === form.subjectId &&
  report.reason === form.reason &&
  (!evidence || (report.orderId === evidence.orderId && holdsEvidence(report, evidence)))

async function gatherEvidence(tx: Transaction, reporter: Caller, form: ReportForm): Promise<Evidence | null> {
  const evidence = await SUBJECTS[form.subject].evidence(tx, reporter, form.subjectId)
  if (!evidence || evidence.orderId || !form.orderId) return evidence
  // Two people can have met only on an order that one of them posted.
  const named = await loadOrderRow(tx.db, form.orderId)
  const isTheirs = named && [reporter.id, evidence.accusedId].includes(named.clientId)
  return isTheirs ? { ...evidence, orderId: named.id } : evidence
}

/** Keeps the words and photos as they stand, since their author can still change them. */
export function createReport(context: Context, caller: Caller, form: ReportForm): Promise<Report> {
  return transact(context, async (tx) => {
    await lockCaller(tx, caller)
    const open = await openReportsBy(tx.db, caller.id)
    const evidence = await gatherEvidence(tx, caller, form)
    const earlier = open.find((report) => isRepeatOf(report, form, evidence))
    if (earlier) return reportView(earlier)
    const { accusedId, content, photoIds, orderId } = found(evidence)
    const accused = await tx.db.selectFrom('users').select('phone').where('id', '=', accusedId).executeTakeFirst()
    if (!accused?.phone || accusedId === caller.id) throw new Refusal('not_found')
    if (open.length >= LIMITS.openReports) throw new Refusal('limit_reached')
    const accusedPhoneHash = context.hash('phone', accused.phone)
    const report = await tx.db
      .insertInto('reports')
      .values({
        ...form,
        id: uuid(),
        reporterId: caller.id,
        accusedId,
        accusedPhoneHash,
        content,
        orderId,
        createdAt: tx.now,
      })
      .returningAll()
      .executeTakeFirstOrThrow()
    if (photoIds.length > 0) {
      await tx.db
        .insertInto('reportPhotos')
        .values(photoIds.map((fileId) => ({ reportId: report.id, fileId })))
        .execute()
    }
    const moderators = (await moderatorIds(tx)).filter((id) => id !== accusedId && id !== caller.id)
    announceChange(tx, moderators, null)
    await notify(tx, asModerators(moderators), { type: 'report', orderId: null })
    return reportView(report)
  })
}
