import { LIMITS, type Order, type OrderForm } from '@cargo/domain'
import { v7 as uuid } from 'uuid'
import { found, Refusal } from '../../infra/refusal'
import { createOnce } from '../../records/idempotency'
import { announceOrder, demandOf } from '../../records/orders/orders'
import { orderView } from '../../records/orders/orderView'
import { type Transaction, transact } from '../../records/transaction'
import { lockCaller } from '../../records/users'
import type { Caller, Context } from '../../services/context'
import { freeFor, matchingNearestFirst, refreshFeeds } from './alerts'
import { alertProviders } from './alertWaves'
import { newHandoverCode } from './handoverCode'
import { attachPhotos, detailColumns } from './orderDetails'

/** "Post again" leaves out each provider who cancelled, however many times it is posted. */
async function providersToLeaveOut({ db }: Transaction, caller: Caller, repeatOf: string): Promise<string[]> {
  const earlier = found(
    await db
      .selectFrom('orders')
      .selectAll()
      .where('id', '=', repeatOf)
      .where('clientId', '=', caller.id)
      .executeTakeFirst(),
  )
  const { excludedProviderIds } = demandOf(earlier)
  const { providerId, cancelledBy } = earlier
  return providerId !== null && cancelledBy === providerId ? [...excludedProviderIds, providerId] : excludedProviderIds
}

async function post(tx: Transaction, caller: Caller, form: OrderForm): Promise<string> {
  const details = detailColumns(tx, form)
  const open = await tx.db
    .selectFrom('orders')
    .select('id')
    .where('clientId', '=', caller.id)
    .where('status', '=', 'open')
    .execute()
  if (open.length >= LIMITS.openOrders) throw new Refusal('too_many_open_orders')
  const order = await tx.db
    .insertInto('orders')
    .values({
      ...details,
      id: uuid(),
      clientId: caller.id,
      status: 'open',
      handoverCode: form.wantsCode ? await newHandoverCode(tx, caller.id) : null,
      clientPrice: form.clientPrice ?? null,
      excludedProviderIds: JSON.stringify(form.repeatOf ? await providersToLeaveOut(tx, caller, form.repeatOf) : []),
      createdAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow()
  await attachPhotos(tx, caller, order.id, form.photoUrls ?? [])
  const matching = await matchingNearestFirst(tx, order)
  const free = await freeFor(tx, order, matching)
  await alertProviders(tx, order, free)
  refreshFeeds(tx, order, matching)
  await tx.db.updateTable('orders').set({ alertedCount: free.length }).where('id', '=', order.id).execute()
  return order.id
}

export function createOrder(context: Context, caller: Caller, form: OrderForm, key?: string): Promise<Order> {
  return transact(context, async (tx) => {
    await lockCaller(tx, caller, 'client')
    const id = await createOnce(tx, { userId: caller.id, key, request: ['order', form] }, () => post(tx, caller, form))
    return orderView(await announceOrder(tx, id), 'client', tx.now)
  })
}
