import { type Inclusion, LIMITS, type Offer, toIso } from '@cargo/domain'
import { inBatches } from '../../infra/batches'
import type { Database } from '../../infra/database/tables'
import { fileUrlOrNull } from '../files'
import type { Transaction } from '../transaction'
import { DELETED_USER } from '../users'

export const offersWithProviders = (db: Database) =>
  db
    .selectFrom('offers')
    .innerJoin('orders', 'orders.id', 'offers.orderId')
    .innerJoin('users', 'users.id', 'offers.providerId')
    .leftJoin('profiles', 'profiles.userId', 'offers.providerId')
    .selectAll('offers')
    .select(['orders.clientId', 'users.name', 'users.photoId', 'users.deletionRequestedAt'])
    .select([
      'profiles.capacityKg',
      'profiles.ratingAvg',
      'profiles.ratingCount',
      'profiles.priceAnswers',
      'profiles.priceKept',
    ])

export type OfferRecord = Awaited<ReturnType<ReturnType<typeof offersWithProviders>['executeTakeFirstOrThrow']>>

export const loadOffer = (db: Database, id: string): Promise<OfferRecord | undefined> =>
  offersWithProviders(db).where('offers.id', '=', id).executeTakeFirst()

export function offerView(offer: OfferRecord): Offer {
  const provider = offer.deletionRequestedAt === null ? offer : null
  return {
    id: offer.id,
    orderId: offer.orderId,
    providerId: offer.providerId,
    price: offer.price,
    total: offer.total,
    currency: offer.currency,
    isClientPrice: offer.isClientPrice === 1,
    isCounterPrice: offer.isCounterPrice === 1,
    counter: offer.counterPrice === null ? null : { price: offer.counterPrice, declined: offer.counterDeclined === 1 },
    countersLeft: LIMITS.countersPerOffer - offer.counterCount,
    includes: JSON.parse(offer.includes) as Inclusion[],
    hourlyRate: offer.hourlyRate,
    etaMin: offer.etaMin,
    distanceKm: offer.distanceKm,
    etaSource: offer.etaSource,
    status: offer.status,
    createdAt: toIso(offer.createdAt),
    provider: {
      name: provider?.name ?? DELETED_USER,
      photoUrl: fileUrlOrNull(provider?.photoId ?? null),
      capacityKg: provider?.capacityKg ?? 0,
      ratingAvg: provider?.ratingAvg ?? 0,
      ratingCount: provider?.ratingCount ?? 0,
      priceKept: { answers: provider?.priceAnswers ?? 0, yes: provider?.priceKept ?? 0 },
    },
  }
}

/** Tells each offer's client and provider how it now stands. */
export async function announceOffers(tx: Transaction, changed: { id: string }[]): Promise<void> {
  for (const ids of inBatches(changed.map(({ id }) => id))) {
    for (const offer of await offersWithProviders(tx.db).where('offers.id', 'in', ids).execute()) {
      tx.publish({ type: 'offer', offer: offerView(offer), clientId: offer.clientId })
    }
  }
}
