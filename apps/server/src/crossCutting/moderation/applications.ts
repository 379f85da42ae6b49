import type { Page, PageQuery, ProviderProfile } from '@cargo/domain'
import { readTimeCursor, timeCursor, toPage } from '../../infra/paging'
import { found, Refusal } from '../../infra/refusal'
import { profileView, profileViews } from '../../market/providers/profileView'
import { refreshModerationQueue } from '../../market/providers/verification'
import { lockProfile, updateProfile } from '../../records/profiles'
import { transact } from '../../records/transaction'
import type { Caller, Context } from '../../services/context'
import { announceChange, asProviders, notify } from '../../services/notifications/notify'
import { recordAction } from './audit'

export async function listApplications(
  context: Context,
  caller: Caller,
  query: PageQuery,
): Promise<Page<ProviderProfile>> {
  let pending = context.db
    .selectFrom('profiles')
    .selectAll()
    .where('status', '=', 'pending')
    .where('userId', '!=', caller.id)
  if (query.cursor) {
    const [time, id] = readTimeCursor(query.cursor)
    pending = pending.where(({ eb, refTuple, tuple }) => eb(refTuple('submittedAt', 'userId'), '>', tuple(time, id)))
  }
  const rows = await pending
    .orderBy('submittedAt')
    .orderBy('userId')
    .limit(query.limit + 1)
    .execute()
  const page = toPage(
    rows,
    query.limit,
    (row) => timeCursor(row.submittedAt, row.userId),
    (row) => row,
  )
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
