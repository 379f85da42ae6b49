export const ORDER_STATUSES = [
  'open',
  'assigned',
  'enRoute',
  'loading',
  'inTransit',
  'completed',
  'cancelled',
  'expired',
] as const
export type OrderStatus = (typeof ORDER_STATUSES)[number]

export const UNDER_WAY_STATUSES: readonly OrderStatus[] = ['enRoute', 'loading', 'inTransit']
/** A provider holds the job. */
export const HELD_STATUSES: readonly OrderStatus[] = ['assigned', ...UNDER_WAY_STATUSES]
export const ACTIVE_STATUSES: readonly OrderStatus[] = ['open', ...HELD_STATUSES]

export const isUnderWay = (status: OrderStatus): boolean => UNDER_WAY_STATUSES.includes(status)
export const isHeld = (status: OrderStatus): boolean => HELD_STATUSES.includes(status)
export const isActive = (status: OrderStatus): boolean => ACTIVE_STATUSES.includes(status)

interface Progress {
  status: OrderStatus
  dropoff: object | null
}

/** The steps of a job, in order. A job with no drop-off skips `inTransit`. */
export const jobSteps = ({ dropoff }: Pick<Progress, 'dropoff'>): OrderStatus[] =>
  dropoff
    ? ['assigned', 'enRoute', 'loading', 'inTransit', 'completed']
    : ['assigned', 'enRoute', 'loading', 'completed']

/** The one status that the provider may set next. */
export function nextStatus(order: Progress): OrderStatus | null {
  const steps = jobSteps(order)
  return isHeld(order.status) ? (steps[steps.indexOf(order.status) + 1] ?? null) : null
}

export const canCancel = (status: OrderStatus): boolean =>
  status === 'open' || status === 'assigned' || status === 'enRoute'

/** Once a job can no longer be cancelled, either side can ask a moderator for help. */
export const canAskForHelp = (status: OrderStatus): boolean => isHeld(status) && !canCancel(status)

/** The key under `status.` that names a status to people. */
export const statusWord = ({ status, dropoff }: Progress): OrderStatus | 'working' =>
  status === 'loading' && !dropoff ? 'working' : status
