import { HELD_STATUSES, type Marker, occupiesNow } from '@cargo/domain'
import type { Database, OrderRow, ProfileRow } from '../infra/database/tables'
import { announceChange } from '../services/notifications/notify'
import { heldJobs, timingOfRow } from './orders/orders'
import { lockProfile } from './profiles'
import type { Transaction } from './transaction'

export type Listing = Omit<Marker, 'id' | 'lat' | 'lng'>

/** How a provider whose position counts stands: on a job, or free and listed on the map. */
export interface Availability {
  orderId: string | null
  listing: Listing | null
}

const isOccupying = (job: OrderRow): boolean => occupiesNow(timingOfRow(job))

function availabilityOf(profile: Listing & Pick<ProfileRow, 'online'>, job: OrderRow | undefined): Availability | null {
  if (job) return { orderId: job.id, listing: null }
  const { vehicleKind, ratingAvg, ratingCount, shiftRate } = profile
  return profile.online ? { orderId: null, listing: { vehicleKind, ratingAvg, ratingCount, shiftRate } } : null
}

/** Call it after any change to a provider's profile or jobs. */
export async function announceAvailability(tx: Transaction, providerId: string): Promise<void> {
  const profile = await lockProfile(tx, providerId)
  const job = (await heldJobs(tx.db, [providerId])).find(isOccupying)
  tx.publish({ type: 'availability', providerId, availability: profile ? availabilityOf(profile, job) : null })
  announceChange(tx, [providerId], null)
}

/** Of everyone who is online or holds a job, or of one of them. */
export async function loadAvailabilities(db: Database, onlyId?: string): Promise<Map<string, Availability | null>> {
  const held = db
    .selectFrom('orders')
    .where('status', 'in', HELD_STATUSES)
    .$if(onlyId !== undefined, (jobs) => jobs.where('providerId', '=', onlyId ?? ''))
  const jobs = new Map((await held.selectAll().execute()).filter(isOccupying).map((job) => [job.providerId, job]))
  const profiles = await db
    .selectFrom('profiles')
    .select(['userId', 'online', 'vehicleKind', 'ratingAvg', 'ratingCount', 'shiftRate'])
    .where((profile) =>
      profile('online', '=', 1).or('userId', 'in', held.select('providerId').$narrowType<{ providerId: string }>()),
    )
    .$if(onlyId !== undefined, (all) => all.where('userId', '=', onlyId ?? ''))
    .execute()
  return new Map(profiles.map((profile) => [profile.userId, availabilityOf(profile, jobs.get(profile.userId))]))
}
