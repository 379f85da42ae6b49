import {
  type Directions,
  detailsFor,
  expiryOf,
  NO_DIRECTIONS,
  type OrderChanges,
  type OrderForm,
  type OrderFormInput,
  type Stop,
  scheduleIssue,
  toIso,
} from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { issueRefusal } from '../../infra/refusal'
import { alreadyHolds } from '../../records/codec'
import { fileUrlOf } from '../../records/files'
import type { OrderRecord } from '../../records/orders/orderRecord'
import type { OrderRow } from '../../records/orders/orders'
import { placesView } from '../../records/orders/placesView'
import type { Transaction } from '../../records/transaction'
import { attachFiles } from '../../services/files/attachments'
import type { Geography } from '../../services/geo/geography'

// Converts between the order form and the order's columns, for both posting and editing.

type Schedule = Pick<OrderRow, 'isBooking' | 'scheduledAt' | 'expiresAt'>

/** A start that has already come means "now". An edit that leaves the start alone keeps it, even once it has passed. */
function scheduleOf(form: OrderForm, now: number, timeZone: string, before?: OrderRow): Schedule {
  const asked = form.scheduledAt ? Date.parse(form.scheduledAt) : null
  if (before && (asked === null ? !before.isBooking : asked === before.scheduledAt)) {
    return { isBooking: before.isBooking, scheduledAt: before.scheduledAt, expiresAt: before.expiresAt }
  }
  const message = asked === null ? null : scheduleIssue(asked, now, timeZone)
  if (message) throw issueRefusal('scheduledAt', message)
  const timing = { isBooking: asked !== null && asked > now, startsAt: Math.max(asked ?? now, now) }
  return { isBooking: timing.isBooking, scheduledAt: timing.startsAt, expiresAt: expiryOf(timing) }
}

/** Only what is filled in, so that a place with no directions equals the column's default. */
const storedDirections = ({ contactName, contactPhone, note }: Directions): Partial<Directions> =>
  Object.fromEntries(Object.entries({ contactName, contactPhone, note }).filter(([, value]) => value !== ''))

/** Every column that the form decides, but the price. */
export function detailColumns(geography: Geography, form: OrderForm, now: number, before?: OrderRow) {
  const { currency, timeZone } = geography.localityAt(form.pickup)
  return {
    ...scheduleOf(form, now, timeZone, before),
    vehicleKind: form.vehicleKind,
    pickupAddress: form.pickup.address,
    pickupLat: form.pickup.lat,
    pickupLng: form.pickup.lng,
    pickupDirections: storedDirections(form.pickup),
    dropoffAddress: form.dropoff?.address ?? null,
    dropoffLat: form.dropoff?.lat ?? null,
    dropoffLng: form.dropoff?.lng ?? null,
    dropoffDirections: storedDirections(form.dropoff ?? NO_DIRECTIONS),
    stops: (form.stops ?? []).map((stop) => ({ ...stop, doneAt: null })),
    details: detailsFor(form.vehicleKind, form.details),
    description: form.description,
    weightKg: form.weightKg ?? null,
    shiftCount: form.pricingMode === 'shift' ? (form.shiftCount ?? null) : null,
    currency,
    timeZone,
  } satisfies Partial<OrderRow>
}

/** Whether a bidder would see a difference. They see no notes or contacts. */
export function changesTheJob(order: OrderRow, details: ReturnType<typeof detailColumns>): boolean {
  const { pickupDirections, dropoffDirections, stops, ...shown } = details
  const bare = (stop: Stop): Stop => ({ ...stop, ...NO_DIRECTIONS })
  return !alreadyHolds({ ...order, stops: order.stops.map(bare) }, { ...shown, stops: stops.map(bare) })
}

/** Every field that an edit can change is required here, since the next edit would wipe one that was left out. */
export const formOf = (order: OrderRecord): Required<Pick<OrderFormInput, keyof OrderChanges>> => ({
  vehicleKind: order.vehicleKind,
  ...placesView(order, true),
  details: order.details,
  scheduledAt: order.isBooking ? toIso(order.scheduledAt) : null,
  description: order.description,
  weightKg: order.weightKg,
  photoUrls: order.photoIds.map(fileUrlOf),
  pricingMode: order.shiftCount === null ? 'trip' : 'shift',
  shiftCount: order.shiftCount,
  clientPrice: order.clientPrice,
  wantsCode: order.handoverCode !== null,
})

export async function attachPhotos(tx: Transaction, caller: Caller, orderId: string, urls: string[]): Promise<void> {
  const fileIds = await attachFiles(tx, caller, { field: 'photoUrls', urls })
  if (fileIds.length === 0) return
  await tx.db
    .insertInto('orderPhotos')
    .values(fileIds.map((fileId, position) => ({ orderId, fileId, position })))
    .execute()
}
