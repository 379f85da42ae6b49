import { setImmediate as nextTurn } from 'node:timers/promises'
import { describePrice } from '@cargo/domain/translate'
import { inBatches } from '../../infra/batches'
import { queueAlertWaves, takeAlertWave } from '../../records/orders/alertWaves'
import { isOpen, loadOrderRow, type OrderRow } from '../../records/orders/orders'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { asProviders, notify } from '../../services/notifications/notify'

/** A few milliseconds of work. */
const PROVIDERS_PER_WAVE = 100

const alertNow = (tx: Transaction, order: OrderRow, providerIds: string[]): Promise<void> =>
  notify(tx, asProviders(providerIds), {
    type: 'newOrder',
    orderId: order.id,
    vehicleKind: order.vehicleKind,
    values: (language) => ({
      summary: [order.clientPrice && describePrice(order.clientPrice, order, language), order.description]
        .filter(Boolean)
        .join(' · '),
    }),
  })

/**
 * Alerts the first providers at once, and commits the rest as waves that follow in short transactions of their own.
 * So an order that matches thousands does not hold the database, and a crash still loses no alert.
 */
export async function alertProviders(tx: Transaction, order: OrderRow, providerIds: string[]): Promise<void> {
  const [first = [], ...later] = inBatches(providerIds, PROVIDERS_PER_WAVE)
  await alertNow(tx, order, first)
  if (later.length > 0) await queueAlertWaves(tx, order.id, later)
}

/** Gives false when this server has no wave left to send. */
async function sendNextWave(tx: Transaction): Promise<boolean> {
  const wave = await takeAlertWave(tx)
  if (!wave) return false
  const order = await loadOrderRow(tx.db, wave.orderId)
  if (order && isOpen(order, tx.now)) await alertNow(tx, order, wave.providerIds)
  return true
}

export async function sendAlertWaves(context: Context): Promise<void> {
  do await nextTurn()
  while (await transact(context, sendNextWave))
}
