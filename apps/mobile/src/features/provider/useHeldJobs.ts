import { clashAt, isUnderWay, type Order, timingOf } from '@cargo/domain'
import { useAllPages } from '../../data/useAllPages'
import { useOrders } from '../job/orders'

const startOf = (job: Order): number => (isUnderWay(job.status) ? 0 : timingOf(job).startsAt)

/** The jobs that the provider holds: the one under way first, then by their start. */
export function useHeldJobs(): Order[] {
  const jobs = useAllPages(useOrders({ role: 'provider', state: 'active' }))
  return [...jobs].sort((a, b) => startOf(a) - startOf(b))
}

export interface Clash {
  job: Order
  /** When both would first need the vehicle. */
  at: number
}

export function firstClash(order: Order, jobs: Order[], now: number): Clash | undefined {
  for (const job of jobs) {
    const at = job.id === order.id ? null : clashAt(timingOf(order), timingOf(job), now)
    if (at !== null) return { job, at }
  }
  return undefined
}
