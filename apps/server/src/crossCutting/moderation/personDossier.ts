import { type PersonDossier, toIso, toIsoOrNull } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import type { Database } from '../../infra/database/tables'
import { found } from '../../infra/refusal'
import { profileView } from '../../market/providers/profileView'
import { loadProfile } from '../../records/people/profiles'
import { isDeleted, loadUser, userView } from '../../records/people/users'
import { reportsAbout, reportView } from '../../records/reports'
import type { Context } from '../../services/context'
import { accountView } from './accountView'
import { suspensionOf } from './suspensions'

const LATEST_REPORTS = 20

async function latestReports(db: Database, userId: string): Promise<PersonDossier['reports']> {
  const reports = await reportsAbout(db, userId, LATEST_REPORTS)
  return reports.map((report) => ({
    ...reportView(report),
    reporter: accountView(report.reporterId, report.name, report.phone),
    verdict: report.verdict,
  }))
}

export async function getPersonDossier(context: Context, caller: Caller, userId: string): Promise<PersonDossier> {
  const { db } = context
  const user = found(await loadUser(db, userId))

  const { photoUrl, roles, city } = isDeleted(user)
    ? { photoUrl: null, roles: [], city: '' }
    : userView(user, context.settings)
  const profile = isDeleted(user) ? undefined : await loadProfile(db, userId)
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
    reports: userId === caller.id ? [] : await latestReports(db, userId),
  }
}
