import {
  type Amendment,
  type Bill,
  formatMoney,
  type Language,
  type Order,
  type Party,
  receiptNumber,
  type Shift,
  type TextValues,
  unsettledParts,
  workedMinutes,
} from '@cargo/domain'
import { type SharedTextKey, translate } from '@cargo/domain/translate'
import type { Caller } from '../../infra/caller'
import { found, Refusal } from '../../infra/refusal'
import { listProof } from '../../market/orders/proof'
import { sideOf } from '../../records/orders/access'
import { amendmentsOf, amendmentView } from '../../records/orders/amendments'
import { loadOrder } from '../../records/orders/orderRecord'
import { orderView } from '../../records/orders/orderView'
import { shiftsOf, shiftView } from '../../records/orders/shifts'
import type { Context } from '../../services/context'
import { writeDuration, writeMoment } from '../wording'

export interface Line {
  label: string
  text: string
  /** Smaller, under the text. */
  note?: string
  /** At the right edge: an amount or a state. */
  value?: string
}

/** Every word of a receipt, ready to be laid out. */
export interface Receipt {
  language: Language
  title: string
  number: string
  date: string
  bill: { title: string; lines: Line[]; total: { label: string; value: string } }
  sections: { title: string; lines: Line[] }[]
  note: string
  reference: string
}

interface Words {
  t(key: SharedTextKey, values?: TextValues): string
  money(amount: number): string
  moment(iso: string): string
  duration(minutes: number): string
}

const joined = (parts: (string | false | null | undefined)[], separator: string): string =>
  parts.filter(Boolean).join(separator)

function billLines(order: Order, bill: Bill, amendments: Amendment[], { t, money, duration }: Words): Line[] {
  const price = found(order.agreedPrice)
  const firstPrice = amendments[0]?.previousPrice ?? price
  const time = duration(bill.overtimeMinutes)
  const overtime = order.hourlyRate
    ? t('paper.atRate', { time, rate: money(order.hourlyRate) })
    : t('paper.noRate', { time })
  const terms = [
    firstPrice !== price && t('paper.firstPrice', { price: money(firstPrice) }),
    order.includes.length > 0 &&
      t('paper.includes', { list: order.includes.map((name) => t(`inclusion.${name}`).toLowerCase()).join(', ') }),
  ]
  return [
    {
      label: t('paper.price'),
      text:
        order.shiftCount === null
          ? t(`vehicle.${order.vehicleKind}`)
          : t('paper.forShifts', { price: money(price), shifts: order.shiftCount }),
      note: joined(terms, ' · '),
      value: money(bill.base),
    },
    ...(bill.overtimeMinutes > 0 ? [{ label: t('paper.overtime'), text: overtime, value: money(bill.overtime) }] : []),
    { label: t('paper.fee'), text: '', value: money(bill.fee) },
  ]
}

const unsettledLines = (bill: Bill, { t, money }: Words): Line[] =>
  unsettledParts(bill).map(({ state, amount }) => ({ label: t(`paper.${state}`), text: '', value: money(amount) }))

function jobLines(order: Order, codeAt: string | undefined, { t, moment }: Words): Line[] {
  const nameOf = (party: Party | null): string => (party?.deleted ? t('paper.deletedUser') : (party?.name ?? ''))
  const times = { accepted: order.acceptedAt, arrived: order.arrivedAt, code: codeAt, completed: order.completedAt }
  return [
    { label: t('paper.client'), text: nameOf(order.client) },
    { label: t('paper.provider'), text: nameOf(order.provider) },
    { label: t('paper.vehicle'), text: joined([t(`vehicle.${order.vehicleKind}`), order.provider?.plate], ' · ') },
    { label: t('paper.pickup'), text: order.pickup.address },
    ...order.stops.map(({ address }, index) => ({ label: t('paper.stop', { number: index + 1 }), text: address })),
    { label: t('paper.dropoff'), text: order.dropoff?.address ?? '' },
    { label: t('paper.description'), text: order.description },
    ...Object.entries(times).map(([name, at]) => ({
      label: t(`paper.${name as keyof typeof times}`),
      text: at ? moment(at) : '',
    })),
  ].filter(({ text }) => text)
}

function changeLine(change: Amendment, { t, money, moment }: Words): Line {
  const { price, scheduledAt } = change
  const terms = [
    price !== null && t('paper.newPrice', { from: money(change.previousPrice), to: money(price) }),
    scheduledAt && t('paper.newTime', { from: moment(change.previousScheduledAt), to: moment(scheduledAt) }),
  ]
  return {
    label: moment(change.createdAt),
    text: joined(terms, ' · '),
    note: joined([t(`paper.${change.proposedBy}`), change.reason], ': '),
    value: t(`paper.change.${change.status}`),
  }
}

function shiftLine(shift: Shift, { t, moment, duration }: Words): Line {
  const { startedAt, endedAt } = shift
  const breaks = workedMinutes({ startedAt, endedAt, breaks: [] }, 0) - shift.workedMinutes
  const hours = {
    worked: duration(shift.workedMinutes),
    breaks: duration(breaks),
    overtime: duration(shift.overtimeMinutes),
  }
  return {
    label: t('paper.shift', { day: shift.day }),
    text: joined([moment(startedAt), endedAt && moment(endedAt)], ' – '),
    note: endedAt ? t('paper.worked', hours) : undefined,
    value: t(`paper.day.${shift.status}`),
  }
}

/** Made from the same views that the app shows, so it hides what they hide. */
export async function loadReceipt(context: Context, caller: Caller, id: string, language: Language): Promise<Receipt> {
  const { db, clock } = context
  const record = found(await loadOrder(db, id))
  const order = orderView(record, found(sideOf(record, caller.id)), clock.now())
  const { bill, completedAt } = order
  if (!bill || !completedAt) throw new Refusal('wrong_status')
  const amendments = (await amendmentsOf(db, id)).map((row) => amendmentView(row, record))
  const shifts = (await shiftsOf(db, [id])).map((row) => shiftView(row, record))
  const codeAt = (await listProof(context, caller, id)).items.find(({ type }) => type === 'code')?.at
  const words: Words = {
    t: (key, values) => translate(language, key, values),
    money: (amount) => formatMoney(amount, order.currency, language),
    moment: (iso) => writeMoment(language, iso, order.timeZone),
    duration: (minutes) => writeDuration(language, minutes),
  }
  const { t, money, moment } = words
  const hasUnconfirmed = shifts.some(({ status }) => status !== 'confirmed')
  return {
    language,
    title: t('paper.receipt'),
    number: receiptNumber(id),
    date: moment(completedAt),
    bill: {
      title: t('paper.bill'),
      lines: billLines(order, bill, amendments, words),
      total: { label: t('paper.total'), value: money(bill.total) },
    },
    sections: [
      { title: t('paper.notInTotal'), lines: unsettledLines(bill, words) },
      { title: t('paper.job'), lines: jobLines(order, codeAt, words) },
      { title: t('paper.changes'), lines: amendments.map((change) => changeLine(change, words)) },
      { title: t('paper.hours'), lines: shifts.map((shift) => shiftLine(shift, words)) },
    ].filter(({ lines }) => lines.length > 0),
    note: joined([hasUnconfirmed && t('paper.unconfirmed'), t('paper.note', { zone: order.timeZone })], ' '),
    reference: `${t('paper.order')} ${id}`,
  }
}
