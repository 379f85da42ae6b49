import { type Earning, type Language, receiptNumber, toIso, VEHICLE_KINDS, type VehicleKind } from '@cargo/domain'
import { translate } from '@cargo/domain/translate'
import { type Options, stringify } from 'csv-stringify/sync'
import type { Caller } from '../../infra/caller'
import { offsetOf } from '../../infra/zoneOffset'
import { allEarnings } from '../../market/providers/earnings'
import type { Context } from '../../services/context'

/** Programs read these by position too, so a new one goes at the end. */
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
  'number',
  'toConfirm',
  'disputed',
] as const

interface Words {
  vehicles: Map<VehicleKind, string>
  deletedUser: string
}

function rowOf(earning: Earning, words: Words): Record<(typeof HEADINGS)[number], string | number | null> {
  const at = Date.parse(earning.completedAt)
  return {
    // The one form that spreadsheets read as a date in every locale.
    completed: toIso(at + offsetOf(earning.timeZone, at))
      .slice(0, 16)
      .replace('T', ' '),
    vehicle: words.vehicles.get(earning.vehicleKind) ?? '',
    pickup: earning.address || words.deletedUser,
    unitPrice: earning.price,
    shifts: earning.shiftCount,
    overtime: earning.overtime,
    fee: 0,
    total: earning.total,
    currency: earning.currency,
    zone: earning.timeZone,
    order: earning.orderId,
    // Without the sign, a spreadsheet would read 00123456 or 1234E567 as a quantity.
    number: `№ ${receiptNumber(earning.orderId)}`,
    toConfirm: earning.toConfirm,
    disputed: earning.disputed,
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
  const words: Words = {
    vehicles: new Map(VEHICLE_KINDS.map((kind) => [kind, translate(language, `vehicle.${kind}`)])),
    deletedUser: translate(language, 'paper.deletedUser'),
  }
  const options: Options = {
    columns: HEADINGS.map((key) => ({ key, header: translate(language, `paper.${key}`) })),
    delimiter: separatorFor(locale),
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_string: true,
  }
  let csv = stringify([], { ...options, header: true, bom: true })
  for await (const earnings of allEarnings(context, caller)) {
    csv += stringify(
      earnings.map((earning) => rowOf(earning, words)),
      options,
    )
  }
  return csv
}
