import { clashes } from '@cargo/domain'
import { found } from '../../infra/refusal'
import { withdrawProviderOffers } from '../../records/orders/offerClosing'
import { heldJobs, type OrderRow, timingOfRow } from '../../records/orders/orders'
import type { Transaction } from '../../records/transaction'
import { asProviders, type Notice, notify } from '../../services/notifications/notify'

/**
 * For when a job has been won, moved or started: withdraws the offers that its provider can no longer keep, and tells
 * them which. `news` is what they are to hear in any case, and goes in the same alert.
 */
export async function withdrawClashingOffers(tx: Transaction, job: OrderRow, news?: Notice): Promise<void> {
  const providerId = found(job.providerId)
  const jobs = (await heldJobs(tx.db, [providerId])).map(timingOfRow)
  const lost = await withdrawProviderOffers(tx, providerId, (order) => clashes(timingOfRow(order), jobs, tx.now))
  const list = lost.map(({ pickupAddress }) => pickupAddress).join('; ')
  const withdrawal: Notice | undefined =
    lost.length > 0 ? { type: 'offersWithdrawn', orderId: null, values: () => ({ list }) } : undefined
  const notice = news ? { ...news, postscript: withdrawal } : withdrawal
  if (notice) await notify(tx, asProviders([providerId]), notice)
}
