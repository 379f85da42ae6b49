import { isTrackable, matches, type OrderViewer, type Supply } from '@cargo/domain'
import type { Database, OrderRow } from '../../infra/database/tables'
import { found, Refusal } from '../../infra/refusal'
import type { Caller } from '../../services/context'
import { blockedWith } from '../blocks'
import { loadProfile, supplyOf } from '../profiles'
import type { Transaction } from '../transaction'
import { lockCaller } from '../users'
import { demandOf, lockOrder, timingOfRow } from './orders'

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

const suits = (order: OrderRow, { supply, blocked }: Viewer): boolean =>
  supply !== null && !blocked.has(order.clientId) && matches(demandOf(order), supply)

/** Null means that, for this viewer, the order does not exist. */
export function standingOf(order: OrderRow, viewer: Viewer): OrderViewer | null {
  const side = sideOf(order, viewer.id)
  if (side) return side
  if (order.status === 'open') return suits(order, viewer) ? 'bidder' : null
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

export const bothSides = (order: OrderRow): { userId: string; role: Side }[] => [
  ...otherSide(order, 'client'),
  ...otherSide(order, 'provider'),
]
