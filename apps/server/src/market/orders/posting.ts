import { LIMITS, type Order, type OrderForm, type TypedOrderForm } from '@cargo/domain'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'
import type { Caller } from '../../infra/caller'
import { found, inCurrency, Refusal } from '../../infra/refusal'
import { createOnce } from '../../records/idempotency'
import { announceOrder } from '../../records/orders/orderRecord'
import { insertOrder, loadOrderRow } from '../../records/orders/orders'
import { orderView } from '../../records/orders/orderView'
import { lockCaller } from '../../records/people/users'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import type { Geography } from '../../services/geo/geography'
import { currencyAt } from '../../services/geo/search/locality'
import type { Locator } from '../../services/presence/presence'
import { freeFor, locateCandidates, matchingNearestFirst, refreshFeeds } from './alerts'
import { alertProviders } from './alertWaves'
import { newHandoverCode } from './handoverCode'
import { attachPhotos, detailColumns } from './orderDetails'

/** "Post again" leaves out each provider who cancelled, however many times it is posted. */
async function providersToLeaveOut({ db }: Transaction, caller: Caller, repeatOf: string): Promise<string[]> {
  const { clientId, providerId, cancelledBy, excludedProviderIds } = found(await loadOrderRow(db, repeatOf))
  if (clientId !== caller.id) throw new Refusal('not_found')
  return providerId !== null && cancelledBy === providerId ? [...excludedProviderIds, providerId] : excludedProviderIds
}

interface Posting {
  form: OrderForm
  geography: Geography
  fixOf: Locator
}

async function post(tx: Transaction, caller: Caller, { form, geography, fixOf }: Posting): Promise<string> {
  const details = detailColumns(geography, form, tx.now)
  const open = await tx.db
    .selectFrom('orders')
    .select('id')
    .where('clientId', '=', caller.id)
    .where('status', '=', sql.lit('open'))
    .execute()
  if (open.length >= LIMITS.openOrders) throw new Refusal('too_many_open_orders')
  const order = await insertOrder(tx, {
    ...details,
    id: uuid(),
    clientId: caller.id,
    status: 'open',
    handoverCode: form.wantsCode ? await newHandoverCode(tx, caller.id) : null,
    clientPrice: form.clientPrice ?? null,
    excludedProviderIds: form.repeatOf ? await providersToLeaveOut(tx, caller, form.repeatOf) : [],
    createdAt: tx.now,
  })

  await attachPhotos(tx, caller, order.id, form.photoUrls ?? [])
  const matching = await matchingNearestFirst(tx, order, fixOf)
  const free = await freeFor(tx, order, matching)
  await alertProviders(tx, order, free)
  refreshFeeds(tx, order, matching)
  await tx.db.updateTable('orders').set({ alertedCount: free.length }).where('id', '=', order.id).execute()
  return order.id
}

export async function createOrder(
  context: Context,
  caller: Caller,
  typed: TypedOrderForm,
  key?: string,
): Promise<Order> {
  const form = inCurrency(currencyAt(typed.pickup), typed)
  const posting = { form, geography: context.geography, fixOf: await locateCandidates(context, async () => form) }
  return transact(context, async (tx) => {
    await lockCaller(tx, caller, 'client')
    const id = await createOnce(tx, { userId: caller.id, key, request: ['order', form] }, () =>
      post(tx, caller, posting),
    )
    return orderView(await announceOrder(tx, id), 'client', tx.now)
  })
}
