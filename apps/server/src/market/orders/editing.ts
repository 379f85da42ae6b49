import { issue, LIMITS, type Order, orderFormSchema, pricedIn, type TypedOrderChanges } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { found, inCurrency, inputRefusal, issueRefusal, Refusal } from '../../infra/refusal'
import { alreadyHolds } from '../../records/codec'
import { announceChange } from '../../records/events'
import { fileUrlOf } from '../../records/files'
import { lockOwnOrder } from '../../records/orders/access'
import { closeOrderOffers } from '../../records/orders/offerClosing'
import { biddersOn } from '../../records/orders/offers'
import { loadOrder, saveOrder } from '../../records/orders/orderRecord'
import { isOpen, loadOrderRow, pickupOf } from '../../records/orders/orders'
import { orderView } from '../../records/orders/orderView'
import { setAnswersAside } from '../../records/orders/questions'
import { transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { releaseFiles } from '../../services/files/attachments'
import { currencyAt } from '../../services/geo/search/locality'
import { asProviders, notify } from '../../services/notifications/notify'
import { freeFor, locateCandidates, matchingNearestFirst, matchingProviders, refreshFeeds } from './alerts'
import { alertProviders } from './alertWaves'
import { newHandoverCode } from './handoverCode'
import { attachPhotos, changesTheJob, detailColumns, formOf } from './orderDetails'

/** A new price, code, note or contact keeps the offers. Any other change makes a different job, and withdraws them. */
export async function editOrder(
  context: Context,
  caller: Caller,
  id: string,
  changes: TypedOrderChanges,
): Promise<Order> {
  const fixOf = await locateCandidates(context, async () => {
    const order = await loadOrderRow(context.db, id)
    if (order?.clientId !== caller.id) return undefined
    return { vehicleKind: changes.vehicleKind ?? order.vehicleKind, pickup: changes.pickup ?? pickupOf(order) }
  })
  return transact(context, async (tx) => {
    await lockOwnOrder(tx, caller, { id, only: 'client' })
    const before = found(await loadOrder(tx.db, id))
    if (!isOpen(before, tx.now)) throw new Refusal('order_closed')
    const currency = currencyAt(changes.pickup ?? pickupOf(before))
    if (
      changes.pickup &&
      currency !== before.currency &&
      before.clientPrice !== null &&
      changes.clientPrice === undefined
    ) {
      throw issueRefusal('clientPrice', issue('otherCurrency', { currency }))
    }
    const edited = { ...formOf(before), ...inCurrency(currency, changes) }
    const parsed = pricedIn(currency, orderFormSchema).safeParse(edited)
    if (!parsed.success) throw inputRefusal(parsed.error)
    const { photoUrls = [], clientPrice = null, wantsCode } = parsed.data
    const details = detailColumns(context.geography, parsed.data, tx.now, before)
    const hasNewPhotos = photoUrls.join() !== before.photoIds.map(fileUrlOf).join()
    const isNewJob = hasNewPhotos || changesTheJob(before, details)
    const handoverCode = wantsCode ? (before.handoverCode ?? (await newHandoverCode(tx, caller.id))) : null
    if (!isNewJob && clientPrice === before.clientPrice) {
      // The code, notes and contacts are no part of what providers bid on, so they make no new revision.
      const columns = { ...details, handoverCode }
      const saved = alreadyHolds(before, columns) ? before : await saveOrder(tx, before, columns)
      return orderView(saved, 'client', tx.now)
    }
    if (before.revision > LIMITS.orderEdits) throw new Refusal('limit_reached')

    if (hasNewPhotos) {
      await tx.db.deleteFrom('orderPhotos').where('orderId', '=', id).execute()
      await releaseFiles(tx, before.photoIds)
      await attachPhotos(tx, caller, id, photoUrls)
    }
    const bidders = isNewJob ? await closeOrderOffers(tx, id, 'withdrawn') : []
    await notify(tx, asProviders(bidders), { type: 'orderEdited', orderId: id })
    if (isNewJob) await setAnswersAside(tx, id)
    else announceChange(tx, await biddersOn(tx.db, id), id)

    const after = { ...before, ...details, clientPrice }
    const matchedBefore = new Set(await matchingProviders(tx, before))
    const matching = await matchingNearestFirst(tx, after, fixOf)
    const free = await freeFor(tx, after, matching)
    const paysMore = (clientPrice ?? 0) > (before.clientPrice ?? 0)
    const told = new Set(bidders)
    await alertProviders(
      tx,
      after,
      free.filter((userId) => !told.has(userId) && (paysMore || !matchedBefore.has(userId))),
    )
    refreshFeeds(tx, after, [...matchedBefore, ...matching])
    const saved = await saveOrder(tx, before, {
      ...details,
      clientPrice,
      handoverCode,
      revision: before.revision + 1,
      editedAt: tx.now,
      alertedCount: free.length,
    })
    return orderView(saved, 'client', tx.now)
  })
}
