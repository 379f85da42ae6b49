import { DateTime, Info } from 'luxon'

/** These moved from UTC+6 to UTC+5 on 1 March 2024. A phone that was never updated has the old rules. */
const MOVED_ZONES = ['Asia/Almaty', 'Asia/Qostanay']
const SINCE_THE_MOVE = Date.UTC(2024, 2, 2)

/** An old phone may not know a zone at all. Its own zone is then used. */
export function knownZone(name: string | undefined): string {
  if (!name) return 'system'
  const zone = Info.normalizeZone(name)
  if (MOVED_ZONES.includes(name) && zone.offset(SINCE_THE_MOVE) !== 5 * 60) return 'UTC+5'
  return zone.isValid ? name : 'system'
}

/** The same time on a zone's clocks, some days later. A time that the clocks skip moves forward with them. */
export const addDays = (time: number, days: number, zone: string | undefined): number =>
  DateTime.fromMillis(time, { zone: knownZone(zone) })
    .plus({ days })
    .toMillis()
