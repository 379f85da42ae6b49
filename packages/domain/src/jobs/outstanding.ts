import type { Order } from '../orders/order'
import { type Bill, billOf, type Unsettled } from '../orders/price'
import { overtimeMinutes, type Shift, type ShiftStatus, workedMinutes } from './shift'
import { endShift, isForgotten } from './shiftClock'

export type Outstanding =
  /** `shift` is the day as completion would leave it. */
  | { kind: 'running' | 'forgotten'; shift: Shift }
  | { kind: 'toConfirm' | 'disputed' | 'unworked' | 'stops'; count: number }
  | { kind: 'change' }

type Day = Pick<Shift, 'status' | 'overtimeMinutes'>
type Job = Pick<Order, 'shiftCount' | 'stops' | 'amendmentFrom'>
type Deal = Pick<Order, 'shiftCount' | 'agreedPrice' | 'hourlyRate'>

const daysIn = (sheet: Day[], wanted: ShiftStatus): Day[] => sheet.filter(({ status }) => status === wanted)

const overtimeIn = (sheet: Day[], status: ShiftStatus): number =>
  daysIn(sheet, status).reduce((sum, day) => sum + day.overtimeMinutes, 0)

export const unsettledMinutes = (sheet: Day[]): Unsettled => ({
  toConfirm: overtimeIn(sheet, 'submitted'),
  disputed: overtimeIn(sheet, 'disputed'),
})

function onCompletion(shift: Shift, now: number): Shift {
  if (shift.status !== 'running') return shift
  const times = endShift(shift, now)
  const worked = workedMinutes(times, now)
  return { ...shift, ...times, status: 'submitted', workedMinutes: worked, overtimeMinutes: overtimeMinutes(worked) }
}

/** All that completing a job now would end, drop or leave open. */
export function outstandingOn(job: Job, sheet: Shift[], now: number): Outstanding[] {
  const running = sheet
    .filter(({ status }) => status === 'running')
    .map(
      (shift): Outstanding => ({
        kind: isForgotten(shift, now) ? 'forgotten' : 'running',
        shift: onCompletion(shift, now),
      }),
    )
  const change: Outstanding[] = job.amendmentFrom ? [{ kind: 'change' }] : []
  const counted = [
    { kind: 'unworked', count: (job.shiftCount ?? 0) - sheet.length },
    { kind: 'toConfirm', count: daysIn(sheet, 'submitted').length },
    { kind: 'disputed', count: daysIn(sheet, 'disputed').length },
    { kind: 'stops', count: job.stops.filter(({ doneAt }) => doneAt === null).length },
  ] as const
  return [...running, ...change, ...counted.filter(({ count }) => count > 0)]
}

/** The bill as it would stand if the job were completed now. */
export const billOnCompletion = (deal: Deal, sheet: Shift[], now: number): Bill =>
  billOf({
    ...deal,
    price: deal.agreedPrice ?? 0,
    overtimeMinutes: overtimeIn(sheet, 'confirmed'),
    unsettledMinutes: unsettledMinutes(sheet.map((shift) => onCompletion(shift, now))),
  })

/** Whether a hire's hours still concern its viewer: they owe an answer, or their pay waits for one. */
export const hasHoursWaiting = ({ viewer, shiftsToConfirm, shiftsToCorrect, bill }: Order): boolean =>
  viewer === 'client' ? shiftsToConfirm > 0 : shiftsToCorrect > 0 || (bill?.toConfirm ?? 0) > 0
