import { type Kysely, sql } from 'kysely'
import { DateTime } from 'luxon'

interface Job {
  id: string
  startsAt: number
  shiftCount: number | null
  timeZone: string
}

/** Gives each unfinished job its planned end. SQLite knows no time zones, so this part is not plain SQL. */
export async function addPlannedEnds(db: Kysely<unknown>): Promise<void> {
  await sql`alter table "orders" add column "plannedEndAt" bigint`.execute(db)
  const { rows } = await sql<Job>`
    select "id", "shiftCount", "timeZone",
      case when "isBooking" = 1 then "scheduledAt" else coalesce("acceptedAt", "scheduledAt") end as "startsAt"
    from "orders" where "status" in ('assigned', 'enRoute', 'loading', 'inTransit')`.execute(db)
  for (const { id, startsAt, shiftCount, timeZone } of rows) {
    const length = shiftCount === null ? { hours: 3 } : { days: shiftCount - 1, hours: 8 }
    const end = DateTime.fromMillis(startsAt, { zone: timeZone }).plus(length).toMillis()
    await sql`update "orders" set "plannedEndAt" = ${end} where "id" = ${id}`.execute(db)
  }
}
