import { HELD_STATUSES, isHireUnderWay, type Marker, occupiesNow, type Point } from '@cargo/domain'
import { literals } from '../infra/database/literals'
import type { Database } from '../infra/database/tables'
import { announceChange } from './events'
import { allOrders, findOrders, heldJobs, type OrderQuery, type OrderRow, timingOfRow } from './orders/orders'
import { isOnline, lockProfile, type ProfileRow, profiles } from './people/profiles'
import type { Transaction } from './transaction'

type Listing = Omit<Marker, 'id' | 'lat' | 'lng' | 'currency'> & { regionCenter: Point }

const COLUMNS = ['online', 'vehicleKind', 'ratingAvg', 'ratingCount', 'shiftRate', 'regionLat', 'regionLng'] as const

/**
 * A provider is either on a job, or free and listed on the map.
 * One who is offline, with no job or between shifts, has no availability.
 */
export interface Availability {
  orderId: string | null
  listing: Listing | null
}

const isOccupying = (job: OrderRow): boolean => occupiesNow(timingOfRow(job))

function availabilityOf(
  profile: Pick<ProfileRow, (typeof COLUMNS)[number]>,
  job: OrderRow | undefined,
): Availability | null {
  if (job && !profile.online && isHireUnderWay(job) && job.sharedUntil === null) return null
  if (job) return { orderId: job.id, listing: null }
  const { vehicleKind, ratingAvg, ratingCount, shiftRate } = profile
  const regionCenter = { lat: profile.regionLat, lng: profile.regionLng }
  return profile.online
    ? { orderId: null, listing: { vehicleKind, ratingAvg, ratingCount, shiftRate, regionCenter } }
    : null
}

/** Call it after any change to a provider's profile or jobs. */
export async function announceAvailability(tx: Transaction, providerId: string): Promise<void> {
  const profile = await lockProfile(tx, providerId)
  const job = (await heldJobs(tx.db, [providerId])).find(isOccupying)
  tx.publish({ type: 'availability', providerId, availability: profile ? availabilityOf(profile, job) : null })
  announceChange(tx, [providerId], null)
}

/** For every provider who is online or holds a job, or with `onlyId`, for that one. */
export async function loadAvailabilities(db: Database, onlyId?: string): Promise<Map<string, Availability | null>> {
  const held = (all: OrderQuery): OrderQuery =>
    all
      .where('status', 'in', literals(HELD_STATUSES))
      .$if(onlyId !== undefined, (jobs) => jobs.where('providerId', '=', onlyId ?? ''))
  const jobs = new Map((await findOrders(db, held)).filter(isOccupying).map((job) => [job.providerId, job]))
  const holders = held(allOrders(db)).clearSelect().select('providerId').$narrowType<{ providerId: string }>()
  const rows = await db
    .selectFrom('profiles')
    .select(['userId', ...COLUMNS])
    .where(({ eb, or }) => or([isOnline, eb('userId', 'in', holders)]))
    .$if(onlyId !== undefined, (all) => all.where('userId', '=', onlyId ?? ''))
    .execute()
  return new Map(
    rows.map(profiles.decode).map((profile) => [profile.userId, availabilityOf(profile, jobs.get(profile.userId))]),
  )
}
