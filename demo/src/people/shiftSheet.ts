import type { Api } from '@cargo/client'
import { MINUTE, type Order, toIso } from '@cargo/domain'

// The server takes only times inside the job, give or take five minutes, so a live job's days share these minutes.
const SHEET_STARTS = -4 * MINUTE
const SHEET_LASTS = 8 * MINUTE

export async function recordDay(api: Api, { id, acceptedAt, shiftCount }: Order, day: number): Promise<void> {
  const at = (days: number): string =>
    toIso(Date.parse(acceptedAt ?? '') + SHEET_STARTS + Math.round((days * SHEET_LASTS) / (shiftCount ?? 1)))
  const breaks = [{ from: at(day - 0.55), to: at(day - 0.45) }]
  await api.saveShift({ params: { id, day }, body: { startedAt: at(day - 1), breaks, endedAt: at(day) } })
}

/** Shortens each disputed day by half of the time after its last break. */
export async function correctDisputedDays(api: Api, { id, shiftCount }: Order): Promise<void> {
  if (shiftCount === null) return
  for (const { day, status, startedAt, breaks, endedAt } of (await api.listShifts({ params: { id } })).items) {
    if (status !== 'disputed' || endedAt === null) continue
    const earlierEnd = Math.round((Date.parse(breaks.at(-1)?.to ?? startedAt) + Date.parse(endedAt)) / 2)
    await api.saveShift({ params: { id, day }, body: { startedAt, breaks, endedAt: toIso(earlierEnd) } })
  }
}

export async function confirmDays(api: Api, { id, shiftsToConfirm }: Order): Promise<void> {
  if (shiftsToConfirm === 0) return
  for (const { day, status, revision } of (await api.listShifts({ params: { id } })).items) {
    if (status === 'submitted') await api.confirmShift({ params: { id, day }, body: { revision } })
  }
}
