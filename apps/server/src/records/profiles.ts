import type { Supply, VehicleLimits } from '@cargo/domain'
import type { Database, ProfileRow } from '../infra/database/tables'
import { Refusal } from '../infra/refusal'
import type { Transaction } from './transaction'

const profileOf = (db: Database, userId: string) => db.selectFrom('profiles').selectAll().where('userId', '=', userId)

export const loadProfile = (db: Database, userId: string): Promise<ProfileRow | undefined> =>
  profileOf(db, userId).executeTakeFirst()

/** Held by everything that changes which jobs and offers a provider has. */
export const lockProfile = ({ db, context }: Transaction, userId: string): Promise<ProfileRow | undefined> =>
  context.engine.lockRows(profileOf(db, userId)).executeTakeFirst()

export const updateProfile = ({ db }: Transaction, userId: string, changes: Partial<ProfileRow>): Promise<ProfileRow> =>
  db.updateTable('profiles').set(changes).where('userId', '=', userId).returningAll().executeTakeFirstOrThrow()

export function approved(profile: ProfileRow | undefined): ProfileRow {
  if (profile?.status !== 'approved') throw new Refusal('not_approved')
  return profile
}

export function working(profile: ProfileRow | undefined): ProfileRow {
  const provider = approved(profile)
  if (!provider.online) throw new Refusal('provider_offline')
  return provider
}

type SupplyColumns = Pick<
  ProfileRow,
  'userId' | 'vehicleKind' | 'capacityKg' | 'limits' | 'regionLat' | 'regionLng' | 'regionRadiusKm'
>

export const supplyOf = (profile: SupplyColumns): Supply => ({
  userId: profile.userId,
  vehicleKind: profile.vehicleKind,
  capacityKg: profile.capacityKg,
  limits: JSON.parse(profile.limits) as VehicleLimits,
  regionCenter: { lat: profile.regionLat, lng: profile.regionLng },
  regionRadiusKm: profile.regionRadiusKm,
})
