import { type Earning, type Language, LIMITS, translate } from '@cargo/domain'
import { stringify } from 'csv-stringify/sync'
import { DateTime } from 'luxon'
import type { Caller, Context } from '../context'
import { getEarnings } from '../providers/earnings'

const HEADINGS = [
  'completed',
  'vehicle',
  'pickup',
  'unitPrice',
  'shifts',
  'overtime',
  'fee',
  'total',
  'currency',
  'zone',
  'order',
] as const

function rowOf(earning: Earning, language: Language): Record<(typeof HEADINGS)[number], string | number | null> {
  return {
    // The one form that spreadsheets read as a date in every locale.
    completed: DateTime.fromISO(earning.completedAt, { zone: earning.timeZone, locale: 'en' }).toFormat(
      'yyyy-MM-dd HH:mm',
    ),
    vehicle: translate(language, `vehicle.${earning.vehicleKind}`),
    pickup: earning.address || translate(language, 'paper.deletedUser'),
    unitPrice: earning.price,
    shifts: earning.shiftCount,
    overtime: earning.overtime,
    fee: 0,
    total: earning.total,
    currency: earning.currency,
    zone: earning.timeZone,
    order: earning.orderId,
  }
}

/** Where the comma marks decimals, spreadsheets expect semicolons. */
const separatorFor = (locale: string): string => ((0.5).toLocaleString(locale).includes(',') ? ';' : ',')

export async function earningsCsv(
  context: Context,
  caller: Caller,
  language: Language,
  locale: string = language,
): Promise<string> {
  const earnings: Earning[] = []
  let cursor: string | undefined
  do {
    const page = await getEarnings(context, caller, { cursor, limit: LIMITS.pageSize })
    earnings.push(...page.items)
    cursor = page.next
  } while (cursor)
  return stringify(
    earnings.map((earning) => rowOf(earning, language)),
    {
      columns: HEADINGS.map((key) => ({ key, header: translate(language, `paper.${key}`) })),
      header: true,
      bom: true,
      delimiter: separatorFor(locale),
      record_delimiter: 'windows',
      escape_formulas: true,
      quoted_string: true,
    },
  )
}
