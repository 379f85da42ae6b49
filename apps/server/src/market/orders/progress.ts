import {
  isUnderWay,
  nextStatus,
  nextStopIndex,
  type Order,
  type OrderStatus,
  statusWord,
  windowAfterStep,
} from '@cargo/domain'
import { translate } from '@cargo/domain/translate'
import type { Caller } from '../../infra/caller'
import { found, Refusal } from '../../infra/refusal'
import { announceAvailability } from '../../records/availability'
import { lockOwnOrder, otherSide } from '../../records/orders/access'
import { lapseAmendments } from '../../records/orders/amendments'
import { loadOrder, type OrderRecord, saveOrder } from '../../records/orders/orderRecord'
import { dropoffOf, heldJobs, type OrderRow, withPlaces } from '../../records/orders/orders'
import { orderView } from '../../records/orders/orderView'
import { lockProfile } from '../../records/people/profiles'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { notify, type Recipient } from '../../services/notifications/notify'
import { withdrawClashingOffers } from './clashingOffers'
import { endOrder } from './ending'
import { checkHandoverCode } from './handoverCode'
import { saveWindow } from './positionSharing'

export const notifyStatus = (tx: Transaction, order: OrderRow, recipients: Recipient[]): Promise<void> =>
  notify(tx, recipients, {
    type: 'status',
    orderId: order.id,
    vehicleKind: order.vehicleKind,
    values: (language) => ({
      status: translate(language, `status.${statusWord({ status: order.status, dropoff: dropoffOf(order) })}`),
    }),
  })

/** Tells the client, once, that the provider is still on another job. */
export async function markDelayed(tx: Transaction, order: OrderRow): Promise<void> {
  if (order.delayed) return
  await saveOrder(tx, order, { delayed: true })
  await notify(tx, otherSide(order, 'provider'), { type: 'delayed', orderId: order.id, vehicleKind: order.vehicleKind })
}

async function setOff(tx: Transaction, order: OrderRow, providerId: string): Promise<OrderRecord | Refusal> {
  await lockProfile(tx, providerId)
  if ((await heldJobs(tx.db, [providerId])).some(({ status }) => isUnderWay(status))) {
    // Starting a booking that is still far off is a mistaken tap, so its client is not told of a delay.
    if (order.remindAt === null || order.remindAt <= tx.now) await markDelayed(tx, order)
    return new Refusal('job_under_way')
  }
  await lapseAmendments(tx, order.id, 'newTime')
  const started = await saveOrder(tx, order, {
    status: 'enRoute',
    delayed: false,
    remindAt: null,
    ...windowAfterStep(withPlaces(order), 'enRoute', tx.now),
  })
  await withdrawClashingOffers(tx, started)
  await announceAvailability(tx, providerId)
  return started
}

interface Move {
  status: OrderStatus
  code?: string
}

/** A refusal is given and not thrown where something has to be committed with it: a delay, or a wrong code. */
async function moveOn(
  tx: Transaction,
  order: OrderRow,
  { status, code }: Move,
  providerId: string,
): Promise<OrderRecord | Refusal> {
  if (status === 'enRoute') return setOff(tx, order, providerId)
  if (status !== 'completed')
    return saveWindow(tx, order, { status, ...windowAfterStep(withPlaces(order), status, tx.now) })
  if (nextStopIndex(order.stops) !== -1) throw new Refusal('stops_remaining')
  return (await checkHandoverCode(tx, order, code)) ?? endOrder(tx, order, { status }, providerId)
}

export async function setStatus(context: Context, caller: Caller, id: string, move: Move): Promise<Order> {
  const moved = await transact(context, async (tx) => {
    const { order } = await lockOwnOrder(tx, caller, { id, only: 'provider' })
    if (order.status === move.status) return found(await loadOrder(tx.db, id))
    if (move.status !== nextStatus({ status: order.status, dropoff: dropoffOf(order) }))
      throw new Refusal('wrong_status')
    const saved = await moveOn(tx, order, move, caller.id)
    if (!(saved instanceof Refusal)) await notifyStatus(tx, saved, otherSide(order, 'provider'))
    return saved
  })
  if (moved instanceof Refusal) throw moved
  return orderView(moved, 'provider', context.clock.now())
}
