import type { Page, PageQuery, ProviderProfile } from '@cargo/domain'
import { type SqlBool, sql } from 'kysely'
import type { Caller } from '../../infra/caller'
import { readTimeCursor, timeCursor, toPage } from '../../infra/paging'
import { found, Refusal } from '../../infra/refusal'
import { profileView, profileViews } from '../../market/providers/profileView'
import { recordAction } from '../../records/audit'
import { announceChange } from '../../records/events'
import { refreshModerationQueue } from '../../records/people/moderators'
import { findProfiles, lockProfile, updateProfile } from '../../records/people/profiles'
import { transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { asProviders, notify } from '../../services/notifications/notify'

/** A suspended person's application leaves the queue, and has its place again if they are restored. */
export const awaitsDecision = sql<SqlBool>`"profiles"."status" = 'pending' and not exists (
  select 1 from "suspensions" where "phoneHash" = (select "phoneHash" from "users" where "id" = "profiles"."userId"))`

export async function listApplications(
  context: Context,
  caller: Caller,
  query: PageQuery,
): Promise<Page<ProviderProfile>> {
  const after = query.cursor ? readTimeCursor(query.cursor) : null
  const rows = await findProfiles(context.db, (all) => {
    let pending = all.where(awaitsDecision).where('userId', '!=', caller.id)
    if (after)
      pending = pending.where(({ eb, refTuple, tuple }) => eb(refTuple('submittedAt', 'userId'), '>', tuple(...after)))
    return pending
      .orderBy('submittedAt')
      .orderBy('userId')
      .limit(query.limit + 1)
  })
  const page = toPage(rows, query.limit, (row) => timeCursor(row.submittedAt, row.userId))
  return { ...page, items: await profileViews(context, page.items, caller.id) }
}

interface Decision {
  userId: string
  status: 'approved' | 'rejected'
  reason?: string
  revision?: number
}

export async function decideApplication(
  context: Context,
  caller: Caller,
  decision: Decision,
): Promise<ProviderProfile> {
  const { userId, status, reason, revision } = decision
  if (userId === caller.id) throw new Refusal('own_account')
  const decided = await transact(context, async (tx) => {
    const profile = found(await lockProfile(tx, userId))
    if (profile.status === status) return profile
    const waiting = await findProfiles(tx.db, (all) => all.where('userId', '=', userId).where(awaitsDecision))
    if (waiting.length === 0) throw new Refusal('not_pending')
    if (revision !== undefined && revision !== profile.revision) throw new Refusal('application_changed')
    await recordAction(tx, caller, status, { userId })
    await notify(tx, asProviders([userId]), { type: status, orderId: null, values: () => ({ reason: reason ?? '' }) })
    announceChange(tx, [userId], null)
    await refreshModerationQueue(tx)
    if (status === 'approved') {
      // The moderator has accepted every paper as this vehicle's, whichever it was first sent for.
      await tx.db
        .updateTable('documents')
        .set({ sentFor: profile.vehicleKind })
        .where('providerId', '=', userId)
        .execute()
    }
    return updateProfile(tx, userId, { status, rejectReason: reason ?? null })
  })
  return profileView(context, decided, caller.id)
}
