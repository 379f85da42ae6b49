import { type Kysely, sql } from 'kysely'

const [MINUTE, SHIFT, DAY] = [60_000, 8 * 3_600_000, 24 * 3_600_000]

interface RunningShift {
  orderId: string
  day: number
  startedAt: number
  breaks: string
  jobEndedAt: number
}

/** A job used to leave its running shift running. Such a shift ends with its job, or after 8 hours if it was forgotten. */
export async function endRunningShifts(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<RunningShift>`
    select "orderId", "day", "startedAt", "breaks", "orders"."endedAt" as "jobEndedAt"
    from "shifts" join "orders" on "orders"."id" = "orderId"
    where "shifts"."status" = 'running' and "orders"."endedAt" is not null`.execute(db)
  for (const { orderId, day, startedAt, breaks: stored, jobEndedAt } of rows) {
    const breaks: { from: string; to: string | null }[] = JSON.parse(stored)
    const due = jobEndedAt - startedAt > DAY ? startedAt + SHIFT : jobEndedAt
    const punches = [startedAt, ...breaks.map(({ from, to }) => Date.parse(to ?? from))]
    const end = Math.max(Math.floor(due / MINUTE) * MINUTE, ...punches)
    const closed = breaks.map(({ from, to }) => ({ from, to: to ?? new Date(end).toISOString() }))
    await sql`
      update "shifts"
      set "status" = 'submitted', "revision" = "revision" + 1, "endedAt" = ${end}, "breaks" = ${JSON.stringify(closed)}
      where "orderId" = ${orderId} and "day" = ${day}`.execute(db)
  }
}
