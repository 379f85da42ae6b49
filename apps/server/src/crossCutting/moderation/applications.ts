import type { Page, PageQuery, ProviderProfile } from '@cargo/domain'
import { sql } from 'kysely'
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

export async function listApplications(
  context: Context,
  caller: Caller,
  query: PageQuery,
): Promise<Page<ProviderProfile>> {
  const after = query.cursor ? readTimeCursor(query.cursor) : null
  const rows = await findProfiles(context.db, (all) => {
    let pending = all.where('status', '=', sql.lit('pending')).where('userId', '!=', caller.id)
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
    if (profile.status !== 'pending') throw new Refusal('not_pending')
    if (revision !== undefined && revision !== profile.revision) throw new Refusal('application_changed')
    await recordAction(tx, caller, status, { userId })
    await notify(tx, asProviders([userId]), { type: status, orderId: null, values: () => ({ reason: reason ?? '' }) })
    announceChange(tx, [userId], null)
    await refreshModerationQueue(tx)
    return updateProfile(tx, userId, { status, rejectReason: reason ?? null })
  })
  return profileView(context, decided, caller.id)
}
