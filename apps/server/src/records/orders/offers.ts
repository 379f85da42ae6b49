import { LIMITS, type Offer, toIso } from '@cargo/domain'
import { sql } from 'kysely'
import { inBatches } from '../../infra/batches'
import type { Database } from '../../infra/database/tables'
import { codecOf, type Decoded, type NewRow, type Row } from '../codec'
import { fileUrlOrNull } from '../files'
import { DELETED_USER, isDeleted } from '../people/users'
import type { Transaction } from '../transaction'

const offers = codecOf<'offers'>({
  isClientPrice: 'flag',
  isCounterPrice: 'flag',
  counterDeclined: 'flag',
  noRoadFits: 'flag',
  includes: 'json',
})

export type OfferRow = Row<'offers'>

const offersWithProviders = (db: Database) =>
  db
    .selectFrom('offers')
    .innerJoin('orders', 'orders.id', 'offers.orderId')
    .innerJoin('users', 'users.id', 'offers.providerId')
    .leftJoin('profiles', 'profiles.userId', 'offers.providerId')
    .selectAll('offers')
    .select(['orders.clientId', 'users.name', 'users.photoId', 'users.phone'])
    .select([
      'profiles.capacityKg',
      'profiles.ratingAvg',
      'profiles.ratingCount',
      'profiles.priceAnswers',
      'profiles.priceKept',
    ])

type OfferQuery = ReturnType<typeof offersWithProviders>

/** An offer with its order's client, and with what that client sees of the provider. */
export type OfferRecord = Decoded<Awaited<ReturnType<OfferQuery['executeTakeFirstOrThrow']>>>

export const findOffers = async (db: Database, narrow: (all: OfferQuery) => OfferQuery): Promise<OfferRecord[]> =>
  (await narrow(offersWithProviders(db)).execute()).map(offers.decode)

export const loadOffer = async (db: Database, id: string): Promise<OfferRecord | undefined> =>
  (await findOffers(db, (all) => all.where('offers.id', '=', id)))[0]

/** Every offer that this provider has made on this order. */
export async function offersBy(db: Database, providerId: string, orderId: string): Promise<OfferRow[]> {
  const made = db.selectFrom('offers').selectAll().where('orderId', '=', orderId).where('providerId', '=', providerId)
  return (await made.execute()).map(offers.decode)
}

/** The providers whose offers stand on this order. */
export async function biddersOn(db: Database, orderId: string): Promise<string[]> {
  const standing = db
    .selectFrom('offers')
    .select('providerId')
    .where('orderId', '=', orderId)
    .where('status', '=', sql.lit('pending'))
  return (await standing.execute()).map(({ providerId }) => providerId)
}

export async function insertOffer(tx: Transaction, offer: NewRow<'offers'>): Promise<void> {
  await tx.db.insertInto('offers').values(offers.encode(offer)).execute()
  await announceOffers(tx, [offer])
}

export async function saveOffer(tx: Transaction, offer: OfferRecord, changes: Partial<OfferRow>): Promise<OfferRecord> {
  await tx.db.updateTable('offers').set(offers.encode(changes)).where('id', '=', offer.id).execute()
  await announceOffers(tx, [offer])
  return { ...offer, ...changes }
}

export function offerView(offer: OfferRecord): Offer {
  const provider = isDeleted(offer) ? null : offer
  return {
    id: offer.id,
    orderId: offer.orderId,
    providerId: offer.providerId,
    price: offer.price,
    total: offer.total,
    currency: offer.currency,
    isClientPrice: offer.isClientPrice,
    isCounterPrice: offer.isCounterPrice,
    counter: offer.counterPrice === null ? null : { price: offer.counterPrice, declined: offer.counterDeclined },
    countersLeft: LIMITS.countersPerOffer - offer.counterCount,
    includes: offer.includes,
    hourlyRate: offer.hourlyRate,
    etaMin: offer.etaMin,
    distanceKm: offer.distanceKm,
    etaSource: offer.etaSource,
    noRoadFits: offer.noRoadFits,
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
    for (const offer of await findOffers(tx.db, (all) => all.where('offers.id', 'in', ids))) {
      tx.publish({ type: 'offer', offer: offerView(offer), clientId: offer.clientId })
    }
  }
}
