import { formatPhone, isActive, joinParts, type Order, type OrderPlace, receiptNumber } from '@cargo/domain'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Clock from 'lucide-react-native/icons/clock'
import Flag from 'lucide-react-native/icons/flag'
import Hash from 'lucide-react-native/icons/hash'
import KeyRound from 'lucide-react-native/icons/key-round'
import ListChecks from 'lucide-react-native/icons/list-checks'
import MapPin from 'lucide-react-native/icons/map-pin'
import Package from 'lucide-react-native/icons/package'
import Signpost from 'lucide-react-native/icons/signpost'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Icon, type IconShape, Stack, Text } from '../../../ui'
import { FileStrip } from '../../shared/uploads/FileStrip'
import { describeDetails } from '../../shared/vehicleDetails/wording'
import { BillLines } from '../bill/BillLines'

const BEFORE_WORK: Order['status'][] = ['open', 'assigned', 'enRoute']

function Fact({ icon, label, value }: { icon: IconShape; label: string; value: string }): ReactElement {
  return (
    <Stack row gap="md" style={{ alignItems: 'flex-start' }}>
      <Icon as={icon} size={20} color="inkMuted" />
      <Stack grow>
        <Text variant="label" color="inkMuted">
          {label}
        </Text>
        <Text selectable>{value}</Text>
      </Stack>
    </Stack>
  )
}

/** The bill, or before a deal the client's price, with the sum for shifts written out. */
export function OrderPrice({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { bill, clientPrice } = order
  const asked = order.viewer === 'client' ? 'orders.yourPrice' : 'orders.clientPrice'
  return (
    <Stack>
      <Stack row wrap spread>
        <Text variant="label" color="inkMuted">
          {t(bill ? 'orders.agreedPrice' : asked)}
        </Text>
        <Text variant="label" color="inkMuted">
          {order.shiftCount === null ? t('orders.perTrip') : t('orders.shifts', { count: order.shiftCount })}
        </Text>
      </Stack>
      {bill ? (
        <BillLines order={order} />
      ) : clientPrice === null ? (
        <Text>{t('orders.noPrice')}</Text>
      ) : (
        <Text variant="figure">{format.price(clientPrice, order)}</Text>
      )}
    </Stack>
  )
}

const describePlace = ({ address, note, contactName, contactPhone }: OrderPlace): string =>
  [address, note, joinParts(contactName, formatPhone(contactPhone))].filter(Boolean).join('\n')

function StopFacts({ order }: { order: Order }): ReactElement[] {
  const { t } = useTranslation()
  const format = useFormat()
  return order.stops.map((stop, index) => {
    const { doneAt } = stop
    const number = index + 1
    const label = doneAt
      ? t('activeOrder.stopDoneAt', { number, time: format.time(doneAt, order.timeZone) })
      : t('vehicleDetails.stop', { number })
    return <Fact key={number} icon={doneAt ? CircleCheck : Signpost} label={label} value={describePlace(stop)} />
  })
}

/** Everything that the client said about a job. The screen's title names the vehicle. */
export function OrderSummary({ order, hidePrice }: { order: Order; hidePrice?: boolean }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { pickup, dropoff, weightKg, photoUrls } = order
  const details = describeDetails(t, order.details).join('\n')
  // Once the work has begun, "Now" would be wrong for a hire that started days ago.
  const isNow = !order.isBooking && BEFORE_WORK.includes(order.status) && order.viewer !== 'moderator'
  const when = isNow ? t('orders.now') : format.dateTime(order.scheduledAt, order.timeZone)
  const load = weightKg === null ? t('orders.load') : t('orders.loadOf', { weight: format.weight(weightKg) })
  return (
    <Stack gap="md">
      {!hidePrice && <OrderPrice order={order} />}
      <Fact icon={Clock} label={t('orders.when')} value={when} />
      {order.client?.deleted ? (
        <Text color="inkMuted">{t('orders.erased')}</Text>
      ) : (
        <>
          <Fact icon={MapPin} label={t(dropoff ? 'orders.pickup' : 'orders.site')} value={describePlace(pickup)} />
          <StopFacts order={order} />
          {dropoff && <Fact icon={Flag} label={t('orders.dropoff')} value={describePlace(dropoff)} />}
          <Fact icon={Package} label={load} value={order.description || t('safety.hidden.description')} />
          {details !== '' && <Fact icon={ListChecks} label={t('vehicleDetails.title')} value={details} />}
          {order.wantsCode && (order.status === 'open' || (isActive(order.status) && !order.handoverCode)) && (
            <Fact icon={KeyRound} label={t('vehicleDetails.handover')} value={t('vehicleDetails.byCode')} />
          )}
          {photoUrls.length > 0 && <FileStrip files={photoUrls.map((url) => ({ url }))} />}
        </>
      )}
      <Fact icon={Hash} label={t('orders.number')} value={receiptNumber(order.id)} />
    </Stack>
  )
}
