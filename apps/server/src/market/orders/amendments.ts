import {
  type Amendment,
  billOf,
  clashes,
  isHeld,
  LIMITS,
  type Page,
  scheduleIssue,
  type TypedAmendmentForm,
} from '@cargo/domain'
import { v7 as uuid } from 'uuid'
import type { Caller } from '../../infra/caller'
import type { AmendmentRow } from '../../infra/database/agreementTables'
import { fieldRefusal, found, inCurrency, issueRefusal, Refusal } from '../../infra/refusal'
import { announceAvailability } from '../../records/availability'
import { createOnce } from '../../records/idempotency'
import { loadJob, lockOwnOrder, otherSide, type Side } from '../../records/orders/access'
import { amendmentsOf, amendmentView } from '../../records/orders/amendments'
import { loadOrder, type OrderRecord, saveOrder, touchOrder } from '../../records/orders/orderRecord'
import { heldJobs, type OrderRow, reminderFor, termsOf, timingOfRow } from '../../records/orders/orders'
import { lockProfile } from '../../records/people/profiles'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { notify } from '../../services/notifications/notify'
import { billNotice } from './billNotice'
import { withdrawClashingOffers } from './clashingOffers'

export async function listAmendments(
  { db, clock }: Context,
  caller: Caller,
  orderId: string,
): Promise<Page<Amendment>> {
  const order = await loadJob({ db, clock }, caller, orderId)
  return { items: (await amendmentsOf(db, orderId)).map((amendment) => amendmentView(amendment, order)) }
}

async function viewOf({ db }: Transaction, id: string): Promise<Amendment> {
  const amendment = await db.selectFrom('amendments').selectAll().where('id', '=', id).executeTakeFirstOrThrow()
  return amendmentView(amendment, found(await loadOrder(db, amendment.orderId)))
}

/** Checked on proposing, and again on accepting, when the provider may have taken other work. */
async function checkNewTime(tx: Transaction, order: OrderRow, startsAt: number): Promise<void> {
  if (order.status !== 'assigned') throw new Refusal('wrong_status')
  const message = scheduleIssue(startsAt, tx.now, order.timeZone)
  if (message) throw issueRefusal('scheduledAt', message)
  const providerId = found(order.providerId)
  await lockProfile(tx, providerId)
  const others = (await heldJobs(tx.db, [providerId])).filter(({ id }) => id !== order.id).map(timingOfRow)
  if (clashes({ ...timingOfRow(order), isBooking: true, startsAt }, others, tx.now)) throw new Refusal('provider_busy')
}

async function propose(tx: Transaction, order: OrderRow, side: Side, typed: TypedAmendmentForm): Promise<string> {
  if (!isHeld(order.status)) throw new Refusal('wrong_status')
  const form = inCurrency(order.currency, typed)
  const previous = { previousPrice: termsOf(order).price, previousScheduledAt: order.scheduledAt }
  const asked = form.scheduledAt ? Date.parse(form.scheduledAt) : null
  const scheduledAt = asked === order.scheduledAt ? null : asked
  const price = form.price === order.agreedPrice ? null : (form.price ?? null)
  if (price === null && scheduledAt === null) throw fieldRefusal('price', 'nothingChanged')
  const earlier = await amendmentsOf(tx.db, order.id)
  const pending = earlier.find(({ status }) => status === 'pending')
  if (pending?.proposedBy === side && pending.price === price && pending.scheduledAt === scheduledAt) return pending.id
  if (pending) throw new Refusal('amendment_pending')
  // Counted for each side, so that one cannot use up the other's.
  if (earlier.filter(({ proposedBy }) => proposedBy === side).length >= LIMITS.amendments)
    throw new Refusal('limit_reached')
  if (scheduledAt !== null) await checkNewTime(tx, order, scheduledAt)
  const id = uuid()
  const { reason } = form
  await tx.db
    .insertInto('amendments')
    .values({
      ...previous,
      id,
      orderId: order.id,
      proposedBy: side,
      price,
      scheduledAt,
      reason,
      status: 'pending',
      createdAt: tx.now,
    })
    .execute()
  await touchOrder(tx, order)
  await notify(tx, otherSide(order, side), { type: 'amendment', orderId: order.id, values: () => ({ reason }) })
  return id
}

export function proposeAmendment(
  context: Context,
  caller: Caller,
  { orderId, form, key }: { orderId: string; form: TypedAmendmentForm; key: string | undefined },
): Promise<Amendment> {
  return transact(context, async (tx) => {
    const { order, side } = await lockOwnOrder(tx, caller, { id: orderId })
    const attempt = { userId: caller.id, key, request: ['amendment', orderId, form] }
    return viewOf(tx, await createOnce(tx, attempt, () => propose(tx, order, side, form)))
  })
}

async function apply(tx: Transaction, order: OrderRow, { price, scheduledAt }: AmendmentRow): Promise<OrderRecord> {
  const agreedPrice = price ?? termsOf(order).price
  const newPrice = { agreedPrice, agreedTotal: billOf({ ...termsOf(order), price: agreedPrice }).total }
  if (scheduledAt === null) return saveOrder(tx, order, newPrice)
  await checkNewTime(tx, order, scheduledAt)
  const moved = await saveOrder(tx, order, {
    ...newPrice,
    scheduledAt,
    isBooking: true,
    delayed: false,
    remindAt: reminderFor(scheduledAt, tx.now),
  })
  await announceAvailability(tx, found(order.providerId))
  return moved
}

/** The proposer may only withdraw, and only the other side may accept or refuse. */
export function decideAmendment(
  context: Context,
  caller: Caller,
  id: string,
  status: 'accepted' | 'refused' | 'withdrawn',
): Promise<Amendment> {
  return transact(context, async (tx) => {
    const stored = tx.db.selectFrom('amendments').selectAll().where('id', '=', id)
    const { orderId } = found(await stored.executeTakeFirst())
    const { order, side } = await lockOwnOrder(tx, caller, { id: orderId })
    const amendment = found(await stored.executeTakeFirst())
    if ((amendment.proposedBy === side) !== (status === 'withdrawn')) throw new Refusal('not_allowed')
    if (amendment.status === status) return viewOf(tx, id)
    if (amendment.status !== 'pending') throw new Refusal('amendment_closed')
    await tx.db.updateTable('amendments').set({ status, decidedAt: tx.now }).where('id', '=', id).execute()
    const saved = await (status === 'accepted' ? apply(tx, order, amendment) : touchOrder(tx, order))
    const news = billNotice(status === 'accepted' ? 'amendmentAccepted' : 'amendmentRefused', saved, tx.now)
    const isMoved = saved.scheduledAt !== order.scheduledAt
    if (isMoved && side === 'provider') await withdrawClashingOffers(tx, saved)
    if (isMoved && side === 'client') await withdrawClashingOffers(tx, saved, news)
    else if (status !== 'withdrawn') await notify(tx, otherSide(order, side), news)
    return viewOf(tx, id)
  })
}
