import { type Demand, matches, type OrderViewer, type Supply } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import type { Database } from '../../infra/database/tables'
import { found, Refusal } from '../../infra/refusal'
import { recordView } from '../audit'
import { blockedWith } from '../people/blocks'
import { loadProfile, supplyOf } from '../people/profiles'
import { lockCaller, type UserRow } from '../people/users'
import type { RecordsContext, Transaction } from '../transaction'
import { loadOrder, type OrderRecord } from './orderRecord'
import { demandOf, lockOrder, type OrderRow } from './orders'

// Who may see what of an order. Routes, sockets and files all ask here.

export interface Viewer {
  id: string
  isModerator: boolean
  /** Null unless they are an approved provider. */
  supply: Supply | null
  blocked: Set<string>
}

export type Side = 'client' | 'provider'

export async function loadViewer(db: Database, { id, isModerator }: Caller): Promise<Viewer> {
  const profile = await loadProfile(db, id)
  const supply = profile?.status === 'approved' ? supplyOf(profile) : null
  return { id, isModerator, supply, blocked: await blockedWith(db, id) }
}

export function sideOf(order: Pick<OrderRow, 'clientId' | 'providerId'>, userId: string): Side | null {
  if (order.clientId === userId) return 'client'
  return order.providerId === userId ? 'provider' : null
}

/** Whether a provider may see an open order and bid on it. */
export const suits = (demand: Demand, { supply, blocked }: Pick<Viewer, 'supply' | 'blocked'>): boolean =>
  supply !== null && !blocked.has(demand.clientId) && matches(demand, supply)

/** Null means that, for this viewer, the order does not exist. */
export function standingOf(order: OrderRow, viewer: Viewer): OrderViewer | null {
  const side = sideOf(order, viewer.id)
  if (side) return side
  if (order.status === 'open') return suits(demandOf(order), viewer) ? 'bidder' : null
  return viewer.isModerator && order.providerId !== null ? 'moderator' : null
}

type Readers = Pick<RecordsContext, 'db' | 'clock'>

/** `standingOf` for someone who is about to be shown the order. A moderator's look goes into the audit log. */
export async function admitViewer(context: Readers, order: OrderRow, viewer: Viewer): Promise<OrderViewer | null> {
  const standing = standingOf(order, viewer)
  if (standing === 'moderator') await recordView(context, viewer, 'viewedOrder', { orderId: order.id })
  return standing
}

/** Starts a read of an order. Whoever may not see it is told that it does not exist. */
export const requireStanding = async (context: Readers, caller: Caller, order: OrderRow): Promise<OrderViewer> =>
  sideOf(order, caller.id) ?? found(await admitViewer(context, order, await loadViewer(context.db, caller)))

/** Starts a read of what was recorded during a job, which bidders do not see. */
export async function loadJob(context: Readers, caller: Caller, id: string): Promise<OrderRecord> {
  const order = found(await loadOrder(context.db, id))
  if ((await requireStanding(context, caller, order)) === 'bidder') throw new Refusal('not_found')
  return order
}

/** Starts a write on one of the caller's own orders, optionally for one side only. */
export async function lockOwnOrder(
  tx: Transaction,
  caller: Caller,
  { id, only }: { id: string; only?: Side },
): Promise<{ order: OrderRow; side: Side; user: UserRow }> {
  const user = await lockCaller(tx, caller)
  const order = found(await lockOrder(tx, id))
  const side = found(sideOf(order, caller.id))
  if (only && side !== only) throw new Refusal('not_allowed')
  return { order, side, user }
}

export const otherSide = (order: OrderRow, side: Side): { userId: string; role: Side }[] => {
  if (side === 'provider') return [{ userId: order.clientId, role: 'client' }]
  return order.providerId ? [{ userId: order.providerId, role: 'provider' }] : []
}

export const bothSides = (order: OrderRow): { userId: string; role: Side }[] => [
  ...otherSide(order, 'client'),
  ...otherSide(order, 'provider'),
]
