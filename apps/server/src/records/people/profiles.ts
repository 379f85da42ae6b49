import type { Demand, Supply } from '@cargo/domain'
import { type SqlBool, sql } from 'kysely'
import type { Database } from '../../infra/database/tables'
import { regionMayHold } from '../../infra/database/withinBox'
import { Refusal } from '../../infra/refusal'
import { codecOf, type NewRow, type Row } from '../codec'
import type { Transaction } from '../transaction'
import { refreshModerationQueue } from './moderators'

export const profiles = codecOf<'profiles'>({ limits: 'json', online: 'flag' })

export type ProfileRow = Row<'profiles'>

export const isOnline = sql<SqlBool>`"profiles"."online" = 1`

const allProfiles = (db: Database) => db.selectFrom('profiles').selectAll()
type ProfileQuery = ReturnType<typeof allProfiles>

export const findProfiles = async (db: Database, narrow: (all: ProfileQuery) => ProfileQuery): Promise<ProfileRow[]> =>
  (await narrow(allProfiles(db)).execute()).map(profiles.decode)

export const loadProfile = async (db: Database, userId: string): Promise<ProfileRow | undefined> =>
  (await findProfiles(db, (all) => all.where('userId', '=', userId)))[0]

/** Everything that changes a provider's jobs or offers takes this lock. */
export const lockProfile = async ({ db, engine }: Transaction, userId: string): Promise<ProfileRow | undefined> =>
  (await findProfiles(db, (all) => engine.lockRows(all.where('userId', '=', userId))))[0]

export async function insertProfile({ db }: Transaction, profile: NewRow<'profiles'>): Promise<ProfileRow> {
  const insert = db.insertInto('profiles').values(profiles.encode(profile))
  return profiles.decode(await insert.returningAll().executeTakeFirstOrThrow())
}

export async function updateProfile(
  { db }: Transaction,
  userId: string,
  changes: Partial<ProfileRow>,
): Promise<ProfileRow> {
  const update = db.updateTable('profiles').set(profiles.encode(changes)).where('userId', '=', userId)
  return profiles.decode(await update.returningAll().executeTakeFirstOrThrow())
}

/** For a change that a moderator has to see: a decision on what they saw before it is refused. */
export async function reviseProfile(
  tx: Transaction,
  before: ProfileRow,
  changes: Partial<ProfileRow> = {},
): Promise<ProfileRow> {
  const profile = await updateProfile(tx, before.userId, { ...changes, revision: before.revision + 1 })
  if (before.status === 'pending' || profile.status === 'pending') await refreshModerationQueue(tx)
  return profile
}

/** The name is part of an application, since a moderator compares it with the ID. */
export async function noteNewName(tx: Transaction, userId: string): Promise<void> {
  const profile = await lockProfile(tx, userId)
  if (profile) await reviseProfile(tx, profile)
}

export function approved(profile: ProfileRow | undefined): ProfileRow {
  if (profile?.status !== 'approved') throw new Refusal('not_approved')
  return profile
}

export function working(profile: ProfileRow | undefined): ProfileRow {
  const provider = approved(profile)
  if (!provider.online) throw new Refusal('provider_offline')
  return provider
}

const SUPPLY_COLUMNS = [
  'userId',
  'vehicleKind',
  'capacityKg',
  'limits',
  'regionLat',
  'regionLng',
  'regionRadiusKm',
] as const

export const supplyOf = (profile: Pick<ProfileRow, (typeof SUPPLY_COLUMNS)[number]>): Supply => ({
  userId: profile.userId,
  vehicleKind: profile.vehicleKind,
  capacityKg: profile.capacityKg,
  limits: profile.limits,
  regionCenter: { lat: profile.regionLat, lng: profile.regionLng },
  regionRadiusKm: profile.regionRadiusKm,
})

/** The online providers of a kind whose region may hold the pickup. `matches` makes the exact test. */
export async function findCandidates(
  db: Database,
  { vehicleKind, pickup }: Pick<Demand, 'vehicleKind' | 'pickup'>,
): Promise<Supply[]> {
  const candidates = await db
    .selectFrom('profiles')
    .select(SUPPLY_COLUMNS)
    .where(isOnline)
    .where('vehicleKind', '=', vehicleKind)
    .where(regionMayHold(pickup))
    .execute()
  return candidates.map((profile) => supplyOf(profiles.decode(profile)))
}
