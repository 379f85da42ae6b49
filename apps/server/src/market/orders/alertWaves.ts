import { describePrice } from '@cargo/domain'
import { v7 as uuid } from 'uuid'
import { inBatches } from '../../infra/batches'
import type { OrderRow } from '../../infra/database/tables'
import { spareTime } from '../../infra/spareTime'
import { isOpen, loadOrderRow } from '../../records/orders/orders'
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
  if (later.length === 0) return
  const waves = later.map((ids) => ({ id: uuid(), orderId: order.id, providerIds: JSON.stringify(ids) }))
  await tx.db.insertInto('alertWaves').values(waves).execute()
  tx.publish({ type: 'alertsQueued' })
}

/** False if there is none, or another server took it and so carries on. */
async function sendNextWave(tx: Transaction): Promise<boolean> {
  const oldest = tx.db.selectFrom('alertWaves').select('id').orderBy('id').limit(1)
  const wave = await tx.db.deleteFrom('alertWaves').where('id', '=', oldest).returningAll().executeTakeFirst()
  if (!wave) return false
  const order = await loadOrderRow(tx.db, wave.orderId)
  if (order && isOpen(order, tx.now)) await alertNow(tx, order, JSON.parse(wave.providerIds) as string[])
  return true
}

export async function sendAlertWaves(context: Context): Promise<void> {
  do await spareTime()
  while (await transact(context, sendNextWave))
}
