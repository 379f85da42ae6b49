import { isSheetOpen, type Order, type Shift } from '@cargo/domain'
import { type Resource, readCached, useCached, writeCached } from '../../../data'
import { api } from '../../../session'
import { useNow } from '../../../ui'
import { isOwnOrder } from '../orders'

const shiftsResource = (order: Order): Resource<Shift[]> => ({
  key: ['shifts', order.id],
  fetch: async () => (await api.listShifts({ params: { id: order.id } })).items,
  refreshOn: { order: order.id },
  keep: isOwnOrder(order),
})

interface Sheet {
  /** In order of day. Undefined until it has loaded, and for a job that is priced by the trip. */
  sheet: Shift[] | undefined
  error: unknown
  refresh(): Promise<unknown>
}

export function useShifts(order: Order): Sheet {
  const { data, error, mutate } = useCached(order.shiftCount === null ? null : shiftsResource(order))
  return { sheet: data, error, refresh: () => mutate() }
}

export const useIsSheetOpen = ({ status, endedAt }: Order): boolean =>
  isSheetOpen({ status, endedAt: endedAt ? Date.parse(endedAt) : null }, useNow())

export const putSheet = (order: Order, sheet: Shift[]): void => writeCached(shiftsResource(order), sheet)

/** Shows a reply at once, so that the next press of the clock builds on it. */
export function putShift(order: Order, shift: Shift): void {
  const sheet = [...(readCached(shiftsResource(order)) ?? [])]
  sheet[shift.day - 1] = shift
  putSheet(order, sheet)
}
