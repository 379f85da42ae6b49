import { LIMITS, type Report, type ReportForm } from '@cargo/domain'
import { v7 as uuid } from 'uuid'
import type { Caller } from '../../infra/caller'
import { found, Refusal } from '../../infra/refusal'
import { announceChange } from '../../records/events'
import { moderatorIds } from '../../records/people/moderators'
import { lockCaller } from '../../records/people/users'
import { reportView } from '../../records/reports'
import { transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { asModerators, notify } from '../../services/notifications/notify'
import { SUBJECTS } from './subjects'

/** Keeps the words and photos as they stand, since their author can still change them. */
export function createReport(context: Context, caller: Caller, form: ReportForm): Promise<Report> {
  return transact(context, async (tx) => {
    await lockCaller(tx, caller)
    const open = await tx.db
      .selectFrom('reports')
      .selectAll()
      .where('reporterId', '=', caller.id)
      .where('resolvedAt', 'is', null)
      .execute()
    const earlier = open.find(({ subjectId }) => subjectId === form.subjectId)
    if (earlier) return reportView(earlier)
    const { accusedId, content, photoIds } = found(await SUBJECTS[form.subject].evidence(tx, caller, form.subjectId))
    const accused = await tx.db.selectFrom('users').select('phone').where('id', '=', accusedId).executeTakeFirst()
    if (!accused?.phone || accusedId === caller.id) throw new Refusal('not_found')
    if (open.length >= LIMITS.openReports) throw new Refusal('limit_reached')
    const accusedPhoneHash = context.hash('phone', accused.phone)
    const report = await tx.db
      .insertInto('reports')
      .values({ ...form, id: uuid(), reporterId: caller.id, accusedId, accusedPhoneHash, content, createdAt: tx.now })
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
