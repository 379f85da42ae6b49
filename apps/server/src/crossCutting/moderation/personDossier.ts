import { type PersonDossier, toIso, toIsoOrNull, type Verdict } from '@cargo/domain'
import type { Database } from '../../infra/database/tables'
import { found } from '../../infra/refusal'
import { profileView } from '../../market/providers/profileView'
import { reportView } from '../../market/safety/reports'
import { loadProfile } from '../../records/profiles'
import { userView } from '../../records/users'
import type { Caller, Context } from '../../services/context'
import { accountView } from './accountView'
import { suspensionOf } from './suspensions'

const LATEST_REPORTS = 20

async function reportsAbout(db: Database, userId: string): Promise<PersonDossier['reports']> {
  const reports = await db
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.reporterId')
    .selectAll('reports')
    .select(['name', 'phone'])
    .where('accusedId', '=', userId)
    .orderBy('reports.id', 'desc')
    .limit(LATEST_REPORTS)
    .execute()
  return reports.map((report) => ({
    ...reportView(report),
    reporter: accountView(report.reporterId, report.name, report.phone),
    verdict: report.verdict === null ? null : (JSON.parse(report.verdict) as Verdict),
  }))
}

export async function getPersonDossier(context: Context, caller: Caller, userId: string): Promise<PersonDossier> {
  const { db } = context
  const user = found(await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst())
  const isDeleted = user.phone === null
  const { photoUrl, roles, city } = isDeleted
    ? { photoUrl: null, roles: [], city: '' }
    : userView(user, context.settings)
  const profile = isDeleted ? undefined : await loadProfile(db, userId)
  const { clientStarSum, clientRatingCount: ratingCount } = user
  return {
    ...accountView(userId, user.name, user.phone),
    photoUrl,
    roles,
    city,
    createdAt: toIso(user.createdAt),
    suspendedAt: toIsoOrNull((await suspensionOf(db, userId))?.suspendedAt ?? null),
    clientRating: { ratingAvg: ratingCount && clientStarSum / ratingCount, ratingCount },
    profile: profile ? await profileView(context, profile, caller.id) : null,
    // Nobody learns who reported them, a moderator included.
    reports: userId === caller.id ? [] : await reportsAbout(db, userId),
  }
}
