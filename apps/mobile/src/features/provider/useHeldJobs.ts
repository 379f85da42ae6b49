import { clashes, isUnderWay, type Order, timingOf } from '@cargo/domain'
import { useAllPages } from '../../data/useAllPages'
import { useOrders } from '../job/orders'

const startOf = (job: Order): number => (isUnderWay(job.status) ? 0 : timingOf(job).startsAt)

/** The jobs that the provider holds: the one under way first, then by their start. */
export function useHeldJobs(): Order[] {
  const jobs = useAllPages(useOrders({ role: 'provider', state: 'active' }))
  return [...jobs].sort((a, b) => startOf(a) - startOf(b))
}

export const clashingJob = (order: Order, jobs: Order[], now: number): Order | undefined =>
  jobs.find((job) => job.id !== order.id && clashes(timingOf(order), [timingOf(job)], now))
