import { hasCode } from '@cargo/client'
import { isTrackable, isUnderWay, LIMITS, type Order, occupiesNow } from '@cargo/domain'
import type { Resource } from '../../../data'
import { api } from '../../../session'

export interface Duty {
  /** Online, or holding a job that shares the position. */
  isOn: boolean
  job: Order | null
}

/** Whether the server wants this user's position. Their active role has no say in it. */
export async function fetchDuty(): Promise<Duty> {
  try {
    const [{ online }, { items }] = await Promise.all([
      api.getProfile(),
      api.listOrders({ query: { role: 'provider', state: 'active', limit: LIMITS.pageSize } }),
    ])
    const job = items.find(({ status }) => isUnderWay(status)) ?? items.find(occupiesNow) ?? null
    return { isOn: online || (job !== null && isTrackable(job)), job }
  } catch (error) {
    if (!hasCode(error, 'not_found', 'role_required', 'not_signed_in')) throw error
    return { isOn: false, job: null }
  }
}

export const dutyResource: Resource<Duty> = {
  key: ['duty'],
  fetch: fetchDuty,
  refreshOn: 'anyChange',
  keep: true,
}
