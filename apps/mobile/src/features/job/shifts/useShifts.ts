import type { Order, Shift } from '@cargo/domain'
import { readCached, useCached, writeCached } from '../../../data'
import { api } from '../../../session'

interface Sheet {
  /** In order of day. Undefined until it has loaded, and for a job that is priced by the trip. */
  sheet: Shift[] | undefined
  error: unknown
  refresh(): Promise<unknown>
}

export function useShifts({ id, shiftCount }: Order): Sheet {
  const { data, error, mutate } = useCached(
    shiftCount === null ? null : ['shifts', id],
    async () => (await api.listShifts({ params: { id } })).items,
  )
  return { sheet: data, error, refresh: () => mutate() }
}

/** Shows a reply at once, so that the next press of the clock builds on it. */
export function putShift(shift: Shift): void {
  const key = ['shifts', shift.orderId] as const
  const sheet = [...(readCached<Shift[]>(key) ?? [])]
  sheet[shift.day - 1] = shift
  writeCached(key, sheet)
}
