import { isActive, type Order } from '@cargo/domain'
import Clock from 'lucide-react-native/icons/clock'
import Flag from 'lucide-react-native/icons/flag'
import MapPin from 'lucide-react-native/icons/map-pin'
import Package from 'lucide-react-native/icons/package'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../i18n'
import { Icon, type IconShape, Stack, Text } from '../../ui'
import { FileStrip } from '../uploads/FileStrip'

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

/** The agreed price, or else the client's, with the sum for shifts written out. */
export function OrderPrice({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const price = order.agreedPrice ?? order.clientPrice
  const asked = order.viewer === 'client' ? 'orders.yourPrice' : 'orders.clientPrice'
  return (
    <Stack>
      <Stack row wrap spread>
        <Text variant="label" color="inkMuted">
          {t(order.agreedPrice === null ? asked : 'orders.agreedPrice')}
        </Text>
        <Text variant="label" color="inkMuted">
          {order.shiftCount === null ? t('orders.perTrip') : t('orders.shifts', { count: order.shiftCount })}
        </Text>
      </Stack>
      {price === null ? <Text>{t('orders.noPrice')}</Text> : <Text variant="figure">{format.price(price, order)}</Text>}
    </Stack>
  )
}

/** Everything that the client said about a job. The screen's title names the vehicle. */
export function OrderSummary({ order, hidePrice }: { order: Order; hidePrice?: boolean }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { pickup, dropoff, weightKg, photoUrls } = order
  const isNow = !order.isBooking && isActive(order.status)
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
          <Fact icon={MapPin} label={t(dropoff ? 'orders.pickup' : 'orders.site')} value={pickup.address} />
          {dropoff && <Fact icon={Flag} label={t('orders.dropoff')} value={dropoff.address} />}
          <Fact icon={Package} label={load} value={order.description || t('safety.hidden.description')} />
          {photoUrls.length > 0 && <FileStrip files={photoUrls.map((url) => ({ url }))} />}
        </>
      )}
    </Stack>
  )
}
