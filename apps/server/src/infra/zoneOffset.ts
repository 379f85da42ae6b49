import { DAY, MINUTE } from '@cargo/domain'
import { LRUCache } from 'lru-cache'
import { IANAZone } from 'luxon'

const exactOffset = (zone: string, time: number): number => IANAZone.create(zone).offset(time) * MINUTE

const atMidnight = new LRUCache<string, number, { zone: string; day: number }>({
  max: 5000,
  memoMethod: (_key, _stale, { context: { zone, day } }) => exactOffset(zone, day * DAY),
})

/** How far a zone's clocks are ahead of UTC, in milliseconds. Asking is slow, so it asks once a day unless they change. */
export function offsetOf(zone: string, time: number): number {
  const on = (day: number): number => atMidnight.memo(`${zone} ${day}`, { context: { zone, day } })
  const day = Math.floor(time / DAY)
  const offset = on(day)
  return offset === on(day + 1) ? offset : exactOffset(zone, time)
}

/** The midnight at which a day begins in a zone. Days are numbered from 1 January 1970. */
export const startOfDay = (zone: string, day: number): number =>
  day * DAY - offsetOf(zone, day * DAY - offsetOf(zone, day * DAY))
