import {
  DAY,
  distanceKm,
  LIMITS,
  type PriceGuide,
  type PriceGuideQuery,
  rangeOfDeals,
  rangeOfRates,
  tripBand,
} from '@cargo/domain'
import { sql } from 'kysely'
import { withinBox } from '../../infra/database/withinBox'
import { findProfiles, supplyOf } from '../../records/people/profiles'
import type { Context } from '../../services/context'
import { areasAround } from './priceArea'

const RECENT = 180 * DAY
const DEALS_PER_AREA = 100
/** A provider's lowest trip rate is a useful guide only for trips within a town. */
const LONGEST_BAND_FOR_RATES = 1

/** Loads the latest deals of each area, in one query. */
async function recentDeals({ db, clock }: Context, areas: string[]) {
  const inArea = (area: string) =>
    db
      .selectFrom('orders')
      .select(['agreedPrice as price', 'clientId', 'providerId', 'endedAt'])
      .where('priceArea', '=', area)
      .where('endedAt', '>', clock.now() - RECENT)
      .orderBy('endedAt', 'desc')
      .limit(DEALS_PER_AREA)
      .$narrowType<{ price: number; providerId: string; endedAt: number }>()
  const deals = await areas
    .map((area) => db.selectFrom(inArea(area).as('latest')).selectAll())
    .reduce((all, one) => all.unionAll(one))
    .execute()
  return deals.sort((a, b) => b.endedAt - a.endedAt)
}

async function postedRates({ db, geography }: Context, job: PriceGuideQuery, currency: string): Promise<number[]> {
  if (job.pricingMode === 'trip' && tripBand(job.tripKm) > LONGEST_BAND_FOR_RATES) return []
  const profiles = await findProfiles(db, (all) =>
    all
      .where('status', '=', sql.lit('approved'))
      .where('vehicleKind', '=', job.vehicleKind)
      .where(withinBox('region', job, LIMITS.regionRadiusKm.max)),
  )
  return profiles.flatMap((profile) => {
    const { regionCenter, regionRadiusKm } = supplyOf(profile)
    const rate = job.pricingMode === 'shift' ? profile.shiftRate : profile.tripRateFrom
    const serves = rate !== null && distanceKm(job, regionCenter) <= regionRadiusKm
    return serves && geography.localityAt(regionCenter).currency === currency ? [rate] : []
  })
}

export async function getPriceGuide(context: Context, job: PriceGuideQuery): Promise<PriceGuide | null> {
  const { currency } = context.geography.localityAt(job)
  const ofDeals = rangeOfDeals(await recentDeals(context, areasAround(job, currency)))
  if (ofDeals) return { ...ofDeals, currency, source: 'orders' }
  const ofRates = rangeOfRates(await postedRates(context, job, currency))
  return ofRates && { ...ofRates, currency, source: 'rates' }
}
