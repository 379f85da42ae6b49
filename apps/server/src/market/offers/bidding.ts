import {
  blur,
  INCLUSIONS,
  isHireUnderWay,
  type Language,
  LIMITS,
  matches,
  type Offer,
  type OfferForm,
  type Point,
  type Route,
  type TypedOfferForm,
  totalPrice,
} from '@cargo/domain'
import { describePrice, translate } from '@cargo/domain/translate'
import { v7 as uuid } from 'uuid'
import type { Caller } from '../../infra/caller'
import { fieldRefusal, found, inCurrency, Refusal } from '../../infra/refusal'
import { alreadyHolds } from '../../records/codec'
import { createOnce } from '../../records/idempotency'
import { otherSide, suits } from '../../records/orders/access'
import { withdrawProviderOffers } from '../../records/orders/offerClosing'
import { insertOffer, loadOffer, type OfferRow, offersBy, offerView } from '../../records/orders/offers'
import {
  demandOf,
  heldJobs,
  isOpen,
  loadOrderRow,
  lockOrder,
  type OrderRow,
  pickupOf,
} from '../../records/orders/orders'
import { blockedWith } from '../../records/people/blocks'
import { approved, loadProfile, lockProfile, type ProfileRow, supplyOf, working } from '../../records/people/profiles'
import { lockCaller } from '../../records/people/users'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { notify } from '../../services/notifications/notify'
import { isFresh } from '../../services/presence/presence'
import { requireRoomForOffer } from './offerLimits'

interface Bid {
  orderId: string
  form: TypedOfferForm
  key: string | undefined
}

/**
 * Null while the provider's position is unknown or private. Routing is slow, so it comes before the transaction. It
 * starts from the blurred position, like all that a client sees.
 */
async function approachTo(
  { db, clock, presence, geography }: Context,
  caller: Caller,
  orderId: string,
): Promise<Route | null> {
  const supply = supplyOf(approved(await loadProfile(db, caller.id)))
  const order = found(await loadOrderRow(db, orderId))
  if (!matches(demandOf(order), supply) && (await offersBy(db, caller.id, orderId)).length === 0)
    throw new Refusal('not_found')
  // A few distances would show a hire's client where its operator spends the night.
  if ((await heldJobs(db, [caller.id])).some(isHireUnderWay)) return null
  const fix = await presence.fixOf(caller.id)
  if (!isFresh(fix, clock.now())) return null
  const routeFrom = (start: Point): Promise<Route> =>
    geography.eta(start, pickupOf(order), supply.vehicleKind, caller.id)
  const route = await routeFrom(blur(fix))
  // The rounded position may lie in a yard that the vehicle could never have entered.
  return route.noRoadFits ? { ...route, noRoadFits: (await routeFrom(fix)).noRoadFits } : route
}

const describeArrival = (etaMin: number | null, language: Language): string =>
  etaMin === null
    ? translate(language, 'notification.newOffer.noEta')
    : translate(language, 'notification.newOffer.eta', { etaMin })

/** The client's price on poorer terms is a new offer, and must not look like their own proposal. */
const takesCounter = (countered: OfferRow, price: number, { includes = [], hourlyRate }: OfferForm): boolean =>
  countered.counterPrice === price &&
  (hourlyRate ?? 0) <= (countered.hourlyRate ?? 0) &&
  countered.includes.every((inclusion) => includes.includes(inclusion))

async function placeOffer(
  tx: Transaction,
  { order, profile }: { order: OrderRow; profile: ProfileRow },
  typed: TypedOfferForm,
  approach: Route | null,
): Promise<string> {
  if (!isOpen(order, tx.now)) throw new Refusal('order_closed')
  if (typed.revision !== undefined && typed.revision !== order.revision) throw new Refusal('order_changed')
  const blocked = await blockedWith(tx.db, profile.userId)
  if (!suits(demandOf(order), { supply: supplyOf(profile), blocked })) throw new Refusal('not_found')
  const form = inCurrency(order.currency, typed)
  const price = form.isClientPrice ? order.clientPrice : form.price
  if (!price) throw fieldRefusal('price', 'noClientPrice')
  const terms = {
    price,
    isClientPrice: form.isClientPrice === true,
    includes: INCLUSIONS.filter((inclusion) => form.includes?.includes(inclusion)),
    hourlyRate: form.hourlyRate ?? null,
  }

  const earlier = await offersBy(tx.db, profile.userId, order.id)
  const pending = earlier.find(({ status }) => status === 'pending')
  // A double tap is one offer, with or without a key.
  if (pending && alreadyHolds(pending, terms)) return pending.id
  if (earlier.length >= LIMITS.offersPerProviderPerOrder) throw new Refusal('limit_reached')
  if (pending) await withdrawProviderOffers(tx, profile.userId, ({ id }) => id === order.id)
  else await requireRoomForOffer(tx.db, profile.userId, order.id)

  const id = uuid()
  const noRoadFits = approach?.noRoadFits === true
  const { etaMin = null, distanceKm = null, source: etaSource = null } = approach && !noRoadFits ? approach : {}
  await insertOffer(tx, {
    ...terms,
    id,
    orderId: order.id,
    providerId: profile.userId,
    total: totalPrice(price, order),
    currency: order.currency,
    isCounterPrice: pending !== undefined && takesCounter(pending, price, form),
    counterDeclined: false,
    counterCount: 0,
    etaMin,
    distanceKm,
    etaSource,
    noRoadFits,
    status: 'pending',
    createdAt: tx.now,
  })

  await notify(tx, otherSide(order, 'provider'), {
    type: 'newOffer',
    orderId: order.id,
    vehicleKind: order.vehicleKind,
    values: (language) => ({
      price: describePrice(price, order, language),
      arrival: describeArrival(etaMin, language),
    }),
  })
  return id
}

export async function makeOffer(context: Context, caller: Caller, { orderId, form, key }: Bid): Promise<Offer> {
  const approach = await approachTo(context, caller, orderId)
  return transact(context, async (tx) => {
    await lockCaller(tx, caller)
    const id = await createOnce(tx, { userId: caller.id, key, request: ['offer', orderId, form] }, async () => {
      const order = found(await lockOrder(tx, orderId))
      const profile = working(await lockProfile(tx, caller.id))
      return placeOffer(tx, { order, profile }, form, approach)
    })
    return offerView(found(await loadOffer(tx.db, id)))
  })
}

export function withdrawOffer(context: Context, caller: Caller, id: string): Promise<Offer> {
  return transact(context, async (tx) => {
    await lockCaller(tx, caller)
    await lockProfile(tx, caller.id)
    const offer = found(await loadOffer(tx.db, id))
    if (offer.providerId !== caller.id) throw new Refusal('not_found')
    if (offer.status === 'pending') await withdrawProviderOffers(tx, caller.id, (order) => order.id === offer.orderId)
    const after = found(await loadOffer(tx.db, id))
    if (after.status !== 'withdrawn') throw new Refusal('offer_closed')
    return offerView(after)
  })
}
