import { isTrackable, matches, type OrderViewer, type Supply } from '@cargo/domain'
import { lockCaller } from '../accounts/users'
import type { Caller } from '../context'
import type { Database, OrderRow } from '../infra/database/tables'
import { found, Refusal } from '../infra/refusal'
import type { Transaction } from '../infra/transaction'
import { loadProfile, supplyOf } from '../providers/profileRecord'
import { demandOf, lockOrder, timingOfRow } from './orderRecord'

// Who may see what of an order. Routes, sockets and files all ask here.

export interface Viewer {
  id: string
  isModerator: boolean
  /** Null unless they are an approved provider. */
  supply: Supply | null
}

export type Side = 'client' | 'provider'

export async function loadViewer(db: Database, { id, isModerator }: Caller): Promise<Viewer> {
  const profile = await loadProfile(db, id)
  return { id, isModerator, supply: profile?.status === 'approved' ? supplyOf(profile) : null }
}

export function sideOf(order: Pick<OrderRow, 'clientId' | 'providerId'>, userId: string): Side | null {
  if (order.clientId === userId) return 'client'
  return order.providerId === userId ? 'provider' : null
}

/** Null means that, for this viewer, the order does not exist. */
export function standingOf(order: OrderRow, viewer: Viewer): OrderViewer | null {
  const side = sideOf(order, viewer.id)
  if (side) return side
  if (order.status === 'open') return viewer.supply && matches(demandOf(order), viewer.supply) ? 'bidder' : null
  return viewer.isModerator && order.providerId !== null ? 'moderator' : null
}

export const mayTrack = (order: OrderRow, userId: string): boolean =>
  sideOf(order, userId) !== null && isTrackable(timingOfRow(order))

/** Starts a write on one of the caller's own orders, optionally for one side only. */
export async function lockOwnOrder(
  tx: Transaction,
  caller: Caller,
  { id, only }: { id: string; only?: Side },
): Promise<{ order: OrderRow; side: Side }> {
  await lockCaller(tx, caller)
  const order = found(await lockOrder(tx, id))
  const side = found(sideOf(order, caller.id))
  if (only && side !== only) throw new Refusal('not_allowed')
  return { order, side }
}

export const otherSide = (order: OrderRow, side: Side): { userId: string; role: Side }[] => {
  if (side === 'provider') return [{ userId: order.clientId, role: 'client' }]
  return order.providerId ? [{ userId: order.providerId, role: 'provider' }] : []
}
