import { randomInt } from 'node:crypto'
import { HANDOVER_CODE_DIGITS, isActive, LIMITS, type Order } from '@cargo/domain'
import { v7 as uuid } from 'uuid'
import type { Caller } from '../../infra/caller'
import { fieldRefusal, Refusal } from '../../infra/refusal'
import { lockOwnOrder, otherSide } from '../../records/orders/access'
import { saveOrder, touchOrder } from '../../records/orders/orderRecord'
import type { OrderRow } from '../../records/orders/orders'
import { orderView } from '../../records/orders/orderView'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { notify } from '../../services/notifications/notify'

const RECENT_CODES = 200

/** Avoids the client's recent codes, which a provider may have heard. */
export async function newHandoverCode({ db }: Transaction, clientId: string): Promise<string> {
  const recent = await db
    .selectFrom('orders')
    .select('handoverCode')
    .where('clientId', '=', clientId)
    .orderBy('id', 'desc')
    .limit(RECENT_CODES)
    .execute()
  for (;;) {
    const code = String(randomInt(10 ** HANDOVER_CODE_DIGITS)).padStart(HANDOVER_CODE_DIGITS, '0')
    if (!recent.some(({ handoverCode }) => handoverCode === code)) return code
  }
}

export function setHandoverCode(context: Context, caller: Caller, id: string, wantsCode: boolean): Promise<Order> {
  return transact(context, async (tx) => {
    const { order } = await lockOwnOrder(tx, caller, { id, only: 'client' })
    if (!isActive(order.status)) throw new Refusal('wrong_status')
    const isUsable = order.handoverCode !== null && order.codeTries < LIMITS.handoverTries
    if (wantsCode && isUsable) return orderView(await touchOrder(tx, order), 'client', tx.now)
    const changes = {
      handoverCode: wantsCode ? await newHandoverCode(tx, caller.id) : null,
      codeTries: 0,
      wrongCodes: [],
    }
    return orderView(await saveOrder(tx, order, changes), 'client', tx.now)
  })
}

/** A code that was already refused tells the sender nothing new, so a repeat is free. */
async function countWrongTry(tx: Transaction, order: OrderRow, code: string): Promise<void> {
  if (order.wrongCodes.includes(code)) return
  const codeTries = order.codeTries + 1
  await saveOrder(tx, order, { codeTries, wrongCodes: [...order.wrongCodes, code] })
  // Only the client can now let the job end.
  if (codeTries === LIMITS.handoverTries)
    await notify(tx, otherSide(order, 'provider'), { type: 'codeSpent', orderId: order.id })
}

/** Gives the refusal without throwing it, so that a wrong try is committed. */
export async function checkHandoverCode(
  tx: Transaction,
  order: OrderRow,
  code: string | undefined,
): Promise<Refusal | null> {
  if (order.handoverCode === null) return null
  if (order.codeTries >= LIMITS.handoverTries) return new Refusal('handover_locked')
  if (code === undefined) return fieldRefusal('code', 'required')
  if (code !== order.handoverCode) {
    await countWrongTry(tx, order, code)
    return fieldRefusal('code', 'codeIncorrect', 'code_incorrect')
  }
  await tx.db.insertInto('proofs').values({ id: uuid(), orderId: order.id, type: 'code', at: tx.now }).execute()
  return null
}
