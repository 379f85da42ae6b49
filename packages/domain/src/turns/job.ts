import { isSheetOpen, type Shift, type ShiftStatus } from '../jobs/shift'
import type { Order, OrderViewer } from '../orders/order'
import { isHeld } from '../orders/status'

type Side = Extract<OrderViewer, 'client' | 'provider'>

const isSide = (viewer: OrderViewer): viewer is Side => viewer === 'client' || viewer === 'provider'

export type ChangeAnswer = 'refuse' | 'accept' | 'withdraw'

/** What the viewer can do about the proposed change that waits. */
export function changeAnswers({ viewer, amendmentFrom }: Pick<Order, 'viewer' | 'amendmentFrom'>): ChangeAnswer[] {
  if (!isSide(viewer) || amendmentFrom === null) return []
  return amendmentFrom === viewer ? ['withdraw'] : ['refuse', 'accept']
}

export const canProposeChange = ({ viewer, status, amendmentFrom }: Order): boolean =>
  isSide(viewer) && isHeld(status) && amendmentFrom === null

const SHIFT_TURN: Partial<Record<ShiftStatus, Side>> = { submitted: 'client', disputed: 'provider' }

/** Whether a day of the sheet waits for the viewer's answer. */
export const isShiftTurn = (order: Order, shift: Pick<Shift, 'status'>, now: number): boolean =>
  SHIFT_TURN[shift.status] === order.viewer && shiftMoves(order, shift, now).length > 0

export type ShiftMove = 'correct' | 'dispute' | 'confirm'

const SHIFT_MOVES: Record<Side, Record<ShiftStatus, ShiftMove[]>> = {
  provider: { running: ['correct'], submitted: ['correct'], disputed: ['correct'], confirmed: [] },
  client: { running: [], submitted: ['dispute', 'confirm'], disputed: ['confirm'], confirmed: [] },
}

/** What the viewer can do about a day of the sheet. */
export function shiftMoves({ viewer, status, endedAt }: Order, shift: Pick<Shift, 'status'>, now: number): ShiftMove[] {
  const isOpen = isSheetOpen({ status, endedAt: endedAt ? Date.parse(endedAt) : null }, now)
  return isOpen && isSide(viewer) ? SHIFT_MOVES[viewer][shift.status] : []
}

/** The job cannot be completed until the client replaces or drops the hand-over code. */
export const isCodeSpent = ({ status, wantsCode, codeTriesLeft }: Order): boolean =>
  isHeld(status) && wantsCode && codeTriesLeft === 0

const AWAITS_VIEWER = {
  questions: (order: Order) => order.viewer === 'client' && order.unansweredCount > 0,
  change: (order: Order) => changeAnswers(order).includes('accept'),
  shiftsToConfirm: (order: Order) => order.viewer === SHIFT_TURN.submitted && order.shiftsToConfirm > 0,
  shiftsToCorrect: (order: Order) => order.viewer === SHIFT_TURN.disputed && order.shiftsToCorrect > 0,
  code: (order: Order) => order.viewer === 'client' && isCodeSpent(order),
}

export type Turn = keyof typeof AWAITS_VIEWER

/** Each matter in which the other side waits for the viewer. */
export const viewerTurns = (order: Order): Turn[] =>
  (Object.keys(AWAITS_VIEWER) as Turn[]).filter((turn) => AWAITS_VIEWER[turn](order))
